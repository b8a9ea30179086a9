"""Decides what a date or a period is for, from the words around it."""

from dataclasses import replace

from pasapas.letters.actions import ACTION_CUES, ANNOUNCEMENTS, READER_ACTIONS, Action, Agent, find_action, find_role
from pasapas.letters.appointments import is_appointment
from pasapas.letters.cues import load_cues
from pasapas.letters.date_exclusions import is_excluded_date, is_general_rule, is_irrelevant
from pasapas.letters.facts import DateRole
from pasapas.letters.letter_text import Span
from pasapas.letters.tokens import BULLETS

_CUES = load_cues("date_roles")


def classify_date(span: Span) -> DateRole | None:
    """Return the role of the date at `span`, or None if it is not worth showing."""
    if is_excluded_date(span):
        return None
    if _CUES["limit_prefix"].is_suffix_of(span.before) or _CUES["limit_suffix"].is_prefix_of(span.after):
        return _classify_time_limit(span)
    if _CUES["late_prefix"].is_suffix_of(span.before):
        return _classify_late_consequence(span)
    if _CUES["last_day_prefix"].is_suffix_of(span.before):
        return DateRole.REPLY
    if _CUES["validity_prefix"].is_suffix_of(span.before):
        return _classify_back_reference(span) or DateRole.VALIDITY
    return _classify_unmarked_date(span, find_action(span.before, span.after))


def classify_period(span: Span) -> DateRole | None:
    """Return the role of the period at `span`, or None if it does not bind the reader."""
    if is_irrelevant(span) or is_general_rule(span):
        return None
    if _CUES["late_prefix"].is_suffix_of(span.before):
        return _classify_late_consequence(span)
    if _CUES["holding_prefix"].is_suffix_of(span.before) and not _is_about_appeal(span):
        return _classify_back_reference(span)
    role = _classify_time_limit(span)
    if role is None and find_action(span.before, span.after).agent is None:
        return _classify_back_reference(span)
    return None if role in ANNOUNCEMENTS else role


def is_unexplained(span: Span) -> bool:
    """Return whether the date at `span` has no role, although its sentence may ask something of the reader."""
    action = find_action(span.before, span.after)
    concerns_reader = action.role in READER_ACTIONS or action.agent == Agent.READER
    is_incidental = any(_CUES[name].is_suffix_of(span.before) for name in ("range_prefix", "side_clause"))
    return concerns_reader and not is_incidental and _may_bind_reader(span) and classify_date(span) is None


def classify_fine_date(span: Span) -> DateRole | None:
    """Return the role of a date in a fine notice, whose tables give the last day of each rate without a verb."""
    if role := classify_date(span):
        return role
    is_start = _CUES["start_prefix"].is_suffix_of(span.before)
    return _refine_payment(span) if _may_bind_reader(span) and not is_start else None


def _may_bind_reader(span: Span) -> bool:
    is_others_action = find_action(span.before, span.after).agent == Agent.OTHER
    return not (is_others_action or is_excluded_date(span) or _CUES["later_limit"].occurs_in(span.after))


def _classify_time_limit(span: Span) -> DateRole | None:
    # In "vous avez un mois pour payer", the purpose outweighs any action named earlier.
    purpose = _CUES["purpose"].pattern.search(span.after) if _CUES["time_allowed"].occurs_in(span.sentence) else None
    action = find_action(span.before, span.after)
    if action.agent == Agent.OTHER and _CUES["failure"].occurs_in(span.before) and not _is_about_appeal(span):
        # In "À défaut de paiement, nous agirons sous huit jours", the sender's time limit is also the reader's.
        action = Action(Agent.READER, find_role(Agent.READER, span.before, ""))
    if purpose and action.agent != Agent.OTHER:
        action = Action(Agent.READER, find_role(Agent.READER, "", span.after[purpose.start() :]) or DateRole.REPLY)
    if action.role in ANNOUNCEMENTS:
        return action.role
    if action.agent == Agent.OTHER:
        return None

    role = action.role or _find_implied_role(span, action)
    if role == DateRole.PAYMENT:
        return _refine_payment(span)
    if role in (DateRole.REPLY, DateRole.APPOINTMENT):
        return DateRole.APPEAL if _is_about_appeal(span) else DateRole.REPLY
    return role


def _is_about_appeal(span: Span) -> bool:
    """Return whether the verbs of a reply describe an appeal, as in "Pour contester, écrivez-nous"."""
    return ACTION_CUES[DateRole.APPEAL].occurs_in(span.before) or _CUES["appeal_heading"].is_suffix_of(span.lead_in)


def _classify_late_consequence(span: Span) -> DateRole | None:
    """Classify a limit that is stated by what follows it, as in "Tout dossier reçu après le 6 mai sera rejeté"."""
    if not (_CUES["loss"].occurs_in(span.sentence) or _CUES["failure"].occurs_in(span.sentence)):
        return None
    role = find_role(Agent.READER, span.before, span.after)
    return role if role in (DateRole.PAYMENT, DateRole.APPEAL) else DateRole.REPLY


def _find_implied_role(span: Span, action: Action) -> DateRole | None:
    """Return the role of a time limit whose sentence names no action, such as "Le délai est d'un mois"."""
    if span.after.rstrip().endswith(":") and (role := find_action("", span.follow_up).role) in READER_ACTIONS:
        return role
    if action.agent == Agent.READER or _CUES["time_allowed"].occurs_in(span.sentence):
        return DateRole.REPLY
    is_strict = _CUES["strict_prefix"].is_suffix_of(span.before)
    if is_strict and (
        _CUES["reader"].occurs_in(span.before) or _CUES["consequence"].occurs_in(span.after + span.follow_up)
    ):
        return DateRole.REPLY
    if _CUES["limit_suffix"].is_prefix_of(span.after):
        return DateRole.REPLY
    is_list_item = is_strict and span.sentence.startswith(tuple(BULLETS))
    if not (is_list_item or _CUES["bare_limit"].pattern.fullmatch(span.before.strip(f" :{BULLETS}"))):
        return None
    previous_action = find_action(span.lead_in, "")
    return None if previous_action.agent == Agent.OTHER else previous_action.role or DateRole.REPLY


def _refine_payment(span: Span) -> DateRole:
    if _CUES["reduced_fine"].occurs_in(span.before + span.after):
        return DateRole.REDUCED_FINE
    return DateRole.INSTALMENT if _CUES["instalment"].occurs_in(span.before) else DateRole.PAYMENT


def _classify_unmarked_date(span: Span, action: Action) -> DateRole | None:
    """Classify a date that has no unambiguous marker such as "avant le"."""
    is_readers_action = action.agent == Agent.READER or (action.agent is None and action.role in READER_ACTIONS)
    if is_readers_action and _CUES["later_limit"].occurs_in(span.after) and action.role != DateRole.APPOINTMENT:
        return None
    if is_readers_action and _CUES["end_prefix"].is_suffix_of(span.before):
        return _classify_time_limit(span)
    if is_appointment(span, action):
        return DateRole.APPOINTMENT
    if role := _classify_back_reference(span):
        return role
    if _CUES["instalment"].occurs_in(span.before) and _CUES["repayment_plan"].occurs_in(span.lead_in + span.sentence):
        return _classify_due_date(span, action)
    if _is_day_of_request(span):
        return _classify_time_limit(span)
    is_field = _CUES["field_label"].pattern.fullmatch(span.before.rstrip())
    if is_field and is_readers_action and action.role == DateRole.REPLY:
        return DateRole.REPLY
    if action.role in ANNOUNCEMENTS:
        is_start_of_validity = action.role == DateRole.VALIDITY and _CUES["start_prefix"].is_suffix_of(span.before)
        return None if is_start_of_validity else action.role
    return None if action.agent == Agent.OTHER else _classify_due_date(span, action)


def _is_day_of_request(span: Span) -> bool:
    if not _CUES["day_prefix"].is_suffix_of(span.before) or _CUES["side_clause"].is_suffix_of(span.before):
        return False
    return find_action(span.before, "").agent == Agent.READER or _CUES["failure"].is_prefix_of(span.after)


def _classify_back_reference(span: Span) -> DateRole | None:
    """Classify a date or period that a later request refers to, as in "Renouvelez-le avant cette date"."""
    following = span.after + span.follow_up
    reference = _CUES["back_reference"].pattern.search(following)
    if not reference or _CUES["year"].occurs_in(following[: reference.start()]):
        return None
    before, after = following[: reference.start()].rpartition(". ")[2], following[reference.end() :].partition(". ")[0]
    request = replace(span, before=before, after=after, sentence=before + after)
    if is_irrelevant(request) or is_general_rule(request):
        return None
    if _CUES["late_reference"].is_prefix_of(reference[0]):
        return _classify_late_consequence(request)
    return _classify_time_limit(request) if find_action(before, after).agent == Agent.READER else None


def _classify_due_date(span: Span, action: Action) -> DateRole | None:
    """Classify an "échéance" or a row of a schedule. The text above it says who pays and how."""
    context = span.lead_in + span.sentence
    is_schedule_row = _CUES["amount"].is_prefix_of(span.after) or _CUES["amount"].is_suffix_of(span.before)
    is_instalment = _CUES["instalment"].occurs_in(context if is_schedule_row else span.before)
    if not (is_instalment or is_schedule_row or _CUES["due_prefix"].is_suffix_of(span.before)):
        return None
    if is_schedule_row and _CUES["limit_heading"].occurs_in(span.lead_in.rpartition(". ")[2]):
        return DateRole.INSTALMENT if is_instalment else _refine_payment(span)
    if ACTION_CUES[DateRole.DEBIT].occurs_in(context) and not _CUES["no_debit"].occurs_in(context):
        return DateRole.DEBIT
    if _CUES["payout_schedule"].occurs_in(context):
        return DateRole.PAYOUT
    if is_instalment:
        return DateRole.INSTALMENT
    introduced_role = action.role or find_action(span.lead_in, "").role
    return DateRole.PAYMENT if not is_schedule_row or introduced_role == DateRole.PAYMENT else None
