import { invalidateCase, updateCachedData } from "@/lib/api/cacheUpdates";
import type { ScanResponse } from "@/lib/api/generated";
import { buildScanQuery, SCAN_LISTS_KEY } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";

/** A letter can change its case's deadline, so the case is fetched again too. */
export function cacheScan(scan: ScanResponse): void {
  updateCachedData(buildScanQuery(scan.id), () => scan);
  void queryClient.invalidateQueries({ queryKey: SCAN_LISTS_KEY });
  if (scan.caseId) invalidateCase(scan.caseId);
}
