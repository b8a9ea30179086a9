import { Image } from "expo-image";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getAuthorizationHeader } from "@/lib/api/interceptors";
import { useServices } from "@/lib/services/ServicesContext";

type Props = {
  attachmentId: string;
  /** The file on the phone, shown until the upload ends. */
  localUri?: string;
  onLoad?: (size: { width: number; height: number }) => void;
  onError: () => void;
};

export function AttachmentImage({ attachmentId, localUri, onLoad, onError }: Props) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const source = useMemo(
    () => ({
      uri: `${apiUrl}/attachments/${encodeURIComponent(attachmentId)}`,
      headers: { Authorization: getAuthorizationHeader() ?? "" },
    }),
    [apiUrl, attachmentId],
  );
  return (
    <Image
      source={localUri ?? source}
      // The default policy would keep the photo on disk, unencrypted.
      cachePolicy="memory"
      contentFit="contain"
      allowDownscaling={false}
      accessibilityLabel={t("photos.photo")}
      onLoad={(event) => onLoad?.(event.source)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
