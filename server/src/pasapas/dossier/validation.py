"""Checks a typed value and gives the form in which one writes it on paper.

The app implements the same rules. Both sides are tested against tests/dossier/validation_vectors.json.
"""

import unicodedata
from collections.abc import Callable, Sequence

from pasapas.catalog.records.base import ChoiceOption
from pasapas.catalog.records.dossier_key import ValueType
from pasapas.dossier import validation_identifiers as identifiers
from pasapas.dossier.validation_dates import normalize_date
from pasapas.dossier.validation_numbers import normalize_amount, normalize_integer
from pasapas.dossier.validation_result import InvalidValueError, ValidationIssue, ValidationResult, ValidationStatus

_BOOLEAN_VALUES = {"yes": "yes", "oui": "yes", "no": "no", "non": "no"}


def _normalize_boolean(text: str) -> str:
    if text.lower() not in _BOOLEAN_VALUES:
        raise InvalidValueError(ValidationIssue.INVALID_CHOICE)
    return _BOOLEAN_VALUES[text.lower()]


_NORMALIZERS: dict[ValueType, Callable[[str], str]] = {
    ValueType.DATE: normalize_date,
    ValueType.POSTCODE: identifiers.normalize_postcode,
    ValueType.TAX_NUMBER: identifiers.normalize_tax_number,
    ValueType.SOCIAL_SECURITY_NUMBER: identifiers.normalize_social_security_number,
    ValueType.IBAN: identifiers.normalize_iban,
    ValueType.BIC: identifiers.normalize_bic,
    ValueType.EMAIL: identifiers.normalize_email,
    ValueType.PHONE: identifiers.normalize_phone,
    ValueType.AMOUNT: normalize_amount,
    ValueType.INTEGER: normalize_integer,
    ValueType.BOOLEAN: _normalize_boolean,
}


def validate_value(value_type: ValueType, text: str, options: Sequence[ChoiceOption] = ()) -> ValidationResult:
    """Validate `text`. A choice must be one of `options`, when there are any."""
    try:
        value = _normalize_value(value_type, text, options)
    except InvalidValueError as error:
        return ValidationResult(ValidationStatus.INVALID, text, error.issue)
    warning = _find_warning(value_type, value)
    return ValidationResult(ValidationStatus.WARNING if warning else ValidationStatus.VALID, value, warning)


def _normalize_value(value_type: ValueType, text: str, options: Sequence[ChoiceOption]) -> str:
    single_line = " ".join(text.split())
    if not single_line:
        raise InvalidValueError(ValidationIssue.EMPTY)
    if value_type in _NORMALIZERS:
        # NFKC turns the full-width digits of East Asian keyboards into ASCII.
        return _NORMALIZERS[value_type](unicodedata.normalize("NFKC", single_line))
    if value_type is ValueType.CHOICE and options and all(option.value != single_line for option in options):
        raise InvalidValueError(ValidationIssue.INVALID_CHOICE)
    return text.strip() if value_type is ValueType.LONG_TEXT else single_line


def _find_warning(value_type: ValueType, value: str) -> ValidationIssue | None:
    if value_type is ValueType.IBAN and not value.startswith("FR"):
        return ValidationIssue.FOREIGN_IBAN
    if value_type is ValueType.SOCIAL_SECURITY_NUMBER and len(value) == identifiers.SOCIAL_SECURITY_LENGTH_WITHOUT_KEY:
        return ValidationIssue.MISSING_SOCIAL_SECURITY_KEY
    return None
