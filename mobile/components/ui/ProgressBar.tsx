import { View } from "react-native";

import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

const MAX_SPACED_SEGMENT_COUNT = 20;

type Props = { doneCount: number; totalCount: number; onHero?: boolean };

/** Decorative: the same figures always stand beside it as text. */
export function ProgressBar({ doneCount, totalCount, onHero }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.bar, totalCount <= MAX_SPACED_SEGMENT_COUNT && styles.spaced]}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.segment, onHero && styles.heroSegment, index < doneCount && styles.done]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: "row" },
  spaced: { gap: spacing.xs },
  segment: { flex: 1, height: 4, backgroundColor: colors.buttonOutline },
  heroSegment: { backgroundColor: colors.heroTrack },
  done: { backgroundColor: colors.primary },
}));
