import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ValueField } from "@/components/fields/ValueField";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CheckboxRow } from "@/components/ui/Checkbox";
import { ListGroup } from "@/components/ui/ListGroup";
import { Notice } from "@/components/ui/Notice";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { Section } from "@/components/ui/Section";
import type { CaseDetailResponse } from "@/lib/api/generated";
import { pickRecords, useCatalog } from "@/lib/catalog/catalog";
import { useEnclosureSelection } from "@/lib/documents/useEnclosureSelection";
import { useLetter } from "@/lib/letters/useLetter";
import { useBundleExport } from "@/lib/pdf/useBundleExport";
import { useLetterDraftStore } from "@/lib/store/letterDraftStore";

import { DocumentList } from "./DocumentList";

const NO_LETTER = "";
const MAX_RECIPIENT_LENGTH = 80;

export function BundleBuilder({
  caseDetail,
  initialTemplateCode,
}: {
  caseDetail: CaseDetailResponse;
  initialTemplateCode?: string;
}) {
  const { t } = useTranslation();
  const { letterTemplates } = useCatalog();
  const draftedTemplates = pickRecords(
    letterTemplates,
    Object.keys(useLetterDraftStore((drafts) => drafts[caseDetail.id]) ?? {}),
  );
  const [chosenTemplateCode, setChosenTemplateCode] = useState(initialTemplateCode);
  const template = letterTemplates.get(chosenTemplateCode ?? draftedTemplates[0]?.code);
  const { letter } = useLetter(caseDetail.id, template);
  const { options, missingRequirements, setSelected } = useEnclosureSelection(caseDetail);
  const [hasWatermark, setHasWatermark] = useState(false);
  const [typedRecipient, setTypedRecipient] = useState<string>();
  const bundleExport = useBundleExport();

  const recipient = typedRecipient ?? letter?.recipient.split("\n")[0] ?? "";
  const watermarkRecipient = hasWatermark ? recipient.trim() : null;
  const documentTypes = options.filter(({ isSelected }) => isSelected).map(({ type }) => type);
  const hasContent = template ? letter !== null : documentTypes.length > 0;
  const letterOptions = [
    ...draftedTemplates.map(({ code, title }) => ({ value: code, label: title })),
    { value: NO_LETTER, label: t("bundle.noLetter") },
  ];

  return (
    <Screen title={t("bundle.title")} subtitle={caseDetail.title}>
      <Content>
        <Section title={t("bundle.letter")}>
          {draftedTemplates.length > 0 && (
            <RadioGroup
              label={t("bundle.letter")}
              options={letterOptions}
              value={template?.code ?? NO_LETTER}
              onChange={setChosenTemplateCode}
            />
          )}
          {!letter && (
            <Button
              variant="secondary"
              icon="create-outline"
              label={t(template ? "bundle.finishLetter" : "actions.write_letter")}
              onPress={() => router.push(`/cases/${caseDetail.id}/letters/${template?.code ?? ""}`)}
            />
          )}
        </Section>
        <Section title={t("documents.title")}>
          {options.length === 0 && <Notice tone="neutral" text={t("bundle.noDocuments")} />}
          <ListGroup>
            {options.map(({ type, status, isSelected }) => (
              <CheckboxRow
                key={type.code}
                label={type.name}
                description={status === "ready" ? undefined : t(`documents.status.${status}`)}
                checked={isSelected}
                onChange={(checked) => setSelected(type.code, checked)}
              />
            ))}
          </ListGroup>
          <DocumentList requirements={missingRequirements} procedureCode={caseDetail.procedureCode ?? undefined} />
        </Section>
        <ListGroup>
          {options.length > 0 && (
            <CheckboxRow
              label={t("bundle.watermark")}
              description={t("bundle.watermarkHint")}
              checked={hasWatermark}
              onChange={setHasWatermark}
            />
          )}
        </ListGroup>
        {hasWatermark && (
          <Card>
            <ValueField
              label={t("bundle.recipient")}
              valueType="text"
              maxLength={MAX_RECIPIENT_LENGTH}
              value={recipient}
              onChange={setTypedRecipient}
            />
          </Card>
        )}
      </Content>
      <Footer>
        <Button
          fill
          icon="share-outline"
          label={t("bundle.share")}
          disabled={!hasContent || watermarkRecipient === ""}
          loading={bundleExport.isPending}
          onPress={() => bundleExport.mutate({ letter, documentTypes, watermarkRecipient })}
        />
      </Footer>
    </Screen>
  );
}
