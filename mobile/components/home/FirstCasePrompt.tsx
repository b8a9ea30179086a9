import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Composer } from "@/components/chat/Composer";
import { ExamplePrompts } from "@/components/chat/ExamplePrompts";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { useSendMessage } from "@/lib/conversation/useSendMessage";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useConversationStore } from "@/lib/store/conversationStore";

/** Home's empty state. `children` stand between the text field and the examples. */
export function FirstCasePrompt({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const caseId = useConversationStore((state) => state.newCaseId);
  const sendMessage = useSendMessage();

  function startConversation(text: string) {
    sendMessage({ id: randomUUID(), caseId, text });
    router.push(`/cases/${caseId}`);
  }

  return (
    <>
      <Card variant="hero">
        <Column gap="md">
          <Text variant="subtitle" color="onHeader">
            {t("home.empty")}
          </Text>
          <Composer caseId={caseId} disabled={!isOnline} onSend={startConversation} />
        </Column>
      </Card>
      {children}
      <ExamplePrompts kind="situations" disabled={!isOnline} onSelect={startConversation} />
    </>
  );
}
