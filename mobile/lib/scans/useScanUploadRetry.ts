import { useEffect } from "react";

import { reportUnexpectedError } from "@/lib/api/queryClient";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useServices } from "@/lib/services/ServicesContext";

import { listScanUploads, uploadScanPhotos } from "./scanPhotos";

/** Uploads again, on reconnection, the photos of scans that the user may already have left. */
export function useScanUploadRetry(): void {
  const { files } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    for (const { scan, photos, hasFailed } of listScanUploads()) {
      if (hasFailed) uploadScanPhotos(files, scan, photos).catch(reportUnexpectedError);
    }
  }, [isOnline, files]);
}
