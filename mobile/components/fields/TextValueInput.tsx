import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { StatusLine } from "@/components/ui/StatusLine";
import { TextField } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import type { ValueType } from "@/lib/api/generated";
import { copyText } from "@/lib/deviceActions";
import { getKeyboardProps } from "@/lib/fields/keyboardProps";
import { joinDetails } from "@/lib/formatting";
import { useReveal } from "@/lib/hooks/useReveal";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";
import { validateValue } from "@/lib/validation/validateValue";

import { MaskedText } from "./MaskedText";

const MAX_VALUE_LENGTH = 2000;
const MAX_LARGE_TEXT_LENGTH = 18;

export type TextValueInputProps = {
  label: string;
  valueType: ValueType;
  value: string;
  onChange: (value: string) => void;
  dossierKey?: string | null;
  maxLength?: number;
  isSensitive?: boolean;
  isSaved?: boolean;
  /** For a value that the user copies onto a form: larger type and a copy button. */
  large?: boolean;
};

export function TextValueInput({
  label,
  valueType,
  value,
  onChange,
  dossierKey,
  maxLength = MAX_VALUE_LENGTH,
  isSensitive,
  isSaved,
  large,
}: TextValueInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRevealed, reveal } = useReveal();
  const { status, issue, value: canonicalValue } = validateValue(valueType, value);
  const hasFormat = valueType !== "text" && valueType !== "long_text";
  const confirmation = joinDetails(hasFormat && t("validation.valid"), isSaved && t("validation.saved"));

  function changeText(text: string) {
    if (isSensitive) reveal();
    onChange(text);
  }

  return (
    <Column gap="sm">
      {isSensitive && value !== "" && !isRevealed ? (
        <Touchable aria-label={t("fields.reveal", { label })} onPress={reveal} style={styles.maskedField}>
          <MaskedText />
          <Icon name="eye-outline" size="lg" />
        </Touchable>
      ) : (
        <TextField
          {...getKeyboardProps(valueType, dossierKey, isSensitive)}
          label={label}
          value={value}
          onChangeText={changeText}
          maxLength={maxLength}
          placeholder={valueType === "date" ? t("validation.datePlaceholder") : undefined}
          large={large && valueType !== "long_text" && value.length <= MAX_LARGE_TEXT_LENGTH}
          trailing={
            large &&
            status !== "invalid" && (
              <IconButton
                icon="copy-outline"
                label={t("fields.copy", { label })}
                onPress={() => copyText(canonicalValue)}
              />
            )
          }
        />
      )}
      {issue !== null && issue !== "empty" && <StatusLine tone="warning" text={t(`validation.issues.${issue}`)} />}
      {status === "valid" && confirmation !== "" && <StatusLine tone="success" text={confirmation} />}
      {value.length >= maxLength && <StatusLine tone="warning" text={t("validation.lengthLimit", { maxLength })} />}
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
