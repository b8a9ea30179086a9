import type { PropsWithChildren } from "react";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePullToRefresh } from "@/lib/hooks/usePullToRefresh";
import { spacing } from "@/lib/theme/metrics";

/** The scrolling body of a screen. */
export function Content({ refreshable, children }: PropsWithChildren<{ refreshable?: boolean }>) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshable ? <RefreshControl {...refreshProps} /> : undefined}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
});
