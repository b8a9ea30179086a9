import { type FlexAlignType, StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/lib/theme/metrics";

type Props = ViewProps & { gap?: keyof typeof spacing; align?: FlexAlignType; fill?: boolean };

export function Column({ gap, align, fill, style, ...viewProps }: Props) {
  const gapSize = gap && spacing[gap];
  return (
    <View
      style={[{ rowGap: gapSize, columnGap: gapSize, alignItems: align }, fill && styles.fill, style]}
      {...viewProps}
    />
  );
}

type RowProps = Props & { wrap?: boolean; spaceBetween?: boolean };

export function Row({ gap = "sm", align = "center", wrap, spaceBetween, style, ...props }: RowProps) {
  const rowStyle = [styles.row, wrap && styles.wrap, spaceBetween && styles.spaceBetween, style];
  return <Column gap={gap} align={align} style={rowStyle} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  spaceBetween: { justifyContent: "space-between" },
});
