import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/Screen";
import { ScanMenu } from "@/components/scans/ScanMenu";
import { IconButton } from "@/components/ui/IconButton";
import type { ScanResponse } from "@/lib/api/generated";
import { useCatalog } from "@/lib/catalog/catalog";
import { joinDetails } from "@/lib/formatting";
import { getScanTitle } from "@/lib/scans/scanTitle";
import { useFormBoxes } from "@/lib/scans/useFormBoxes";

import { BoxList } from "./BoxList";
import { BoxViewer } from "./BoxViewer";

export function FormResult({ scan }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { formBoxes, markDone } = useFormBoxes(scan);
  const [showsSkipped, setShowsSkipped] = useState(false);
  const [isListOpen, setIsListOpen] = useState(false);
  const [selectedNumber, setSelectedNumber] = useState<number>();
  const boxes = formBoxes.filter(({ applies }) => applies || showsSkipped);
  // Until the user selects a box, the current one is the first that is not done.
  const currentBox =
    boxes.find(({ box }) => box.n === selectedNumber) ?? boxes.find(({ box }) => !box.done) ?? boxes[0];

  function selectBox(index: number) {
    setSelectedNumber(boxes[index]?.box.n);
    setIsListOpen(index >= boxes.length);
  }

  return (
    <Screen
      title={t("formLens.title")}
      subtitle={joinDetails(
        getScanTitle(scan, catalog),
        scan.formPage !== null && t("capture.page", { number: scan.formPage }),
      )}
      leading="close"
      actions={
        <>
          {currentBox && (
            <IconButton
              icon={isListOpen ? "image-outline" : "list"}
              label={t(isListOpen ? "photos.show" : "formLens.showList")}
              color="onHeader"
              onPress={() => setIsListOpen(!isListOpen)}
            />
          )}
          <ScanMenu scan={scan} />
        </>
      }
    >
      {currentBox && !isListOpen ? (
        <BoxViewer scan={scan} boxes={boxes} currentBox={currentBox} onSelect={selectBox} onDone={markDone} />
      ) : (
        <BoxList
          scan={scan}
          boxes={boxes}
          skippedCount={formBoxes.filter(({ applies }) => !applies).length}
          showsSkipped={showsSkipped}
          onShowSkipped={setShowsSkipped}
          onSelect={selectBox}
        />
      )}
    </Screen>
  );
}
