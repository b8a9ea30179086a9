"""Reads complete dates as people write them in English or French. Numeric dates are day first."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from pasapas.text_folding import fold_text

_MONTH_NAMES = (
    "january janvier janv jan",
    "february fevrier fevr feb fev",
    "march mars mar",
    "april avril apr avr",
    "may mai",
    "june juin jun",
    "july juillet juil jul",
    "august aout aug",
    "september septembre sept sep",
    "october octobre oct",
    "november novembre nov",
    "december decembre dec",
)
_MONTH_NUMBERS = {name: number for number, names in enumerate(_MONTH_NAMES, 1) for name in names.split()}
_DAY = r"(?<!\d)(?P<day>\d{1,2})(?:er|st|nd|rd|th)?"
_MONTH = rf"(?P<month>{'|'.join(_MONTH_NUMBERS)})\.?"
_YEAR = r"(?P<year>\d{4})(?!\d)"
_YEAR_PATTERN = re.compile(_YEAR)
_DATE_PATTERNS = (
    re.compile(rf"{_DAY} ?[/. -] ?(?P<month>\d{{1,2}}) ?[/. -] ?{_YEAR}"),
    re.compile(rf"(?<!\d){_YEAR}-(?P<month>\d\d)-(?P<day>\d\d)(?!\d)"),
    re.compile(rf"{_DAY}\s+(?:of )?{_MONTH},?\s+{_YEAR}"),
    re.compile(rf"\b{_MONTH}\s+{_DAY},?\s+{_YEAR}"),
)


@dataclass(frozen=True)
class DateMatch:
    value: date
    span: tuple[int, int]


def find_dates(folded_text: str) -> Iterator[DateMatch]:
    """Yield the dates in `folded_text`, which is the output of `fold_text`."""
    if not _YEAR_PATTERN.search(folded_text):
        return
    for pattern in _DATE_PATTERNS:
        for match in pattern.finditer(folded_text):
            month = _MONTH_NUMBERS.get(match["month"]) or int(match["month"])
            try:
                yield DateMatch(date(int(match["year"]), month, int(match["day"])), match.span())
            except ValueError:
                continue  # Shaped like a date but not on the calendar, such as 31/02/2027.


def parse_date(text: str) -> date | None:
    """Return the date if `text` is a date and nothing else."""
    folded_text = fold_text(text).strip()
    return next((match.value for match in find_dates(folded_text) if match.span == (0, len(folded_text))), None)
