import { t } from "i18next";

import type { ScanSummaryResponse } from "@/lib/api/generated";
import type { Catalog } from "@/lib/catalog/catalog";

export function getScanTitle({ kind, formCode, senderType }: ScanSummaryResponse, catalog: Catalog): string {
  if (kind === "form") return catalog.forms.get(formCode)?.shortTitle ?? t("formLens.unknownForm");
  return t(`letterLens.titles.${senderType ?? "other"}`);
}
