import { invalidateCase, updateCachedData } from "@/lib/api/cacheUpdates";
import type { ScanResponse } from "@/lib/api/generated";
import { buildScanQuery, pendingLettersQuery, SCAN_LISTS_KEY } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";

export async function invalidateScanLists(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: SCAN_LISTS_KEY }),
    queryClient.invalidateQueries(pendingLettersQuery),
  ]);
}

/** A letter can change its case's deadline, so the case is fetched again too. */
export function cacheScan(scan: ScanResponse): void {
  updateCachedData(buildScanQuery(scan.id), () => scan);
  void invalidateScanLists();
  if (scan.caseId) invalidateCase(scan.caseId);
}
