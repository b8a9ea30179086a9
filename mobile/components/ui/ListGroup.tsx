import { Children, isValidElement, type PropsWithChildren } from "react";
import { View } from "react-native";

import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

import { Card } from "./Card";

/** A card of rows with a divider between each pair. */
export function ListGroup({ children, highlighted }: PropsWithChildren<{ highlighted?: boolean }>) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card variant={highlighted ? "highlighted" : "plain"} style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { padding: 0, gap: 0 },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.outline },
}));
