import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { useColors } from "@/lib/theme/useColors";

import { AssistantRow } from "./AssistantRow";

export function TypingIndicator() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-live="polite">
      <AssistantRow>
        <Card>
          <Row gap="md">
            <ActivityIndicator color={colors.link} aria-hidden />
            <Text color="textSecondary">{t("chat.typing")}</Text>
          </Row>
        </Card>
      </AssistantRow>
    </View>
  );
}
