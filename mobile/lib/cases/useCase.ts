import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useShallow } from "zustand/react/shallow";

import type { CaseDetailResponse } from "@/lib/api/generated";
import { buildCaseQuery } from "@/lib/api/queries";
import { useOutboxStore } from "@/lib/store/outboxStore";
import { isEditOfCase } from "@/lib/sync/edits";

import { applyCaseEdits } from "./caseEdits";

/** A case with its pending edits applied. Without a `caseId`, nothing is fetched. */
export function useCase(caseId: string | null | undefined) {
  const edits = useOutboxStore(
    useShallow((state) => state.pendingEdits.filter((edit) => isEditOfCase(edit, caseId ?? ""))),
  );
  return useQuery({
    ...buildCaseQuery(caseId ?? ""),
    enabled: Boolean(caseId),
    select: useCallback((caseDetail: CaseDetailResponse) => applyCaseEdits(caseDetail, edits), [edits]),
  });
}
