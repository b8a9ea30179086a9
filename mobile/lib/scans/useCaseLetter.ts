import { useQuery } from "@tanstack/react-query";

import type { ScanResponse } from "@/lib/api/generated";
import { buildScanListQuery, buildScanQuery } from "@/lib/api/queries";

/** The scanned letter `scanId`, or the case's latest one. */
export function useCaseLetter(caseId: string, scanId?: string): ScanResponse | undefined {
  const latestLetter = useQuery(buildScanListQuery(caseId)).data?.find(({ kind }) => kind === "letter");
  const letterId = scanId ?? latestLetter?.id;
  return useQuery({ ...buildScanQuery(letterId ?? ""), enabled: letterId !== undefined }).data;
}
