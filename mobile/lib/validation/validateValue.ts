import type { ValueType } from "@/lib/api/generated";

import { parseDate } from "./dates";
import * as identifiers from "./identifiers";
import { parseAmount, parseInteger } from "./numbers";
import type { ParsedValue, ValidationResult } from "./result";

function parseBoolean(text: string): ParsedValue {
  if (/^(yes|oui)$/i.test(text)) return { value: "yes" };
  return /^(no|non)$/i.test(text) ? { value: "no" } : { issue: "invalid_choice" };
}

const PARSERS: Partial<Record<ValueType, (text: string) => ParsedValue>> = {
  date: parseDate,
  postcode: identifiers.parsePostcode,
  tax_number: identifiers.parseTaxNumber,
  social_security_number: identifiers.parseSocialSecurityNumber,
  iban: identifiers.parseIban,
  bic: identifiers.parseBic,
  email: identifiers.parseEmail,
  phone: identifiers.parsePhone,
  amount: parseAmount,
  integer: parseInteger,
  boolean: parseBoolean,
};

function parseValue(valueType: ValueType, text: string): ParsedValue {
  const singleLine = text.replace(/\s+/g, " ").trim();
  if (singleLine === "") return { issue: "empty" };
  const parser = PARSERS[valueType];
  // NFKC turns the full-width digits of East Asian keyboards into ASCII.
  if (parser) return parser(singleLine.normalize("NFKC"));
  return { value: valueType === "long_text" ? text.trim() : singleLine };
}

/** The server's rules, repeated here to work offline. Both sides are tested against one file of vectors. */
export function validateValue(valueType: ValueType, text: string): ValidationResult {
  const { value, issue = null } = parseValue(valueType, text);
  if (value === undefined) return { status: "invalid", value: text, issue };
  return { status: issue ? "warning" : "valid", value, issue };
}

export function isUsableValue(valueType: ValueType, text: string): boolean {
  return validateValue(valueType, text).status !== "invalid";
}

/** Returns a typed date as an ISO date, or null when it is not a date. */
export function parseTypedDate(text: string): string | null {
  const { status, value } = validateValue("date", text);
  return status === "invalid" ? null : value.split("/").reverse().join("-");
}
