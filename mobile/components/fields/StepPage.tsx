import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { TermChips } from "@/components/terms/TermChips";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListGroup } from "@/components/ui/ListGroup";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { StepResponse } from "@/lib/api/generated";
import type { CaseField } from "@/lib/cases/caseFields";
import { openConversationWith } from "@/lib/cases/caseNavigation";
import { useCatalog } from "@/lib/catalog/catalog";
import { openUrl } from "@/lib/deviceActions";

import { AnswerRow } from "./AnswerRow";

type Props = {
  step: StepResponse;
  procedureCode: string | null;
  fields: CaseField[];
  onOpenField: (index: number) => void;
};

/** The closing page of a step, and its only page when it has no field. */
export function StepPage({ step, procedureCode, fields, onOpenField }: Props) {
  const { t } = useTranslation();
  const procedure = useCatalog().procedures.get(procedureCode);
  const { warning, url, termKeys = [] } = procedure?.steps.find(({ code }) => code === step.code) ?? {};
  return (
    <Content>
      <Card>
        <Text role="heading" variant="label" color="textSecondary">
          {t("steps.whatToDo")}
        </Text>
        <Text>{step.detail}</Text>
        <TermChips termKeys={termKeys} />
      </Card>
      {step.code === null && <Notice tone="warning" text={t("steps.unverified")} />}
      {!!warning && <Notice tone="warning" text={warning} />}
      {!!url && (
        <Button variant="secondary" icon="open-outline" label={t("steps.officialPage")} onPress={() => openUrl(url)} />
      )}
      {fields.length > 0 && (
        <Section title={t("fields.answers")}>
          <ListGroup>
            {fields.map((field, index) => (
              <AnswerRow key={field.answer.id} field={field} onEdit={() => onOpenField(index)} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Button
        variant="text"
        icon="help-circle-outline"
        label={t("steps.ask")}
        onPress={() => openConversationWith(step.caseId, t("steps.question", { title: step.title }))}
      />
    </Content>
  );
}
