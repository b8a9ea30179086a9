import { View } from "react-native";

import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

import { Column } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { label: string; checked: boolean; onChange: (checked: boolean) => void };

function CheckMark({ checked }: Pick<Props, "checked">) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checkedBox]}>
      {checked && <Icon name="checkmark-sharp" size="sm" color="onStatus" />}
    </View>
  );
}

/** A box alone. Only screen readers get its label. */
export function Checkbox({ label, checked, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}

export function CheckboxRow({ label, description, checked, onChange }: Props & { description?: string }) {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
      <CheckMark checked={checked} />
      <Column fill>
        <Text variant="bodyMedium">{label}</Text>
        {!!description && (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { alignItems: "center" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.success, backgroundColor: colors.success },
}));
