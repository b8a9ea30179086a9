import { StyleSheet } from "react-native";

import type { ColorName } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/metrics";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { label: string; onPress: () => void; icon?: IconName; color?: ColorName };

export function TextLink({ label, onPress, icon, color = "link" }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="detailStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", alignSelf: "flex-start", gap: spacing.xs, maxWidth: "100%" },
});
