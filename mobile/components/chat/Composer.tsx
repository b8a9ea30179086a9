import { useTranslation } from "react-i18next";
import { TextInput, useWindowDimensions, View } from "react-native";

import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { setDraft, useDraftStore } from "@/lib/store/draftStore";
import { spacing, TOUCH_TARGET_SIZE } from "@/lib/theme/metrics";
import { fontFamilies } from "@/lib/theme/typography";
import { createStylesHook, useColors } from "@/lib/theme/useColors";

import { DictationButton } from "./DictationButton";

const MAX_MESSAGE_LENGTH = 2000;
const COUNTER_THRESHOLD = 1800;
const LINE_HEIGHT = 20;

type Props = { caseId: string; disabled: boolean; onSend: (text: string) => void };

/** The only subscriber to the draft, so that typing re-renders nothing else. */
export function Composer({ caseId, disabled, onSend }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const draft = useDraftStore((state) => state.drafts[caseId] ?? "");
  // iOS keeps a cleared multiline input at its last height.
  const emptyHeight = 2 * spacing.md + LINE_HEIGHT * useWindowDimensions().fontScale;
  const text = draft.trim();
  const characterCount = [...text].length;
  // The input has no `maxLength`, which would cut pasted text without a word.
  const excessCount = characterCount - MAX_MESSAGE_LENGTH;

  function sendDraft() {
    onSend(text);
    setDraft(caseId, "");
  }

  return (
    <View style={styles.composer}>
      <Row gap="xs" align="flex-end">
        <TextInput
          multiline
          aria-label={t("chat.inputLabel")}
          placeholder={t("chat.placeholder")}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.link}
          value={draft}
          onChangeText={(value) => setDraft(caseId, value)}
          style={[styles.input, draft === "" && { height: emptyHeight }]}
        />
        <DictationButton caseId={caseId} />
        <IconButton
          icon="send"
          label={t("chat.send")}
          filled
          disabled={disabled || text === "" || excessCount > 0}
          onPress={sendDraft}
        />
      </Row>
      {characterCount >= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={excessCount > 0 ? "error" : "textSecondary"}
          aria-live="polite"
          style={styles.counter}
        >
          {excessCount > 0
            ? t("chat.tooLong", { count: excessCount })
            : t("chat.charactersLeft", { count: -excessCount })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: { padding: spacing.xs, backgroundColor: colors.background },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 140,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  counter: { padding: spacing.sm },
}));
