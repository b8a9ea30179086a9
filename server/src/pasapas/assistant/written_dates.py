"""Reads dates as people write them in English or French. Numeric dates are day first."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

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
_MONTH = rf"(?P<month>{'|'.join(_MONTH_NUMBERS)})\b\.?"
_YEAR = r"(?P<year>(?:19|20)\d\d)(?!\d)"
_COMPLETE_DATE_PATTERNS = (
    re.compile(rf"{_DAY} ?[/. -] ?(?P<month>\d{{1,2}}) ?[/. -] ?{_YEAR}"),
    re.compile(rf"(?<!/){_DAY}/(?P<month>\d\d?)/(?P<year>\d\d)(?![/\d])"),
    re.compile(rf"(?<!\d[.-]){_DAY}[.-](?P<month>\d\d)[.-](?P<year>\d\d)(?![.-]?\d)"),
    re.compile(rf"(?<!\d){_YEAR}-(?P<month>\d\d)-(?P<day>\d\d)(?!\d)"),
    re.compile(rf"{_DAY}\s+(?:of )?{_MONTH},?\s+{_YEAR}"),
    re.compile(rf"\b{_MONTH}\s+{_DAY},?\s+{_YEAR}"),
)
_NO_YEAR = r"(?![.,]?\s+\d{4})"
_YEARLESS_DATE_PATTERNS = (
    re.compile(rf"(?<!/){_DAY}/(?P<month>\d\d)(?![/\d])"),
    re.compile(rf"{_DAY}\s+(?:of )?{_MONTH}{_NO_YEAR}"),
    re.compile(rf"\b{_MONTH}\s+{_DAY}\b{_NO_YEAR}"),
)
_DURATION_PATTERN = re.compile(r"\b(?:in|dans) (?P<count>\d{1,3}) (?:days?|jours?|(?P<weeks>weeks?|semaines?))\b")


@dataclass(frozen=True)
class DateMatch:
    value: date
    span: tuple[int, int]


def find_complete_dates(folded_text: str) -> Iterator[DateMatch]:
    """Yield the dates with a day, a month and a year in `folded_text`, which is the output of `fold_text`."""
    for pattern in _COMPLETE_DATE_PATTERNS:
        for match in pattern.finditer(folded_text):
            year = match["year"] if len(match["year"]) == 4 else f"20{match['year']}"
            if value := _build_date(match, int(year)):
                yield DateMatch(value, match.span())


def parse_written_date(text: str) -> date | None:
    """Return the date if `text` is a complete date and nothing else."""
    folded_text = fold_text(text).strip()
    matches = find_complete_dates(folded_text)
    return next((match.value for match in matches if match.span == (0, len(folded_text))), None)


def list_mentioned_dates(text: str, today: date) -> list[date]:
    """Return the dates in `text`. "20 May" is its next occurrence from `today`."""
    folded_text = fold_text(text)
    dates = [match.value for match in find_complete_dates(folded_text)]
    for pattern in _YEARLESS_DATE_PATTERNS:
        for match in pattern.finditer(folded_text):
            occurrences = (_build_date(match, year) for year in (today.year, today.year + 1))
            dates += [value for value in occurrences if value and value >= today][:1]
    return dates


def list_relative_dates(text: str, today: date) -> list[date]:
    """Return the dates that `text`, written on `today`, gives as "in 10 days" or "dans 2 semaines"."""
    matches = _DURATION_PATTERN.finditer(fold_text(text))
    return [today + int(match["count"]) * timedelta(days=7 if match["weeks"] else 1) for match in matches]


def _build_date(match: re.Match[str], year: int) -> date | None:
    try:
        return date(year, _MONTH_NUMBERS.get(match["month"]) or int(match["month"]), int(match["day"]))
    except ValueError:
        return None  # Shaped like a date but not on the calendar, such as 31/02/2027.
