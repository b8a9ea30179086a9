import { type Tone, toneColors } from "@/lib/theme/tones";

import { Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = { tone: Tone; text: string; icon?: IconName };

export function StatusLine({ tone, text, icon = tone === "success" ? "checkmark-circle" : "alert-circle" }: Props) {
  const { foreground } = toneColors[tone];
  return (
    <Row gap="xs" align="flex-start" aria-live="polite">
      <Icon name={icon} size="sm" color={foreground} />
      <Text variant="caption" color={foreground}>
        {text}
      </Text>
    </Row>
  );
}
