import type { PropsWithChildren } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Surface } from "react-native-paper";

import { ACCENT_WIDTH, spacing } from "@/lib/theme/metrics";
import { type Tone, toneColors } from "@/lib/theme/tones";
import { createStylesHook, useColors } from "@/lib/theme/useColors";

import { Touchable } from "./Touchable";

type Props = PropsWithChildren<{
  variant?: "plain" | "highlighted" | "hero" | "error";
  /** Draws the left accent. */
  accent?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ variant = "plain", accent, onPress, style, children }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const cardStyle = [
    styles.card,
    styles[variant],
    accent && { borderLeftWidth: ACCENT_WIDTH, borderLeftColor: colors[toneColors[accent].accent] },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <Surface mode="flat" style={cardStyle}>
      {children}
    </Surface>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: spacing.lg, gap: spacing.sm, borderWidth: 1 },
  plain: { backgroundColor: colors.surface, borderColor: colors.outline },
  highlighted: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  hero: { backgroundColor: colors.heroBackground, borderColor: colors.heroBackground },
  error: { backgroundColor: colors.errorContainer, borderColor: colors.errorOutline },
}));
