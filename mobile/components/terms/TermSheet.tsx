import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { closeTermSheet, useTermSheetStore } from "@/lib/store/termSheetStore";

export function TermSheet() {
  const { t } = useTranslation();
  const { term, isOpen } = useTermSheetStore();
  if (!term) return null;
  return (
    <Sheet title={term.term} visible={isOpen} onClose={closeTermSheet}>
      <Text>{term.explanation}</Text>
      <Card variant="highlighted">
        <Text variant="label" color="link">
          {t("terms.example")}
        </Text>
        <Text variant="bodyMedium" accessibilityLanguage="fr">
          {t("common.frenchQuote", { text: term.example })}
        </Text>
        <Text variant="detail" color="textSecondary">
          {term.exampleMeaning}
        </Text>
      </Card>
    </Sheet>
  );
}
