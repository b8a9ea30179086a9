"""Finds calendar dates in any French spelling."""

import re
from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import islice

from dateutil.relativedelta import relativedelta
from rapidfuzz.distance import Levenshtein

from pasapas.letters.french_numbers import NUMBER_IN_WORDS, parse_number
from pasapas.letters.letter_text import MAX_MENTION_COUNT, LetterText, Span
from pasapas.letters.normalization import compile_pattern, merge_lookalike_letters

MAX_AGE_OF_YEARLESS_DATE = timedelta(days=150)
MAX_PREFIX_LENGTH = 60

_MONTH_NAMES = merge_lookalike_letters(
    "janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre"
).split()
_OFFSETS_BY_RELATIVE_MONTH = {
    "courant": 0,
    "de ce mois": 0,
    "du mois courant": 0,
    "du mois en cours": 0,
    "du mois prochain": 1,
}
_TWO_THOUSAND = r"deux[ -]mil(?:le)?"
_WEEKDAY = r"(?:(?:lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche|(?:lun|mar|mer|jeu|ven|sam|dim)\.?),? )?"
_NUMERIC_DATE = (
    r"(?<![/.-])(?P<day>\d\d?) ?[/.-] ?(?P<month>\d\d?)(?: ?[/.-] ?(?=\d{4})|[/.-])(?P<year>(?:19|20)?\d\d)"
    r"(?![/.-]?\d)"
)
_SPACED_DATE = r"(?<!\d )(?P<day>\d\d) (?P<month>\d\d) (?P<year>20\d\d)(?! ?\d)"
_ISO_DATE = r"(?<![/.-])(?P<year>20\d\d)-(?P<month>\d\d)-(?P<day>\d\d)(?!-?\d)"
_YEARLESS_NUMERIC_DATE = r"(?:(?<=\b(?:le|au|du) )|(?<=di ))(?P<day>\d\d?)/(?P<month>\d\d)(?P<year>)(?! ?/|\d)"
# The month is captured in a lookahead, so that a rejected match consumes no part of a following date.
_WRITTEN_DATE = (
    # "Deux mille vingt-sept" is not 20 September.
    r"(?<!mille[ -])(?<!mil[ -])"
    rf"(?P<day>premier|[1l] ?er|1°|[\dol]{{1,2}}|s|{NUMBER_IN_WORDS})(?:[ -]|(?<=\d))"
    rf"(?!courant)(?=(?P<month>[a-z][a-z\d]{{1,8}}[a-z])"
    rf"(?:[.,]?[ -]?(?P<year>(?:19|2 ?0)\d\d|{_TWO_THOUSAND}[ -]{NUMBER_IN_WORDS}))?\b)"
)
_MONTH_END = (
    r"(?:la )?(?P<day>fin) (?:du mois (?:de |d')|de |d'|du (?=mois(?! (?:de|d'|prochain|suivant|qui))))?"
    r"(?P<month>[a-z]{3,9})(?: (?P<year>20\d\d))?\b"
)
_RELATIVE_DATE = rf"(?<=le )(?P<day>\d\d?|ler) (?P<month>{'|'.join(_OFFSETS_BY_RELATIVE_MONTH)})(?P<year>)"
_SPELLINGS = (_NUMERIC_DATE, _SPACED_DATE, _ISO_DATE, _YEARLESS_NUMERIC_DATE, _WRITTEN_DATE, _MONTH_END, _RELATIVE_DATE)
_DATE_PATTERNS = [compile_pattern(rf"\b{_WEEKDAY}{spelling}") for spelling in _SPELLINGS]
_DEED_YEAR_PATTERN = compile_pattern(rf"\bl' ?an (?P<year>20\d\d|{_TWO_THOUSAND}[ -]{NUMBER_IN_WORDS}),? (?:et )?le $")
_DAY_LIST_PATTERN = compile_pattern(
    rf"(?<!entre )\b(?:les?|des|aux) "
    rf"(?P<days>{_WEEKDAY}(?P<day>\d\d?|ler)(?:, {_WEEKDAY}\d\d?){{0,5}}(?: et|,) (?:le )?)$"
)
_THOUSANDS_PATTERN = compile_pattern(_TWO_THOUSAND)


@dataclass(frozen=True, slots=True)
class DateMention:
    date: date
    has_year: bool
    span: Span


def find_date_mentions(letter: LetterText, reference_date: date) -> list[DateMention]:
    """Return the dates of `letter` in reading order. A missing year is inferred from `reference_date`."""
    matches = sorted(
        (match for pattern in _DATE_PATTERNS for match in pattern.finditer(letter.text)), key=re.Match.start
    )
    mentions = (_parse_match(letter, match, reference_date) for match in matches)
    return list(islice(filter(None, mentions), MAX_MENTION_COUNT))


def _parse_match(letter: LetterText, match: re.Match[str], reference_date: date) -> DateMention | None:
    month = _resolve_month(match, reference_date)
    if month is None:
        return None
    year = _parse_year(letter, match)
    earliest = reference_date - MAX_AGE_OF_YEARLESS_DATE
    inferred_year = year or (earliest.year + 1 if month < earliest.month else earliest.year)
    # Of several days that share a month, as in "les 22, 23 et 30 mars", the first one counts.
    day_list = _DAY_LIST_PATTERN.search(letter.text, max(0, match.start() - MAX_PREFIX_LENGTH), match.start())
    try:
        parsed_date = date(inferred_year, month, _parse_day((day_list or match)["day"], inferred_year, month))
    except ValueError:
        return None
    start = day_list.start("days") if day_list else match.start()
    end = max(match.end(group) for group in ("day", "month", "year"))
    return DateMention(parsed_date, year is not None, letter.get_span(start, end))


def _parse_day(text: str, year: int, month: int) -> int:
    if text == "fin":
        return monthrange(year, month)[1]
    return 1 if text.endswith(("er", "°")) else parse_number(text)


def _parse_year(letter: LetterText, match: re.Match[str]) -> int | None:
    # A bailiff's deed states the year first: "L'an deux mille vingt-sept et le douze mars".
    deed_match = _DEED_YEAR_PATTERN.search(letter.text, max(0, match.start() - MAX_PREFIX_LENGTH), match.start())
    text = (deed_match or match)["year"]
    if not text:
        return None
    year = parse_number(_THOUSANDS_PATTERN.sub("", text).replace(" ", ""))
    return year if year >= 100 else 2000 + year


def _resolve_month(match: re.Match[str], reference_date: date) -> int | None:
    is_end_of_current_month = (match["day"], match["month"]) == ("fin", "mois")
    offset = 0 if is_end_of_current_month else _OFFSETS_BY_RELATIVE_MONTH.get(match["month"])
    if offset is None:
        return _parse_month(match["month"], allows_misreading=bool(match["year"]))
    return (reference_date + relativedelta(months=offset)).month


def _parse_month(text: str, allows_misreading: bool) -> int | None:
    if text.isdigit():
        return int(text)
    months = [month for month, name in enumerate(_MONTH_NAMES, start=1) if name.startswith(text)]
    if not months and allows_misreading:
        distances = [Levenshtein.distance(text, name) for name in _MONTH_NAMES]
        max_distance = min(*distances, 2 if len(text) >= 7 else 1)
        months = [month for month, distance in enumerate(distances, start=1) if distance <= max_distance]
    return months[0] if len(months) == 1 else None
