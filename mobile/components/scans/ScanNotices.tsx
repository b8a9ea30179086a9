import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { retryScanAnalysis, type ScanResponse } from "@/lib/api/generated";
import { ASSISTANT_TIMEOUT_MS } from "@/lib/api/httpClient";
import { showFailure } from "@/lib/api/queryClient";
import { cacheScan } from "@/lib/scans/scanCache";
import { uploadScanPhotos, useScanUploadStore } from "@/lib/scans/scanPhotos";
import { useServices } from "@/lib/services/ServicesContext";
import { flushBeforeModelCall } from "@/lib/sync/flushOutbox";

/** The parts of a scan that failed, each with Retry. */
export function ScanNotices({ scan }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const upload = useScanUploadStore((uploads) => uploads[scan.id]);
  const analysisMutation = useMutation({
    async mutationFn() {
      await flushBeforeModelCall();
      cacheScan(await retryScanAnalysis(scan.id, { timeout: ASSISTANT_TIMEOUT_MS }));
    },
  });
  return (
    <>
      {scan.status === "processing" && <Notice tone="neutral" text={t(`${scan.kind}Lens.analysing`)} />}
      {scan.isAssistantUnavailable && (
        <Notice tone="warning" text={t("errors.codes.assistant_unavailable")}>
          <Button
            variant="secondary"
            label={t("common.retry")}
            loading={analysisMutation.isPending}
            onPress={analysisMutation.mutate}
          />
        </Notice>
      )}
      {upload?.hasFailed && (
        <Notice tone="warning" text={t("scans.uploadFailed")}>
          <Button
            variant="secondary"
            label={t("common.retry")}
            onPress={() => uploadScanPhotos(files, scan, upload.photos).catch(showFailure)}
          />
        </Notice>
      )}
    </>
  );
}
