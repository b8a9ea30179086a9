import { useInfiniteQuery } from "@tanstack/react-query";
import { useShallow } from "zustand/react/shallow";

import type { CaseResponse } from "@/lib/api/generated";
import { buildCaseQuery, caseListQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";
import { useOutboxStore } from "@/lib/store/outboxStore";
import type { StepEdit } from "@/lib/sync/edits";

import { applyCaseEdits } from "./caseEdits";

function applyStepEdits(summary: CaseResponse, stepEdits: StepEdit[]): CaseResponse {
  const edits = stepEdits.filter((edit) => edit.caseId === summary.id);
  const caseDetail = edits.length > 0 && queryClient.getQueryData(buildCaseQuery(summary.id).queryKey);
  return caseDetail ? applyCaseEdits(caseDetail, edits) : summary;
}

/** The user's cases, last updated first, with the progress of steps that were ticked offline. */
export function useCaseList() {
  const query = useInfiniteQuery(caseListQuery);
  const stepEdits = useOutboxStore(useShallow((state) => state.pendingEdits.filter((edit) => edit.type === "step")));
  const cases = query.data?.pages.flatMap((page) => page.items).map((summary) => applyStepEdits(summary, stepEdits));
  return { query, cases };
}
