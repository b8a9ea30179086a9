import re

from pasapas.dossier.validation_result import InvalidValueError, ValidationIssue

_INTEGER = r"\d+|\d{1,3}(?: \d{3})+"
_AMOUNT_PATTERNS = [
    rf"(?P<euros>{_INTEGER})(?:[.,](?P<cents>\d{{1,2}}))?",  # 1 234,50
    r"(?P<euros>\d{1,3}(?:\.\d{3})+)(?:,(?P<cents>\d{1,2}))?",  # 1.234,50
    r"(?P<euros>\d{1,3}(?:,\d{3})+)(?:\.(?P<cents>\d{1,2}))?",  # 1,234.50
]


def normalize_amount(text: str) -> str:
    """Return `1234,50`, or `1234` for whole euros. Raises `InvalidValueError`."""
    number = re.sub(r"^(€|eur) ?| ?(€|eur|euros?)$", "", text.lower())
    # One separator before three digits marks thousands in some countries and decimals in others.
    if re.fullmatch(r"\d{1,3}[.,]\d{3}", number, re.ASCII):
        raise InvalidValueError(ValidationIssue.AMBIGUOUS_AMOUNT)
    for pattern in _AMOUNT_PATTERNS:
        if match := re.fullmatch(pattern, number, re.ASCII):
            euros = re.sub(r"\D", "", match["euros"]).lstrip("0") or "0"
            cents = (match["cents"] or "").ljust(2, "0")
            return euros if cents == "00" else f"{euros},{cents}"
    raise InvalidValueError(ValidationIssue.INVALID_AMOUNT)


def normalize_integer(text: str) -> str:
    """Return the digits of `text`. Leading zeros stay, since they belong to codes such as department 01."""
    if not re.fullmatch(_INTEGER, text, re.ASCII):
        raise InvalidValueError(ValidationIssue.INVALID_INTEGER)
    return text.replace(" ", "")
