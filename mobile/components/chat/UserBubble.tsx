import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { StatusLine } from "@/components/ui/StatusLine";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import type { UserMessage } from "@/lib/conversation/thread";
import { useSendMessage } from "@/lib/conversation/useSendMessage";
import { removeUnsentMessages } from "@/lib/store/conversationStore";
import { appendToDraft } from "@/lib/store/draftStore";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

export function UserBubble({
  message: { id, caseId, text, status, failureCode = "network" },
}: {
  message: UserMessage;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sendMessage = useSendMessage();

  function returnToDraft() {
    appendToDraft(caseId, text);
    removeUnsentMessages((unsentMessage) => unsentMessage.id === id);
  }

  return (
    <Column align="flex-end" gap="xs" style={styles.container}>
      <View style={styles.bubble}>
        <Text color="onPrimary" selectable>
          {text}
        </Text>
      </View>
      {status === "failed" && (
        <>
          <StatusLine
            tone="error"
            text={failureCode === "network" ? t("chat.notSent") : t(`errors.codes.${failureCode}`)}
          />
          <Row gap="lg">
            <TextLink icon="create-outline" label={t("common.edit")} onPress={returnToDraft} />
            <TextLink icon="refresh" label={t("common.retry")} onPress={() => sendMessage({ id, caseId, text })} />
          </Row>
        </>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { marginLeft: "15%" },
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primary,
  },
}));
