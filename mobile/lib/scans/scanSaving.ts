import { createCase, type ScanResponse, updateScan } from "@/lib/api/generated";
import { openCasesQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/api/queryClient";
import { isAwaitingUser } from "@/lib/cases/caseSelection";
import type { Catalog } from "@/lib/catalog/catalog";

import { cacheScan } from "./scanCache";
import { getScanTitle } from "./scanTitle";

/** Saves `scan` to the case `caseId`, or to a new case without one. Returns the case's id. */
export async function saveScanToCase(scan: ScanResponse, catalog: Catalog, caseId?: string): Promise<string> {
  // A new case takes the scan's id, so that a retry cannot create a second one.
  const targetCaseId = caseId ?? (await createCase({ id: scan.id, title: getScanTitle(scan, catalog) })).id;
  cacheScan(await updateScan(scan.id, { caseId: targetCaseId }));
  return targetCaseId;
}

/** The case under way whose procedure uses the form, since its answers fill the form's boxes. */
export function findCaseIdForForm(formCode: string | null, catalog: Catalog): string | undefined {
  return queryClient
    .getQueryData(openCasesQuery.queryKey)
    ?.filter(isAwaitingUser)
    .find(({ procedureCode }) => catalog.procedures.get(procedureCode)?.formCodes.some((code) => code === formCode))
    ?.id;
}
