import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FallbackScreen } from "@/components/layout/FallbackScreen";
import type { ScanResponse } from "@/lib/api/generated";
import { buildScanQuery } from "@/lib/api/queries";

/** Renders `children` with the scan that the route names, once it is loaded. */
export function ScanLoader({ children }: { children: (scan: ScanResponse) => ReactNode }) {
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  const query = useQuery(buildScanQuery(scanId));
  return query.data ? children(query.data) : <FallbackScreen query={query} />;
}
