import { Image } from "expo-image";
import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { getErrorMessage } from "@/lib/api/errors";
import type { LocalPhoto } from "@/lib/scans/scanPhotos";
import { createStylesHook } from "@/lib/theme/useColors";

type Props = {
  pages: LocalPhoto[];
  maxPageCount: number;
  error: Error | null;
  onRequestPhoto: (index: number) => void;
  onRemove: (index: number) => void;
  onSubmit: () => void;
};

export function PageReview({ pages, maxPageCount, error, onRequestPhoto, onRemove, onSubmit }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Content>
        {error && <Notice tone="error" title={getErrorMessage(error)} text={t("capture.photosKept")} />}
        <ListGroup>
          {pages.map(({ attachmentId, uri }, index) => {
            const label = t("capture.page", { number: index + 1 });
            return (
              <ListRow
                key={attachmentId}
                title={label}
                leading={
                  <Image
                    source={uri}
                    cachePolicy="memory"
                    accessibilityLabel={t("photos.photo")}
                    style={styles.thumbnail}
                  />
                }
                trailing={
                  <IconButton
                    icon="trash-outline"
                    label={t("photos.remove", { label })}
                    onPress={() => onRemove(index)}
                  />
                }
              >
                <TextLink icon="camera-outline" label={t("capture.retake")} onPress={() => onRequestPhoto(index)} />
              </ListRow>
            );
          })}
        </ListGroup>
        {pages.length < maxPageCount && (
          <Button
            variant="secondary"
            icon="add"
            label={t("capture.addPage")}
            onPress={() => onRequestPhoto(pages.length)}
          />
        )}
        {maxPageCount > 1 && (
          <Text variant="caption" color="textSecondary" centered>
            {t("capture.pageLimit", { maxPageCount })}
          </Text>
        )}
      </Content>
      <Footer>
        <Button
          fill
          label={t(error ? "common.retry" : "letterLens.submit")}
          trailingIcon="arrow-forward"
          onPress={onSubmit}
        />
      </Footer>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: { width: 96, height: 136, borderWidth: 1, borderColor: colors.outline },
}));
