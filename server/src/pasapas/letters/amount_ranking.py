"""Orders amounts so that the main one comes first: the total, or the rate of a fine that goes with the deadline."""

from decimal import Decimal

from pasapas.letters.amounts import ClassifiedAmount
from pasapas.letters.cues import load_cues
from pasapas.letters.facts import AmountKind, PaymentDirection
from pasapas.letters.letter_text import Span
from pasapas.letters.topics import LetterTopics

MAX_AMOUNT_COUNT = 8

_CUES = load_cues("amount_ranking")
_SANCTION_KINDS = {AmountKind.FINE, AmountKind.PENALTY, AmountKind.FEE}
_SCORES_BY_LABEL_CUE = {"balance": 4, "total": 3, "sum": 1, "current": 2, "component": -3, "former": -5}


def rank_amounts(
    amounts: list[ClassifiedAmount], deadline_span: Span | None, topics: LetterTopics
) -> list[ClassifiedAmount]:
    """Return the distinct amounts, by decreasing importance. A threatened sanction alone is no amount."""
    if all(_is_threat(amount.mention.span) and amount.kind in _SANCTION_KINDS for amount in amounts):
        return []
    values = [amount.mention.eur for amount in amounts]

    def score_amount(index: int) -> int:
        amount = amounts[index]
        is_with_deadline = deadline_span is not None and deadline_span.sentence == amount.mention.span.sentence
        is_payout = topics.announces_payout and not deadline_span and amount.direction == PaymentDirection.REFUND
        return _score_wording(amount) + 2 * is_with_deadline + 7 * is_payout + _score_arithmetic(values, index)

    ranked = [amounts[index] for index in sorted(range(len(amounts)), key=score_amount, reverse=True)]
    if topics.is_fine and (rate := _select_fine_rate(amounts)):
        ranked.insert(0, rate)
    distinct: dict[Decimal, ClassifiedAmount] = {}
    for amount in ranked:
        distinct.setdefault(amount.mention.eur, amount)
    return list(distinct.values())[:MAX_AMOUNT_COUNT]


def _score_wording(amount: ClassifiedAmount) -> int:
    label, span = amount.mention.label, amount.mention.span
    score = sum(value for name, value in _SCORES_BY_LABEL_CUE.items() if _CUES[name].occurs_in(label))
    if amount.direction == PaymentDirection.INFO:
        score -= 4
    elif amount.has_own_direction:
        score += 2
    if _CUES["breakdown"].occurs_in(span.before):
        score -= 3
    if amount.kind == AmountKind.INSTALMENT or _CUES["rate_suffix"].is_prefix_of(span.after):
        score -= 4 if amount.direction == PaymentDirection.DUE else 1
    if _is_threat(span):
        score -= 7
    return score


def _is_threat(span: Span) -> bool:
    return _CUES["threat"].occurs_in(span.before) and not _CUES["unpaid_sum"].is_suffix_of(span.before)


def _score_arithmetic(values: list[Decimal], index: int) -> int:
    """Favour the result of a calculation over its operands, and a restated amount over a repeated instalment."""
    value, earlier = values[index], values[:index]
    operands = set(earlier)
    is_sum = sum(earlier) == value or any(value - operand in operands and value != 2 * operand for operand in operands)
    is_difference = any(value + operand in operands and operand != value for operand in operands)
    is_instalment = any(other > value and other % value == 0 for other in values)
    return 2 * (is_sum or is_difference) + (values.count(value) > 1 and not is_instalment)


def _select_fine_rate(amounts: list[ClassifiedAmount]) -> ClassifiedAmount | None:
    """Return the lowest rate still on offer. A fine only rises, so this rate goes with the first deadline."""
    rates = [
        amount
        for amount in amounts
        if amount.direction == PaymentDirection.DUE and amount.kind != AmountKind.INSTALMENT
        if not _CUES["not_a_fine_rate"].occurs_in(amount.mention.label)
        if not _CUES["unpaid_suffix"].is_prefix_of(amount.mention.span.after)
    ]
    has_reduced_rate = any(_CUES["reduction"].occurs_in(rate.mention.span.sentence) for rate in rates)
    has_total = any(_CUES[name].occurs_in(rate.mention.label) for rate in rates for name in ("total", "balance"))
    return None if has_total and not has_reduced_rate else min(rates, key=lambda rate: rate.mention.eur, default=None)
