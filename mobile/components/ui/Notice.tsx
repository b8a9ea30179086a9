import type { PropsWithChildren } from "react";

import { type Tone, toneColors } from "@/lib/theme/tones";

import { Card } from "./Card";
import { Column, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  primary: "bulb-outline",
  success: "checkmark-circle",
  warning: "warning-outline",
  error: "alert-circle",
};

type Props = PropsWithChildren<{ tone: Tone; title?: string; text?: string }>;

export function Notice({ tone, title, text, children }: Props) {
  const { foreground } = toneColors[tone];
  return (
    <Card accent={tone} variant={tone === "error" ? "error" : "plain"}>
      <Row gap="md" align="flex-start">
        <Icon name={TONE_ICONS[tone]} color={foreground} />
        <Column fill gap={title ? "xs" : "sm"}>
          {!!title && (
            <Text variant="bodyStrong" color={tone === "error" ? "error" : "text"}>
              {title}
            </Text>
          )}
          {!!text && <Text variant="detail">{text}</Text>}
          {children}
        </Column>
      </Row>
    </Card>
  );
}
