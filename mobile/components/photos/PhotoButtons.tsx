import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { StatusLine } from "@/components/ui/StatusLine";
import { TextLink } from "@/components/ui/TextLink";
import { getErrorMessage } from "@/lib/api/errors";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useDocumentPhoto, useIsUploadingPhoto } from "@/lib/photos/useDocumentPhoto";
import { useServices } from "@/lib/services/ServicesContext";

const SOURCES = [
  { source: "camera", icon: "camera-outline" },
  { source: "library", icon: "images-outline" },
] as const;

type Props = { onUploaded: (attachmentId: string) => void; isMainAction?: boolean };

export function PhotoButtons({ onUploaded, isMainAction }: Props) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isOnline = useIsOnline();
  const isUploading = useIsUploadingPhoto();
  const { addPhoto, retryUpload, uploadError, isCameraDenied } = useDocumentPhoto(onUploaded);
  return (
    <>
      {isUploading && <StatusLine tone="primary" icon="cloud-upload-outline" text={t("photos.uploading")} />}
      {uploadError && (
        <>
          <StatusLine tone="error" text={`${t("photos.notSaved")} ${getErrorMessage(uploadError)}`} />
          <TextLink icon="refresh" label={t("common.retry")} onPress={retryUpload} />
        </>
      )}
      <Row wrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            fill
            variant={isMainAction && source === "camera" ? "primary" : "secondary"}
            icon={icon}
            label={t(`photos.${source}`)}
            disabled={!isOnline || isUploading}
            onPress={() => addPhoto(source)}
          />
        ))}
      </Row>
      {!isOnline && <StatusLine tone="neutral" icon="cloud-offline-outline" text={t("photos.offline")} />}
      {isCameraDenied && (
        <>
          <StatusLine tone="warning" text={t("photos.deniedText")} />
          <TextLink icon="settings-outline" label={t("common.openSettings")} onPress={openSystemSettings} />
        </>
      )}
    </>
  );
}
