import { useTranslation } from "react-i18next";

import { DeadlineBadge } from "@/components/deadlines/DeadlineBadge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { CaseResponse } from "@/lib/api/generated";
import { openCase } from "@/lib/cases/caseNavigation";

export function NextStepCard({ summary }: { summary: CaseResponse }) {
  const { t } = useTranslation();
  return (
    <Card variant="hero" onPress={() => openCase(summary)}>
      <Row>
        <Icon name="footsteps-outline" size="sm" color="primary" />
        <Text variant="label" color="onHeaderSecondary">
          {t("home.nextStep")}
        </Text>
      </Row>
      <Column gap="md">
        <Column gap="xs">
          <Text variant="title" color="onHeader">
            {summary.nextStepTitle}
          </Text>
          <Row spaceBetween wrap>
            <Text variant="detail" color="onHeaderSecondary">
              {summary.title}
            </Text>
            <DeadlineBadge deadline={summary.deadline} />
          </Row>
        </Column>
        <ProgressBar doneCount={summary.doneStepCount} totalCount={summary.stepCount} onHero />
        <Row spaceBetween wrap>
          <Text variant="detail" color="onHeaderSecondary">
            {t("steps.position", { number: summary.nextStepIndex + 1, total: summary.stepCount })}
          </Text>
          <Row gap="xs">
            <Text variant="detailStrong" color="primary">
              {t("common.continue")}
            </Text>
            <Icon name="arrow-forward" size="sm" color="primary" />
          </Row>
        </Row>
      </Column>
    </Card>
  );
}
