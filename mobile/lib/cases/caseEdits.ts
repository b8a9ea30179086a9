import type { CaseDetailResponse, CaseStatus, FieldAnswerResponse, StepResponse } from "@/lib/api/generated";
import { createEditTimestamp } from "@/lib/clock";
import { playSuccessHaptic } from "@/lib/deviceActions";
import { enqueueEdit } from "@/lib/store/outboxStore";
import type { Edit } from "@/lib/sync/edits";
import { validateValue } from "@/lib/validation/validateValue";

export function setStepDone(step: StepResponse, done: boolean): void {
  const body = { done, updatedAt: createEditTimestamp(step.updatedAt) };
  enqueueEdit({ type: "step", caseId: step.caseId, recordId: step.id, label: step.title, body });
  if (done) playSuccessHaptic();
}

/** An invalid `text` is kept as typed and is never confirmed. */
export function saveAnswer(answer: FieldAnswerResponse, text: string, isConfirmed: boolean): void {
  const { status, value, issue } = validateValue(answer.valueType, text);
  const isBlank = issue === "empty";
  const body = {
    value: isBlank ? null : value,
    confirmed: isConfirmed && (isBlank || status !== "invalid"),
    updatedAt: createEditTimestamp(answer.updatedAt),
  };
  enqueueEdit({ type: "fieldAnswer", caseId: answer.caseId, recordId: answer.id, label: answer.officialLabel, body });
}

function deriveStatus(storedStatus: CaseStatus, hasNextStep: boolean): CaseStatus {
  if (storedStatus !== "in_progress" && storedStatus !== "ready") return storedStatus;
  return hasNextStep ? "in_progress" : "ready";
}

/** The case as it will be once `edits` reach the server. */
export function applyCaseEdits(caseDetail: CaseDetailResponse, edits: Edit[]): CaseDetailResponse {
  const bodiesByRecordId = new Map(edits.map((edit) => [edit.recordId, edit.body]));
  const steps = caseDetail.steps.map((step) => ({ ...step, ...bodiesByRecordId.get(step.id) }));
  const nextStep = steps.find((step) => !step.done);
  return {
    ...caseDetail,
    steps,
    fieldAnswers: caseDetail.fieldAnswers.map((answer) => ({ ...answer, ...bodiesByRecordId.get(answer.id) })),
    status: deriveStatus(caseDetail.status, nextStep !== undefined),
    nextStepIndex: nextStep?.index ?? steps.length,
    nextStepTitle: nextStep?.title ?? null,
    doneStepCount: steps.filter((step) => step.done).length,
  };
}
