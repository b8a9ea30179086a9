import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { StatusLine } from "@/components/ui/StatusLine";
import { Touchable } from "@/components/ui/Touchable";
import type { ChoiceOption } from "@/lib/api/generated";
import { joinDetails } from "@/lib/formatting";
import { useReveal } from "@/lib/hooks/useReveal";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";
import { validateValue } from "@/lib/validation/validateValue";

import { ChoiceInput } from "./ChoiceInput";
import { MaskedText } from "./MaskedText";
import { TextValueInput, type TextValueInputProps } from "./TextValueInput";

export type ValueInputProps = TextValueInputProps & { options?: ChoiceOption[]; isSaved?: boolean };

/** The input that fits a value type, masked when sensitive, with its validation under it. */
export function ValueInput({ options = [], isSaved, onChange, ...props }: ValueInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRevealed, reveal } = useReveal();
  const { valueType, label, value, isSensitive, large } = props;
  const isChoice = valueType === "boolean" || valueType === "choice";
  const isMasked = isSensitive && value !== "" && !isRevealed;
  const { status, issue } = validateValue(valueType, value);
  const hasFormat = valueType !== "text" && valueType !== "long_text";
  const confirmation = joinDetails(large && hasFormat && t("validation.valid"), isSaved && t("validation.saved"));

  function changeValue(text: string) {
    if (isSensitive) reveal();
    onChange(text);
  }

  return (
    <Column gap="sm">
      {isMasked && (
        <Touchable aria-label={t("fields.reveal", { label })} onPress={reveal} style={styles.maskedField}>
          <MaskedText />
          <Icon name="eye-outline" size="lg" />
        </Touchable>
      )}
      {!isMasked && isChoice && <ChoiceInput {...props} options={options} onChange={changeValue} />}
      {!isMasked && !isChoice && <TextValueInput {...props} onChange={changeValue} />}
      {issue !== null && issue !== "empty" && <StatusLine tone="warning" text={t(`validation.issues.${issue}`)} />}
      {status === "valid" && !isChoice && confirmation !== "" && <StatusLine tone="success" text={confirmation} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  maskedField: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlOutline,
  },
}));
