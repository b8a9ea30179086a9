import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import type { DocumentStatus } from "@/lib/documents/checklist";
import type { Tone } from "@/lib/theme/tones";

const STATUS_TONES: Record<DocumentStatus, Tone> = {
  ready: "success",
  missing: "neutral",
  undated: "warning",
  tooOld: "error",
  expired: "error",
};

export function DocumentStatusBadge({ status }: { status: DocumentStatus }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={STATUS_TONES[status]}
      icon={status === "ready" ? "checkmark" : undefined}
      label={t(`documents.status.${status}`)}
    />
  );
}
