import { useTranslation } from "react-i18next";

import { ActionCards } from "@/components/chat/ActionCards";
import { ReferralCard } from "@/components/chat/ReferralCard";
import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { ScanMenu } from "@/components/scans/ScanMenu";
import { ScanNotices } from "@/components/scans/ScanNotices";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { markScanActionDone, type ScanResponse } from "@/lib/api/generated";
import { useCatalog } from "@/lib/catalog/catalog";
import { type Action, useActionRunner } from "@/lib/conversation/useActionRunner";
import { cacheScan } from "@/lib/scans/scanCache";
import { saveScanToCase } from "@/lib/scans/scanSaving";

import { LetterDeadline } from "./LetterDeadline";
import { LetterFacts } from "./LetterFacts";
import { LetterFooter } from "./LetterFooter";
import { LetterSummary } from "./LetterSummary";
import { ReadAloudButton } from "./ReadAloudButton";
import { ScamNotice } from "./ScamNotice";

export function LetterResult({ scan }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const runAction = useActionRunner();

  async function completeAction(action: Action, index: number) {
    // An action needs a case. The one under way for the letter's procedure comes before a new one.
    const relatedCaseId = scan.actions.find((candidate) => candidate.type === "start_procedure")?.payload
      .existingCaseId;
    const caseId = scan.caseId ?? (await saveScanToCase(scan, catalog, relatedCaseId ?? undefined));
    await runAction(action, { caseId, scanId: scan.id });
    cacheScan(await markScanActionDone(scan.id, index));
  }

  return (
    <Screen
      title={t("letterLens.title")}
      subtitle={t("capture.pageCount", { count: scan.pages.length })}
      leading="close"
      actions={
        <>
          <ReadAloudButton scan={scan} />
          <ScanMenu scan={scan} />
        </>
      }
    >
      <Content>
        {scan.referral && (
          <ReferralCard
            referral={scan.referral}
            text={scan.seriousKind ? t(`letterLens.serious.${scan.seriousKind}`) : undefined}
          />
        )}
        <ScamNotice scan={scan} />
        <LetterSummary scan={scan} />
        <ScanNotices scan={scan} />
        {(!scan.scamWarning || scan.isMarkedGenuine) && <LetterDeadline scan={scan} />}
        {scan.cautions.map((caution) => (
          <Notice
            key={caution}
            tone="warning"
            title={t("letterLens.cautionTitle")}
            text={t(`letterLens.cautions.${caution}`)}
          />
        ))}
        <LetterFacts scan={scan} />
        {scan.actions.length > 0 && (
          <Section title={t("letterLens.next")}>
            <ActionCards actions={scan.actions} onRun={completeAction} />
          </Section>
        )}
        <Disclaimer />
      </Content>
      <LetterFooter scan={scan} />
    </Screen>
  );
}
