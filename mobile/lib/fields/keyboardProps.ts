import { Platform, type TextInputProps } from "react-native";

import type { ValueType } from "@/lib/api/generated";

const DIGITS: TextInputProps = { inputMode: "numeric" };
const CAPITALS: TextInputProps = { autoCapitalize: "characters" };

const KEYBOARDS: Partial<Record<ValueType, TextInputProps>> = {
  long_text: { multiline: true, autoCorrect: true },
  // Android's numeric keyboard has no slash, but its dot and dash are accepted too.
  date: { keyboardType: Platform.select({ ios: "numbers-and-punctuation", default: "numeric" }) },
  postcode: DIGITS,
  tax_number: DIGITS,
  integer: DIGITS,
  amount: { inputMode: "decimal" },
  // Corsican numbers contain a letter.
  social_security_number: { keyboardType: "numbers-and-punctuation", ...CAPITALS },
  iban: CAPITALS,
  bic: CAPITALS,
  email: { inputMode: "email", autoCapitalize: "none", autoComplete: "email" },
  phone: { inputMode: "tel", autoComplete: "tel" },
};

const AUTOFILL_HINTS: Partial<Record<string, TextInputProps["autoComplete"]>> = {
  "identity.birth_surname": "family-name",
  "identity.usage_surname": "family-name",
  "identity.first_names": "given-name",
  "identity.full_name": "name",
  "address.street": "street-address",
  "address.complement": "address-line2",
  "address.postcode": "postal-code",
};

export function getKeyboardProps(
  valueType: ValueType,
  dossierKey?: string | null,
  isSensitive = false,
): TextInputProps {
  const autoComplete = (!isSensitive && dossierKey && AUTOFILL_HINTS[dossierKey]) || "off";
  return { autoCorrect: false, spellCheck: false, autoComplete, ...KEYBOARDS[valueType] };
}
