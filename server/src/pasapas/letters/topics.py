"""What a letter is about. Only statements count: threats, conditions and negations do not."""

from dataclasses import dataclass

from pasapas.letters.cues import Cue, load_cues
from pasapas.letters.facts import SenderType
from pasapas.letters.letter_text import LetterText

_CUES = load_cues("topics")


@dataclass(frozen=True, slots=True)
class LetterTopics:
    is_removal_order: bool
    is_fine: bool
    is_overpayment: bool
    is_refusal: bool
    is_adverse_decision: bool
    is_paid_by_debit: bool


def find_topics(letter: LetterText, sender_type: SenderType) -> LetterTopics:
    is_withdrawn = _is_stated(letter, _CUES["withdrawal"])
    is_fine = sender_type == SenderType.FINES_AGENCY and not is_withdrawn
    is_overpayment = _is_stated(letter, _CUES["overpayment"]) and not is_withdrawn
    is_refusal = _is_stated(letter, _CUES["refusal"])
    is_bad_news = _is_stated(letter, _CUES["negative_statement"]) and not _is_stated(letter, _CUES["good_news"])
    is_sanction = _is_stated(letter, _CUES["sanction"])
    can_order_removal = sender_type in (SenderType.PREFECTURE, SenderType.OTHER)
    return LetterTopics(
        is_removal_order=can_order_removal and _is_stated(letter, _CUES["removal_order"]),
        is_fine=is_fine,
        is_overpayment=is_overpayment,
        is_refusal=is_refusal,
        is_adverse_decision=is_fine or is_overpayment or is_refusal or is_sanction or is_bad_news,
        is_paid_by_debit=_is_stated(letter, _CUES["automatic_debit"])
        and not _is_stated(letter, _CUES["manual_payment"]),
    )


def is_parking_charge(letter: LetterText) -> bool:
    return _CUES["parking_charge"].occurs_in(letter.text)


def _is_stated(letter: LetterText, cue: Cue) -> bool:
    return any(
        span.start < letter.body_end
        and not _CUES["hypothesis"].occurs_in(span.before)
        and not _CUES["negation"].is_suffix_of(span.before)
        and not _CUES["hypothesis_suffix"].is_prefix_of(span.after)
        for span in letter.find_spans(cue.pattern)
    )
