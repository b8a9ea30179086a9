import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { openCasesQuery, pendingLettersQuery } from "@/lib/api/queries";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";
import { useArrivalPlan } from "@/lib/plan/useArrivalPlan";

import { buildAgenda } from "./agenda";

export function useAgenda() {
  const catalog = useCatalog();
  const dossier = useDossier();
  const query = useQuery(openCasesQuery);
  const letters = useQuery(pendingLettersQuery).data;
  const planItems = useArrivalPlan().items;
  const agenda = useMemo(
    () =>
      query.data &&
      buildAgenda(
        query.data,
        planItems?.filter(({ isDismissed }) => !isDismissed) ?? [],
        catalog,
        dossier,
        letters ?? [],
      ),
    [query.data, planItems, catalog, dossier, letters],
  );
  return { query, agenda };
}
