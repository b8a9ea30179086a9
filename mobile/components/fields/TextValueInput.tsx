import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { StatusLine } from "@/components/ui/StatusLine";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import type { ValueType } from "@/lib/api/generated";
import { copyText } from "@/lib/deviceActions";
import { getKeyboardProps } from "@/lib/fields/keyboardProps";
import { validateValue } from "@/lib/validation/validateValue";

const MAX_VALUE_LENGTH = 2000;
const MAX_LARGE_TEXT_LENGTH = 15;
/** A longer value can scroll out of a small phone's input, so it is repeated in full under it. */
const MAX_VISIBLE_LENGTH = 22;

export type TextValueInputProps = {
  label: string;
  valueType: ValueType;
  value: string;
  onChange: (value: string) => void;
  dossierKey?: string | null;
  maxLength?: number;
  isSensitive?: boolean;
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
  large,
}: TextValueInputProps) {
  const { t } = useTranslation();
  const { status, value: canonicalValue } = validateValue(valueType, value);
  const isSingleLine = valueType !== "long_text";
  return (
    <>
      <TextField
        {...getKeyboardProps(valueType, dossierKey, isSensitive)}
        label={label}
        value={value}
        onChangeText={onChange}
        maxLength={maxLength}
        placeholder={valueType === "date" ? t("validation.datePlaceholder") : undefined}
        large={large && isSingleLine && value.length <= MAX_LARGE_TEXT_LENGTH}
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
      {isSingleLine && value.length > MAX_VISIBLE_LENGTH && (
        <Text variant={large ? "subtitle" : "caption"} color={large ? "text" : "textSecondary"}>
          {canonicalValue}
        </Text>
      )}
      {value.length >= maxLength && <StatusLine tone="warning" text={t("validation.lengthLimit", { maxLength })} />}
    </>
  );
}
