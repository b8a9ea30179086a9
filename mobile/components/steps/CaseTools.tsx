import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import type { CaseDetailResponse } from "@/lib/api/generated";
import { useIsOnline } from "@/lib/hooks/useIsOnline";

function ToolRow({ title, icon, path, disabled }: { title: string; icon: IconName; path: string; disabled?: boolean }) {
  return (
    <ListRow title={title} leading={<IconTile icon={icon} />} disabled={disabled} onPress={() => router.push(path)} />
  );
}

export function CaseTools({ caseDetail: { id, procedureCode, fieldAnswers } }: { caseDetail: CaseDetailResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Section title={t("case.tools")}>
      <ListGroup>
        {procedureCode !== null && (
          <ToolRow title={t("case.overview")} icon="book-outline" path={`/procedures/${procedureCode}`} />
        )}
        {fieldAnswers.length > 0 && (
          <ToolRow title={t("review.title")} icon="list-outline" path={`/cases/${id}/review`} />
        )}
        <ToolRow title={t("actions.write_letter")} icon="create-outline" path={`/cases/${id}/letters`} />
        <ToolRow title={t("bundle.title")} icon="document-attach-outline" path={`/cases/${id}/bundle`} />
        <ToolRow title={t("formLens.scan")} icon="scan-outline" path={`/form-lens?caseId=${id}`} disabled={!isOnline} />
        <ToolRow
          title={t("letterLens.scan")}
          icon="mail-open-outline"
          path={`/letter-lens?caseId=${id}`}
          disabled={!isOnline}
        />
      </ListGroup>
    </Section>
  );
}
