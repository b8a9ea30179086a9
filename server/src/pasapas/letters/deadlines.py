"""Turns the dates and periods of a letter into key dates, and selects the deadline."""

from dataclasses import dataclass, replace
from datetime import date, timedelta

from pasapas.letters.date_mentions import DateMention
from pasapas.letters.date_roles import classify_date, classify_period, is_optional
from pasapas.letters.facts import DateRole
from pasapas.letters.letter_text import Span
from pasapas.letters.period_mentions import PeriodMention, PeriodOrigin
from pasapas.letters.topics import LetterTopics

MAX_DEADLINE_DISTANCE = timedelta(days=3 * 365)
"""A date further than this from the letter's date has a misread year."""

PAYMENT_ROLES = {DateRole.PAYMENT, DateRole.REDUCED_FINE, DateRole.INSTALMENT}
DEADLINE_ROLES = PAYMENT_ROLES | {DateRole.REPLY, DateRole.APPOINTMENT, DateRole.APPEAL}


@dataclass(frozen=True, slots=True)
class DateCandidate:
    date: date | None
    """None for a period whose start is unknown."""
    role: DateRole
    span: Span
    is_calculated: bool = False
    counts_from_receipt: bool = False


def list_stated_dates(mentions: list[DateMention], letter_date: date | None) -> list[DateCandidate]:
    return [
        DateCandidate(mention.date, role, mention.span)
        for mention in mentions
        if letter_date is None or letter_date < mention.date <= letter_date + MAX_DEADLINE_DISTANCE
        if (role := classify_date(mention.span))
    ]


def list_calculated_dates(
    periods: list[PeriodMention], letter_date: date | None, received_on: date | None
) -> list[DateCandidate]:
    starts_by_origin = {PeriodOrigin.LETTER: letter_date, PeriodOrigin.RECEIPT: received_on or letter_date}
    candidates = []
    for period in periods:
        if role := classify_period(period.span):
            start = period.stated_start or starts_by_origin.get(period.origin)
            end = start + period.duration if start else None
            counts_from_receipt = period.origin == PeriodOrigin.RECEIPT
            if not (end and letter_date and end <= letter_date):
                candidates.append(DateCandidate(end, role, period.span, True, counts_from_receipt))
    return candidates


def filter_applicable(candidates: list[DateCandidate], topics: LetterTopics) -> list[DateCandidate]:
    """Drop the time limits that this letter does not put on the reader, and periods that it also gives as a date."""
    if topics.is_removal_order:
        # Its time limits depend on the hour and manner of notification, so none becomes a date. Appeals come first.
        time_limits = [replace(candidate, date=None) for candidate in candidates if candidate.role in DEADLINE_ROLES]
        return sorted(time_limits, key=lambda limit: limit.role != DateRole.APPEAL)
    excluded_roles = set()
    if not topics.is_adverse_decision:
        excluded_roles.add(DateRole.APPEAL)
    if topics.is_paid_by_debit:
        excluded_roles |= PAYMENT_ROLES
    stated_limits = {(other.role, other.span.sentence) for other in candidates if not other.is_calculated}
    return [
        candidate
        for candidate in candidates
        if candidate.role not in excluded_roles
        if not (candidate.is_calculated and (candidate.role, candidate.span.sentence) in stated_limits)
    ]


def select_deadline(candidates: list[DateCandidate]) -> DateCandidate | None:
    """Return the first date by which the reader must act. An optional reply counts only when nothing is required."""
    time_limits = [candidate for candidate in candidates if candidate.role in DEADLINE_ROLES and candidate.date]
    required = [limit for limit in time_limits if not (limit.role == DateRole.REPLY and is_optional(limit.span))]
    return min(required or time_limits, key=lambda limit: (limit.date, limit.is_calculated), default=None)
