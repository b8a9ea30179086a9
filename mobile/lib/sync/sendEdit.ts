import { invalidateCaseLists, replaceById, updateCachedData } from "@/lib/api/cacheUpdates";
import * as api from "@/lib/api/generated";
import { arrivalPlanQuery, buildCaseQuery, buildScanQuery, dossierQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";

import type { DossierEntryEdit, Edit, FieldAnswerEdit, ScanBoxEdit, StepEdit } from "./edits";

async function sendStepEdit({ caseId, recordId, body }: StepEdit): Promise<void> {
  const step = await api.updateStep(recordId, body);
  updateCachedData(buildCaseQuery(caseId), (data) => data && { ...data, steps: replaceById(data.steps, step) });
  void invalidateCaseLists();
}

async function sendFieldAnswerEdit({ caseId, recordId, body }: FieldAnswerEdit): Promise<void> {
  const answer = await api.saveFieldAnswer(recordId, body);
  updateCachedData(
    buildCaseQuery(caseId),
    (data) => data && { ...data, fieldAnswers: replaceById(data.fieldAnswers, answer) },
  );
}

async function sendDossierEntryEdit({ recordId, body, isDeletion }: DossierEntryEdit): Promise<void> {
  const entry = isDeletion
    ? await api.deleteDossierEntry(recordId, { updatedAt: body.updatedAt })
    : await api.saveDossierEntry(recordId, body);
  updateCachedData(dossierQuery, (entries) => entries && [...entries.filter(({ key }) => key !== entry.key), entry]);
  void queryClient.invalidateQueries(arrivalPlanQuery);
}

async function sendScanBoxEdit({ scanId, boxNumber, body }: ScanBoxEdit): Promise<void> {
  const scan = await api.saveScanBox(scanId, boxNumber, body);
  updateCachedData(buildScanQuery(scanId), () => scan);
}

/** Sends `edit` and caches the stored record, which is another device's if that one wrote later. */
export function sendEdit(edit: Edit): Promise<void> {
  switch (edit.type) {
    case "step":
      return sendStepEdit(edit);
    case "fieldAnswer":
      return sendFieldAnswerEdit(edit);
    case "dossierEntry":
      return sendDossierEntryEdit(edit);
    case "scanBox":
      return sendScanBoxEdit(edit);
  }
}
