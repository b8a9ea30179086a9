import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

import type { ColorName } from "@/lib/theme/colors";
import { type TextVariant, textVariants } from "@/lib/theme/typography";
import { useColors } from "@/lib/theme/useColors";

type Props = TextProps & { variant?: TextVariant; color?: ColorName; centered?: boolean };

export function Text({ variant = "body", color = "text", centered, style, ...textProps }: Props) {
  const colors = useColors();
  return (
    <NativeText
      style={[styles.text, textVariants[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
