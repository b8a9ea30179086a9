"""Decides whether a date is one on which the reader must attend."""

from pasapas.letters.actions import ACTION_CUES, ANNOUNCEMENTS, Action
from pasapas.letters.cues import load_cues
from pasapas.letters.facts import DateRole
from pasapas.letters.letter_text import Span
from pasapas.letters.tokens import BULLETS

_CUES = load_cues("appointments")
_ROLE_CUES = load_cues("date_roles")


def is_appointment(span: Span, action: Action) -> bool:
    has_time = _CUES["time_of_day"].is_prefix_of(span.after or span.follow_up)
    if _CUES["not_appointment_prefix"].is_suffix_of(span.before) or _is_held_without_reader(span):
        return False
    if action.role == DateRole.APPOINTMENT or (
        action.role is None and _CUES["attendance_required"].is_prefix_of(span.follow_up)
    ):
        return True
    is_announced = ACTION_CUES[DateRole.APPOINTMENT].occurs_in(span.lead_in + span.sentence)
    if has_time:
        involves_reader = _ROLE_CUES["reader"].occurs_in(span.sentence) or _CUES["attendance"].occurs_in(
            span.after + span.follow_up
        )
        involves_reader = involves_reader or _is_personal_time(span)
        is_rescheduled = _CUES["rescheduled_prefix"].is_suffix_of(span.before)
        return is_announced or is_rescheduled or (involves_reader and action.role not in ANNOUNCEMENTS)
    is_alone = not span.before.strip(f" {BULLETS}") or _CUES["date_label"].is_suffix_of(span.before)
    return is_announced and is_alone and not _ROLE_CUES["amount"].is_prefix_of(span.after)


def _is_held_without_reader(span: Span) -> bool:
    if _CUES["personal_invitation"].occurs_in(span.lead_in + span.sentence + span.follow_up):
        return False
    is_public = _CUES["collective_event"].occurs_in(span.before) and not _ROLE_CUES["reader"].occurs_in(span.sentence)
    return is_public or _CUES["closed_meeting"].occurs_in(span.sentence)


def _is_personal_time(span: Span) -> bool:
    """Return whether the date has an exact time, unlike opening hours or works, in a passage about the reader."""
    return _CUES["exact_time"].is_prefix_of(span.after) and _ROLE_CUES["reader"].occurs_in(span.lead_in[-80:])
