import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Content } from "@/components/layout/Content";
import { AttachmentImage } from "@/components/photos/AttachmentImage";
import { PhotoUnavailable } from "@/components/photos/PhotoUnavailable";
import { ZoomableView } from "@/components/photos/ZoomableView";
import { EmptyState } from "@/components/ui/EmptyState";
import type { ScanResponse } from "@/lib/api/generated";
import { A4_POINTS } from "@/lib/pdf/page";
import type { Region, Size } from "@/lib/photos/zoomGeometry";
import type { PageLayout } from "@/lib/scans/pageGeometry";
import { useScanUploadStore } from "@/lib/scans/scanPhotos";

export function getPageSize(scan: ScanResponse, pageIndex: number): Size {
  return scan.pages[pageIndex] ?? A4_POINTS;
}

type Props = PropsWithChildren<{ scan: ScanResponse; pageIndex: number; layout: PageLayout; focusRegion?: Region }>;

/** One zoomable page of a scan. `children` are drawn on the photo, and turn with it. */
export function ScanPhoto({ scan, pageIndex, layout, focusRegion, children }: Props) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const localPhoto = useScanUploadStore((uploads) => uploads[scan.id]?.photos[pageIndex]);
  const attachmentId = localPhoto?.attachmentId ?? scan.attachmentIds[pageIndex];

  if (hasFailed) return <PhotoUnavailable onRetry={() => setHasFailed(false)} />;
  if (!attachmentId) {
    return (
      <Content>
        <EmptyState icon="image-outline" title={t("scans.noPhoto")} text={t("scans.noPhotoText")} />
      </Content>
    );
  }
  return (
    <ZoomableView aspectRatio={layout.canvas.width / layout.canvas.height} focusRegion={focusRegion}>
      <View style={[layout.photo, { transform: [{ rotate: `${layout.rotation}rad` }] }]}>
        <AttachmentImage attachmentId={attachmentId} localUri={localPhoto?.uri} onError={() => setHasFailed(true)} />
        {children}
      </View>
    </ZoomableView>
  );
}
