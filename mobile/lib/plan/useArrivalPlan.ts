import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import type { ArrivalPlanItem } from "@/lib/api/generated";
import { arrivalPlanQuery } from "@/lib/api/queries";
import { useCatalog } from "@/lib/catalog/catalog";
import { mayApply } from "@/lib/catalog/conditions";
import { useDossier } from "@/lib/dossier/dossier";
import { usePromptStore } from "@/lib/store/promptStore";

export type PlanItem = ArrivalPlanItem & { isDismissed: boolean };

/** Includes the deadline, so that a duty that comes round again, such as a renewal, shows again. */
function getDismissalKey({ procedureCode, deadline }: ArrivalPlanItem): string {
  return `${procedureCode}/${deadline}`;
}

export function togglePlanItem(item: PlanItem): void {
  const key = getDismissalKey(item);
  usePromptStore.setState(({ dismissedPlanKeys }) => ({
    dismissedPlanKeys: item.isDismissed
      ? dismissedPlanKeys.filter((otherKey) => otherKey !== key)
      : [...dismissedPlanKeys, key],
  }));
}

export function usePlanQuestions() {
  const { values } = useDossier();
  const questions = useCatalog().planQuestions.filter((question) => mayApply(question, values));
  return { questions, answeredCount: questions.filter(({ dossierKey }) => values[dossierKey] !== undefined).length };
}

export function useArrivalPlan() {
  const query = useQuery(arrivalPlanQuery);
  const dismissedPlanKeys = usePromptStore((state) => state.dismissedPlanKeys);
  const items = useMemo(
    () =>
      query.data?.items.map((item): PlanItem => ({
        ...item,
        isDismissed: dismissedPlanKeys.includes(getDismissalKey(item)),
      })),
    [query.data, dismissedPlanKeys],
  );
  return { query, items };
}
