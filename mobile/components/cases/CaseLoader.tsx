import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FallbackScreen } from "@/components/layout/FallbackScreen";
import type { CaseDetailResponse } from "@/lib/api/generated";
import { useCase } from "@/lib/cases/useCase";

/** Renders `children` with the case that the route names, once it is loaded. */
export function CaseLoader({ children }: { children: (caseDetail: CaseDetailResponse) => ReactNode }) {
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const query = useCase(caseId);
  return query.data ? children(query.data) : <FallbackScreen query={query} />;
}
