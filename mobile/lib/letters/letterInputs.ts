import { t } from "i18next";

import type { LetterInput, LetterTemplate, ScanFact, ScanResponse, ValueType } from "@/lib/api/generated";
import type { Dossier } from "@/lib/dossier/dossier";
import { formatNumericDate } from "@/lib/formatting";
import { isUsableValue } from "@/lib/validation/validateValue";

export type FilledInput = LetterInput & { value: string; isPrefilled: boolean; isSensitive: boolean };

/** Inputs of the parts that the app puts around every template's body. */
const HEADING_INPUTS = [
  { name: "senderName", valueType: "text", dossierKey: "identity.full_name" },
  { name: "senderStreet", valueType: "text", dossierKey: "address.street" },
  { name: "senderComplement", valueType: "text", dossierKey: "address.complement" },
  { name: "senderPostcode", valueType: "postcode", dossierKey: "address.postcode" },
  { name: "senderCity", valueType: "text", dossierKey: "address.city" },
  { name: "recipient", valueType: "long_text", dossierKey: null },
] as const satisfies { name: string; valueType: ValueType; dossierKey: string | null }[];

function listHeadingInputs({ isStatement }: LetterTemplate): LetterInput[] {
  return HEADING_INPUTS.filter(({ name }) => !isStatement || name === "senderCity").map((input) => ({
    ...input,
    label: t(`letters.inputs.${input.name}`),
    hint: input.name === "recipient" ? t("letters.recipientHint") : null,
    scanFact: null,
    suggestions: [],
    required: input.name !== "senderComplement",
  }));
}

function readScanFact(fact: ScanFact, { letterDate, reference, amounts }: ScanResponse): string | null | undefined {
  switch (fact) {
    case "letter_date":
      return letterDate && formatNumericDate(letterDate);
    case "reference":
      return reference;
    case "amount_due":
      return amounts
        .find(({ paymentDirection }) => paymentDirection === "due")
        ?.eur.toFixed(2)
        .replace(".", ",");
  }
}

export function fillLetterInputs(
  template: LetterTemplate,
  typedValues: Partial<Record<string, string>>,
  dossier: Dossier,
  scan: ScanResponse | undefined,
): FilledInput[] {
  return [...listHeadingInputs(template), ...template.inputs].map((input) => {
    const { name, dossierKey, scanFact } = input;
    const knownValue =
      (dossierKey && dossier.values[dossierKey]) || (scanFact && scan && readScanFact(scanFact, scan)) || "";
    return {
      ...input,
      value: typedValues[name] ?? knownValue,
      isPrefilled: knownValue !== "",
      isSensitive: dossier.sensitiveKeys.has(dossierKey),
    };
  });
}

export function isInputComplete({ value, valueType, required }: FilledInput): boolean {
  return value.trim() === "" ? !required : isUsableValue(valueType, value);
}
