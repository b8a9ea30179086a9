import { useTranslation } from "react-i18next";

import { describeDaysLeft } from "@/components/deadlines/DeadlineBadge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { CaseResponse } from "@/lib/api/generated";
import { openCase } from "@/lib/cases/caseNavigation";
import { joinDetails } from "@/lib/formatting";
import { useToday } from "@/lib/hooks/useToday";

export function NextStepCard({ summary }: { summary: CaseResponse }) {
  const { t } = useTranslation();
  const today = useToday();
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
          <Text variant="detail" color="onHeaderSecondary">
            {joinDetails(summary.title, summary.deadline && describeDaysLeft(summary.deadline, today))}
          </Text>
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
