import { router, useRoute } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useOutboxStore } from "@/lib/store/outboxStore";
import { MAX_BAR_FONT_SCALE, spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

export function SyncBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const routeName = useRoute().name;
  const isOnline = useIsOnline();
  const pendingCount = useOutboxStore((state) => state.pendingEdits.length);
  const rejectedCount = useOutboxStore((state) => state.rejectedEdits.length);

  if (!isOnline) {
    return (
      <View role="alert" style={styles.banner}>
        <Icon name="cloud-offline-outline" size="sm" color="warning" />
        <Text variant="captionStrong" color="warning" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {pendingCount > 0 ? t("offline.pending", { count: pendingCount }) : t("offline.banner")}
        </Text>
      </View>
    );
  }
  if (rejectedCount === 0 || routeName === "rejected-edits") return null;
  return (
    <Touchable onPress={() => router.navigate("/rejected-edits")} style={[styles.banner, styles.errorBanner]}>
      <Icon name="alert-circle" size="sm" color="error" />
      <Text variant="captionStrong" color="error" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t("offline.rejected", { count: rejectedCount })}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningContainer,
  },
  errorBanner: { backgroundColor: colors.errorContainer },
}));
