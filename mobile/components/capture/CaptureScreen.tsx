import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/Screen";
import { Notice } from "@/components/ui/Notice";
import type { ScanKind } from "@/lib/api/generated";
import type { CapturedPage } from "@/lib/scans/useCapturedPages";
import { useScanCapture } from "@/lib/scans/useScanCapture";

import { CaptureProgress } from "./CaptureProgress";
import { PageReview } from "./PageReview";
import { PhotoSource } from "./PhotoSource";

const MAX_PAGE_COUNTS: Record<ScanKind, number> = { form: 1, letter: 5 };

export function CaptureScreen({ kind }: { kind: ScanKind }) {
  const { t } = useTranslation();
  const { caseId } = useLocalSearchParams<{ caseId?: string }>();
  const capture = useScanCapture(kind, caseId);
  const { pages } = capture;
  // A request for another photo lapses as soon as the pages change.
  const [photoRequest, setPhotoRequest] = useState<{ index: number; pages: CapturedPage[] } | null>(null);
  const requestedIndex = photoRequest?.pages === pages ? photoRequest.index : null;

  function renderBody() {
    if (capture.isReading || capture.isAnalyzing) return <CaptureProgress kind={kind} isReading={capture.isReading} />;
    if (pages.length > 0 && requestedIndex === null) {
      return (
        <PageReview
          pages={pages}
          maxPageCount={MAX_PAGE_COUNTS[kind]}
          error={capture.analysisError}
          onRequestPhoto={(index) => setPhotoRequest({ index, pages })}
          onRemove={capture.removePage}
          onSubmit={capture.analyzePages}
        />
      );
    }
    return (
      <>
        {capture.isUnreadable && <Notice tone="error" title={t("errors.codes.text_unreadable")} />}
        <PhotoSource
          onPhoto={(uri) => capture.readPhoto(uri, requestedIndex ?? 0)}
          onCancel={pages.length > 0 ? () => setPhotoRequest(null) : undefined}
        />
      </>
    );
  }

  return (
    <Screen
      title={t(`${kind}Lens.title`)}
      subtitle={pages.length > 0 ? t("capture.pageCount", { count: pages.length }) : t(`${kind}Lens.purpose`)}
      leading="close"
    >
      {renderBody()}
    </Screen>
  );
}
