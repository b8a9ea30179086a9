import { type InfiniteData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import type { MessagePageResponse, MessageResponse } from "@/lib/api/generated";
import { buildMessagesQuery } from "@/lib/api/queries";
import { removeUnsentMessages, useConversationStore } from "@/lib/store/conversationStore";

import { buildThread } from "./thread";
import { useSendingMessageIds } from "./useSendMessage";

const PENDING_REPLY_POLL_INTERVAL_MS = 5000;

function listMessages(data: InfiniteData<MessagePageResponse> | undefined): MessageResponse[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function useThread(caseId: string, isNewCase: boolean) {
  const query = useInfiniteQuery({
    ...buildMessagesQuery(caseId),
    enabled: !isNewCase,
    // A server that stops in mid-reply sends no event.
    refetchInterval: ({ state }) =>
      listMessages(state.data).some(({ status }) => status === "sending") && PENDING_REPLY_POLL_INTERVAL_MS,
  });
  const sendingIds = useSendingMessageIds();
  const unsentMessages = useConversationStore(
    useShallow((state) => state.unsentMessages.filter((message) => message.caseId === caseId)),
  );

  // The server may have answered a message whose response never reached the phone.
  useEffect(() => {
    const sentMessages = listMessages(query.data).filter(({ status }) => status === "sent");
    removeUnsentMessages((message) => sentMessages.some(({ id }) => id === message.id));
  }, [query.data]);

  const messages = useMemo(
    () => buildThread(listMessages(query.data), unsentMessages, sendingIds),
    [query.data, unsentMessages, sendingIds],
  );
  return { query, messages, isAwaitingReply: messages.some(({ status }) => status === "sending") };
}
