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
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useCatalog } from "@/lib/catalog/catalog";
import { mayApply } from "@/lib/catalog/conditions";
import { buildRequirement } from "@/lib/documents/checklist";
import { describeRules } from "@/lib/documents/requirementRules";
import { useChecklist } from "@/lib/documents/useChecklist";
import { useDossier } from "@/lib/dossier/dossier";
import { goBack } from "@/lib/navigation";
import { useIsUploadingPhoto } from "@/lib/photos/useDocumentPhoto";

export default function DocumentScreen() {
  const { t } = useTranslation();
  const { documentCode, procedureCode } = useLocalSearchParams<{ documentCode: string; procedureCode?: string }>();
  const { values } = useDossier();
  const isUploadingPhoto = useIsUploadingPhoto();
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
        {(status === "tooOld" || status === "expired") && <Notice tone="error" text={t("documents.replaceHint")} />}
        <Card>
          <DocumentStatusBadge status={status} />
          <Text>{type.description}</Text>
          <Section title={t("documents.accepted")}>
            <Text variant="detail">{type.accepted}</Text>
          </Section>
        </Card>
        {(rules !== "" || requirement.note !== null) && (
          <Notice tone="primary" title={rules} text={requirement.note ?? undefined} />
        )}
        <DocumentPages type={type} />
      </Content>
      <Footer>
        <Button
          fill
          variant={status === "missing" ? "secondary" : "primary"}
          disabled={isUploadingPhoto}
          label={t("common.done")}
          onPress={goBack}
        />
      </Footer>
    </Screen>
  );
}
