import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { StatusLine } from "@/components/ui/StatusLine";
import { TextLink } from "@/components/ui/TextLink";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useDocumentPhoto } from "@/lib/photos/useDocumentPhoto";
import { useServices } from "@/lib/services/ServicesContext";

const SOURCES = [
  { source: "camera", icon: "camera-outline" },
  { source: "library", icon: "images-outline" },
] as const;

export function PhotoButtons({ onUploaded }: { onUploaded: (attachmentId: string) => void }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isOnline = useIsOnline();
  const { addPhoto, pendingSource, isCameraDenied } = useDocumentPhoto(onUploaded);
  return (
    <>
      <Row wrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            fill
            variant="secondary"
            icon={icon}
            label={t(`photos.${source}`)}
            loading={pendingSource === source}
            disabled={!isOnline}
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
