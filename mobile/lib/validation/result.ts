export type ValidationIssue =
  | "empty"
  | "invalid_date"
  | "two_digit_year"
  | "invalid_postcode"
  | "invalid_tax_number"
  | "invalid_social_security_number"
  | "missing_social_security_key"
  | "invalid_iban"
  | "foreign_iban"
  | "invalid_bic"
  | "invalid_email"
  | "invalid_phone"
  | "invalid_amount"
  | "ambiguous_amount"
  | "invalid_integer"
  | "invalid_choice";

/** A value alone is valid, a value with an issue is a warning, and an issue alone is invalid. */
export type ParsedValue = { value: string; issue?: ValidationIssue } | { value?: undefined; issue: ValidationIssue };

export type ValidationResult = {
  status: "valid" | "warning" | "invalid";
  /** The canonical value, or the input as typed when it is invalid. */
  value: string;
  issue: ValidationIssue | null;
};
