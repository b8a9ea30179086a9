"""Gives each amount its direction and kind."""

from dataclasses import dataclass

from pasapas.letters.amount_directions import find_direction, has_direction_verb, has_own_direction, revise_direction
from pasapas.letters.amount_mentions import AmountMention
from pasapas.letters.amount_relevance import is_aside, is_calculation_base, is_conditional, is_relevant
from pasapas.letters.cues import find_last_cue, load_cues
from pasapas.letters.deadlines import PAYMENT_ROLES, RESPONSE_ROLES, DateCandidate
from pasapas.letters.facts import AmountKind, DateRole, PaymentDirection, SenderType
from pasapas.letters.letter_text import LetterText, Span
from pasapas.letters.topics import LetterTopics

_CUES = load_cues("amounts")
_KINDS = load_cues("amount_kinds")
_SANCTION_KINDS = {AmountKind.FINE, AmountKind.PENALTY, AmountKind.FEE}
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
    is_debt = _claims_debt(sender_type, topics, dates)
    has_other_purpose = topics.is_refusal or any(date.role in RESPONSE_ROLES for date in dates)

    def build_amount(mention: AmountMention, direction: PaymentDirection) -> ClassifiedAmount:
        kind = _find_kind(mention, direction, sender_type, topics)
        return ClassifiedAmount(mention, direction, kind, has_own_direction(mention))

    if topics.is_statement and not (is_debt or has_other_purpose or topics.announces_payout):
        bases = [mention for mention in relevant if is_calculation_base(mention.span)]
        figures = results if any(map(_is_labelled, results)) else bases
        return [build_amount(mention, PaymentDirection.INFO) for mention in figures]

    amounts = []
    for mention in results:
        if direction := find_direction(mention, is_debt):
            if not is_debt:
                direction = revise_direction(mention, direction, sender_type, topics, is_only_amount=len(mentions) == 1)
            amounts.append(build_amount(mention, direction))
    has_asserted_amount = any(_is_asserted(amount, is_debt, has_other_purpose) for amount in amounts)
    return amounts if has_asserted_amount or (topics.is_fine and is_debt) else []


def _claims_debt(sender_type: SenderType, topics: LetterTopics, dates: list[DateCandidate]) -> bool:
    is_collection = topics.is_fine or (sender_type == SenderType.BAILIFF and topics.mentions_debt)
    if (is_collection and not topics.has_nothing_to_pay) or topics.is_paid_by_debit or topics.is_overpayment:
        return True
    return any(
        date.role in PAYMENT_ROLES or (date.role == DateRole.REPLY and _requests_money(date.span)) for date in dates
    )


def _requests_money(span: Span) -> bool:
    """Return whether a request without a verb of payment is for money, as in "Déposez 80 € avant le 6 mai"."""
    return _CUES["settlement"].occurs_in(span.sentence) and not _CUES["inquiry"].occurs_in(span.sentence)


def _is_labelled(mention: AmountMention) -> bool:
    return any(_CUES[name].occurs_in(mention.span.sentence) for name in ("amount_label", "reader"))


def _is_asserted(amount: ClassifiedAmount, is_debt: bool, has_other_purpose: bool) -> bool:
    """Return whether `amount` can be the subject of the letter, unlike a threatened sanction or an aside."""
    span, label = amount.mention.span, amount.mention.label
    if is_debt and amount.direction == PaymentDirection.DUE:
        return not (is_conditional(span) and amount.kind in _SANCTION_KINDS)
    if is_conditional(span) or is_aside(span):
        return False
    is_subject = _CUES["subject"].pattern.fullmatch(span.before.rstrip()) is not None
    is_predicate = not _CUES["attribute"].is_suffix_of(span.before)
    is_readers_figure = _CUES["reader"].occurs_in(span.sentence)
    if amount.direction == PaymentDirection.INFO:
        return not has_other_purpose and (amount.has_own_direction or (is_readers_figure and is_predicate))
    is_headline = _CUES["headline"].is_prefix_of(span.sentence) or _CUES["headline"].is_prefix_of(label)
    if is_headline or has_direction_verb(span, amount.direction):
        return True
    if has_other_purpose:
        return amount.has_own_direction and (is_predicate or (is_subject and amount.kind != AmountKind.BENEFIT))
    return amount.has_own_direction or is_readers_figure or _CUES["amount_label"].occurs_in(label)


def _find_kind(
    mention: AmountMention, direction: PaymentDirection, sender_type: SenderType, topics: LetterTopics
) -> AmountKind:
    if kind := find_last_cue(_KINDS, mention.label):
        return AmountKind(kind)
    if topics.is_overpayment and direction == PaymentDirection.DUE:
        return AmountKind.OVERPAYMENT
    return _KINDS_BY_SENDER_AND_DIRECTION.get((sender_type, direction), AmountKind.OTHER)
