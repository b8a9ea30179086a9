"""Rules out the dates and periods that set no time limit for the reader, whatever verb goes with them."""

from pasapas.letters.cues import load_cues
from pasapas.letters.letter_text import Span

_CUES = load_cues("date_exclusions")


def is_excluded_date(span: Span) -> bool:
    return (
        _CUES["excluded_prefix"].is_suffix_of(span.before)
        or _CUES["excluded_suffix"].is_prefix_of(span.after)
        or is_irrelevant(span)
    )


def is_irrelevant(span: Span) -> bool:
    """Return whether the sentence is a notice for everyone, recalls an earlier request, or describes a scam."""
    is_notice = _CUES["unrelated_notice"].occurs_in(span.sentence)
    return (
        (is_notice and not _CUES["personal_request"].occurs_in(span.before))
        or _CUES["past_request"].is_suffix_of(span.before)
        or _describes_scam(span)
    )


def is_general_rule(span: Span) -> bool:
    """Return whether the period at `span` applies only if something else happens."""
    if _CUES["implicit_decision"].occurs_in(span.before + span.after.partition(",")[0]):
        return True
    is_conditional = _CUES["general_rule"].occurs_in(span.before + span.after.partition(";")[0])
    return is_conditional and not counts_from_this_letter(span)


def counts_from_this_letter(span: Span) -> bool:
    return _CUES["this_letter"].is_prefix_of(span.after)


def _describes_scam(span: Span) -> bool:
    is_reported = _CUES["reported_request"].occurs_in(span.before)
    return is_reported and _CUES["scam_topic"].occurs_in(span.lead_in + span.sentence + span.follow_up)
