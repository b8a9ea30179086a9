import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FallbackScreen } from "@/components/layout/FallbackScreen";
import type { ScanResponse } from "@/lib/api/generated";
import { buildScanQuery } from "@/lib/api/queries";

const PROCESSING_POLL_INTERVAL_MS = 3000;

/** Renders `children` with the scan that the route names, once it is loaded. */
export function ScanLoader({ children }: { children: (scan: ScanResponse) => ReactNode }) {
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  const query = useQuery({
    ...buildScanQuery(scanId),
    refetchInterval: ({ state }) => state.data?.status === "processing" && PROCESSING_POLL_INTERVAL_MS,
  });
  return query.data ? children(query.data) : <FallbackScreen query={query} />;
}
