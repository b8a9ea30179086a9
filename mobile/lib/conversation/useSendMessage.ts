import { useMutation, useMutationState } from "@tanstack/react-query";
import { AxiosError, isAxiosError, isCancel } from "axios";

import { cacheMessage, invalidateCase } from "@/lib/api/cacheUpdates";
import { getFailureCode } from "@/lib/api/errors";
import * as api from "@/lib/api/generated";
import { ASSISTANT_TIMEOUT_MS } from "@/lib/api/httpClient";
import { buildMessagesQuery } from "@/lib/api/queries";
import { INLINE_ERROR, queryClient } from "@/lib/api/queryClient";
import { createEditTimestamp } from "@/lib/clock";
import {
  removeUnsentMessages,
  renewNewCaseId,
  saveUnsentMessage,
  type UnsentMessage,
  useConversationStore,
} from "@/lib/store/conversationStore";
import { flushBeforeModelCall } from "@/lib/sync/flushOutbox";

const MUTATION_KEY = ["sendMessage"];

async function deliverMessage({ id, caseId, text }: UnsentMessage): Promise<void> {
  await flushBeforeModelCall();
  if (caseId === useConversationStore.getState().newCaseId) {
    await api.createCase({ id: caseId });
    renewNewCaseId();
  }
  const { userMessage, assistantMessage } = await api.sendMessage(
    caseId,
    { id, text },
    { timeout: ASSISTANT_TIMEOUT_MS },
  );
  cacheMessage(userMessage);
  cacheMessage(assistantMessage);
  removeUnsentMessages((message) => message.id === id);
}

function recordFailure(error: Error, message: UnsentMessage): void {
  const isStillUnsent = useConversationStore.getState().unsentMessages.some(({ id }) => id === message.id);
  if (!isStillUnsent || isCancel(error)) return;
  const isTimeout = isAxiosError(error) && error.code === AxiosError.ECONNABORTED;
  const newestMessage = queryClient.getQueryData(buildMessagesQuery(message.caseId).queryKey)?.pages[0]?.items[0];
  saveUnsentMessage({
    ...message,
    createdAt: createEditTimestamp(newestMessage?.createdAt),
    failureCode: isTimeout ? "assistant_unavailable" : getFailureCode(error),
  });
}

/** Sends or retries a message. Its text stays on the phone until the server has answered it. */
export function useSendMessage(): (message: UnsentMessage) => void {
  return useMutation({
    mutationKey: MUTATION_KEY,
    meta: INLINE_ERROR,
    mutationFn: deliverMessage,
    onMutate: saveUnsentMessage,
    onError: recordFailure,
    onSettled: (_data, _error, { caseId }) => invalidateCase(caseId),
  }).mutate;
}

export function useSendingMessageIds(): string[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: "pending" },
    select: ({ state }) => (state.variables as UnsentMessage).id,
  });
}
