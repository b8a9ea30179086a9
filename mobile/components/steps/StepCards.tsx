import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { StatusLine } from "@/components/ui/StatusLine";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { StepResponse } from "@/lib/api/generated";
import { setStepDone } from "@/lib/cases/caseEdits";
import type { CaseField } from "@/lib/cases/caseFields";
import { spacing } from "@/lib/theme/metrics";

function openStep({ caseId, id }: StepResponse): void {
  router.push(`/cases/${caseId}/steps/${id}`);
}

function StepCheckbox({ step }: { step: StepResponse }) {
  return <Checkbox label={step.title} checked={step.done} onChange={(done) => setStepDone(step, done)} />;
}

export function StepRow({ step }: { step: StepResponse }) {
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <StepCheckbox step={step} />
        <Touchable onPress={() => openStep(step)} style={styles.rowButton}>
          <Text variant="bodyMedium" color={step.done ? "textSecondary" : "text"}>
            {step.title}
          </Text>
          <Icon name="chevron-forward" />
        </Touchable>
      </Row>
    </Card>
  );
}

export function NextStep({
  step,
  warning,
  fields,
}: {
  step: StepResponse;
  warning?: string | null;
  fields: CaseField[];
}) {
  const { t } = useTranslation();
  const prefilledCount = fields.filter((field) => field.isFromDossier).length;
  return (
    <Card variant="highlighted" style={styles.card}>
      <Row gap="xs" align="flex-start">
        <StepCheckbox step={step} />
        <Column fill gap="md" style={styles.nextStepBody}>
          <Touchable onPress={() => openStep(step)} style={styles.nextStepText}>
            <Text variant="label" color="link">
              {t("steps.next")}
            </Text>
            <Text variant="subtitle">{step.title}</Text>
            <Text variant="detail" color="textSecondary">
              {step.detail.split("\n")[0]}
            </Text>
          </Touchable>
          {!!warning && <StatusLine tone="warning" text={warning} />}
          {prefilledCount > 0 && (
            <StatusLine
              tone="primary"
              icon="folder-outline"
              text={t("steps.prefilled", { count: prefilledCount, total: fields.length })}
            />
          )}
          <Button
            label={t(fields.length > 0 ? "steps.openFieldGuide" : "steps.openStep")}
            trailingIcon="arrow-forward"
            onPress={() => openStep(step)}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  rowButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  nextStepBody: { padding: spacing.md, paddingLeft: 0 },
  nextStepText: { gap: spacing.xs },
});
