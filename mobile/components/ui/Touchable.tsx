import type { PropsWithChildren } from "react";
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { TOUCH_TARGET_SIZE } from "@/lib/theme/metrics";
import { useColors } from "@/lib/theme/useColors";

type Props = AccessibilityProps & { onPress: () => void; disabled?: boolean; style?: StyleProp<ViewStyle> };

/** The base of every control: a thumb-sized target with press feedback. */
export function Touchable({ children, style, role = "button", onPress, ...props }: PropsWithChildren<Props>) {
  const colors = useColors();
  return (
    <TouchableRipple
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[styles.target, style]}
      onPress={() => onPress()}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: "center" },
});
