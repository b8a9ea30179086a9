import { Portal, Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hideToast, useToastStore } from "@/lib/store/toastStore";
import { ACCENT_WIDTH } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

const TOAST_DURATION_MS = 4000;
const HEADER_CLEARANCE = 60;

/** Shown under the header, where neither the keyboard nor the screen's main action is in its way. */
export function Toast() {
  const { id, text, isVisible } = useToastStore();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Portal>
      <Snackbar
        key={id}
        visible={isVisible}
        duration={TOAST_DURATION_MS}
        onDismiss={hideToast}
        pointerEvents="none"
        style={styles.toast}
        wrapperStyle={{ top: insets.top + HEADER_CLEARANCE, bottom: "auto" }}
      >
        {text}
      </Snackbar>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: { borderLeftWidth: ACCENT_WIDTH, borderLeftColor: colors.primary },
}));
