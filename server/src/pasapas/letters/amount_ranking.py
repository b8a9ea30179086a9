"""Orders amounts so that the main one comes first: the total, or the rate of a fine that goes with the deadline."""

from collections import Counter
from decimal import Decimal

from pasapas.letters.amounts import ClassifiedAmount
from pasapas.letters.cues import load_cues
from pasapas.letters.facts import AmountKind, PaymentDirection
from pasapas.letters.letter_text import Span

MAX_AMOUNT_COUNT = 8

_CUES = load_cues("amount_ranking")
_SCORES_BY_LABEL_CUE = {"balance": 4, "total": 3, "sum": 1, "current": 2, "component": -3, "former": -5}


def rank_amounts(amounts: list[ClassifiedAmount], deadline_span: Span | None, is_fine: bool) -> list[ClassifiedAmount]:
    """Return the distinct amounts, by decreasing importance."""
    counts = Counter(amount.mention.eur for amount in amounts)

    def score_amount(amount: ClassifiedAmount) -> int:
        is_repeated = counts[amount.mention.eur] > 1 and amount.kind != AmountKind.INSTALMENT
        is_with_deadline = deadline_span is not None and deadline_span.sentence == amount.mention.span.sentence
        return _score_wording(amount) + is_repeated + 2 * is_with_deadline + 2 * _is_sum(amount.mention.eur, counts)

    ranked = sorted(amounts, key=score_amount, reverse=True)
    if is_fine and (rate := _select_fine_rate(amounts)):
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
    if amount.kind == AmountKind.INSTALMENT or _CUES["rate_suffix"].is_prefix_of(span.after):
        score -= 4 if amount.direction == PaymentDirection.DUE else 1
    if _CUES["threat"].occurs_in(span.before) and not _CUES["unpaid_sum"].is_suffix_of(span.before):
        score -= 7
    return score


def _is_sum(eur: Decimal, counts: Counter[Decimal]) -> bool:
    """Return whether `eur` is the sum of two other amounts, or of all the smaller ones."""
    smaller = [value for value in counts.elements() if value < eur]
    return sum(smaller) == eur or any(eur - value in counts and eur != 2 * value for value in smaller)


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
    has_total = any(_CUES["total"].occurs_in(rate.mention.label) for rate in rates)
    return None if has_total and not has_reduced_rate else min(rates, key=lambda rate: rate.mention.eur, default=None)
