import { useTranslation } from "react-i18next";

import { ValueField } from "@/components/fields/ValueField";
import { FormScreen } from "@/components/layout/FormScreen";
import { Card } from "@/components/ui/Card";
import { StatusLine } from "@/components/ui/StatusLine";
import type { ScanResponse } from "@/lib/api/generated";
import { useDateInput } from "@/lib/hooks/useDateInput";
import { useToday } from "@/lib/hooks/useToday";
import { sendScanUpdate } from "@/lib/scans/useScanUpdate";

import { Quote } from "./Quote";

export function LetterDateEditor({ scan, dateName }: { scan: ScanResponse; dateName: "deadline" | "receivedOn" }) {
  const { t } = useTranslation();
  const today = useToday();
  const { isoDate, isDirty, isValidOrEmpty, inputProps } = useDateInput(scan[dateName]);
  // A mistyped date of receipt would move the deadline past the real one.
  const isImpossibleReceipt =
    dateName === "receivedOn" && isoDate !== null && (isoDate > today || isoDate < (scan.letterDate ?? ""));

  async function saveDate() {
    if (isDirty) await sendScanUpdate(scan.id, { [dateName]: isoDate });
  }

  return (
    <FormScreen
      title={t(`letterLens.dates.${dateName}.label`)}
      isDirty={isDirty}
      isValid={isValidOrEmpty && !isImpossibleReceipt}
      onSubmit={saveDate}
    >
      {scan.deadlineSource && (
        <Card accent="primary">
          <Quote text={scan.deadlineSource.evidence.quote} />
        </Card>
      )}
      <Card>
        <ValueField
          label={t(`letterLens.dates.${dateName}.label`)}
          hint={t(`letterLens.dates.${dateName}.hint`)}
          {...inputProps}
        />
        {isImpossibleReceipt && <StatusLine tone="warning" text={t("letterLens.impossibleReceipt")} />}
      </Card>
    </FormScreen>
  );
}
