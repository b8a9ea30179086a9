import type { PropsWithChildren } from "react";

import { Column } from "./Flex";
import { Text } from "./Text";

export function FormField({ label, hint, children }: PropsWithChildren<{ label: string; hint?: string | null }>) {
  return (
    <Column gap="sm">
      <Column>
        <Text variant="detailStrong">{label}</Text>
        {!!hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
