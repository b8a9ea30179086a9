"""Finds reasons to withhold a deadline. No date is better than a wrong one, so the reader gets a quote instead."""

from datetime import date

from pasapas.letters.cues import load_cues
from pasapas.letters.date_mentions import DateMention
from pasapas.letters.date_roles import classify_date, classify_period, is_unexplained
from pasapas.letters.deadlines import DEADLINE_ROLES, MAX_STATED_DATE_DISTANCE, DateCandidate, is_option
from pasapas.letters.facts import DateRole
from pasapas.letters.letter_text import LetterText, Span

_CUES = load_cues("deadlines")


def list_unreadable_dates(
    letter: LetterText, mentions: list[DateMention], letter_date: date | None
) -> list[DateCandidate]:
    """Return the time limits whose date is garbled, impossible or implausible, as candidates without a date."""
    readable_starts = {
        mention.span.start
        for mention in mentions
        if not letter_date or mention.date <= letter_date + MAX_STATED_DATE_DISTANCE
    }
    spans = (
        letter.get_span(marker.end + 1, letter.get_bounds(letter.token_starts, marker.end + 1)[1])
        for marker in letter.find_spans(_CUES["date_marker"].pattern)
        if marker.end + 1 not in readable_starts
    )
    return [DateCandidate(None, role, span) for span in spans if (role := classify_date(span))]


def find_conflict(
    letter: LetterText,
    deadline: DateCandidate,
    candidates: list[DateCandidate],
    mentions: list[DateMention],
    letter_date: date | None,
    today: date,
) -> Span | None:
    """Return words that may set an earlier time limit than `deadline`, but that yield no certain date."""
    limit_dates = [candidate.date for candidate in candidates if candidate.date and candidate.role in DEADLINE_ROLES]
    if letter_date is None and min(limit_dates) < today <= max(limit_dates):
        # The past time limit may be a missed one, or only a reminder of an earlier letter.
        return next(candidate.span for candidate in candidates if candidate.date == max(limit_dates))
    for candidate in candidates:
        if candidate.date is None and _may_precede(candidate, deadline):
            return candidate.span
    earlier_mentions = [mention for mention in mentions if deadline.date and mention.date < deadline.date]
    return _find_unexplained_date(letter, candidates, earlier_mentions, letter_date)


def find_undated_limit(
    letter: LetterText, candidates: list[DateCandidate], mentions: list[DateMention], letter_date: date | None
) -> Span | None:
    """Return words that may set a time limit in a letter for which no deadline was found."""
    undated_spans = (candidate.span for candidate in candidates if candidate.role in DEADLINE_ROLES)
    return (
        next(undated_spans, None)
        or _find_unexplained_date(letter, candidates, mentions, letter_date)
        or _find_unstated_period(letter)
    )


def _find_unstated_period(letter: LetterText) -> Span | None:
    """Return a request that refers to a period without stating it, such as "Répondez dans ce délai"."""
    spans = letter.find_spans(_CUES["period_reference"].pattern)
    return next((span for span in spans if classify_period(span) in DEADLINE_ROLES - {DateRole.APPEAL}), None)


def _find_unexplained_date(
    letter: LetterText, candidates: list[DateCandidate], mentions: list[DateMention], letter_date: date | None
) -> Span | None:
    explained_dates = {candidate.date for candidate in candidates}
    for mention in mentions:
        is_upcoming = letter_date and letter_date < mention.date
        is_in_body = letter.body_start <= mention.span.start < letter.body_end
        if is_upcoming and is_in_body and mention.date not in explained_dates and is_unexplained(mention.span):
            return mention.span
    return None


def _may_precede(undated: DateCandidate, deadline: DateCandidate) -> bool:
    if undated.role not in DEADLINE_ROLES or undated.role == DateRole.APPEAL or is_option(undated):
        return False
    if not undated.is_calculated:
        return True
    # A period that counts from a later event follows the required step, but may precede an appeal or an option.
    return deadline.role == DateRole.APPEAL or is_option(deadline)
