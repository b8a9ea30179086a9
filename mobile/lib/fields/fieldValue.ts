import { t } from "i18next";

import type { ChoiceOption, FieldDefinition, ValueType } from "@/lib/api/generated";
import type { Dossier } from "@/lib/dossier/dossier";
import { isUsableValue } from "@/lib/validation/validateValue";

const SENSITIVE_VALUE_TYPES: ValueType[] = ["iban", "tax_number", "social_security_number"];

/** A field with what to write in it. */
export type FilledField = { definition: FieldDefinition; value: string; isFromDossier: boolean; isSensitive: boolean };

export type ValueFormat = { valueType: ValueType; options?: ChoiceOption[] };

type FieldDescription = Pick<FieldDefinition, "id" | "officialLabel" | "meaning" | "boxCode" | "dossierKey"> &
  ValueFormat;

/** Completes a field that the model described, outside the catalog. */
export function buildFieldDefinition({ options = [], ...description }: FieldDescription): FieldDefinition {
  const defaults = {
    defaultValue: null,
    tip: null,
    page: null,
    section: null,
    isAboutSpouse: false,
    isSignature: false,
    required: true,
    when: {},
    termKeys: [],
  };
  return { ...defaults, ...description, options, filledBy: "user" };
}

export function isFilledByUser({ filledBy, isSignature }: FieldDefinition): boolean {
  return filledBy === "user" && !isSignature;
}

function findSuggestedValue({ dossierKey, valueType, options }: FieldDefinition, dossier: Dossier): string | undefined {
  const value = dossierKey ? dossier.values[dossierKey] : undefined;
  return valueType === "choice" && !options.some((option) => option.value === value) ? undefined : value;
}

/** `enteredValue` is null when the user has given none, and the dossier's value is then suggested. */
export function fillField(
  definition: FieldDefinition,
  enteredValue: string | null,
  dossier: Dossier,
  isStoredAsSensitive = false,
): FilledField {
  const suggestedValue = findSuggestedValue(definition, dossier);
  const value = enteredValue ?? suggestedValue ?? definition.defaultValue ?? "";
  const isSensitive =
    isStoredAsSensitive ||
    SENSITIVE_VALUE_TYPES.includes(definition.valueType) ||
    dossier.sensitiveKeys.has(definition.dossierKey);
  return { definition, value, isFromDossier: value === suggestedValue, isSensitive };
}

export function findFieldProblem({ definition, value }: FilledField): "missing" | "invalid" | null {
  if (!isFilledByUser(definition)) return null;
  if (value.trim() === "") return definition.required ? "missing" : null;
  return isUsableValue(definition.valueType, value) ? null : "invalid";
}

/** A choice may have one box code per option. */
export function getBoxCode({ definition, value }: FilledField): string | null {
  return definition.options.find((option) => option.value === value)?.boxCode ?? definition.boxCode;
}

/** The value as the user reads it: a choice's label rather than its code. */
export function formatValue({ valueType, options = [] }: ValueFormat, value: string): string {
  if (valueType === "boolean" && (value === "yes" || value === "no")) return t(`common.${value}`);
  return options.find((option) => option.value === value)?.label ?? value;
}
