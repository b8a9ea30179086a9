import type { PropsWithChildren } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Row } from "@/components/ui/Flex";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

/** Holds a screen's main action above the home indicator or the keyboard. */
export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = spacing.md + (isKeyboardVisible ? 0 : insets.bottom);
  return (
    <Row align="stretch" style={[styles.footer, { paddingBottom }]}>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
