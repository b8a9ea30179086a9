import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Content } from "@/components/layout/Content";
import { AttachmentImage } from "@/components/photos/AttachmentImage";
import { PhotoUnavailable } from "@/components/photos/PhotoUnavailable";
import { CANVAS_WIDTH, ZoomableView } from "@/components/photos/ZoomableView";
import { EmptyState } from "@/components/ui/EmptyState";
import type { ScanResponse } from "@/lib/api/generated";
import type { Region } from "@/lib/photos/zoomGeometry";
import { useScanUploadStore } from "@/lib/scans/scanPhotos";

export function getUprightAspectRatio({ pages, quarterTurns }: ScanResponse, pageIndex: number): number {
  const { width, height } = pages[pageIndex] ?? { width: 1, height: 1 };
  return quarterTurns % 2 === 0 ? width / height : height / width;
}

export function getRegionStyle({ x, y, w, h }: Region) {
  return {
    position: "absolute",
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  } as const;
}

type Props = PropsWithChildren<{ scan: ScanResponse; pageIndex: number; focusRegion?: Region }>;

/** One page of a scan, turned upright and zoomable, with `children` drawn over it. */
export function ScanPhoto({ scan, pageIndex, focusRegion, children }: Props) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const localPhoto = useScanUploadStore((uploads) => uploads[scan.id]?.photos[pageIndex]);
  const attachmentId = localPhoto?.attachmentId ?? scan.attachmentIds[pageIndex];

  if (hasFailed) return <PhotoUnavailable onRetry={() => setHasFailed(false)} />;
  if (!attachmentId) {
    return (
      <Content>
        <EmptyState icon="image-outline" title={t("scans.noPhoto")} />
      </Content>
    );
  }

  const aspectRatio = getUprightAspectRatio(scan, pageIndex);
  const canvasHeight = CANVAS_WIDTH / aspectRatio;
  const size =
    scan.quarterTurns % 2 === 0
      ? { width: CANVAS_WIDTH, height: canvasHeight }
      : { width: canvasHeight, height: CANVAS_WIDTH };
  return (
    <ZoomableView aspectRatio={aspectRatio} focusRegion={focusRegion}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <View style={[size, { transform: [{ rotate: `${scan.quarterTurns * 90}deg` }] }]}>
          <AttachmentImage attachmentId={attachmentId} localUri={localPhoto?.uri} onError={() => setHasFailed(true)} />
        </View>
      </View>
      {children}
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
});
