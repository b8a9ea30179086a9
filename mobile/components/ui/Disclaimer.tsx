import { useTranslation } from "react-i18next";

import { Text } from "./Text";

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary">
      {t("common.disclaimer")}
    </Text>
  );
}
