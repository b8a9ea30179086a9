"""What a letter is about. Only statements count: threats, conditions and negations do not."""

from dataclasses import dataclass

from pasapas.letters.cues import Cue, load_cues
from pasapas.letters.facts import SenderType
from pasapas.letters.letter_text import LetterText, Span

_CUES = load_cues("topics")
_STATEMENT_CUES = load_cues("statements")


@dataclass(frozen=True, slots=True)
class LetterTopics:
    is_removal_order: bool
    is_fine: bool
    is_overpayment: bool
    mentions_debt: bool
    is_refusal: bool
    is_adverse_decision: bool
    is_paid_by_debit: bool
    announces_payout: bool
    is_statement: bool
    has_nothing_to_pay: bool
    requires_no_action: bool


def find_topics(letter: LetterText, sender_type: SenderType) -> LetterTopics:
    is_withdrawn = _is_stated(letter, _CUES["withdrawal"])
    is_fine = sender_type == SenderType.FINES_AGENCY and not is_withdrawn
    is_overpayment = _is_stated(letter, _CUES["overpayment"]) and not is_withdrawn
    is_refusal = _is_stated(letter, _CUES["refusal"]) and not is_withdrawn
    is_bad_news = _is_stated(letter, _CUES["negative_statement"]) and not _is_stated(letter, _CUES["good_news"])
    is_sanction = _is_stated(letter, _CUES["sanction"]) and not is_withdrawn
    can_order_removal = sender_type in (SenderType.PREFECTURE, SenderType.OTHER)
    return LetterTopics(
        is_removal_order=can_order_removal and _is_stated(letter, _CUES["removal_order"]),
        is_fine=is_fine,
        is_overpayment=is_overpayment,
        mentions_debt=_CUES["debt"].occurs_in(letter.text),
        is_refusal=is_refusal,
        is_adverse_decision=is_fine or is_overpayment or is_refusal or is_sanction or is_bad_news,
        is_paid_by_debit=_is_stated(letter, _CUES["automatic_debit"])
        and not _is_stated(letter, _CUES["manual_payment"]),
        announces_payout=_is_stated(letter, _CUES["payout"]),
        is_statement=_is_statement(letter),
        has_nothing_to_pay=_is_stated(letter, _CUES["nothing_to_pay"]),
        requires_no_action=_is_stated(letter, _CUES["no_action"]) and not _is_stated(letter, _CUES["demand"]),
    )


def is_parking_charge(letter: LetterText) -> bool:
    return _CUES["parking_charge"].occurs_in(letter.text)


def _is_statement(letter: LetterText) -> bool:
    """Return whether the letter is a statement itself, as opposed to asking for one or referring to one."""
    titles = letter.find_spans(_CUES["statement_title"].pattern)
    has_title = any(span.start < letter.body_start or _is_title(letter, span) for span in titles)
    return has_title or _is_stated(letter, _CUES["certification"])


def _is_title(letter: LetterText, span: Span) -> bool:
    return not span.before and span.start < letter.body_end and ":" not in span.lead_in[-80:]


def _is_stated(letter: LetterText, cue: Cue) -> bool:
    return any(
        span.start < letter.body_end
        and not _is_hypothetical(span)
        and not _STATEMENT_CUES["legal_notice"].occurs_in(span.sentence)
        and not _STATEMENT_CUES["negation"].is_suffix_of(span.before)
        for span in letter.find_spans(cue.pattern)
    )


def _is_hypothetical(span: Span) -> bool:
    # "Faute de réponse" introduces a threat before a future verb, but a reason before a present or past one.
    is_threat = _STATEMENT_CUES["condition"].occurs_in(span.before) and not _STATEMENT_CUES["decision_taken"].occurs_in(
        span.sentence
    )
    return (
        is_threat
        or _STATEMENT_CUES["hypothesis"].occurs_in(span.before)
        or _STATEMENT_CUES["hypothesis_suffix"].is_prefix_of(span.after)
    )
