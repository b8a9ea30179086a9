import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { CaseDetailResponse, StepResponse } from "@/lib/api/generated";
import { setStepDone } from "@/lib/cases/caseEdits";
import { findFieldProblem } from "@/lib/fields/fieldValue";
import { useFieldGuide } from "@/lib/fields/useFieldGuide";
import { goBack } from "@/lib/navigation";
import { useServices } from "@/lib/services/ServicesContext";

import { FieldPage } from "./FieldPage";
import { StepPage } from "./StepPage";

type Props = { caseDetail: CaseDetailResponse; step: StepResponse; initialAnswerId?: string };

export function FieldGuide({ caseDetail, step, initialAnswerId }: Props) {
  const { t } = useTranslation();
  const { Pager } = useServices();
  const { fields, currentField, pageIndex, changeValue, goToPage } = useFieldGuide(
    caseDetail,
    step.id,
    initialAnswerId,
  );
  const subtitle = currentField
    ? t("fields.position", { number: pageIndex + 1, total: fields.length })
    : t("steps.position", { number: step.index + 1, total: caseDetail.stepCount });

  function finishStep() {
    if (!step.done) setStepDone(step, true);
    goBack();
  }

  const fieldPages = fields.map((field) => (
    <Content key={field.answer.id}>
      <FieldPage
        field={field}
        caseId={caseDetail.id}
        isSaved={field.answer.value !== null}
        onChange={(text) => changeValue(field, text)}
      />
    </Content>
  ));

  return (
    <Screen title={step.title} subtitle={subtitle} leading="close">
      <ProgressBar doneCount={pageIndex + 1} totalCount={fields.length} />
      <Pager key={fields.length} pageIndex={pageIndex} onPageChange={goToPage}>
        {[
          ...fieldPages,
          <StepPage
            key={step.id}
            step={step}
            procedureCode={caseDetail.procedureCode}
            fields={fields}
            onOpenField={goToPage}
          />,
        ]}
      </Pager>
      <Footer>
        {pageIndex > 0 && (
          <Button variant="secondary" label={t("common.back")} onPress={() => goToPage(pageIndex - 1)} />
        )}
        {currentField ? (
          <Button
            fill
            variant={findFieldProblem(currentField) ? "secondary" : "primary"}
            label={t(findFieldProblem(currentField) ? "fields.skip" : "common.next")}
            trailingIcon="arrow-forward"
            onPress={() => goToPage(pageIndex + 1)}
          />
        ) : (
          <Button
            fill
            icon="checkmark"
            label={t(step.done ? "common.done" : "actions.mark_step_done")}
            onPress={finishStep}
          />
        )}
      </Footer>
    </Screen>
  );
}
