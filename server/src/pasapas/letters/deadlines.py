"""Turns the dates and periods of a letter into key dates, and selects the deadline."""

from dataclasses import dataclass, replace
from datetime import date, timedelta

from pasapas.letters.actions import Action, Agent, find_action
from pasapas.letters.cues import load_cues
from pasapas.letters.date_exclusions import counts_from_this_letter
from pasapas.letters.date_mentions import DateMention
from pasapas.letters.date_roles import classify_date, classify_fine_date, classify_period
from pasapas.letters.facts import DateRole
from pasapas.letters.letter_text import LetterText, Span
from pasapas.letters.period_mentions import PeriodMention, PeriodOrigin
from pasapas.letters.topics import LetterTopics

MAX_STATED_DATE_DISTANCE = timedelta(days=3 * 365)
"""A date further than this from the letter's date has a misread year."""
MAX_REQUEST_PERIOD_MONTHS = 5
"""A longer period states a general rule, such as a limitation period, unless it counts from this letter."""
MAX_TITLE_LENGTH = 40

PAYMENT_ROLES = {DateRole.PAYMENT, DateRole.REDUCED_FINE, DateRole.INSTALMENT}
RESPONSE_ROLES = {DateRole.REPLY, DateRole.APPOINTMENT}
DEADLINE_ROLES = PAYMENT_ROLES | RESPONSE_ROLES | {DateRole.APPEAL}

_CUES = load_cues("deadlines")


@dataclass(frozen=True, slots=True)
class DateCandidate:
    date: date | None
    """None for an unreadable date, or for a period whose start is unknown."""
    role: DateRole
    span: Span
    is_calculated: bool = False
    counts_from_receipt: bool = False


def list_stated_dates(
    mentions: list[DateMention], letter_date: date | None, topics: LetterTopics
) -> list[DateCandidate]:
    classify = classify_fine_date if topics.is_fine and letter_date else classify_date
    return [
        DateCandidate(mention.date, role, mention.span)
        for mention in mentions
        if _is_upcoming(mention, letter_date) and (role := classify(mention.span))
    ]


def list_calculated_dates(
    periods: list[PeriodMention], letter_date: date | None, received_on: date | None
) -> list[DateCandidate]:
    starts_by_origin = {PeriodOrigin.LETTER: letter_date, PeriodOrigin.RECEIPT: received_on or letter_date}
    candidates = []
    for period in periods:
        role = classify_period(period.span)
        start = period.stated_start or starts_by_origin.get(period.origin)
        end = start + period.duration if start else None
        is_long = period.duration.years * 12 + period.duration.months > MAX_REQUEST_PERIOD_MONTHS
        is_anchored = period.stated_start or counts_from_this_letter(period.span)
        is_general_rule = is_long and role != DateRole.APPEAL and not is_anchored
        has_ended = end and letter_date and end <= letter_date
        if role and not is_general_rule and not has_ended:
            candidates.append(
                DateCandidate(
                    end,
                    role,
                    period.span,
                    is_calculated=True,
                    counts_from_receipt=period.origin == PeriodOrigin.RECEIPT,
                )
            )
    return candidates


def filter_applicable(letter: LetterText, candidates: list[DateCandidate], topics: LetterTopics) -> list[DateCandidate]:
    """Drop the time limits that this letter does not put on the reader, and periods that it also gives as a date."""
    if topics.is_removal_order:
        # Its time limits depend on the hour and manner of notification, so none becomes a date. Appeals come first.
        time_limits = [replace(candidate, date=None) for candidate in candidates if candidate.role in DEADLINE_ROLES]
        return sorted(time_limits, key=lambda limit: limit.role != DateRole.APPEAL)
    excluded_roles = set()
    if not topics.is_adverse_decision:
        excluded_roles.add(DateRole.APPEAL)
    if not topics.mentions_debt:
        excluded_roles.add(DateRole.INSTALMENT)
    if topics.is_paid_by_debit and not any(map(_is_separate_payment, candidates)):
        excluded_roles |= PAYMENT_ROLES
    if topics.requires_no_action:
        excluded_roles |= RESPONSE_ROLES | {DateRole.INSTALMENT}
    stated_limits = {(other.role, other.span.sentence) for other in candidates if not other.is_calculated}
    return [
        candidate
        for candidate in candidates
        if candidate.role not in excluded_roles and not _is_insert(letter, candidate)
        if not (candidate.is_calculated and (candidate.role, candidate.span.sentence) in stated_limits)
    ]


def select_deadline(candidates: list[DateCandidate]) -> DateCandidate | None:
    """Return the first date by which the reader must act. An option counts only when nothing is required."""
    time_limits = [candidate for candidate in candidates if candidate.role in DEADLINE_ROLES and candidate.date]
    return min(time_limits, key=lambda limit: (is_option(limit), limit.date, limit.is_calculated), default=None)


def _is_upcoming(mention: DateMention, letter_date: date | None) -> bool:
    if letter_date:
        return letter_date < mention.date <= letter_date + MAX_STATED_DATE_DISTANCE
    is_request = find_action(mention.span.before, "").agent == Agent.READER
    return is_request or not _CUES["past_event"].occurs_in(mention.span.sentence)


def _is_separate_payment(candidate: DateCandidate) -> bool:
    """Return whether the reader is asked to pay a stated sum, which a direct debit elsewhere does not cover."""
    return candidate.role == DateRole.PAYMENT and _CUES["personal_payment"].occurs_in(candidate.span.sentence)


def _is_insert(letter: LetterText, candidate: DateCandidate) -> bool:
    """Return whether the date belongs to a notice that the sender adds to all its letters."""
    span, heading = candidate.span, _CUES["insert_heading"]
    is_aside = span.start >= letter.body_end or heading.occurs_in(span.before) or heading.is_suffix_of(span.lead_in)
    is_slogan = span.sentence.rstrip().endswith("!") or _has_unrelated_title(span)
    return (
        candidate.role in RESPONSE_ROLES
        and (is_aside or is_slogan)
        and not _CUES["own_request"].occurs_in(span.sentence)
    )


def _has_unrelated_title(span: Span) -> bool:
    """Return whether the sentence opens a topic of its own, as in "Chèque énergie : utilisez-le avant le 31 mars"."""
    title, _, clause = span.before.partition(":")
    is_request = find_action(title, "") != Action(None, None) or _CUES["own_title"].occurs_in(title)
    return len(title) <= MAX_TITLE_LENGTH and not is_request and find_action(clause, "").agent == Agent.READER


def is_option(candidate: DateCandidate) -> bool:
    span = candidate.span
    if _CUES["option"].occurs_in(span.sentence):
        return candidate.role in (DateRole.REPLY, DateRole.PAYMENT)
    is_request = find_action(span.before, span.after).agent == Agent.READER
    return candidate.role == DateRole.REPLY and not (is_request or _CUES["own_request"].occurs_in(span.sentence))
