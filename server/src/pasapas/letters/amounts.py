"""Gives each amount its direction and kind."""

from dataclasses import dataclass

from pasapas.letters.amount_mentions import AmountMention
from pasapas.letters.amount_relevance import is_calculation_base, is_conditional, is_relevant
from pasapas.letters.cues import find_first_cue, find_last_cue, load_cues
from pasapas.letters.deadlines import PAYMENT_ROLES, RESPONSE_ROLES, DateCandidate
from pasapas.letters.facts import AmountKind, DateRole, PaymentDirection, SenderType
from pasapas.letters.letter_text import LetterText, Span
from pasapas.letters.topics import LetterTopics

_CUES = load_cues("amounts")
_DIRECTIONS = load_cues("amount_directions")
_KINDS = load_cues("amount_kinds")
_REPAYMENT = "repayment"
_DIRECTIONS_BY_NOUN = {"benefit": PaymentDirection.REFUND, "charge": PaymentDirection.DUE}
_SANCTION_KINDS = {AmountKind.FINE, AmountKind.PENALTY, AmountKind.FEE}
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
    dates: list[DateCandidate],
) -> list[ClassifiedAmount]:
    """Return the amounts that concern the reader, or none if the letter mentions money only in passing."""
    relevant = [mention for mention in mentions if is_relevant(letter, mention)]
    results = [mention for mention in relevant if not is_calculation_base(mention.span)]
    is_debt = _claims_debt(results, sender_type, topics, dates)
    is_statement = topics.is_statement and not is_debt and not topics.announces_payout
    amounts = []
    for mention in relevant if is_statement and not results else results:
        if direction := PaymentDirection.INFO if is_statement else _find_direction(mention, is_debt):
            if not is_debt and not is_statement:
                direction = _revise_direction(
                    mention, direction, sender_type, topics, is_only_amount=len(mentions) == 1
                )
            kind = _find_kind(mention, direction, sender_type, topics)
            amounts.append(ClassifiedAmount(mention, direction, kind, _has_own_direction(mention)))
    has_other_purpose = topics.is_refusal or any(date.role in RESPONSE_ROLES for date in dates)
    has_asserted_amount = any(_is_asserted(amount, is_debt, has_other_purpose) for amount in amounts)
    return amounts if has_asserted_amount or is_statement or topics.is_fine else []


def _claims_debt(
    mentions: list[AmountMention], sender_type: SenderType, topics: LetterTopics, dates: list[DateCandidate]
) -> bool:
    if topics.is_paid_by_debit or topics.is_overpayment or topics.is_fine or sender_type == SenderType.BAILIFF:
        return True
    priced_sentences = {mention.span.sentence for mention in mentions if not is_conditional(mention.span)}
    return any(
        date.role in PAYMENT_ROLES or (date.role == DateRole.REPLY and date.span.sentence in priced_sentences)
        for date in dates
    )


def _is_asserted(amount: ClassifiedAmount, is_debt: bool, has_other_purpose: bool) -> bool:
    """Return whether `amount` can be the subject of the letter, unlike a threatened sanction or an aside."""
    span = amount.mention.span
    if is_conditional(span):
        return is_debt and amount.kind not in _SANCTION_KINDS
    is_predicate = not _CUES["attribute"].is_suffix_of(span.before)
    if amount.direction == PaymentDirection.INFO:
        is_readers_figure = is_predicate and _CUES["reader"].occurs_in(span.before)
        return not has_other_purpose and (amount.has_own_direction or is_readers_figure)
    has_verb = _DIRECTIONS[amount.direction].occurs_in(span.sentence) or bool(_find_suffix_direction(span))
    return is_debt or has_verb or is_predicate or not has_other_purpose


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


def _find_direction(mention: AmountMention, is_debt: bool) -> PaymentDirection | None:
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


def _find_suffix_direction(span: Span) -> PaymentDirection | None:
    """Return the direction given by a verb whose subject is the amount, as in "80 € vous seront versés"."""
    is_last_in_sentence = not _CUES["currency"].occurs_in(span.after)
    if is_last_in_sentence and _CUES["refund_follow_up"].is_prefix_of(span.follow_up):
        return PaymentDirection.REFUND
    directions = (PaymentDirection.REFUND, PaymentDirection.DUE, PaymentDirection.INFO)
    return next((direction for direction in directions if _CUES[f"{direction}_suffix"].is_prefix_of(span.after)), None)


def _has_own_direction(mention: AmountMention) -> bool:
    return bool(find_last_cue(_DIRECTIONS, mention.label) or _find_suffix_direction(mention.span))
