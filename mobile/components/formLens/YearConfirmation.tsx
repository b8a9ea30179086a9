import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { ScanResponse } from "@/lib/api/generated";
import { useCatalog } from "@/lib/catalog/catalog";
import { useScanUpdate } from "@/lib/scans/useScanUpdate";

/** Tax boxes change meaning between years, and some inner pages print no year. */
export function YearConfirmation({ scan }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  const form = useCatalog().forms.get(scan.formCode);
  const year = form?.incomeYear;
  const updateMutation = useScanUpdate(scan.id);
  return (
    <Screen title={t("formLens.title")} subtitle={form?.shortTitle} leading="close">
      <Content>
        <EmptyState icon="calendar-outline" title={t("formLens.yearTitle", { year })} text={t("formLens.yearText")}>
          <Button
            label={t("formLens.yearYes", { year })}
            disabled={updateMutation.isPending}
            onPress={() => updateMutation.mutate({ isYearConfirmed: true })}
          />
          <Button
            variant="secondary"
            label={t("formLens.yearNo")}
            loading={updateMutation.isPending && !updateMutation.variables.isYearConfirmed}
            onPress={() => updateMutation.mutate({ isYearConfirmed: false })}
          />
        </EmptyState>
      </Content>
    </Screen>
  );
}
