"""Selects the date on which the letter was written."""

from datetime import date, timedelta

from pasapas.letters.cues import load_cues
from pasapas.letters.date_mentions import DateMention
from pasapas.letters.letter_text import LetterText
from pasapas.letters.normalization import compile_pattern

MAX_POSTDATING = timedelta(days=7)

_CUES = load_cues("letter_date")
_DATELINE_PATTERN = compile_pattern(r"(?:(?:[^ ]{1,30} ){0,9}[^ ]{1,30}[,.] ?le|le|[a-z' -]{2,30},) ?:? ?")
# Without its comma, "Lyon le" looks like "Visa validé le".
_UNPUNCTUATED_DATELINE_PATTERN = compile_pattern(r"(?:[a-z'-]{1,30} ){1,3}le ")


def find_letter_date(letter: LetterText, mentions: list[DateMention], today: date) -> date | None:
    """Return the best labelled date. A letter cannot be older than an event that it reports as past."""
    past_mentions = [mention for mention in mentions if mention.has_year and mention.date <= today + MAX_POSTDATING]
    event_dates = [mention.date for mention in past_mentions if _CUES["past_event"].is_suffix_of(mention.span.before)]
    candidates = [mention for mention in past_mentions if mention.date >= max(event_dates, default=date.min)]
    scores = [_score_mention(letter, mention) for mention in candidates]
    return candidates[scores.index(max(scores))].date if any(scores) else None


def _score_mention(letter: LetterText, mention: DateMention) -> int:
    """Return the confidence that `mention` is the letter's date, from 0 (excluded) to 4."""
    span = mention.span
    cell_start, cell_end = letter.get_bounds(letter.cell_starts, span.start)
    prefix, suffix = letter.text[cell_start : span.start], letter.text[span.end : cell_end].strip(" .,")
    is_outside_body = not letter.body_start <= span.start < letter.body_end
    starts_sentence = span.before == prefix
    is_other_event = _CUES["other_event"].occurs_in(span.before[-60:])
    has_time = _CUES["time_of_day"].is_prefix_of(letter.text[span.end : span.end + 30])

    if _CUES["explicit_label"].is_suffix_of(span.before):
        return 4
    is_dateline = _DATELINE_PATTERN.fullmatch(prefix) and (is_outside_body or (starts_sentence and not suffix))
    is_in_narrative = suffix.startswith(")") or (has_time and suffix)
    if is_dateline and not is_other_event and not is_in_narrative:
        return 4
    if _CUES["issue_label"].is_suffix_of(span.before) and not _CUES["earlier_document"].occurs_in(span.before):
        return 3
    if is_other_event or has_time:
        return 0
    if _CUES["plain_label"].is_suffix_of(span.before):
        return 2 if is_outside_body or not _CUES["other_event"].occurs_in(span.lead_in[-80:]) else 0
    has_no_label = not prefix or prefix.endswith("- ") or _UNPUNCTUATED_DATELINE_PATTERN.fullmatch(prefix)
    return 1 if is_outside_body and has_no_label and not suffix else 0
