import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { Footer } from "@/components/layout/Footer";
import { Button } from "@/components/ui/Button";
import { requestConfirmation } from "@/lib/store/confirmationStore";
import { spacing } from "@/lib/theme/metrics";
import { textVariants } from "@/lib/theme/typography";
import { createStylesHook } from "@/lib/theme/useColors";

type Props = { body: string; isEdited: boolean; onChange: (editedBody: string | null) => void; onDone: () => void };

export function LetterBodyEditor({ body, isEdited, onChange, onDone }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  function confirmReset() {
    requestConfirmation({
      title: t("discard.title"),
      message: t("letters.resetMessage"),
      confirmLabel: t("discard.confirm"),
      onConfirm: () => onChange(null),
    });
  }

  return (
    <>
      <TextInput
        multiline
        autoCorrect={false}
        aria-label={t("letters.body")}
        value={body}
        onChangeText={onChange}
        style={styles.input}
      />
      <Footer>
        {isEdited && <Button fill variant="secondary" label={t("letters.reset")} onPress={confirmReset} />}
        <Button fill label={t("common.done")} onPress={onDone} />
      </Footer>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...textVariants.body,
    flex: 1,
    padding: spacing.lg,
    textAlignVertical: "top",
    color: colors.text,
    backgroundColor: colors.surface,
  },
}));
