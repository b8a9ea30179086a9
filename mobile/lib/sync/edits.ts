import type {
  SaveDossierEntryRequest,
  SaveFieldAnswerRequest,
  SaveScanBoxRequest,
  UpdateStepRequest,
} from "@/lib/api/generated";

/** `label` names the record to the user if the server rejects the edit. */
type RecordEdit<Type, Body> = { type: Type; recordId: string; label: string; body: Body };

export type StepEdit = RecordEdit<"step", UpdateStepRequest> & { caseId: string };
export type FieldAnswerEdit = RecordEdit<"fieldAnswer", SaveFieldAnswerRequest> & { caseId: string };
export type DossierEntryEdit = RecordEdit<"dossierEntry", SaveDossierEntryRequest> & { isDeletion: boolean };
export type ScanBoxEdit = RecordEdit<"scanBox", SaveScanBoxRequest> & { scanId: string; boxNumber: number };

/** Stored in the outbox: a change of shape needs a new version and a migration of that store. */
export type Edit = StepEdit | FieldAnswerEdit | DossierEntryEdit | ScanBoxEdit;

export function isEditOfCase(edit: Edit, caseId: string): edit is StepEdit | FieldAnswerEdit {
  return "caseId" in edit && edit.caseId === caseId;
}
