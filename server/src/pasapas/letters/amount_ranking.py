"""Orders amounts so that the main one comes first: the total, or the rate of a fine that goes with the deadline."""

from decimal import Decimal
from itertools import accumulate

from pasapas.letters.amount_relevance import is_conditional
from pasapas.letters.amounts import ClassifiedAmount
from pasapas.letters.cues import load_cues
from pasapas.letters.deadlines import PAYMENT_ROLES, DateCandidate
from pasapas.letters.facts import AmountKind, DateRole, PaymentDirection
from pasapas.letters.topics import LetterTopics

MAX_AMOUNT_COUNT = 8
MAX_LABEL_WORD_COUNT = 16

_CUES = load_cues("amount_ranking")
_LABEL_CUE_NAMES = ("balance", "sum", "current", "component", "former")
_SCORES = {
    "announced_payout": 7,
    "balance": 4,
    "remainder": 4,
    "total": 3,
    "beside_main_date": 3,
    "own_direction": 2,
    "current": 2,
    "result": 2,
    "sum": 1,
    "restated": 1,
    "closing_balance": 1,
    "monthly_income": -1,
    "component": -3,
    "addend": -4,
    "breakdown": -6,
    "for_information": -4,
    "instalment": -4,
    "former": -5,
    "refund_beside_debt": -5,
    "conditional": -9,
}


def rank_amounts(
    amounts: list[ClassifiedAmount], dates: list[DateCandidate], deadline: DateCandidate | None, topics: LetterTopics
) -> list[ClassifiedAmount]:
    """Return the distinct amounts, by decreasing importance."""
    values = [amount.mention.eur for amount in amounts]
    # A statement deducts nothing, so its total may also precede its addends.
    addends = _list_addends(amounts) + (_list_addends(amounts[::-1]) if topics.is_statement else [])
    addend_starts = {addend.mention.span.start for addend in addends}
    balances = [amount for amount in amounts if _CUES["balance"].occurs_in(amount.mention.label)]
    main_dates = (
        [deadline] if deadline else [other for other in dates if other.role in (DateRole.DEBIT, DateRole.PAYOUT)]
    )
    # Several debit dates are a schedule, whose rows are instalments.
    main_sentence = (
        main_dates[0].span.sentence if len(main_dates) == 1 and main_dates[0].role != DateRole.INSTALMENT else None
    )

    def score_amount(index: int) -> int:
        amount = amounts[index]
        score = _score_wording(amount) + _score_arithmetic(values, index)
        if amount.mention.span.sentence == main_sentence:
            score += _SCORES["beside_main_date"]
        if amount in balances[-1:] and topics.is_statement:
            score += _SCORES["closing_balance"]
        if amount.mention.span.start in addend_starts:
            score += _SCORES["addend"]
        if amount.direction == PaymentDirection.REFUND:
            score += _score_refund(deadline, topics)
        return score

    ranked = [amounts[index] for index in sorted(range(len(amounts)), key=score_amount, reverse=True)]
    if topics.is_fine and (rate := _select_fine_rate(amounts)):
        ranked.insert(0, rate)
    distinct: dict[Decimal, ClassifiedAmount] = {}
    for amount in ranked:
        distinct.setdefault(amount.mention.eur, amount)
    return list(distinct.values())[:MAX_AMOUNT_COUNT]


def _score_refund(deadline: DateCandidate | None, topics: LetterTopics) -> int:
    if topics.is_overpayment or (deadline and deadline.role in PAYMENT_ROLES):
        return _SCORES["refund_beside_debt"]
    return _SCORES["announced_payout"] if topics.announces_payout else 0


def _score_wording(amount: ClassifiedAmount) -> int:
    span = amount.mention.span
    is_rate = amount.kind == AmountKind.INSTALMENT or _CUES["rate_suffix"].is_prefix_of(span.after)
    label = " ".join(amount.mention.label.split(" ")[-MAX_LABEL_WORD_COUNT:])
    features = {
        **{name: _CUES[name].occurs_in(label) for name in _LABEL_CUE_NAMES},
        "total": _CUES["total"].occurs_in(label) or _CUES["total_suffix"].is_prefix_of(span.after),
        "remainder": _CUES["remainder_suffix"].is_prefix_of(span.after),
        "for_information": amount.direction == PaymentDirection.INFO,
        "own_direction": amount.direction != PaymentDirection.INFO and amount.has_own_direction,
        "breakdown": _CUES["breakdown"].occurs_in(span.before),
        "instalment": is_rate and amount.direction == PaymentDirection.DUE,
        "monthly_income": is_rate and amount.direction != PaymentDirection.DUE,
        "conditional": is_conditional(span),
    }
    return sum(_SCORES[name] for name, applies in features.items() if applies)


def _score_arithmetic(values: list[Decimal], index: int) -> int:
    """Favour the result of a calculation over its operands, and a restated amount over a repeated instalment."""
    value, earlier = values[index], values[:index]
    operands = set(earlier)
    is_sum = sum(earlier) == value or any(value - operand in operands and value != 2 * operand for operand in operands)
    is_sum = is_sum or _is_sum_of_instalments(values, value)
    is_difference = any(value + operand in operands and operand != value for operand in operands)
    is_instalment = any(other > value and other % value == 0 for other in values)
    is_restated = values.count(value) > 1 and not is_instalment
    is_repeated_part = values.count(value) > 1 and value * values.count(value) in values
    features = {"result": is_sum or is_difference, "restated": is_restated, "instalment": is_repeated_part}
    return sum(_SCORES[name] for name, applies in features.items() if applies)


def _list_addends(amounts: list[ClassifiedAmount]) -> list[ClassifiedAmount]:
    """Return the consecutive amounts that add up to the next amount in the list."""
    addends = []
    for index, total in enumerate(amounts):
        running_sums = list(accumulate(amount.mention.eur for amount in reversed(amounts[:index])))
        if total.mention.eur in running_sums[1:] and not is_conditional(total.mention.span):
            addends += amounts[index - running_sums.index(total.mention.eur) - 1 : index]
    return addends


def _is_sum_of_instalments(values: list[Decimal], total: Decimal) -> bool:
    return any(values.count(value) > 2 and value * values.count(value) == total for value in set(values))


def _select_fine_rate(amounts: list[ClassifiedAmount]) -> ClassifiedAmount | None:
    """Return the lowest rate still on offer. A fine only rises, so this rate goes with the first deadline."""
    rates = [
        amount
        for amount in amounts
        if amount.direction == PaymentDirection.DUE and amount.kind != AmountKind.INSTALMENT
        if not _CUES["not_a_fine_rate"].occurs_in(amount.mention.label)
        if not _CUES["unpaid_suffix"].is_prefix_of(amount.mention.span.after)
    ]
    if any(_is_sum_of_instalments([rate.mention.eur for rate in rates], rate.mention.eur) for rate in rates):
        return None
    has_reduced_rate = any(_CUES["reduction"].occurs_in(rate.mention.span.sentence) for rate in rates)
    has_total = any(_CUES[name].occurs_in(rate.mention.label) for rate in rates for name in ("total", "balance"))
    return None if has_total and not has_reduced_rate else min(rates, key=lambda rate: rate.mention.eur, default=None)
