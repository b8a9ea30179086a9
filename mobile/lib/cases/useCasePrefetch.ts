import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { buildCaseQuery, buildMessagesQuery, openCasesQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";

const PREFETCHED_CASE_COUNT = 10;

/** Caches the latest open cases, so that they open offline without having been opened before. */
export function useCasePrefetch(): void {
  const openCases = useQuery(openCasesQuery).data;

  useEffect(() => {
    for (const { id } of openCases?.slice(0, PREFETCHED_CASE_COUNT) ?? []) {
      void queryClient.prefetchQuery({ ...buildCaseQuery(id), staleTime: Infinity });
      void queryClient.prefetchInfiniteQuery({ ...buildMessagesQuery(id), staleTime: Infinity });
    }
  }, [openCases]);
}
