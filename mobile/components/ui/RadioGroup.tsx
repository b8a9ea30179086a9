import { CONTROL_HEIGHT, spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

import { Column } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type RadioOption<T> = { value: T; label: string; description?: string };

type Props<T> = { label: string; options: RadioOption<T>[]; value: string; onChange: (value: T) => void };

export function RadioGroup<T extends string>({ label, options, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon
              name={isSelected ? "radio-button-on" : "radio-button-off"}
              color={isSelected ? "link" : "controlOutline"}
            />
            <Column fill>
              <Text variant={isSelected ? "bodyStrong" : "bodyMedium"}>{option.label}</Text>
              {!!option.description && (
                <Text variant="caption" color="textSecondary">
                  {option.description}
                </Text>
              )}
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.buttonOutline,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
