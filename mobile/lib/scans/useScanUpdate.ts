import { useMutation } from "@tanstack/react-query";

import { updateScan, type UpdateScanRequest } from "@/lib/api/generated";
import { ASSISTANT_TIMEOUT_MS } from "@/lib/api/httpClient";
import { flushBeforeModelCall } from "@/lib/sync/flushOutbox";

import { cacheScan } from "./scanCache";

/** For changes after which the server may send the scan's text to the model again. */
export async function sendScanUpdate(scanId: string, change: UpdateScanRequest): Promise<void> {
  await flushBeforeModelCall();
  cacheScan(await updateScan(scanId, change, { timeout: ASSISTANT_TIMEOUT_MS }));
}

export function useScanUpdate(scanId: string) {
  return useMutation({ mutationFn: (change: UpdateScanRequest) => sendScanUpdate(scanId, change) });
}
