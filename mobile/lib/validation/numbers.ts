import type { ParsedValue } from "./result";

const AMOUNT_PATTERNS = [
  /^(\d+|\d{1,3}(?: \d{3})+)(?:[.,](\d{1,2}))?$/, // 1 234,50
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d{1,2}))?$/, // 1.234,50
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d{1,2}))?$/, // 1,234.50
];

export function parseAmount(text: string): ParsedValue {
  const number = text.toLowerCase().replace(/^(€|eur) ?| ?(€|eur|euros?)$/g, "");
  // One separator before three digits marks thousands in some countries and decimals in others.
  if (/^\d{1,3}[.,]\d{3}$/.test(number)) return { issue: "ambiguous_amount" };
  const [, euroDigits, centDigits = ""] = AMOUNT_PATTERNS.map((pattern) => pattern.exec(number)).find(Boolean) ?? [];
  if (!euroDigits) return { issue: "invalid_amount" };
  const euros = euroDigits.replace(/\D/g, "").replace(/^0+(?=\d)/, "");
  const cents = centDigits.padEnd(2, "0");
  return { value: cents === "00" ? euros : `${euros},${cents}` };
}

/** Leading zeros stay, since they belong to codes such as department 01. */
export function parseInteger(text: string): ParsedValue {
  return /^(\d+|\d{1,3}( \d{3})+)$/.test(text) ? { value: text.replaceAll(" ", "") } : { issue: "invalid_integer" };
}
