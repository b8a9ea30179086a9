import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import type { CaseDetailResponse } from "@/lib/api/generated";
import { useCaseChecklist } from "@/lib/documents/useChecklist";

export function ChecklistRow({ caseDetail }: { caseDetail: CaseDetailResponse }) {
  const { t } = useTranslation();
  const { items, progress } = useCaseChecklist(caseDetail);
  if (items.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        title={t("documents.title")}
        subtitle={progress.total > 0 ? t("documents.progress", progress) : t("documents.noneRequired")}
        leading={<IconTile icon="documents-outline" />}
        onPress={() => router.push(`/cases/${caseDetail.id}/documents`)}
      />
    </ListGroup>
  );
}
