import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { openCasesQuery } from "@/lib/api/queries";
import { useCatalog } from "@/lib/catalog/catalog";
import { useDossier } from "@/lib/dossier/dossier";
import { useArrivalPlan } from "@/lib/plan/useArrivalPlan";

import { buildAgenda } from "./agenda";

export function useAgenda() {
  const catalog = useCatalog();
  const dossier = useDossier();
  const query = useQuery(openCasesQuery);
  const planItems = useArrivalPlan().items;
  const agenda = useMemo(
    () =>
      query.data &&
      buildAgenda(query.data, planItems?.filter(({ isDismissed }) => !isDismissed) ?? [], catalog, dossier),
    [query.data, planItems, catalog, dossier],
  );
  return { query, agenda };
}
