import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ChecklistRow } from "@/components/documents/ChecklistRow";
import { AnswerRow } from "@/components/fields/AnswerRow";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { TextLink } from "@/components/ui/TextLink";
import type { CaseDetailResponse } from "@/lib/api/generated";
import { type CaseField, listCaseFields } from "@/lib/cases/caseFields";
import { isAwaitingUser } from "@/lib/cases/caseSelection";
import { useCatalog } from "@/lib/catalog/catalog";
import { getParisDate } from "@/lib/clock";
import { useDossier } from "@/lib/dossier/dossier";
import { findFieldProblem } from "@/lib/fields/fieldValue";
import { buildAnswerSheet } from "@/lib/pdf/answerSheet";
import { useServices } from "@/lib/services/ServicesContext";

function openField({ answer }: CaseField): void {
  router.push(`/cases/${answer.caseId}/steps/${answer.stepId}?answerId=${answer.id}`);
}

export function CaseReview({ caseDetail }: { caseDetail: CaseDetailResponse }) {
  const { t } = useTranslation();
  const { printer } = useServices();
  const { id, title } = caseDetail;
  const allFields = listCaseFields(caseDetail.fieldAnswers, useCatalog(), useDossier());
  const problemFields = allFields.filter(findFieldProblem);
  const [firstProblemField] = problemFields;
  const sections = caseDetail.steps
    .map((step) => ({ title: step.title, fields: allFields.filter(({ answer }) => answer.stepId === step.id) }))
    .filter(({ fields }) => fields.length > 0);
  const sheetExport = useMutation({
    mutationFn: () => printer.sharePdf(buildAnswerSheet(title, sections, getParisDate())),
  });

  return (
    <Screen title={t("review.title")} subtitle={title}>
      <Content>
        {firstProblemField ? (
          <Notice tone="warning" title={t("review.problems", { count: problemFields.length })}>
            <TextLink
              icon="arrow-forward"
              label={t("review.openFirstProblem")}
              onPress={() => openField(firstProblemField)}
            />
          </Notice>
        ) : (
          <Notice
            tone="success"
            title={t(allFields.length > 0 ? "review.complete" : "review.noFields")}
            text={t("review.completeHint")}
          />
        )}
        <ChecklistRow caseDetail={caseDetail} />
        {allFields.length > 0 && (
          <Button
            variant="secondary"
            icon="print-outline"
            label={t("review.export")}
            loading={sheetExport.isPending}
            onPress={sheetExport.mutate}
          />
        )}
        {sections.map((section, index) => (
          <Section key={index} title={section.title}>
            <ListGroup>
              {section.fields.map((field) => (
                <AnswerRow key={field.answer.id} field={field} onEdit={() => openField(field)} />
              ))}
            </ListGroup>
          </Section>
        ))}
      </Content>
      {isAwaitingUser(caseDetail) && (
        <Footer>
          <Button
            fill
            icon="paper-plane-outline"
            label={t("case.markSubmitted")}
            onPress={() => router.push(`/cases/${id}/submission`)}
          />
        </Footer>
      )}
    </Screen>
  );
}
