import { focusManager } from "@tanstack/react-query";
import { useCameraPermissions } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { showFailure } from "@/lib/api/queryClient";
import { useServices } from "@/lib/services/ServicesContext";

import { Viewfinder } from "./Viewfinder";

type Props = { onPhoto: (uri: string) => void; onCancel?: () => void };

/** The camera, or the way to a photo without it. */
export function PhotoSource({ onPhoto, onCancel }: Props) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  // The user may come back from the system settings with the camera allowed.
  useEffect(() => focusManager.subscribe(refreshPermission), [refreshPermission]);

  function pickFromLibrary() {
    launchImageLibraryAsync().then(({ assets }) => assets?.[0] && onPhoto(assets[0].uri), showFailure);
  }

  if (permission === null || permission.granted) {
    return (
      <Viewfinder
        isAllowed={permission !== null}
        onPhoto={onPhoto}
        onPickFromLibrary={pickFromLibrary}
        onCancel={onCancel}
      />
    );
  }
  return (
    <Content>
      <EmptyState icon="camera-outline" title={t("capture.deniedTitle")} text={t("photos.deniedText")}>
        <Button icon="settings-outline" label={t("common.openSettings")} onPress={openSystemSettings} />
        <Button variant="secondary" icon="images-outline" label={t("photos.library")} onPress={pickFromLibrary} />
        {onCancel && <Button variant="text" label={t("capture.backToPages")} onPress={onCancel} />}
      </EmptyState>
    </Content>
  );
}
