import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/lib/theme/metrics";
import { useColors } from "@/lib/theme/useColors";

import { AssistantRow } from "./AssistantRow";

export function TypingIndicator() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-live="polite" style={styles.container}>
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

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
});
