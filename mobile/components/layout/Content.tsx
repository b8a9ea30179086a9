import type { PropsWithChildren } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePullToRefresh } from "@/lib/hooks/usePullToRefresh";
import { spacing } from "@/lib/theme/metrics";

/** Keeps a focused input and its message above the footer, which sits above the keyboard. */
const FOOTER_CLEARANCE = 130;

/** The scrolling body of a screen. */
export function Content({ refreshable, children }: PropsWithChildren<{ refreshable?: boolean }>) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_CLEARANCE}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshable ? <RefreshControl {...refreshProps} /> : undefined}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
});
