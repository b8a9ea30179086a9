import type { CaseResponse } from "@/lib/api/generated";

/** The case to continue: the one in progress with the earliest deadline, or else the last one updated. */
export function findNextCase(cases: CaseResponse[]): CaseResponse | undefined {
  const activeCases = cases.filter(({ status }) => status === "in_progress");
  const [earliestDeadline] = activeCases.flatMap(({ deadline }) => deadline ?? []).sort();
  return activeCases.find(({ deadline }) => deadline === earliestDeadline) ?? activeCases[0];
}

export function isAwaitingUser({ status }: Pick<CaseResponse, "status">): boolean {
  return status !== "submitted" && status !== "closed";
}

/** A deadline stops counting once a submission has met it or the case is closed. */
export function getPendingDeadline({ status, deadline, isDeadlineMet }: CaseResponse): string | null {
  return status === "closed" || isDeadlineMet ? null : deadline;
}

/** A submitted case takes a second submission once a letter has given it a new deadline. */
export function needsSubmission(summary: CaseResponse): boolean {
  return isAwaitingUser(summary) || getPendingDeadline(summary) !== null;
}

export function findResumableCase(cases: CaseResponse[], procedureCode: string): CaseResponse | undefined {
  return cases.find((summary) => summary.procedureCode === procedureCode && isAwaitingUser(summary));
}
