import { useQuery } from "@tanstack/react-query";

import type { ScanResponse } from "@/lib/api/generated";
import { buildScanListQuery, buildScanQuery } from "@/lib/api/queries";

/** The scanned letter `scanId`, or the case's latest one. */
export function useCaseLetter(caseId: string | undefined, scanId?: string): ScanResponse | undefined {
  const scans = useQuery({ ...buildScanListQuery(caseId ?? ""), enabled: caseId !== undefined }).data;
  const latestLetter = scans?.find(({ kind }) => kind === "letter");
  const letterId = scanId ?? latestLetter?.id;
  return useQuery({ ...buildScanQuery(letterId ?? ""), enabled: letterId !== undefined }).data;
}
