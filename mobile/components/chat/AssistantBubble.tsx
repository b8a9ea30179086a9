import { useTranslation } from "react-i18next";

import { TermChips } from "@/components/terms/TermChips";
import { Card } from "@/components/ui/Card";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { StatusLine } from "@/components/ui/StatusLine";
import { Text } from "@/components/ui/Text";
import { cacheMessage } from "@/lib/api/cacheUpdates";
import { markActionDone } from "@/lib/api/generated";
import type { AssistantMessage } from "@/lib/conversation/thread";
import { type Action, useActionRunner } from "@/lib/conversation/useActionRunner";

import { ActionCards } from "./ActionCards";
import { AssistantRow } from "./AssistantRow";
import { ReferralCard } from "./ReferralCard";
import { SourceList } from "./SourceList";

export function AssistantBubble({ message }: { message: AssistantMessage }) {
  const { t } = useTranslation();
  const runAction = useActionRunner();
  const isOutsideCatalog = message.actions.some(
    ({ type, payload }) => type === "start_procedure" && !payload.procedureCode,
  );

  async function completeAction(action: Action, index: number) {
    await runAction(action, { caseId: message.caseId, messageId: message.id });
    cacheMessage(await markActionDone(message.id, index));
  }

  return (
    <AssistantRow>
      <Card>
        <Text selectable>{message.text}</Text>
        <TermChips termKeys={message.termRefs} />
        {isOutsideCatalog && <StatusLine tone="warning" text={t("steps.unverified")} />}
        <SourceList sources={message.sources} />
      </Card>
      {message.referral && <ReferralCard referral={message.referral} />}
      <ActionCards key={message.id} actions={message.actions} onRun={completeAction} />
      <Disclaimer />
    </AssistantRow>
  );
}
