import { friendlyFormatIBAN, validateIBAN, ValidationErrorsIBAN } from "ibantools";

import type { ParsedValue, ValidationIssue } from "./result";

const SOCIAL_SECURITY_LENGTH_WITHOUT_KEY = 13;

function removeSeparators(text: string): string {
  return text.replace(/[ .()-]/g, "").toUpperCase();
}

function matchIdentifier(pattern: RegExp, text: string, issue: ValidationIssue): ParsedValue {
  const value = removeSeparators(text);
  return pattern.test(value) ? { value } : { issue };
}

export function parsePostcode(text: string): ParsedValue {
  return matchIdentifier(/^\d{5}$/, text, "invalid_postcode");
}

export function parseTaxNumber(text: string): ParsedValue {
  return matchIdentifier(/^\d{13}$/, text, "invalid_tax_number");
}

export function parseBic(text: string): ParsedValue {
  return matchIdentifier(/^[A-Z]{6}[A-Z\d]{2}([A-Z\d]{3})?$/, text, "invalid_bic");
}

export function parseSocialSecurityNumber(text: string): ParsedValue {
  const issue = "invalid_social_security_number";
  const { value } = matchIdentifier(/^\d{5}(\d{2}|2[AB])\d{6}(\d{2})?$/, text, issue);
  if (!value) return { issue };
  if (value.length === SOCIAL_SECURITY_LENGTH_WITHOUT_KEY) return { value, issue: "missing_social_security_key" };
  // The key counts the Corsican departments 2A and 2B as 19 and 18.
  const number = Number(value.slice(0, -2).replace("2A", "19").replace("2B", "18"));
  return 97 - (number % 97) === Number(value.slice(-2)) ? { value } : { issue };
}

export function parseIban(text: string): ParsedValue {
  const iban = removeSeparators(text);
  // The rule is the country's format and the mod-97 check. National check digits are not part of it.
  const isValid = validateIBAN(iban).errorCodes.every(
    (code) => code === ValidationErrorsIBAN.WrongAccountBankBranchChecksum,
  );
  const value = friendlyFormatIBAN(iban);
  if (!isValid || !value) return { issue: "invalid_iban" };
  return iban.startsWith("FR") ? { value } : { value, issue: "foreign_iban" };
}

export function parseEmail(text: string): ParsedValue {
  return /^[^ @]+@[^ @.,]+(\.[^ @.,]+)+$/.test(text) ? { value: text.toLowerCase() } : { issue: "invalid_email" };
}

export function parsePhone(text: string): ParsedValue {
  const number = removeSeparators(text);
  const frenchDigits = /^(?:(?:\+|00)330?|0)([1-9]\d{8})$/.exec(number)?.[1];
  if (frenchDigits) return { value: `0${frenchDigits}`.replace(/(\d{2})(?=\d)/g, "$1 ") };
  const foreignDigits = /^(?:\+|00)(?!33)([1-9]\d{6,14})$/.exec(number)?.[1];
  return foreignDigits ? { value: `+${foreignDigits}` } : { issue: "invalid_phone" };
}
