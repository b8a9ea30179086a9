import { ActivityIndicator } from "react-native";

import type { ColorName } from "@/lib/theme/colors";
import { CONTROL_HEIGHT, spacing, TOUCH_TARGET_SIZE } from "@/lib/theme/metrics";
import { createStylesHook, useColors } from "@/lib/theme/useColors";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  destructive: "onStatus",
  text: "link",
  destructiveText: "error",
} satisfies Record<string, ColorName>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  /** Takes the free width of its row. */
  fill?: boolean;
};

/** Paper's own Button truncates its label to one line, which French and large text exceed. */
export function Button({ label, onPress, variant = "primary", icon, trailingIcon, disabled, loading, fill }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, styles[variant], fill && styles.fill, disabled && styles.disabled]}
    >
      {loading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !loading && <Icon name={icon} color={labelColor} />}
      <Text variant="button" color={labelColor} centered>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={labelColor} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.buttonOutline },
  destructive: { backgroundColor: colors.error },
  text: { minHeight: TOUCH_TARGET_SIZE },
  destructiveText: { minHeight: TOUCH_TARGET_SIZE },
  fill: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
}));
