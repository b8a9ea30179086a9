import { useMutation } from "@tanstack/react-query";
import { CameraView } from "expo-camera";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { Touchable } from "@/components/ui/Touchable";
import { A4_POINTS } from "@/lib/pdf/page";
import { overlayColors } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

const SHUTTER_SIZE = 68;

type Props = {
  isAllowed: boolean;
  onPhoto: (uri: string) => void;
  onPickFromLibrary: () => void;
  onCancel?: () => void;
};

export function Viewfinder({ isAllowed, onPhoto, onPickFromLibrary, onCancel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<"starting" | "ready" | "failed">("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const captureMutation = useMutation({
    mutationFn: async () => cameraRef.current?.takePictureAsync(),
    onSuccess: (picture) => picture && onPhoto(picture.uri),
  });

  return (
    <>
      <View style={styles.preview}>
        {isAllowed && (
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            onCameraReady={() => setCameraStatus("ready")}
            onMountError={() => setCameraStatus("failed")}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.pageGuide} />
      </View>
      <Column gap="md" style={[styles.controls, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Text variant="detail" color="onHeader" centered>
          {t(cameraStatus === "failed" ? "capture.cameraFailed" : "capture.guide")}
        </Text>
        <Row style={styles.buttons}>
          <IconButton icon="images-outline" label={t("photos.library")} color="onHeader" onPress={onPickFromLibrary} />
          <Touchable
            aria-label={t("photos.camera")}
            disabled={cameraStatus !== "ready" || captureMutation.isPending}
            onPress={captureMutation.mutate}
            style={styles.shutter}
          />
          <IconButton
            icon={isTorchOn ? "flash" : "flash-off-outline"}
            label={t(isTorchOn ? "capture.torchOff" : "capture.torchOn")}
            color={isTorchOn ? "primary" : "onHeader"}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
        {onCancel && (
          <Row style={styles.buttons}>
            <TextLink label={t("capture.backToPages")} color="primary" onPress={onCancel} />
          </Row>
        )}
      </Column>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: overlayColors.viewfinder,
  },
  pageGuide: {
    width: "88%",
    maxHeight: "94%",
    aspectRatio: A4_POINTS.width / A4_POINTS.height,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  controls: { padding: spacing.lg, backgroundColor: colors.headerBackground },
  buttons: { justifyContent: "space-around" },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.onHeader,
    backgroundColor: colors.primary,
  },
}));
