import { StyleSheet } from "react-native";

import type { ColorName } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/metrics";
import { type Tone, toneColors } from "@/lib/theme/tones";
import { useColors } from "@/lib/theme/useColors";

import { Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const BORDER_COLORS: Partial<Record<Tone, ColorName>> = { primary: "primaryOutline", neutral: "outline" };
const SOLID_ERROR_COLORS = { foreground: "onStatus", background: "error" } as const;

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const colors = useColors();
  const { foreground, background } = tone === "error" ? SOLID_ERROR_COLORS : toneColors[tone];
  const borderColor = colors[BORDER_COLORS[tone] ?? background];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background], borderColor }]}>
      {icon && <Icon name={icon} size="sm" color={foreground} />}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    borderWidth: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
});
