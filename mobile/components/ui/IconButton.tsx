import type { ColorName } from "@/lib/theme/colors";
import { createStylesHook } from "@/lib/theme/useColors";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, color, filled, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled]}
    >
      <Icon name={icon} size={filled ? "md" : "lg"} color={filled ? "onPrimary" : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: "center" },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
}));
