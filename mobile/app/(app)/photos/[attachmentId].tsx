import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/Screen";
import { AttachmentImage } from "@/components/photos/AttachmentImage";
import { PhotoUnavailable } from "@/components/photos/PhotoUnavailable";
import { ZoomableView } from "@/components/photos/ZoomableView";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useReveal } from "@/lib/hooks/useReveal";

export default function PhotoScreen() {
  const { t } = useTranslation();
  const { attachmentId } = useLocalSearchParams<{ attachmentId: string }>();
  const { isRevealed, reveal } = useReveal();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(reveal, [reveal]);

  return (
    <Screen
      title={t("photos.photo")}
      subtitle={aspectRatio || hasFailed ? undefined : t("common.loading")}
      leading="close"
    >
      {hasFailed && <PhotoUnavailable onRetry={() => setHasFailed(false)} />}
      {!hasFailed && isRevealed && (
        <ZoomableView aspectRatio={aspectRatio ?? 1}>
          <AttachmentImage
            attachmentId={attachmentId}
            onLoad={({ width, height }) => setAspectRatio(width / height)}
            onError={() => setHasFailed(true)}
          />
        </ZoomableView>
      )}
      {!hasFailed && !isRevealed && (
        <EmptyState icon="eye-off-outline" title={t("photos.hidden")}>
          <Button label={t("photos.show")} onPress={reveal} />
        </EmptyState>
      )}
    </Screen>
  );
}
