import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { ContentList } from "@/components/layout/ContentList";
import { Button } from "@/components/ui/Button";
import type { ThreadMessage } from "@/lib/conversation/thread";
import { spacing } from "@/lib/theme/metrics";

import { AssistantBubble } from "./AssistantBubble";
import { TypingIndicator } from "./TypingIndicator";
import { UserBubble } from "./UserBubble";

type Props = { messages: ThreadMessage[]; isAwaitingReply: boolean; onLoadEarlier?: () => void };

function renderMessage({ item }: { item: ThreadMessage }) {
  return item.role === "user" ? <UserBubble message={item} /> : <AssistantBubble message={item} />;
}

export function Thread({ messages, isAwaitingReply, onLoadEarlier }: Props) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);
  // A long reply is read from its start, so the list scrolls to the question above it.
  const lastQuestionIndex = Math.max(
    messages.findLastIndex(({ role }) => role === "user"),
    0,
  );
  const lastMessageId = messages.at(-1)?.id;
  const shownMessageIdRef = useRef(lastMessageId);

  useEffect(() => {
    if (shownMessageIdRef.current === lastMessageId) return;
    shownMessageIdRef.current = lastMessageId;
    void listRef.current?.scrollToIndex({ index: lastQuestionIndex, viewOffset: -spacing.md });
  }, [lastMessageId, lastQuestionIndex]);

  return (
    <ContentList
      ref={listRef}
      data={messages}
      renderItem={renderMessage}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      initialScrollIndex={lastQuestionIndex > 0 ? lastQuestionIndex : undefined}
      maintainVisibleContentPosition={{ disabled: false }}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        onLoadEarlier && <Button variant="text" label={t("chat.loadEarlier")} onPress={onLoadEarlier} />
      }
      ListFooterComponent={isAwaitingReply ? TypingIndicator : null}
    />
  );
}
