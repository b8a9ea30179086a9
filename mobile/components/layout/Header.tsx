import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";
import { goBack } from "@/lib/navigation";
import { iconSizes, MAX_BAR_FONT_SCALE, spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

const MAX_SHORT_TITLE_LENGTH = 24;

export type HeaderProps = {
  title: string;
  subtitle?: string;
  leading?: "logo" | "back" | "close";
  actions?: ReactNode;
};

export function Header({ title, subtitle, leading = "back", actions }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="xs" style={styles.bar}>
        {leading === "logo" ? (
          <View style={styles.logo}>
            <Logo size={iconSizes.lg} />
          </View>
        ) : (
          <IconButton
            icon={leading === "back" ? "arrow-back" : "close"}
            label={t(`header.${leading}`)}
            color="primary"
            onPress={goBack}
          />
        )}
        <Column fill style={!actions && styles.titleWithoutActions}>
          <Text
            role="heading"
            variant={title.length > MAX_SHORT_TITLE_LENGTH ? "longHeader" : "header"}
            color="onHeader"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { backgroundColor: colors.headerBackground, borderBottomWidth: 1, borderBottomColor: colors.pressed },
  bar: { minHeight: 60, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  titleWithoutActions: { paddingRight: spacing.md },
  logo: { paddingLeft: spacing.md, paddingRight: spacing.sm },
}));
