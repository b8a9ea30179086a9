import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { reportError } from "@/lib/errorReporting";
import { createStylesHook } from "@/lib/theme/useColors";

export function CrashScreen({ error, retry }: { error: unknown; retry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => reportError(error), [error]);
  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <EmptyState icon="construct-outline" title={t("crash.title")} text={t("crash.text")}>
        <Button label={t("crash.restart")} onPress={retry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flexGrow: 1, justifyContent: "center", backgroundColor: colors.background },
}));
