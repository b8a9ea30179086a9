"""The entry point of Letter Lens's analysis."""

from datetime import date

from pasapas.letters.amount_mentions import find_amount_mentions
from pasapas.letters.amount_ranking import rank_amounts
from pasapas.letters.amounts import ClassifiedAmount, classify_amounts
from pasapas.letters.date_mentions import find_date_mentions
from pasapas.letters.deadline_conflicts import find_conflict, find_undated_limit, list_unreadable_dates
from pasapas.letters.deadlines import (
    DEADLINE_ROLES,
    DateCandidate,
    filter_applicable,
    list_calculated_dates,
    list_stated_dates,
    select_deadline,
)
from pasapas.letters.evidence import build_evidence
from pasapas.letters.facts import (
    Caution,
    DateRole,
    KeyDate,
    LetterAmount,
    LetterFacts,
    PaymentDirection,
    RequestKind,
    SenderType,
    SeriousKind,
)
from pasapas.letters.file_reference import find_file_reference
from pasapas.letters.letter_date import find_letter_date
from pasapas.letters.letter_text import LetterText
from pasapas.letters.period_mentions import find_period_mentions
from pasapas.letters.requested_documents import find_requested_document_codes
from pasapas.letters.scams import find_scam_reasons
from pasapas.letters.senders import identify_sender
from pasapas.letters.topics import LetterTopics, find_topics, is_parking_charge
from pasapas.recognized_text import RecognizedPage

MAX_KEY_DATE_COUNT = 12

_SERIOUS_KINDS_BY_SENDER = {SenderType.BAILIFF: SeriousKind.BAILIFF, SenderType.COURT: SeriousKind.COURT}


def extract_letter_facts(pages: list[RecognizedPage], today: date, received_on: date | None = None) -> LetterFacts:
    """Read the facts of one letter. `received_on` is the start of the periods that count from receipt."""
    letter = LetterText(pages)
    sender_type = identify_sender(letter)
    topics = find_topics(letter, sender_type)
    letter_date = find_letter_date(letter, find_date_mentions(letter, today), today)

    dates = find_date_mentions(letter, letter_date or today)
    calculated_dates = list_calculated_dates(find_period_mentions(letter, dates), letter_date, received_on)
    stated_dates = list_stated_dates(dates, letter_date, topics) + list_unreadable_dates(letter, dates, letter_date)
    candidates = filter_applicable(letter, stated_dates + calculated_dates, topics)
    first_limit = select_deadline(candidates)
    if first_limit:
        unresolved_span = find_conflict(letter, first_limit, candidates, dates, letter_date, today)
    else:
        unresolved_span = find_undated_limit(letter, candidates, dates, letter_date)
    deadline = None if unresolved_span else first_limit
    # Without a safe deadline, any time limit among the key dates would be read as one.
    announcements = [candidate for candidate in candidates if candidate.role not in DEADLINE_ROLES]

    amount_mentions = find_amount_mentions(letter)
    amounts = classify_amounts(letter, amount_mentions, sender_type, topics, candidates)
    amounts = rank_amounts(amounts, candidates, first_limit, topics)
    document_codes = find_requested_document_codes(letter)

    return LetterFacts(
        sender_type=sender_type,
        letter_date=letter_date,
        reference=find_file_reference(letter),
        deadline=_build_key_dates(letter, [deadline])[0] if deadline else None,
        unresolved_period=build_evidence(letter, unresolved_span) if unresolved_span else None,
        key_dates=_build_key_dates(letter, [deadline, *candidates] if deadline else announcements),
        amounts=[_build_amount(letter, amount) for amount in amounts],
        scam_reasons=find_scam_reasons(letter, sender_type, has_amount=bool(amount_mentions)),
        serious_kind=SeriousKind.REMOVAL_ORDER
        if topics.is_removal_order
        else _SERIOUS_KINDS_BY_SENDER.get(sender_type),
        # The rule concerns traffic fines. A parking charge has its own appeal procedure.
        cautions=[Caution.PAYMENT_ENDS_APPEAL] if topics.is_fine and not is_parking_charge(letter) else [],
        request_kind=_select_request_kind(topics, candidates, amounts, document_codes),
        requested_document_codes=document_codes,
    )


def _build_key_dates(letter: LetterText, candidates: list[DateCandidate]) -> list[KeyDate]:
    """Return the first distinct dated candidates, in chronological order."""
    key_dates: dict[tuple[date, DateRole], KeyDate] = {}
    for candidate in candidates:
        if candidate.date and (candidate.date, candidate.role) not in key_dates and len(key_dates) < MAX_KEY_DATE_COUNT:
            key_dates[candidate.date, candidate.role] = KeyDate(
                date=candidate.date,
                role=candidate.role,
                is_calculated=candidate.is_calculated,
                counts_from_receipt=candidate.counts_from_receipt,
                evidence=build_evidence(letter, candidate.span),
            )
    return sorted(key_dates.values(), key=lambda key_date: key_date.date)


def _build_amount(letter: LetterText, amount: ClassifiedAmount) -> LetterAmount:
    return LetterAmount(
        eur=amount.mention.eur,
        payment_direction=amount.direction,
        kind=amount.kind,
        evidence=build_evidence(letter, amount.mention.span),
    )


def _select_request_kind(
    topics: LetterTopics, candidates: list[DateCandidate], amounts: list[ClassifiedAmount], document_codes: list[str]
) -> RequestKind:
    roles = {candidate.role for candidate in candidates}
    is_amount_due = bool(amounts) and amounts[0].direction == PaymentDirection.DUE
    conditions_by_priority = {
        RequestKind.FINE: topics.is_fine,
        RequestKind.OVERPAYMENT: topics.is_overpayment and is_amount_due,
        RequestKind.APPOINTMENT: DateRole.APPOINTMENT in roles,
        RequestKind.PAYMENT: is_amount_due and not topics.is_paid_by_debit,
        RequestKind.REFUSAL: topics.is_refusal or topics.is_removal_order,
        RequestKind.DOCUMENTS: bool(document_codes),
        RequestKind.REPLY: DateRole.REPLY in roles,
    }
    return next((kind for kind, applies in conditions_by_priority.items() if applies), RequestKind.INFORMATION)
