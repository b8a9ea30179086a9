import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/metrics";

import { Column } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = PropsWithChildren<{
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}>;

export function ListRow({ title, titleColor, subtitle, leading, trailing, onPress, disabled, children }: Props) {
  const content = (
    <>
      {leading}
      <Column fill style={styles.text}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={[styles.row, disabled && styles.disabled]}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { gap: 2 },
  disabled: { opacity: 0.5 },
});
