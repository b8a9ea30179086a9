import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

import { Card } from "./Card";
import { Column } from "./Flex";

const CARD_COUNT = 3;

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")} gap="md">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.title]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.lastLine]} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { height: spacing.md, backgroundColor: colors.outline },
  title: { width: "55%", height: spacing.lg },
  lastLine: { width: "75%" },
}));
