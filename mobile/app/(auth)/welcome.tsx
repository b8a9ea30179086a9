import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { WelcomeHero } from "@/components/auth/WelcomeHero";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { useLanguage } from "@/lib/hooks/useLanguage";
import { LANGUAGE_NAMES } from "@/lib/i18n/languages";
import { useSignIn } from "@/lib/session/useSignIn";
import { usePreferencesStore } from "@/lib/store/preferencesStore";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();
  const otherLanguage = useLanguage() === "en" ? "fr" : "en";
  return (
    <Column fill style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <WelcomeHero />
      </ScrollView>
      <Column gap="sm" style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
        <Button
          variant="secondary"
          icon="logo-google"
          label={t("welcome.signIn")}
          loading={signIn.isPending}
          onPress={signIn.mutate}
        />
        <Text variant="caption" color="textSecondary" centered style={styles.disclaimer}>
          {t("welcome.disclaimer")}
        </Text>
        <Row gap="xl" style={styles.links}>
          <TextLink label={t("privacy.title")} onPress={() => router.push("/privacy")} />
          <TextLink
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => usePreferencesStore.setState({ language: otherLanguage })}
          />
        </Row>
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.heroBackground },
  content: { flexGrow: 1 },
  panel: { padding: spacing.xl, backgroundColor: colors.background },
  disclaimer: { marginTop: spacing.sm },
  links: { justifyContent: "center" },
}));
