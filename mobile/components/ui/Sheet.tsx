import { type PropsWithChildren, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import { Directions, Gesture, GestureDetector } from "react-native-gesture-handler";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = PropsWithChildren<{ title: string; visible: boolean; onClose: () => void }>;

/** A modal bottom sheet. It does not avoid the keyboard, so text input belongs on a screen. */
export function Sheet({ title, visible, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  return (
    <Portal>
      <Modal
        visible={visible}
        onDismiss={onClose}
        overlayAccessibilityLabel={t("common.dismiss")}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <View role="dialog" aria-label={title} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.header}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  modal: { justifyContent: "flex-end", marginBottom: 0 },
  container: { flexShrink: 1, marginTop: spacing.xxl },
  sheet: { flexShrink: 1, backgroundColor: colors.surface, borderTopWidth: 3, borderTopColor: colors.primary },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
}));
