import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/useColors";

import { Icon, type IconName } from "./Icon";

type Props = { icon: IconName; color?: ColorName; backgroundColor?: ColorName; large?: boolean };

export function IconTile({ icon, color = "link", backgroundColor = "primaryContainer", large }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: colors[backgroundColor] }]}>
      <Icon name={icon} size={large ? "xl" : "md"} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: "center", justifyContent: "center" },
  large: { width: 64, height: 64 },
});
