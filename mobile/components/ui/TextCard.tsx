import type { PropsWithChildren } from "react";

import { Card } from "./Card";
import { Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export function TextCard({
  icon,
  title,
  text,
  children,
}: PropsWithChildren<{ icon: IconName; title: string; text?: string }>) {
  return (
    <Card>
      <Row>
        <Icon name={icon} color="link" />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </Row>
      {!!text && <Text>{text}</Text>}
      {children}
    </Card>
  );
}
