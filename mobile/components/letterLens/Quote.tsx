import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";

export function Quote({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    <Text variant="detail" accessibilityLanguage="fr">
      {t("common.frenchQuote", { text })}
    </Text>
  );
}
