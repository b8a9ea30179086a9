"""Gives each amount its direction and kind."""

from dataclasses import dataclass

from pasapas.letters.amount_mentions import AmountMention
from pasapas.letters.cues import find_first_cue, find_last_cue, load_cues
from pasapas.letters.facts import AmountKind, PaymentDirection, SenderType
from pasapas.letters.letter_text import LetterText
from pasapas.letters.topics import LetterTopics

MAX_PERSONAL_AMOUNT_EUR = 1_000_000

_CUES = load_cues("amounts")
_DIRECTIONS = load_cues("amount_directions")
_KINDS = load_cues("amount_kinds")
_REPAYMENT = "repayment"
_BENEFIT_PAYERS = {SenderType.CAF, SenderType.HEALTH_INSURANCE, SenderType.FRANCE_TRAVAIL}
_KINDS_BY_SENDER_AND_DIRECTION = {
    (SenderType.TAX_OFFICE, PaymentDirection.DUE): AmountKind.TAX,
    (SenderType.TAX_OFFICE, PaymentDirection.REFUND): AmountKind.TAX,
    (SenderType.FINES_AGENCY, PaymentDirection.DUE): AmountKind.FINE,
    (SenderType.URSSAF, PaymentDirection.DUE): AmountKind.CONTRIBUTION,
    (SenderType.CAF, PaymentDirection.REFUND): AmountKind.BENEFIT,
    (SenderType.FRANCE_TRAVAIL, PaymentDirection.REFUND): AmountKind.BENEFIT,
}


@dataclass(frozen=True, slots=True)
class ClassifiedAmount:
    mention: AmountMention
    direction: PaymentDirection
    kind: AmountKind
    has_own_direction: bool
    """The words next to the amount give its direction, which is otherwise inferred from the context."""


def classify_amounts(
    letter: LetterText,
    mentions: list[AmountMention],
    sender_type: SenderType,
    topics: LetterTopics,
    expects_payment: bool,
) -> list[ClassifiedAmount]:
    """Return the amounts that concern the reader. `expects_payment` gives the direction where a sentence has none."""
    is_debt = expects_payment or topics.is_overpayment or topics.is_fine or sender_type == SenderType.BAILIFF
    amounts = []
    for mention in mentions:
        if _is_relevant(letter, mention) and (direction := _find_direction(mention, is_debt)):
            if not is_debt:
                direction = _revise_direction(
                    mention, direction, sender_type, topics, is_only_amount=len(mentions) == 1
                )
            kind = _find_kind(mention, direction, sender_type, topics)
            amounts.append(ClassifiedAmount(mention, direction, kind, _has_own_direction(mention)))
    return amounts


def _revise_direction(
    mention: AmountMention,
    direction: PaymentDirection,
    sender_type: SenderType,
    topics: LetterTopics,
    is_only_amount: bool,
) -> PaymentDirection:
    """Correct the direction of an amount in a letter that claims no debt."""
    # On a benefit statement, "net à payer" is what the office pays.
    if sender_type in _BENEFIT_PAYERS and _CUES["net_amount"].is_suffix_of(mention.label):
        return PaymentDirection.REFUND
    if direction == PaymentDirection.INFO and topics.announces_payout and is_only_amount:
        return PaymentDirection.REFUND
    is_settled = direction == PaymentDirection.DUE and topics.has_nothing_to_pay
    return PaymentDirection.INFO if is_settled else direction


def _find_kind(
    mention: AmountMention, direction: PaymentDirection, sender_type: SenderType, topics: LetterTopics
) -> AmountKind:
    if kind := find_last_cue(_KINDS, mention.label):
        return AmountKind(kind)
    if topics.is_overpayment and direction == PaymentDirection.DUE:
        return AmountKind.OVERPAYMENT
    return _KINDS_BY_SENDER_AND_DIRECTION.get((sender_type, direction), AmountKind.OTHER)


def _is_relevant(letter: LetterText, mention: AmountMention) -> bool:
    span = mention.span
    if not 0 < mention.eur < MAX_PERSONAL_AMOUNT_EUR or _CUES["unrelated_notice"].occurs_in(span.sentence):
        return False
    if _CUES["excluded_prefix"].is_suffix_of(span.before) or _CUES["excluded_suffix"].is_prefix_of(span.after):
        return False
    # After the closing formula, only a payment slip or an attached statement counts.
    return span.start < letter.body_end or _CUES["payment_slip"].occurs_in(mention.label)


def _find_direction(mention: AmountMention, is_debt: bool) -> PaymentDirection | None:
    span = mention.span
    direction = find_last_cue(_DIRECTIONS, span.before) or find_first_cue(_DIRECTIONS, span.after)
    is_last_in_sentence = not _CUES["currency"].occurs_in(span.after)
    if _CUES["refund_suffix"].is_prefix_of(span.after) or (
        is_last_in_sentence and _CUES["refund_follow_up"].is_prefix_of(span.follow_up)
    ):
        return PaymentDirection.REFUND
    if _CUES["due_suffix"].is_prefix_of(span.after):
        return PaymentDirection.DUE
    if direction is None and not _CUES["generic_label"].occurs_in(span.before + span.after):
        return PaymentDirection.DUE if is_debt else None
    if direction is None and is_debt:
        return PaymentDirection.DUE
    direction = direction or find_first_cue(_DIRECTIONS, span.follow_up) or find_last_cue(_DIRECTIONS, span.lead_in)
    if direction == _REPAYMENT:
        return PaymentDirection.DUE if is_debt else PaymentDirection.REFUND
    if direction:
        return PaymentDirection(direction)
    return PaymentDirection.INFO if _CUES["amount_label"].occurs_in(span.sentence) else None


def _has_own_direction(mention: AmountMention) -> bool:
    suffixes = (_CUES["refund_suffix"], _CUES["due_suffix"])
    return bool(find_last_cue(_DIRECTIONS, mention.label)) or any(
        cue.is_prefix_of(mention.span.after) for cue in suffixes
    )
