import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/lib/theme/metrics";

const LOGO_SIZE = 54;

const FEATURES = [
  { name: "describe", icon: "chatbubbles-outline" },
  { name: "form", icon: "scan-outline" },
  { name: "letter", icon: "mail-open-outline" },
] as const;

export function WelcomeHero() {
  const { t } = useTranslation();
  return (
    <Column gap="xl" style={styles.hero}>
      <Logo size={LOGO_SIZE} />
      <Column gap="xs" style={styles.heading}>
        <Text role="heading" variant="brand" color="onHeader">
          {t("common.appName")}
        </Text>
        <Text variant="lead" color="onHeaderSecondary">
          {t("welcome.tagline")}
        </Text>
      </Column>
      {FEATURES.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} color="primary" backgroundColor="heroTile" />
          <Column fill>
            <Text variant="bodyStrong" color="onHeader">
              {t(`welcome.${name}.title`)}
            </Text>
            <Text variant="detail" color="onHeaderSecondary">
              {t(`welcome.${name}.text`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  heading: { marginBottom: spacing.md },
});
