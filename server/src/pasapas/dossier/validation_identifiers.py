"""Canonical forms of identifiers and contact details. Each function raises `InvalidValueError`."""

import re
from textwrap import wrap

from stdnum import iban
from stdnum.fr import nir

from pasapas.dossier.validation_result import InvalidValueError, ValidationIssue

SOCIAL_SECURITY_LENGTH_WITHOUT_KEY = 13


def _remove_separators(text: str) -> str:
    return re.sub(r"[ .()-]", "", text).upper()


def _match_identifier(pattern: str, text: str, issue: ValidationIssue) -> str:
    identifier = _remove_separators(text)
    if not re.fullmatch(pattern, identifier, re.ASCII):
        raise InvalidValueError(issue)
    return identifier


def normalize_postcode(text: str) -> str:
    return _match_identifier(r"\d{5}", text, ValidationIssue.INVALID_POSTCODE)


def normalize_tax_number(text: str) -> str:
    return _match_identifier(r"\d{13}", text, ValidationIssue.INVALID_TAX_NUMBER)


def normalize_bic(text: str) -> str:
    return _match_identifier(r"[A-Z]{6}[A-Z\d]{2}([A-Z\d]{3})?", text, ValidationIssue.INVALID_BIC)


def normalize_social_security_number(text: str) -> str:
    issue = ValidationIssue.INVALID_SOCIAL_SECURITY_NUMBER
    number = _match_identifier(r"\d{5}(\d{2}|2[AB])\d{6}(\d{2})?", text, issue)
    if len(number) > SOCIAL_SECURITY_LENGTH_WITHOUT_KEY and not nir.is_valid(number):
        raise InvalidValueError(issue)
    return number


def normalize_iban(text: str) -> str:
    number = _match_identifier(r"[A-Z]{2}\d{2}[A-Z\d]{11,30}", text, ValidationIssue.INVALID_IBAN)
    if not iban.is_valid(number, check_country=False):
        raise InvalidValueError(ValidationIssue.INVALID_IBAN)
    return iban.format(number)


def normalize_email(text: str) -> str:
    if not re.fullmatch(r"[^ @]+@[^ @.,]+(\.[^ @.,]+)+", text):
        raise InvalidValueError(ValidationIssue.INVALID_EMAIL)
    return text.lower()


def normalize_phone(text: str) -> str:
    """Return a French number as `06 12 34 56 78`, and any other as `+` and its digits."""
    number = _remove_separators(text)
    if french_match := re.fullmatch(r"(?:(?:\+|00)330?|0)([1-9]\d{8})", number, re.ASCII):
        return " ".join(wrap(f"0{french_match[1]}", 2))
    if foreign_match := re.fullmatch(r"(?:\+|00)(?!33)([1-9]\d{6,14})", number, re.ASCII):
        return f"+{foreign_match[1]}"
    raise InvalidValueError(ValidationIssue.INVALID_PHONE)
