import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { Logo } from "@/components/ui/Logo";
import { createStylesHook } from "@/lib/theme/useColors";

const LOGO_SIZE = 15;

export function AssistantRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Row align="flex-start">
      <View style={styles.avatar}>
        <Logo size={LOGO_SIZE} />
      </View>
      <Column fill gap="sm">
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: { padding: 6, backgroundColor: colors.heroBackground },
}));
