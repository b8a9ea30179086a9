import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { CaseMenu } from "@/components/cases/CaseMenu";
import { CaseProgressBar } from "@/components/cases/CaseProgressBar";
import { ReopenButton } from "@/components/cases/ReopenButton";
import { Composer } from "@/components/chat/Composer";
import { ExamplePrompts } from "@/components/chat/ExamplePrompts";
import { Thread } from "@/components/chat/Thread";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { ScanList } from "@/components/scans/ScanList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useCase } from "@/lib/cases/useCase";
import { useSendMessage } from "@/lib/conversation/useSendMessage";
import { useThread } from "@/lib/conversation/useThread";
import { useCaseLetter } from "@/lib/scans/useCaseLetter";
import { useConversationStore } from "@/lib/store/conversationStore";

export default function ConversationScreen() {
  const { t } = useTranslation();
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const isNewCase = useConversationStore((state) => state.newCaseId === caseId);
  const caseDetail = useCase(isNewCase ? null : caseId).data;
  const { query, messages, isAwaitingReply } = useThread(caseId, isNewCase);
  const sendMessage = useSendMessage();
  const sendText = (text: string) => sendMessage({ id: randomUUID(), caseId, text });
  const isClosed = caseDetail?.status === "closed";
  const letter = useCaseLetter(isNewCase ? undefined : caseId);
  const promptKind = caseDetail?.stepCount || letter ? "followUps" : "situations";

  return (
    <Screen
      title={caseDetail?.title ?? t("home.newConversation")}
      subtitle={caseDetail && t(`case.status.${caseDetail.status}`)}
      actions={caseDetail && <CaseMenu caseDetail={caseDetail} hasProcedureGuideLink />}
    >
      {caseDetail && <CaseProgressBar summary={caseDetail} />}
      {messages.length > 0 ? (
        <Thread
          messages={messages}
          isAwaitingReply={isAwaitingReply}
          onLoadEarlier={query.hasNextPage ? query.fetchNextPage : undefined}
        />
      ) : (
        <Content>
          {!isNewCase && <ScanList caseId={caseId} />}
          {isNewCase || query.data ? (
            <>
              <EmptyState
                icon="chatbubbles-outline"
                title={t(`chat.${promptKind}.title`)}
                text={t(isClosed ? "errors.codes.case_closed" : "chat.emptyText")}
              />
              <ExamplePrompts kind={promptKind} disabled={isClosed} onSelect={sendText} />
            </>
          ) : (
            <QueryFallback query={query} />
          )}
        </Content>
      )}
      <Footer>
        <Column fill>
          {isClosed ? (
            <ReopenButton caseId={caseId} />
          ) : (
            <Composer caseId={caseId} disabled={isAwaitingReply} onSend={sendText} />
          )}
        </Column>
      </Footer>
    </Screen>
  );
}
