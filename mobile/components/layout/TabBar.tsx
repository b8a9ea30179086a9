import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_BAR_FONT_SCALE, spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

const TABS = [
  { routeName: "index", icon: "home" },
  { routeName: "guides", icon: "book" },
  { routeName: "deadlines", icon: "calendar" },
  { routeName: "dossier", icon: "folder" },
  { routeName: "settings", icon: "settings" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.filter(({ routeName }) => state.routeNames.includes(routeName)).map(({ routeName, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "link" : "textSecondary";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon name={isSelected ? icon : `${icon}-outline`} size="lg" color={color} />
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t(`tabs.${routeName}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.outline, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingBottom: spacing.sm },
  indicator: { width: spacing.xl, height: 3, marginBottom: spacing.xs },
  selectedIndicator: { backgroundColor: colors.primary },
}));
