import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/lib/theme/metrics";

type Props = { label: string; attachmentId: string; onRemove: () => void };

/** Has no thumbnail: a document shows only in the viewer, where screen capture is blocked. */
export function PhotoRow({ label, attachmentId, onRemove }: Props) {
  const { t } = useTranslation();
  return (
    <Row>
      <Touchable onPress={() => router.push(`/photos/${attachmentId}`)} style={styles.button}>
        <IconTile icon="image" color="success" backgroundColor="successContainer" />
        <Column fill>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textSecondary">
            {t("photos.view")}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon="trash-outline" label={t("photos.remove", { label })} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
});
