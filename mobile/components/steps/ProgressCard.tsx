import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { DeadlineBadge } from "@/components/deadlines/DeadlineBadge";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { StatusLine } from "@/components/ui/StatusLine";
import { Text } from "@/components/ui/Text";
import type { CaseResponse } from "@/lib/api/generated";
import { getPendingDeadline, isAwaitingUser } from "@/lib/cases/caseSelection";
import { formatNumericDate } from "@/lib/formatting";

export function ProgressCard({ summary }: { summary: CaseResponse }) {
  const { t } = useTranslation();
  const { id, deadline, stepCount, doneStepCount } = summary;
  return (
    <Card onPress={() => router.push(`/cases/${id}/edit`)}>
      <Row spaceBetween wrap>
        <Text variant="bodyStrong">
          {stepCount > 0 ? t("steps.progress", { count: doneStepCount, total: stepCount }) : t("steps.none")}
        </Text>
        <DeadlineBadge deadline={getPendingDeadline(summary)} />
      </Row>
      {stepCount > 0 && <ProgressBar doneCount={doneStepCount} totalCount={stepCount} />}
      {(deadline !== null || isAwaitingUser(summary)) && (
        <StatusLine
          tone="primary"
          icon="calendar-outline"
          text={deadline ? t("case.dueOn", { date: formatNumericDate(deadline) }) : t("case.addDeadline")}
        />
      )}
    </Card>
  );
}
