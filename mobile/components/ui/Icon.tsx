import Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorName } from "@/lib/theme/colors";
import { iconSizes } from "@/lib/theme/metrics";
import { useColors } from "@/lib/theme/useColors";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: keyof typeof iconSizes; color?: ColorName };

export function Icon({ name, size = "md", color = "textSecondary" }: Props) {
  const colors = useColors();
  return <Ionicons name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />;
}
