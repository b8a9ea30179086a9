import re
from datetime import date

from pasapas.dossier.validation_result import InvalidValueError, ValidationIssue

MIN_YEAR = 1900
MAX_YEAR = 2100

_DAY_AND_MONTH = r"(?P<day>\d{1,2})[ /.-]+(?P<month>\d{1,2})[ /.-]+"
_DATE_PATTERNS = [
    _DAY_AND_MONTH + r"(?P<year>\d{4})",
    r"(?P<day>\d{2})(?P<month>\d{2})(?P<year>\d{4})",
    r"(?P<year>\d{4})-(?P<month>\d{2})-(?P<day>\d{2})",
]


def parse_date(text: str) -> date:
    """Parse a day-first or ISO date, or raise `InvalidValueError`."""
    if re.fullmatch(_DAY_AND_MONTH + r"\d{2}", text, re.ASCII):
        raise InvalidValueError(ValidationIssue.TWO_DIGIT_YEAR)
    for pattern in _DATE_PATTERNS:
        match = re.fullmatch(pattern, text, re.ASCII)
        if match and MIN_YEAR <= int(match["year"]) <= MAX_YEAR:
            try:
                return date(int(match["year"]), int(match["month"]), int(match["day"]))
            except ValueError as error:
                raise InvalidValueError(ValidationIssue.INVALID_DATE) from error
    raise InvalidValueError(ValidationIssue.INVALID_DATE)


def normalize_date(text: str) -> str:
    return parse_date(text).strftime("%d/%m/%Y")
