import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { DossierQuestion } from "@/components/dossier/DossierQuestion";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { CaseDetailResponse } from "@/lib/api/generated";
import { useCaseChecklist } from "@/lib/documents/useChecklist";

import { DocumentList } from "./DocumentList";

export function Checklist({ caseDetail }: { caseDetail: CaseDetailResponse }) {
  const { t } = useTranslation();
  const { requirements, progress, undecidedKey } = useCaseChecklist(caseDetail);
  return (
    <Screen title={t("documents.title")} subtitle={caseDetail.title}>
      <Content refreshable>
        <Card>
          <Text variant="bodyStrong">
            {progress.total > 0 ? t("documents.progress", progress) : t("documents.noneRequired")}
          </Text>
          <ProgressBar doneCount={progress.count} totalCount={progress.total} />
          <Text variant="caption" color="textSecondary">
            {t("documents.checklistHint")}
          </Text>
        </Card>
        <DossierQuestion title={t("documents.variantQuestion")} dossierKey={undecidedKey} />
        <DocumentList requirements={requirements} procedureCode={caseDetail.procedureCode ?? undefined} />
      </Content>
      <Footer>
        <Button
          fill
          icon="document-attach-outline"
          label={t("bundle.title")}
          onPress={() => router.push(`/cases/${caseDetail.id}/bundle`)}
        />
      </Footer>
    </Screen>
  );
}
