"""Selects the date on which the letter was written."""

from datetime import date, timedelta
from enum import IntEnum

from pasapas.letters.actions import ACTION_CUES
from pasapas.letters.cues import load_cues
from pasapas.letters.date_mentions import DateMention
from pasapas.letters.facts import DateRole
from pasapas.letters.letter_text import LetterText
from pasapas.letters.normalization import compile_pattern

MAX_POSTDATING = timedelta(days=7)

_CUES = load_cues("letter_date")
_YEAR_PATTERN = compile_pattern(r"/\d{4} ")
_DATELINE_PATTERN = compile_pattern(r"(?:(?:[^ ]{1,30} ){0,9}[^ ]{1,30}[,.] ?[lc]e|le|[a-z' -]{2,30},) ?:? ?")
# Without its comma, "Lyon le" looks like "Visa validé le".
_UNPUNCTUATED_DATELINE_PATTERN = compile_pattern(r"(?:(?:[a-z'-]{1,30} ){1,3}|.{0,40}(?:\d{4}|-) )le ")


class Confidence(IntEnum):
    """How surely a date is the letter's own."""

    EXCLUDED = 0
    UNLABELLED = 1
    DOCUMENT_IN_BODY = 2
    AMBIGUOUS_LABEL = 3
    DATED_DOCUMENT = 4
    DATELINE = 5


def find_letter_date(letter: LetterText, mentions: list[DateMention], today: date) -> date | None:
    """Return the best labelled date. A letter cannot be older than an event that it reports as past."""
    past_mentions = [mention for mention in mentions if mention.has_year and mention.date <= today + MAX_POSTDATING]
    event_dates = [mention.date for mention in past_mentions if _CUES["past_event"].is_suffix_of(mention.span.before)]
    candidates = [mention for mention in past_mentions if mention.date >= max(event_dates, default=date.min)]
    scored_dates = [(score, mention.date) for mention in candidates if (score := _score_mention(letter, mention))]
    if not scored_dates:
        return None
    best_score, latest_date = max(scored_dates)
    # Of several dated documents, the latest is this letter. Of several datelines, the first is its own.
    if best_score in (Confidence.DATED_DOCUMENT, Confidence.DOCUMENT_IN_BODY):
        return latest_date
    return next(candidate for score, candidate in scored_dates if score == best_score)


def _score_mention(letter: LetterText, mention: DateMention) -> Confidence:
    span = mention.span
    cell_start, cell_end = letter.get_bounds(letter.cell_starts, span.start)
    prefix, suffix = letter.text[cell_start : span.start], letter.text[span.end : cell_end].strip(" .,")
    is_outside_body = not letter.body_start <= span.start < letter.body_end
    starts_sentence = span.before == prefix
    # The words before a previous date describe that date.
    is_other_event = _CUES["other_event"].occurs_in(_YEAR_PATTERN.split(span.before[-60:])[-1])
    has_time = _CUES["time_of_day"].is_prefix_of(letter.text[span.end : span.end + 30])

    if _CUES["explicit_label"].is_suffix_of(span.before):
        return Confidence.DATELINE
    is_dateline = _DATELINE_PATTERN.fullmatch(prefix) and (
        is_outside_body or (starts_sentence and (has_time or not suffix))
    )
    may_be_appointment = not is_outside_body or ACTION_CUES[DateRole.APPOINTMENT].occurs_in(span.lead_in)
    is_in_narrative = suffix.startswith(")") or (has_time and "," not in prefix and may_be_appointment)
    if is_dateline and not is_other_event and not is_in_narrative:
        return Confidence.AMBIGUOUS_LABEL if has_time else Confidence.DATELINE
    is_recalled = _CUES["earlier_document"].occurs_in(span.before) or _CUES["predicate"].is_prefix_of(span.after)
    if _CUES["issue_label"].is_suffix_of(span.before) and not is_recalled:
        return Confidence.DATED_DOCUMENT if is_outside_body else Confidence.DOCUMENT_IN_BODY
    if is_other_event or has_time:
        return Confidence.EXCLUDED
    if _CUES["plain_label"].is_suffix_of(span.before):
        is_event_field = not is_outside_body and _CUES["other_event"].occurs_in(span.lead_in[-80:])
        return Confidence.EXCLUDED if is_event_field else Confidence.AMBIGUOUS_LABEL
    has_no_label = not prefix or prefix.endswith("- ") or _UNPUNCTUATED_DATELINE_PATTERN.fullmatch(prefix)
    return Confidence.UNLABELLED if is_outside_body and has_no_label and not suffix else Confidence.EXCLUDED
