import { useTranslation } from "react-i18next";

import { SourceList } from "@/components/chat/SourceList";
import { DocumentList } from "@/components/documents/DocumentList";
import { TermChips } from "@/components/terms/TermChips";
import { Card } from "@/components/ui/Card";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { StatusLine } from "@/components/ui/StatusLine";
import { Text } from "@/components/ui/Text";
import { TextCard } from "@/components/ui/TextCard";
import { TextLink } from "@/components/ui/TextLink";
import type { Procedure } from "@/lib/api/generated";
import { pickRecords, useCatalog } from "@/lib/catalog/catalog";
import { mayApply } from "@/lib/catalog/conditions";
import { openUrl } from "@/lib/deviceActions";
import { useDossier } from "@/lib/dossier/dossier";

import { CostCard } from "./CostCard";
import { FollowUpAdvice } from "./FollowUpAdvice";
import { ProcedureList } from "./ProcedureList";

export function ProcedureOverview({ procedure }: { procedure: Procedure }) {
  const { t } = useTranslation();
  const { values } = useDossier();
  const steps = procedure.steps.filter((step) => mayApply(step, values));
  const documents = procedure.documents.filter((document) => mayApply(document, values));
  const relatedProcedures = pickRecords(useCatalog().procedures, procedure.relatedProcedureCodes);

  return (
    <>
      <Card>
        <Text variant="bodyMedium">{procedure.summary}</Text>
        <TextLink icon="open-outline" label={procedure.office.name} onPress={() => openUrl(procedure.office.url)} />
        <SourceList sources={procedure.sources} />
      </Card>
      <TextCard icon="person-outline" title={t("guides.audience")} text={procedure.audience} />
      <TextCard icon="person-remove-outline" title={t("guides.exclusions")} text={procedure.exclusions} />
      <TextCard icon="calendar-outline" title={t("guides.deadline")} text={procedure.deadlineRule} />
      <CostCard procedure={procedure} />
      <Section title={t("guides.steps")}>
        <ListGroup>
          {steps.map(({ code, title, detail, warning }, index) => (
            <ListRow key={code} title={`${index + 1}. ${title}`} subtitle={detail}>
              {warning !== null && <StatusLine tone="warning" text={warning} />}
            </ListRow>
          ))}
        </ListGroup>
      </Section>
      {documents.length > 0 && (
        <Section title={t("documents.title")}>
          <DocumentList requirements={documents} procedureCode={procedure.code} />
        </Section>
      )}
      <Section title={t("guides.mistakes")}>
        {procedure.mistakes.map((mistake) => (
          <Notice key={mistake} tone="warning" text={mistake} />
        ))}
      </Section>
      <FollowUpAdvice procedure={procedure} />
      <Section title={t("guides.terms")}>
        <TermChips termKeys={procedure.termKeys} />
      </Section>
      {relatedProcedures.length > 0 && (
        <Section title={t("guides.related")}>
          <ProcedureList procedures={relatedProcedures} />
        </Section>
      )}
      <Disclaimer />
    </>
  );
}
