import { useTranslation } from "react-i18next";

import { TermChips } from "@/components/terms/TermChips";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { openConversationWith } from "@/lib/cases/caseNavigation";
import { type FilledField, isFilledByUser } from "@/lib/fields/fieldValue";
import { joinDetails } from "@/lib/formatting";

import { DossierOffer } from "./DossierOffer";
import { ValueInput } from "./ValueInput";

const MAX_DISPLAY_LABEL_LENGTH = 36;

type Props = { field: FilledField; caseId: string; isSaved?: boolean; onChange: (text: string) => void };

/** Explains one field and takes its value. */
export function FieldPage({ field, caseId, isSaved, onChange }: Props) {
  const { t } = useTranslation();
  const { definition } = field;
  const { officialLabel, boxCode, page, section, tip } = definition;
  const location = joinDetails(page !== null && t("fields.onPage", { page }), section);
  const question = t(boxCode ? "fields.questionWithBox" : "fields.question", { label: officialLabel, boxCode });

  return (
    <>
      <Column gap="xs">
        {location !== "" && (
          <Text variant="label" color="textSecondary">
            {location}
          </Text>
        )}
        <Text
          role="heading"
          variant={officialLabel.length > MAX_DISPLAY_LABEL_LENGTH ? "title" : "display"}
          accessibilityLanguage="fr"
        >
          {officialLabel}
        </Text>
        <Row wrap>
          {definition.isAboutSpouse && <Badge tone="success" icon="people-outline" label={t("fields.spouse")} />}
          {boxCode !== null && <Badge tone="warning" icon="locate-outline" label={t("fields.box", { boxCode })} />}
        </Row>
        <Text>{definition.meaning}</Text>
        <TermChips termKeys={definition.termKeys} />
      </Column>
      {isFilledByUser(definition) ? (
        <Card>
          <Row spaceBetween wrap>
            <Text variant="label" color="textSecondary">
              {joinDetails(t("fields.whatToWrite"), !definition.required && t("fields.ifApplicable"))}
            </Text>
            {field.isFromDossier && <Badge tone="primary" icon="folder-outline" label={t("fields.fromDossier")} />}
          </Row>
          <ValueInput
            large
            label={officialLabel}
            valueType={definition.valueType}
            options={definition.options}
            dossierKey={definition.dossierKey}
            isSensitive={field.isSensitive}
            isSaved={isSaved}
            value={field.value}
            onChange={onChange}
          />
          <DossierOffer dossierKey={definition.dossierKey} text={field.value} isSensitive={field.isSensitive} />
        </Card>
      ) : (
        <Notice tone="neutral" text={t(`fields.filledBy.${definition.filledBy}`)} />
      )}
      {tip !== null && <Notice tone="primary" text={tip} />}
      <Button
        variant="text"
        icon="help-circle-outline"
        label={t("fields.unknown")}
        onPress={() => openConversationWith(caseId, question)}
      />
    </>
  );
}
