import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Footer } from "@/components/layout/Footer";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { StatusLine } from "@/components/ui/StatusLine";
import type { ScanResponse } from "@/lib/api/generated";
import { findFieldProblem } from "@/lib/fields/fieldValue";
import { useReveal } from "@/lib/hooks/useReveal";
import type { FormBox } from "@/lib/scans/formBoxes";
import { useServices } from "@/lib/services/ServicesContext";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

import { BoxOverlays } from "./BoxOverlays";
import { BoxSheet } from "./BoxSheet";

type Props = {
  scan: ScanResponse;
  boxes: FormBox[];
  currentBox: FormBox;
  onSelect: (index: number) => void;
  onDone: (box: FormBox) => void;
};

export function BoxViewer({ scan, boxes, currentBox, onSelect, onDone }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Pager } = useServices();
  const { isRevealed, reveal, mask } = useReveal();
  const index = boxes.indexOf(currentBox);
  const isComplete = findFieldProblem(currentBox) === null;
  const isMasked = (formBox: FormBox) => formBox.isSensitive && !(isRevealed && formBox === currentBox);

  function selectBox(nextIndex: number) {
    mask();
    onSelect(nextIndex);
  }

  function goToNextBox() {
    if (isComplete) onDone(currentBox);
    selectBox(index + 1);
  }

  return (
    <>
      {scan.formCode === null && (
        <View style={styles.unknownForm}>
          <StatusLine tone="warning" text={t("formLens.unknownNotice")} />
        </View>
      )}
      <BoxOverlays
        scan={scan}
        boxes={boxes}
        currentBox={currentBox}

        isMasked={isMasked(currentBox)}
        onSelect={selectBox}
      />
      <View style={styles.sheet}>
        <ProgressBar doneCount={index + 1} totalCount={boxes.length} />
        <Pager key={boxes.length} pageIndex={index} onPageChange={selectBox}>
          {boxes.map((formBox, boxIndex) => (
            <BoxSheet
              key={formBox.box.n}
              scan={scan}
              formBox={formBox}
              position={t("formLens.position", { number: boxIndex + 1, total: boxes.length })}
              isMasked={isMasked(formBox)}
              onReveal={reveal}
            />
          ))}
        </Pager>
      </View>
      <Footer>
        {index > 0 && <Button variant="secondary" label={t("common.back")} onPress={() => selectBox(index - 1)} />}
        <Button
          fill
          label={t(isComplete && currentBox.value !== "" ? "formLens.written" : "formLens.nextBox")}
          trailingIcon="arrow-forward"
          onPress={goToNextBox}
        />
      </Footer>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  unknownForm: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.warningContainer },
  sheet: { height: "38%", backgroundColor: colors.surface },
}));
