import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";

/** The same for every value, so that it gives away no length. */
export const MASK = "•••• •••• ••••";

export function MaskedText() {
  const { t } = useTranslation();
  return (
    <Text role="img" aria-label={t("fields.masked")} variant="bodyStrong">
      {MASK}
    </Text>
  );
}
