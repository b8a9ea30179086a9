import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { CaseMenu } from "@/components/cases/CaseMenu";
import { ReopenButton } from "@/components/cases/ReopenButton";
import { SubmissionCard } from "@/components/cases/SubmissionCard";
import { ChecklistRow } from "@/components/documents/ChecklistRow";
import { DossierQuestion } from "@/components/dossier/DossierQuestion";
import { FollowUpAdvice } from "@/components/guides/FollowUpAdvice";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { ScanList } from "@/components/scans/ScanList";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import type { CaseDetailResponse } from "@/lib/api/generated";
import { listCaseFields } from "@/lib/cases/caseFields";
import { useStepSelection } from "@/lib/cases/useStepSelection";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";

import { CaseTools } from "./CaseTools";
import { ProgressCard } from "./ProgressCard";
import { NextStep, StepRow } from "./StepCards";

export function ProcedureGuide({ caseDetail }: { caseDetail: CaseDetailResponse }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const fields = listCaseFields(caseDetail.fieldAnswers, catalog, useDossier());
  const { id, status, steps, procedureCode } = caseDetail;
  const procedure = catalog.procedures.get(procedureCode);
  const undecidedKey = useStepSelection(caseDetail);

  return (
    <Screen
      title={caseDetail.title}
      subtitle={t(`case.status.${status}`)}
      actions={
        <>
          <IconButton
            icon="chatbubbles-outline"
            label={t("case.openConversation")}
            color="onHeader"
            onPress={() => router.push(`/cases/${id}`)}
          />
          <CaseMenu caseDetail={caseDetail} />
        </>
      }
    >
      <Content refreshable>
        {status === "closed" && <ReopenButton caseId={id} />}
        <SubmissionCard summary={caseDetail} />
        {status === "submitted" && procedure && <FollowUpAdvice procedure={procedure} />}
        <ProgressCard summary={caseDetail} />
        {steps.some(({ code }) => code === null) && <Notice tone="warning" text={t("steps.unverified")} />}
        {status === "ready" && <Notice tone="success" title={t("steps.allDone")} text={t("review.completeHint")} />}
        {status === "ready" && <ChecklistRow caseDetail={caseDetail} />}
        <DossierQuestion title={t("steps.variantQuestion")} dossierKey={undecidedKey} />
        {steps.map((step) =>
          status === "in_progress" && step.index === caseDetail.nextStepIndex ? (
            <NextStep
              key={step.id}
              step={step}
              warning={procedure?.steps.find(({ code }) => code === step.code)?.warning}
              fields={fields.filter(({ answer }) => answer.stepId === step.id)}
            />
          ) : (
            <StepRow key={step.id} step={step} />
          ),
        )}
        {status !== "ready" && <ChecklistRow caseDetail={caseDetail} />}
        <ScanList caseId={id} />
        {status !== "closed" && <CaseTools caseDetail={caseDetail} />}
      </Content>
      {status === "draft" && (
        <Footer>
          <Button
            fill
            icon="chatbubbles-outline"
            label={t("home.nextByStatus.draft")}
            onPress={() => router.push(`/cases/${id}`)}
          />
        </Footer>
      )}
      {status === "ready" && (
        <Footer>
          <Button
            fill
            label={t("review.open")}
            trailingIcon="arrow-forward"
            onPress={() => router.push(`/cases/${id}/review`)}
          />
        </Footer>
      )}
    </Screen>
  );
}
