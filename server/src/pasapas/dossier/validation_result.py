from dataclasses import dataclass
from enum import StrEnum


class ValidationStatus(StrEnum):
    VALID = "valid"
    WARNING = "warning"
    INVALID = "invalid"


class ValidationIssue(StrEnum):
    EMPTY = "empty"
    INVALID_DATE = "invalid_date"
    TWO_DIGIT_YEAR = "two_digit_year"
    INVALID_POSTCODE = "invalid_postcode"
    INVALID_TAX_NUMBER = "invalid_tax_number"
    INVALID_SOCIAL_SECURITY_NUMBER = "invalid_social_security_number"
    MISSING_SOCIAL_SECURITY_KEY = "missing_social_security_key"
    INVALID_IBAN = "invalid_iban"
    FOREIGN_IBAN = "foreign_iban"
    INVALID_BIC = "invalid_bic"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    INVALID_AMOUNT = "invalid_amount"
    AMBIGUOUS_AMOUNT = "ambiguous_amount"
    INVALID_INTEGER = "invalid_integer"
    INVALID_CHOICE = "invalid_choice"


@dataclass(frozen=True)
class ValidationResult:
    status: ValidationStatus
    value: str
    """The canonical value, or the input as typed when it is invalid."""
    issue: ValidationIssue | None = None


class InvalidValueError(Exception):
    def __init__(self, issue: ValidationIssue) -> None:
        super().__init__(issue)
        self.issue = issue
