import { useTranslation } from "react-i18next";

import { DossierOffer } from "@/components/fields/DossierOffer";
import { ValueInput } from "@/components/fields/ValueInput";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { Text } from "@/components/ui/Text";
import { capitalizeText, joinDetails } from "@/lib/formatting";
import { useLanguage } from "@/lib/hooks/useLanguage";
import type { FilledInput } from "@/lib/letters/letterInputs";

export function LetterInputCard({ input, onChange }: { input: FilledInput; onChange: (value: string) => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { label, value, valueType, dossierKey } = input;
  const suggestions = input.suggestions.map(({ french, english }) => ({
    value: french,
    label: capitalizeText(language === "fr" ? french : english),
  }));
  return (
    <Card>
      <FormField label={label} hint={joinDetails(!input.required && t("letters.optional"), input.hint)}>
        {suggestions.length > 0 && (
          <RadioGroup label={t("letters.suggestions")} options={suggestions} value={value} onChange={onChange} />
        )}
        {suggestions.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {t("letters.ownWording")}
          </Text>
        )}
        <ValueInput
          label={label}
          valueType={valueType}
          dossierKey={dossierKey}
          isSensitive={input.isSensitive}
          value={value}
          onChange={onChange}
        />
        <DossierOffer dossierKey={dossierKey} text={value} isSensitive={input.isSensitive} />
      </FormField>
    </Card>
  );
}
