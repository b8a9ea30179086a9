import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { DocumentPages } from "@/components/documents/DocumentPages";
import { DocumentStatusBadge } from "@/components/documents/DocumentStatusBadge";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useCatalog } from "@/lib/catalog/catalog";
import { mayApply } from "@/lib/catalog/conditions";
import { buildRequirement } from "@/lib/documents/checklist";
import { describeRules } from "@/lib/documents/requirementRules";
import { useChecklist } from "@/lib/documents/useChecklist";
import { useDossier } from "@/lib/dossier/dossier";
import { goBack } from "@/lib/navigation";

export default function DocumentScreen() {
  const { t } = useTranslation();
  const { documentCode, procedureCode } = useLocalSearchParams<{ documentCode: string; procedureCode?: string }>();
  const { values } = useDossier();
  const procedure = useCatalog().procedures.get(procedureCode);
  const requirement =
    procedure?.documents.find((document) => document.code === documentCode && mayApply(document, values)) ??
    buildRequirement(documentCode);
  const [item] = useChecklist([requirement]);
  if (!item) return <NotFoundScreen />;

  const { type, status } = item;
  const rules = describeRules(requirement);
  return (
    <Screen title={type.name} subtitle={type.officialName === type.name ? undefined : type.officialName}>
      <Content>
        <Card>
          <DocumentStatusBadge status={status} />
          <Text>{type.description}</Text>
          <Text variant="label" color="textSecondary">
            {t("documents.accepted")}
          </Text>
          <Text variant="detail">{type.accepted}</Text>
        </Card>
        {(rules !== "" || requirement.note !== null) && (
          <Notice tone="primary" title={rules} text={requirement.note ?? undefined} />
        )}
        {(status === "tooOld" || status === "expired") && <Notice tone="error" text={t("documents.replaceHint")} />}
        <DocumentPages type={type} />
      </Content>
      <Footer>
        <Button fill label={t("common.done")} onPress={goBack} />
      </Footer>
    </Screen>
  );
}
