import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FieldPage } from "@/components/fields/FieldPage";
import { FormScreen } from "@/components/layout/FormScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import type { ScanResponse } from "@/lib/api/generated";
import { useDossier } from "@/lib/dossier/dossier";
import { fillField } from "@/lib/fields/fieldValue";
import { useFormBoxes } from "@/lib/scans/useFormBoxes";
import { useConversationStore } from "@/lib/store/conversationStore";

export function BoxEditor({ scan, boxNumber }: { scan: ScanResponse; boxNumber: number }) {
  const { t } = useTranslation();
  const dossier = useDossier();
  const newCaseId = useConversationStore((state) => state.newCaseId);
  const { formBoxes, saveValue } = useFormBoxes(scan);
  const [typedText, setTypedText] = useState<string>();
  const formBox = formBoxes.find(({ box }) => box.n === boxNumber);
  if (!formBox) return <NotFoundScreen />;

  const field = fillField(formBox.definition, typedText ?? formBox.value, dossier, formBox.isSensitive);
  return (
    <FormScreen
      title={t("fields.whatToWrite")}
      isDirty={typedText !== undefined}
      onSubmit={() => saveValue(formBox, field.value)}
    >
      <FieldPage field={field} caseId={scan.caseId ?? newCaseId} onChange={setTypedText} />
    </FormScreen>
  );
}
