import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/lib/theme/metrics";

import { Column } from "./Flex";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

type Props = PropsWithChildren<{ icon: IconName; title: string; text?: string }>;

export function EmptyState({ icon, title, text, children }: Props) {
  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="md" align="center">
        <IconTile icon={icon} color="primary" backgroundColor="heroBackground" large />
        <Text role="heading" variant="subtitle" centered>
          {title}
        </Text>
        {!!text && (
          <Text color="textSecondary" centered>
            {text}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
});
