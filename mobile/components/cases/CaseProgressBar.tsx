import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { DeadlineBadge } from "@/components/deadlines/DeadlineBadge";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { CaseResponse } from "@/lib/api/generated";
import { getPendingDeadline } from "@/lib/cases/caseSelection";
import { formatNumericDate, joinDetails } from "@/lib/formatting";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

/** Stands above a conversation and leads to the case's steps, deadline and papers. */
export function CaseProgressBar({ summary }: { summary: CaseResponse }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, stepCount, doneStepCount } = summary;
  const deadline = getPendingDeadline(summary);
  const description = joinDetails(
    stepCount > 0 && t("steps.progress", { count: doneStepCount, total: stepCount }),
    deadline && t("case.dueOn", { date: formatNumericDate(deadline) }),
  );
  if (description === "") return null;
  return (
    <Touchable onPress={() => router.push(`/cases/${id}/steps`)} style={styles.bar}>
      <Icon name="footsteps-outline" color="link" />
      <Row fill wrap spaceBetween gap="xs">
        <Text variant="detailStrong">{description}</Text>
        <DeadlineBadge deadline={deadline} />
      </Row>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
