"""Tells the amounts that concern the reader from incidental and conditional ones."""

from pasapas.letters.amount_mentions import AmountMention
from pasapas.letters.cues import load_cues
from pasapas.letters.letter_text import LetterText, Span

MAX_PERSONAL_AMOUNT_EUR = 1_000_000

_CUES = load_cues("amount_relevance")


def is_relevant(letter: LetterText, mention: AmountMention) -> bool:
    span = mention.span
    if not 0 < mention.eur < MAX_PERSONAL_AMOUNT_EUR or _CUES["unrelated_notice"].occurs_in(span.sentence):
        return False
    if _CUES["excluded_prefix"].is_suffix_of(span.before) or _CUES["excluded_suffix"].is_prefix_of(span.after):
        return False
    # After the closing formula, only a payment slip or an attached statement counts.
    return span.start < letter.body_end or _CUES["payment_slip"].occurs_in(mention.label)


def is_calculation_base(span: Span) -> bool:
    """Return whether the amount at `span` is an income or another figure that a calculation starts from."""
    return _CUES["calculation_base"].is_suffix_of(span.before) or _CUES["base_suffix"].is_prefix_of(span.after)


def is_conditional(span: Span) -> bool:
    """Return whether the amount at `span` applies only if something happens, such as a late reply."""
    has_condition = _CUES["condition"].occurs_in(span.before) and not _CUES["unpaid_sum"].is_suffix_of(span.before)
    return has_condition or _CUES["condition_suffix"].is_prefix_of(span.after)


def is_aside(span: Span) -> bool:
    return _CUES["aside"].is_suffix_of(span.before)
