import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/lib/theme/metrics";

import { Row } from "./Flex";

/** The text links that end a card. Their tall touch targets already space them vertically. */
export function LinkRow({ children }: PropsWithChildren) {
  return (
    <Row wrap gap="lg" style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, marginTop: -spacing.xs, marginBottom: -spacing.md },
});
