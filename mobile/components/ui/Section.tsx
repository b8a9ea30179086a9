import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/lib/theme/metrics";

import { Column, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export function Section({ title, icon, children }: PropsWithChildren<{ title: string; icon?: IconName }>) {
  return (
    <Column gap="sm" style={styles.section}>
      <Row>
        {icon && <Icon name={icon} size="sm" color="link" />}
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
