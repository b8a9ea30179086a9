"""Finds time limits that are stated as a duration, such as "dans un délai de deux mois"."""

import re
from dataclasses import dataclass
from datetime import date
from enum import Enum, auto
from itertools import islice

from dateutil.relativedelta import relativedelta

from pasapas.letters.cues import load_cues
from pasapas.letters.date_mentions import DateMention
from pasapas.letters.french_numbers import NUMBER_IN_WORDS, ORDINAL, parse_number, parse_ordinal
from pasapas.letters.letter_text import MAX_MENTION_COUNT, LetterText, Span
from pasapas.letters.normalization import compile_pattern

MAX_ORIGIN_LENGTH = 75

_CUES = load_cues("periods")
_ROLE_CUES = load_cues("date_roles")
_TIME_OF_DAY = load_cues("appointments")["time_of_day"]
_PERIOD_PATTERN = compile_pattern(
    rf"\b(?:(?P<count>\d{{1,3}}|l[os]|l(?= (?:mois|an|semaine))|{NUMBER_IN_WORDS}) ?(?:\([\w -]{{1,25}}\) )?"
    r"(?:prochaine?s )?(?P<unit>jours?|j|semaines?|mois|heures|h|ans?)"
    rf"|(?P<ordinal>{ORDINAL}) jour"
    r"|(?P<idiom>huitaine|dizaine(?! d)|quinzaine|(?<=dans la )semaine(?! du)"
    r"|(?<=dans le )mois(?! d[e'] ?(?! ?(?:la|sa|cet|vot)))))\b"
    r"(?: (?:calendaires?|francs?|ouvres|ouvrables|maximum|au plus(?: tard)?)\b)?"
)
_DURATIONS_BY_IDIOM = {
    "semaine": relativedelta(weeks=1),
    "huitaine": relativedelta(days=8),
    "dizaine": relativedelta(days=10),
    "quinzaine": relativedelta(days=15),
    "mois": relativedelta(months=1),
}


class PeriodOrigin(Enum):
    LETTER = auto()
    RECEIPT = auto()
    OTHER_EVENT = auto()


@dataclass(frozen=True, slots=True)
class PeriodMention:
    duration: relativedelta
    origin: PeriodOrigin
    stated_start: date | None
    """The date of the origin, where the letter gives it with the period."""
    span: Span


def find_period_mentions(letter: LetterText, dates: list[DateMention]) -> list[PeriodMention]:
    mentions = []
    for match in islice(_PERIOD_PATTERN.finditer(letter.text), MAX_MENTION_COUNT):
        span = letter.get_span(*match.span())
        if _CUES["before_expiry"].is_prefix_of(span.after):
            mentions.append(PeriodMention(-_parse_duration(match), PeriodOrigin.OTHER_EVENT, _find_expiry(dates), span))
        elif _CUES["before_appointment"].is_prefix_of(span.after) and _CUES["submission"].occurs_in(span.before):
            start = _find_appointment(dates)
            mentions.append(PeriodMention(-_parse_duration(match), PeriodOrigin.OTHER_EVENT, start, span))
        elif _is_time_limit(span):
            mentions.append(PeriodMention(_parse_duration(match), *_find_origin(span, dates), span))
    return mentions


def _is_time_limit(span: Span) -> bool:
    if _CUES["excluded_suffix"].is_prefix_of(span.after):
        return False
    if any(_ROLE_CUES[name].is_suffix_of(span.before) for name in ("late_prefix", "holding_prefix")):
        return True
    if _CUES["excluded_prefix"].is_suffix_of(span.before):
        return False
    return _CUES["limit_prefix"].is_suffix_of(span.before) or _CUES["limit_suffix"].is_prefix_of(span.after)


def _parse_duration(match: re.Match[str]) -> relativedelta:
    if match["idiom"]:
        return _DURATIONS_BY_IDIOM[match["idiom"]]
    if match["ordinal"]:
        return relativedelta(days=parse_ordinal(match["ordinal"]))
    count = parse_number(match["count"])
    durations_by_initial = {
        "h": relativedelta(days=count // 24),
        "j": relativedelta(days=count),
        "s": relativedelta(weeks=count),
        "m": relativedelta(months=count),
        "a": relativedelta(years=count),
    }
    return durations_by_initial[match["unit"][0]]


def _find_origin(span: Span, dates: list[DateMention]) -> tuple[PeriodOrigin, date | None]:
    after = span.after.lstrip(" ,(")
    introduction = _CUES["origin_introduction"].pattern.match(after) or _CUES["distant_origin"].pattern.search(after)
    if not introduction and _CUES["leading_origin"].occurs_in(span.before):
        return PeriodOrigin.OTHER_EVENT, None
    if not introduction:
        is_from_receipt = _CUES["receipt_phrase"].occurs_in(span.sentence)
        return PeriodOrigin.RECEIPT if is_from_receipt else PeriodOrigin.LETTER, None

    origin_text = after[introduction.end() :][:MAX_ORIGIN_LENGTH]
    origin_start = span.end + len(span.after) - len(after) + introduction.end()
    for mention in dates:
        gap_length = mention.span.start - origin_start
        if 0 <= gap_length < len(origin_text) and not _CUES["end_date_link"].occurs_in(origin_text[:gap_length]):
            return PeriodOrigin.OTHER_EVENT, mention.date
    origin_clause = _ROLE_CUES["purpose"].pattern.split(origin_text)[0].partition(",")[0]
    if _CUES["receipt_origin"].is_prefix_of(origin_text) and not _CUES["future_document"].occurs_in(origin_clause):
        return PeriodOrigin.RECEIPT, None
    if _CUES["letter_origin"].is_prefix_of(origin_text) or not origin_text.strip(" .,"):
        return PeriodOrigin.LETTER, None
    return PeriodOrigin.OTHER_EVENT, _find_event_date(origin_text, dates)


def _find_event_date(origin_text: str, dates: list[DateMention]) -> date | None:
    event = _CUES["dated_event"].pattern.search(origin_text)
    labelled_dates = (mention.date for mention in dates if event and event[0] in mention.span.before[-40:])
    return next(labelled_dates, None)


def _find_expiry(dates: list[DateMention]) -> date | None:
    """Return the letter's expiry date, unless it states several."""
    expiry_dates = {mention.date for mention in dates if _CUES["expiry_prefix"].is_suffix_of(mention.span.before)}
    return expiry_dates.pop() if len(expiry_dates) == 1 else None


def _find_appointment(dates: list[DateMention]) -> date | None:
    """Return the letter's date with a time of day, unless it states several."""
    timed_dates = {mention.date for mention in dates if _TIME_OF_DAY.is_prefix_of(mention.span.after)}
    return timed_dates.pop() if len(timed_dates) == 1 else None
