"""Keeps only the sentences of a model's summary whose dates, periods and amounts the letter supports."""

import re
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from dateutil.relativedelta import relativedelta

from pasapas.assistant.written_dates import find_complete_dates, list_mentioned_dates
from pasapas.letters.facts import SeriousKind
from pasapas.recognized_text import RecognizedPage
from pasapas.scans.page_text import list_lines, truncate_lines
from pasapas.scans.results import LetterResult
from pasapas.scans.written_periods import find_periods
from pasapas.text_folding import fold_text

# A sentence starts with a capital, so that the full stop of "15 janv. 2027" ends none.
_SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.!?])\s+(?=[A-ZÀ-Ý])")
_SHORT_YEAR_PATTERN = re.compile(r"\b(\d{1,2}([/.-])\d{1,2}\2)(\d\d)\b")
_NUMBER = r"(?<!\d)(?P<euros>\d{1,3}(?:[ .,]\d{3}){1,3}|\d+)(?:[.,](?P<cents>\d{1,2}))?(?!\d)"
_CURRENCY = r"(?:€|(?<![a-z])eur(?:os?)?(?![a-z]))"
_AMOUNT_PATTERNS = (
    re.compile(rf"{_NUMBER}[ -]?{_CURRENCY}"),
    # In "412 € 15 jours", the sign belongs to the number before it.
    re.compile(rf"(?:(?<!\d)(?<!\d ){_CURRENCY} |{_CURRENCY}){_NUMBER}"),
)


@dataclass(frozen=True)
class _Figures:
    dates: set[date]
    month_days: set[tuple[int, int]]
    """Every date without its year, since a summary may write "15 March"."""
    periods: set[relativedelta]
    amounts: set[Decimal]

    def is_subset(self, other: "_Figures") -> bool:
        return (
            self.dates <= other.dates
            and self.month_days <= other.month_days
            and self.periods <= other.periods
            and self.amounts <= other.amounts
        )


def remove_unsupported_sentences(summary: str, letter: LetterResult, pages: list[RecognizedPage], today: date) -> str:
    supported = _collect_supported_figures(letter, pages, today)
    sentences = _SENTENCE_BOUNDARY_PATTERN.split(summary)
    return " ".join(sentence for sentence in sentences if _find_figures(sentence, today).is_subset(supported))


def _collect_supported_figures(letter: LetterResult, pages: list[RecognizedPage], today: date) -> _Figures:
    printed = _find_figures(" ".join(truncate_lines(list_lines(pages))), today)
    fact_dates = _list_fact_dates(letter)
    replaced_dates = _list_replaced_dates(letter)
    return _Figures(
        dates=(printed.dates | fact_dates) - replaced_dates,
        month_days=(printed.month_days | _remove_years(fact_dates)) - _remove_years(replaced_dates),
        periods=printed.periods,
        amounts=printed.amounts | {amount.eur for amount in letter.facts.amounts},
    )


def _list_fact_dates(letter: LetterResult) -> set[date]:
    facts = letter.facts
    dates = [facts.letter_date, *(key_date.date for key_date in facts.key_dates if not key_date.is_calculated)]
    if facts.serious_kind is not SeriousKind.REMOVAL_ORDER:
        dates += [letter.deadline, *(key_date.date for key_date in facts.key_dates)]
    return {value for value in dates if value}


def _list_replaced_dates(letter: LetterResult) -> set[date]:
    """A deadline that the user corrected must not remain in the summary, even if it is printed."""
    extracted = letter.facts.deadline
    if extracted and letter.is_deadline_corrected and extracted.date != letter.corrected_deadline:
        return {extracted.date}
    return set()


def _find_figures(text: str, today: date) -> _Figures:
    folded_text = _SHORT_YEAR_PATTERN.sub(r"\g<1>20\3", " ".join(fold_text(text).split()))
    return _Figures(
        dates={match.value for match in find_complete_dates(folded_text)},
        month_days=_remove_years(set(list_mentioned_dates(folded_text, today))),
        periods=find_periods(folded_text),
        amounts={_parse_amount(match) for pattern in _AMOUNT_PATTERNS for match in pattern.finditer(folded_text)},
    )


def _remove_years(dates: set[date]) -> set[tuple[int, int]]:
    return {(value.month, value.day) for value in dates}


def _parse_amount(match: re.Match[str]) -> Decimal:
    euros = "".join(filter(str.isdigit, match["euros"]))
    return Decimal(f"{euros}.{match['cents'] or 0}")
