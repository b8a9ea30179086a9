import type { SaveScanBoxRequest, ScanBoxResponse, ScanResponse } from "@/lib/api/generated";
import { saveAnswer } from "@/lib/cases/caseEdits";
import { useCase } from "@/lib/cases/useCase";
import { useCatalog } from "@/lib/catalog/catalog";
import { createEditTimestamp } from "@/lib/clock";
import { useDossier } from "@/lib/dossier/dossier";
import { enqueueEdit, useOutboxStore } from "@/lib/store/outboxStore";
import { validateValue } from "@/lib/validation/validateValue";

import { type FormBox, listFormBoxes } from "./formBoxes";

/** A form's boxes with their pending edits applied, and the functions that edit them. */
export function useFormBoxes(scan: ScanResponse) {
  const answers = useCase(scan.caseId).data?.fieldAnswers ?? [];
  const pendingEdits = useOutboxStore((state) => state.pendingEdits);
  const getRecordId = (box: ScanBoxResponse) => `${scan.id}/${box.n}`;
  const boxes = scan.boxes.map((box) => ({
    ...box,
    ...pendingEdits.find(({ recordId }) => recordId === getRecordId(box))?.body,
  }));
  const formBoxes = listFormBoxes(boxes, answers, useCatalog(), useDossier());

  function saveBox(box: ScanBoxResponse, change: Partial<SaveScanBoxRequest>) {
    const body = { done: box.done, value: box.value, ...change, updatedAt: createEditTimestamp(box.updatedAt) };
    enqueueEdit({
      type: "scanBox",
      scanId: scan.id,
      boxNumber: box.n,
      recordId: getRecordId(box),
      label: box.fieldLabel,
      body,
    });
  }

  function saveValue({ box, answer, definition }: FormBox, text: string) {
    if (answer) saveAnswer(answer, text, true);
    else saveBox(box, { value: validateValue(definition.valueType, text).value });
  }

  return { formBoxes, saveValue, markDone: ({ box }: FormBox) => saveBox(box, { done: true }) };
}
