import { router } from "expo-router";

import type { CaseResponse } from "@/lib/api/generated";
import { appendToDraft } from "@/lib/store/draftStore";

/** Opens a case on its steps when it has any, and on its conversation otherwise. */
export function openCase({ id, stepCount }: CaseResponse): void {
  router.push(stepCount > 0 ? `/cases/${id}/steps` : `/cases/${id}`);
}

/** Opens the case's conversation with `question` ready to send. */
export function openConversationWith(caseId: string, question: string): void {
  appendToDraft(caseId, question);
  router.push(`/cases/${caseId}`);
}
