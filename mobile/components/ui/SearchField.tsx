import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

const MAX_QUERY_LENGTH = 200;

type Props = { label: string; value: string; onChange: (value: string) => void; autoFocus?: boolean };

export function SearchField({ label, value, onChange, autoFocus }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={value !== "" && <IconButton icon="close" label={t("common.clear")} onPress={() => onChange("")} />}
    />
  );
}
