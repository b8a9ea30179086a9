import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DeadlineBadge } from "@/components/deadlines/DeadlineBadge";
import { StartProcedureButton } from "@/components/guides/StartProcedureButton";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { LinkRow } from "@/components/ui/LinkRow";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { isAwaitingUser } from "@/lib/cases/caseSelection";
import { useCatalog } from "@/lib/catalog/catalog";
import { formatNumericDate } from "@/lib/formatting";
import { type PlanItem, togglePlanItem } from "@/lib/plan/useArrivalPlan";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

export function isPlanItemDone({ isDismissed, caseStatus }: PlanItem): boolean {
  return isDismissed || (caseStatus !== null && !isAwaitingUser({ status: caseStatus }));
}

function PlanDate({ label, explanation }: { label: string; explanation: string | null }) {
  return (
    <Column>
      <Text variant="detailStrong">{label}</Text>
      <Text variant="caption" color="textSecondary">
        {explanation}
      </Text>
    </Column>
  );
}

export function PlanItemCard({ item, isNext }: { item: PlanItem; isNext: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { procedureCode, opensOn, deadline } = item;
  const procedure = useCatalog().procedures.get(procedureCode);
  const isDone = isPlanItemDone(item);

  return (
    <Row align="stretch">
      <View style={styles.rail}>
        <View style={[styles.marker, isNext && styles.nextMarker, isDone && styles.doneMarker]} />
      </View>
      <Column fill style={styles.body}>
        <Card>
          <Row spaceBetween wrap>
            <Text role="heading" variant="bodyStrong">
              {procedure?.title}
            </Text>
            {isDone ? (
              <Badge tone="success" icon="checkmark" label={t("common.done")} />
            ) : (
              <DeadlineBadge deadline={deadline} />
            )}
          </Row>
          {!isDone && (
            <>
              <Text variant="detail">{item.reason}</Text>
              {opensOn !== null && (
                <PlanDate
                  label={t("plan.opensOn", { date: formatNumericDate(opensOn) })}
                  explanation={item.opensExplanation}
                />
              )}
              {deadline !== null && (
                <PlanDate
                  label={t("case.dueOn", { date: formatNumericDate(deadline) })}
                  explanation={item.deadlineExplanation}
                />
              )}
              <StartProcedureButton procedureCode={procedureCode} variant={isNext ? "primary" : "secondary"} />
            </>
          )}
          <LinkRow>
            <TextLink label={t("plan.readGuide")} onPress={() => router.push(`/procedures/${procedureCode}`)} />
            {(item.caseId === null || item.isDismissed) && (
              <TextLink
                color="textSecondary"
                label={t(item.isDismissed ? "plan.notDone" : "plan.alreadyDone")}
                onPress={() => togglePlanItem(item)}
              />
            )}
          </LinkRow>
        </Card>
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  rail: { width: 2, marginHorizontal: 5, alignItems: "center", backgroundColor: colors.buttonOutline },
  marker: { width: spacing.md, height: spacing.md, marginTop: spacing.xl, backgroundColor: colors.controlOutline },
  nextMarker: { backgroundColor: colors.primary },
  doneMarker: { backgroundColor: colors.success },
  body: { paddingBottom: spacing.sm },
}));
