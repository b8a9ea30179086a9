import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { LinkRow } from "@/components/ui/LinkRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { TextLink } from "@/components/ui/TextLink";
import { usePlanQuestions } from "@/lib/plan/useArrivalPlan";
import { usePromptStore } from "@/lib/store/promptStore";

/** Leads to the arrival plan, through its questions until most are answered. Home's offer can be skipped. */
export function PlanOffer({ skippable }: { skippable?: boolean }) {
  const { t } = useTranslation();
  const { questions, answeredCount } = usePlanQuestions();
  const isDismissed = usePromptStore((state) => state.isPlanOfferDismissed);
  const hasPlan = answeredCount > questions.length / 2;
  const openPlan = () => router.push(hasPlan ? "/plan" : "/plan/questions");
  const rowProps = {
    title: t("plan.title"),
    subtitle: t(hasPlan ? "plan.summary" : "plan.offer"),
    leading: <IconTile icon="map-outline" color="primary" backgroundColor="heroBackground" />,
  };

  return (
    <ListGroup>
      {hasPlan || !skippable ? (
        <ListRow {...rowProps} onPress={openPlan} />
      ) : (
        !isDismissed && (
          <ListRow {...rowProps}>
            <LinkRow>
              <TextLink label={t("plan.build")} onPress={openPlan} />
              <TextLink
                label={t("plan.notNow")}
                color="textSecondary"
                onPress={() => usePromptStore.setState({ isPlanOfferDismissed: true })}
              />
            </LinkRow>
          </ListRow>
        )
      )}
    </ListGroup>
  );
}
