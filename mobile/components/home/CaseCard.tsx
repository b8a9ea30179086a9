import { useTranslation } from "react-i18next";

import { DeadlineBadge } from "@/components/deadlines/DeadlineBadge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { CaseResponse } from "@/lib/api/generated";
import { openCase } from "@/lib/cases/caseNavigation";
import { getPendingDeadline } from "@/lib/cases/caseSelection";
import { useCatalog } from "@/lib/catalog/catalog";
import { getDeadlineTone } from "@/lib/deadlines/urgency";
import { joinDetails } from "@/lib/formatting";
import { useToday } from "@/lib/hooks/useToday";

export function CaseCard({ summary }: { summary: CaseResponse }) {
  const { t } = useTranslation();
  const { title, status } = summary;
  const procedureTitle = useCatalog().procedures.get(summary.procedureCode)?.title;
  const deadline = getPendingDeadline(summary);
  return (
    <Card accent={getDeadlineTone(deadline, useToday())} onPress={() => openCase(summary)}>
      <Column gap="xs">
        <Row spaceBetween wrap>
          <Text variant="bodyStrong">{title}</Text>
          <DeadlineBadge deadline={deadline} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {joinDetails(procedureTitle !== title && procedureTitle, t(`case.status.${status}`))}
        </Text>
      </Column>
      {summary.stepCount > 0 && <ProgressBar doneCount={summary.doneStepCount} totalCount={summary.stepCount} />}
      {status !== "closed" && (
        <Text variant="detail">
          <Text variant="detail" color="textSecondary">
            {t("home.next")}
          </Text>{" "}
          {status === "in_progress"
            ? summary.nextStepTitle
            : t(deadline && status !== "ready" ? "home.actByDeadline" : `home.nextByStatus.${status}`)}
        </Text>
      )}
    </Card>
  );
}
