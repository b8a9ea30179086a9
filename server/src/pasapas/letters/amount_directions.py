"""Decides who pays an amount."""

from pasapas.letters.amount_mentions import AmountMention
from pasapas.letters.cues import find_first_cue, find_last_cue, load_cues
from pasapas.letters.facts import PaymentDirection, SenderType
from pasapas.letters.letter_text import Span
from pasapas.letters.topics import LetterTopics

_CUES = load_cues("amounts")
_DIRECTIONS = load_cues("amount_directions")
_REPAYMENT = "repayment"
_DIRECTIONS_BY_NOUN = {"benefit": PaymentDirection.REFUND, "charge": PaymentDirection.DUE}
_BENEFIT_PAYERS = {SenderType.CAF, SenderType.HEALTH_INSURANCE, SenderType.FRANCE_TRAVAIL}


def find_direction(mention: AmountMention, is_debt: bool) -> PaymentDirection | None:
    span = mention.span
    if suffix_direction := _find_suffix_direction(span):
        return suffix_direction
    direction = find_last_cue(_DIRECTIONS, span.before) or find_first_cue(_DIRECTIONS, span.after)
    if direction is None and not _CUES["generic_label"].occurs_in(span.before + span.after):
        return PaymentDirection.DUE if is_debt else None
    if direction is None and is_debt:
        return PaymentDirection.DUE
    direction = direction or find_first_cue(_DIRECTIONS, span.follow_up) or find_last_cue(_DIRECTIONS, span.lead_in)
    if direction == _REPAYMENT:
        return PaymentDirection.DUE if is_debt else PaymentDirection.REFUND
    if direction:
        return _DIRECTIONS_BY_NOUN.get(direction) or PaymentDirection(direction)
    return PaymentDirection.INFO if _CUES["amount_label"].occurs_in(span.sentence) else None


def revise_direction(
    mention: AmountMention,
    direction: PaymentDirection,
    sender_type: SenderType,
    topics: LetterTopics,
    is_only_amount: bool,
) -> PaymentDirection:
    """Correct the direction of an amount in a letter that claims no debt."""
    # On a benefit statement or a payslip, "net à payer" is what the sender pays.
    is_payer = sender_type in _BENEFIT_PAYERS or topics.announces_payout
    if is_payer and _CUES["net_amount"].is_suffix_of(mention.label):
        return PaymentDirection.REFUND
    if direction == PaymentDirection.INFO and topics.announces_payout and is_only_amount:
        return PaymentDirection.REFUND
    is_settled = direction == PaymentDirection.DUE and topics.has_nothing_to_pay
    return PaymentDirection.INFO if is_settled else direction


def has_own_direction(mention: AmountMention) -> bool:
    return bool(find_last_cue(_DIRECTIONS, mention.label) or _find_suffix_direction(mention.span))


def has_direction_verb(span: Span, direction: PaymentDirection) -> bool:
    """Return whether the sentence states `direction`, as opposed to only naming a charge or a benefit."""
    return _DIRECTIONS[direction].occurs_in(span.sentence) or _find_suffix_direction(span) is not None


def _find_suffix_direction(span: Span) -> PaymentDirection | None:
    """Return the direction given by a verb whose subject is the amount, as in "80 € vous seront versés"."""
    is_last_in_sentence = not _CUES["currency"].occurs_in(span.after)
    if is_last_in_sentence and _CUES["refund_follow_up"].is_prefix_of(span.follow_up):
        return PaymentDirection.REFUND
    directions = (PaymentDirection.REFUND, PaymentDirection.DUE, PaymentDirection.INFO)
    return next((direction for direction in directions if _CUES[f"{direction}_suffix"].is_prefix_of(span.after)), None)
