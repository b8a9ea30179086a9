import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { createScan, type ScanKind } from "@/lib/api/generated";
import { ASSISTANT_TIMEOUT_MS } from "@/lib/api/httpClient";
import { INLINE_ERROR } from "@/lib/api/queryClient";
import { useCatalog } from "@/lib/catalog/catalog";
import { flushBeforeModelCall } from "@/lib/sync/flushOutbox";

import { cacheScan } from "./scanCache";
import { findCaseIdForForm, saveScanToCase } from "./scanSaving";
import type { CapturedPage } from "./useCapturedPages";

// A retry with the same pages repeats the same scan, whereas changed pages make a new one.
const scanIdsByPages = new WeakMap<CapturedPage[], string>();

export function useScanCreation(kind: ScanKind, caseId: string | undefined) {
  const catalog = useCatalog();
  return useMutation({
    meta: INLINE_ERROR,
    async mutationFn(capturedPages: CapturedPage[]) {
      const id = scanIdsByPages.get(capturedPages) ?? randomUUID();
      scanIdsByPages.set(capturedPages, id);
      const pages = capturedPages.map(({ width, height, blocks }) => ({ width, height, blocks }));
      await flushBeforeModelCall();
      const scan = await createScan({ id, kind, caseId, pages }, { timeout: ASSISTANT_TIMEOUT_MS });
      cacheScan(scan);
      if (kind === "form" && !scan.caseId)
        await saveScanToCase(scan, catalog, findCaseIdForForm(scan.formCode, catalog));
      return scan;
    },
  });
}
