import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { buildScanListQuery } from "@/lib/api/queries";
import { useCatalog } from "@/lib/catalog/catalog";
import { formatNumericDate, joinDetails } from "@/lib/formatting";
import { getScanTitle } from "@/lib/scans/scanTitle";

/** The scans of a case or, with a null `caseId`, those not saved to one. */
export function ScanList({ caseId }: { caseId: string | null }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const scans = useQuery(buildScanListQuery(caseId)).data;
  if (!scans?.length) return null;
  return (
    <Section title={t(caseId ? "scans.title" : "scans.unsaved")}>
      <ListGroup>
        {scans.map((scan) => (
          <ListRow
            key={scan.id}
            title={getScanTitle(scan, catalog)}
            subtitle={joinDetails(
              scan.formPage !== null && t("capture.page", { number: scan.formPage }),
              scan.deadline
                ? t("case.dueOn", { date: formatNumericDate(scan.deadline) })
                : t("scans.scannedOn", { date: formatNumericDate(scan.createdAt) }),
            )}
            leading={<IconTile icon={scan.kind === "form" ? "scan-outline" : "mail-open-outline"} />}
            onPress={() => router.push(`/scans/${scan.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
