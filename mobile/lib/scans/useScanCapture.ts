import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { ScanKind, ScanResponse } from "@/lib/api/generated";
import { showFailure } from "@/lib/api/queryClient";
import { playSuccessHaptic } from "@/lib/deviceActions";
import { useDiscardGuard } from "@/lib/hooks/useDiscardGuard";
import { useServices } from "@/lib/services/ServicesContext";

import { uploadScanPhotos } from "./scanPhotos";
import { isReadable, useCapturedPages } from "./useCapturedPages";
import { useScanCreation } from "./useScanCreation";

/** From photos to the result screen. A form has one page, and is analysed as soon as that page is read. */
export function useScanCapture(kind: ScanKind, caseId: string | undefined) {
  const { files } = useServices();
  const { pages, recognitionMutation, removePage, releaseFiles } = useCapturedPages(kind);
  const createMutation = useScanCreation(kind, caseId);
  const { mutate: createScan, data: createdScan } = createMutation;
  const disableGuard = useDiscardGuard(pages.length > 0);

  const openResult = useEffectEvent((scan: ScanResponse) => {
    releaseFiles();
    uploadScanPhotos(files, scan, pages).catch(showFailure);
    playSuccessHaptic();
    disableGuard();
    router.replace(`/scans/${scan.id}`);
  });

  useEffect(() => {
    if (kind === "form" && pages.length > 0) createScan(pages);
  }, [kind, pages, createScan]);

  useEffect(() => {
    if (createdScan) openResult(createdScan);
  }, [createdScan]);

  return {
    pages,
    removePage,
    readPhoto: (sourceUri: string, index: number) => recognitionMutation.mutate({ sourceUri, index }),
    analyzePages: () => createScan(pages),
    isReading: recognitionMutation.isPending,
    isAnalyzing: createMutation.isPending || createMutation.isSuccess,
    isUnreadable: recognitionMutation.data !== undefined && !isReadable(recognitionMutation.data),
    analysisError: createMutation.variables === pages ? createMutation.error : null,
  };
}
