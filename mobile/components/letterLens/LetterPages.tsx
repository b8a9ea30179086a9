import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { getPageSize, ScanPhoto } from "@/components/scans/ScanPhoto";
import { Button } from "@/components/ui/Button";
import type { Evidence, ScanResponse } from "@/lib/api/generated";
import { getBoundingRegion, type Region } from "@/lib/photos/zoomGeometry";
import { getPageLayout } from "@/lib/scans/pageGeometry";
import { overlayColors } from "@/lib/theme/colors";

function getRegionStyle({ x, y, w, h }: Region): ViewStyle {
  return { position: "absolute", left: `${x * 100}%`, top: `${y * 100}%`, width: `${w * 100}%`, height: `${h * 100}%` };
}

/** A letter's photos, opened on `evidence` and with its lines highlighted. */
export function LetterPages({ scan, evidence }: { scan: ScanResponse; evidence: Evidence | null }) {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(evidence?.pageIndex ?? 0);
  const regions = evidence?.pageIndex === pageIndex ? evidence.regions : [];
  return (
    <Screen title={t("letterLens.title")} subtitle={t("capture.page", { number: pageIndex + 1 })}>
      <ScanPhoto
        key={pageIndex}
        scan={scan}
        pageIndex={pageIndex}
        layout={getPageLayout(getPageSize(scan, pageIndex), 0)}
        focusRegion={getBoundingRegion(regions)}
      >
        {regions.map((region, index) => (
          <View
            key={index}
            role="img"
            aria-label={t("letterLens.highlight")}
            style={[getRegionStyle(region), styles.highlight]}
          />
        ))}
      </ScanPhoto>
      {scan.pages.length > 1 && (
        <Footer>
          <Button
            fill
            variant="secondary"
            label={t("common.back")}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Button
            fill
            label={t("common.next")}
            disabled={pageIndex === scan.pages.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  highlight: {
    backgroundColor: overlayColors.highlight,
    outlineStyle: "solid",
    outlineWidth: 4,
    outlineColor: overlayColors.highlight,
  },
});
