import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { CONTROL_HEIGHT, spacing } from "@/lib/theme/metrics";
import { fontFamilies } from "@/lib/theme/typography";
import { createStylesHook, useColors } from "@/lib/theme/useColors";

import { Row } from "./Flex";

type Props = TextInputProps & { label: string; large?: boolean; trailing?: ReactNode };

export function TextField({ label, large, trailing, onFocus, onBlur, ...inputProps }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.frame, isFocused && styles.focusedFrame]}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.link}
        style={[styles.input, large && styles.largeInput, inputProps.multiline && styles.multilineInput]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    columnGap: 0,
    borderWidth: 1,
    padding: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderWidth: 2, padding: 0, borderColor: colors.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    padding: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  largeInput: { fontFamily: fontFamilies.semiBold, fontSize: 20, letterSpacing: 0.5 },
  multilineInput: { minHeight: 120, textAlignVertical: "top" },
}));
