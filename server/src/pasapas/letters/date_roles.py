"""Decides what a date or a period is for, from the words around it."""

from dataclasses import replace

from pasapas.letters.cues import find_first_cue, find_last_cue, load_cues
from pasapas.letters.facts import DateRole
from pasapas.letters.letter_text import Span

MAX_IMPLIED_ACTION_DISTANCE = 140

_ACTIONS = load_cues("actions")
_CUES = load_cues("date_roles")
_SENDER_ACTION = "sender_action"
_READER_ACTIONS = {DateRole.PAYMENT, DateRole.REPLY, DateRole.APPEAL, DateRole.APPOINTMENT}
_ANNOUNCEMENTS = {DateRole.DEBIT, DateRole.PAYOUT, DateRole.VALIDITY}


def classify_date(span: Span) -> DateRole | None:
    """Return the role of the date at `span`, or None if it is not worth showing."""
    if _is_irrelevant(span) or _CUES["excluded_prefix"].is_suffix_of(span.before):
        return None
    if _CUES["excluded_suffix"].is_prefix_of(span.after):
        return None
    if _CUES["limit_prefix"].is_suffix_of(span.before) or _CUES["limit_suffix"].is_prefix_of(span.after):
        return _classify_time_limit(span)

    action = _find_action(span)
    if action in _READER_ACTIONS and _CUES["end_prefix"].is_suffix_of(span.before):
        return _classify_time_limit(span)
    if _is_appointment(span, action):
        return DateRole.APPOINTMENT
    return _classify_back_reference(span) or _classify_unmarked_date(span, action)


def _classify_back_reference(span: Span) -> DateRole | None:
    """Classify a date that a later request refers to, as in "Il expire le 6 mai. Renouvelez-le avant cette date"."""
    following = span.after + span.follow_up
    reference = _CUES["back_reference"].pattern.search(following)
    if not reference or _CUES["year"].occurs_in(following[: reference.start()]):
        return None
    before, after = following[: reference.start()].rpartition(". ")[2], following[reference.end() :].partition(". ")[0]
    request = replace(span, before=before, after=after, sentence=before + after)
    role = _classify_time_limit(request) if _find_action(request) and not _is_irrelevant(request) else None
    return None if role in _ANNOUNCEMENTS else role


def _classify_unmarked_date(span: Span, action: str | None) -> DateRole | None:
    is_obligation = _CUES["obligation"].occurs_in(span.before) and _CUES["day_prefix"].is_suffix_of(span.before)
    if action in _READER_ACTIONS and is_obligation:
        return _classify_time_limit(span)
    if action in _ANNOUNCEMENTS:
        is_start_of_validity = action == DateRole.VALIDITY and _CUES["start_prefix"].is_suffix_of(span.before)
        return None if is_start_of_validity else DateRole(action)
    return None if action == _SENDER_ACTION else _classify_due_date(span)


def classify_period(span: Span) -> DateRole | None:
    """Return the role of the period at `span`, or None if it does not bind the reader."""
    if _is_irrelevant(span) or _CUES["general_rule"].occurs_in(span.sentence):
        return None
    role = _classify_time_limit(span) if _find_action(span) or _CUES["reader"].occurs_in(span.sentence) else None
    return None if role in _ANNOUNCEMENTS else role


def is_optional(span: Span) -> bool:
    return _CUES["optional"].occurs_in(span.sentence)


def _is_irrelevant(span: Span) -> bool:
    return _CUES["unrelated_notice"].occurs_in(span.sentence) or _CUES["past_request"].is_suffix_of(span.before)


def _find_action(span: Span) -> str | None:
    if _CUES["purpose_follows"].is_suffix_of(span.before) and (purpose := _CUES["purpose"].pattern.search(span.after)):
        return find_first_cue(_ACTIONS, span.after[purpose.start() :]) or DateRole.REPLY
    return find_last_cue(_ACTIONS, span.before) or find_first_cue(_ACTIONS, span.after)


def _find_implied_action(span: Span) -> str:
    """Return the action of a sentence that names none, such as "Le délai est d'un mois"."""
    previous_action = find_last_cue(_ACTIONS, span.lead_in[-MAX_IMPLIED_ACTION_DISTANCE:]) or DateRole.REPLY
    is_continuation = previous_action in _READER_ACTIONS and not _CUES["obligation"].occurs_in(span.sentence)
    return previous_action if is_continuation else DateRole.REPLY


def _classify_time_limit(span: Span) -> DateRole | None:
    action = _find_action(span) or _find_implied_action(span)
    if action == _SENDER_ACTION:
        return None
    if action == DateRole.PAYMENT:
        return _refine_payment(span)
    if action in (DateRole.REPLY, DateRole.APPOINTMENT):
        # "Adressez votre recours" and "pour contester, écrivez" use the verbs of a reply.
        return DateRole.APPEAL if _ACTIONS[DateRole.APPEAL].occurs_in(span.before) else DateRole.REPLY
    return DateRole(action)


def _refine_payment(span: Span) -> DateRole:
    if _CUES["reduced_fine"].occurs_in(span.before + span.after):
        return DateRole.REDUCED_FINE
    return DateRole.INSTALMENT if _CUES["instalment"].occurs_in(span.before) else DateRole.PAYMENT


def _is_appointment(span: Span, action: str | None) -> bool:
    if _CUES["not_appointment_prefix"].is_suffix_of(span.before):
        return False
    if action == DateRole.APPOINTMENT:
        return True
    is_announced = _ACTIONS[DateRole.APPOINTMENT].occurs_in(span.lead_in + span.before)
    is_mentioned_later = _ACTIONS[DateRole.APPOINTMENT].occurs_in(span.after + span.follow_up)
    has_time = _CUES["time_of_day"].is_prefix_of(span.after)
    is_alone = not span.before.strip(" -•*") or _CUES["date_label"].is_suffix_of(span.before)
    is_priced = _CUES["amount"].is_prefix_of(span.after)
    return (has_time and (is_announced or is_mentioned_later or action in (None, DateRole.REPLY))) or (
        is_announced and is_alone and not is_priced
    )


def _classify_due_date(span: Span) -> DateRole | None:
    """Classify an "échéance" or a row of a payment schedule, which the surrounding text says who pays and how."""
    context = span.lead_in + span.sentence
    is_schedule_row = _CUES["amount"].is_prefix_of(span.after) or _CUES["amount"].is_suffix_of(span.before)
    is_instalment = _CUES["instalment"].occurs_in(context if is_schedule_row else span.before)
    if not (is_instalment or is_schedule_row or _CUES["due_prefix"].is_suffix_of(span.before)):
        return None
    if _ACTIONS[DateRole.DEBIT].occurs_in(context):
        return DateRole.DEBIT
    if is_instalment:
        return DateRole.INSTALMENT
    return DateRole.PAYMENT if not is_schedule_row or _find_action(span) == DateRole.PAYMENT else None
