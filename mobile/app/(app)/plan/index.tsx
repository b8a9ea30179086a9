import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { isPlanItemDone, PlanItemCard } from "@/components/plan/PlanItemCard";
import { Button } from "@/components/ui/Button";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { Column } from "@/components/ui/Flex";
import { Notice } from "@/components/ui/Notice";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Section } from "@/components/ui/Section";
import { TextLink } from "@/components/ui/TextLink";
import { PlanStage } from "@/lib/api/generated";
import { useArrivalPlan, usePlanQuestions } from "@/lib/plan/useArrivalPlan";

export default function PlanScreen() {
  const { t } = useTranslation();
  const { query, items } = useArrivalPlan();
  const { questions, answeredCount } = usePlanQuestions();
  const nextItem = items?.find((item) => !isPlanItemDone(item));
  const stages = Object.values(PlanStage).filter((stage) => items?.some((item) => item.stage === stage));

  return (
    <Screen
      title={t("plan.title")}
      subtitle={items && t("plan.progress", { count: items.filter(isPlanItemDone).length, total: items.length })}
    >
      <Content refreshable>
        {!items && <QueryFallback query={query} />}
        {answeredCount < questions.length && (
          <Notice tone="warning" text={t("plan.incomplete")}>
            <TextLink label={t("plan.answer")} onPress={() => router.replace("/plan/questions")} />
          </Notice>
        )}
        {stages.map((stage) => (
          <Section key={stage} title={t(`plan.stages.${stage}`)}>
            <Column>
              {items?.map(
                (item) =>
                  item.stage === stage && (
                    <PlanItemCard key={item.procedureCode} item={item} isNext={item === nextItem} />
                  ),
              )}
            </Column>
          </Section>
        ))}
        <Button
          variant="secondary"
          icon="options-outline"
          label={t("plan.changeAnswers")}
          onPress={() => router.replace("/plan/questions")}
        />
        <Disclaimer />
      </Content>
    </Screen>
  );
}
