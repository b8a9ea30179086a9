import { t } from "i18next";

import type { DocumentRequirement } from "@/lib/api/generated";
import { joinDetails } from "@/lib/formatting";

export function describeRules({
  required,
  maxAgeMonths,
  needsSwornTranslation,
  needsApostille,
}: DocumentRequirement): string {
  return joinDetails(
    !required && t("documents.optional"),
    maxAgeMonths !== null && t("documents.maxAge", { count: maxAgeMonths }),
    needsSwornTranslation && t("documents.swornTranslation"),
    needsApostille && t("documents.apostille"),
  );
}
