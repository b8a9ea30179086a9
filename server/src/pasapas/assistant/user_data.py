"""The personal part of a chat prompt, which `call_model` redacts."""

from dataclasses import replace
from datetime import date
from uuid import UUID

from pasapas.api_model import ApiModel
from pasapas.assistant.context import (
    AnswerState,
    ConversationContext,
    CustomEntry,
    HistoryMessage,
    SavedLetter,
    StepState,
)
from pasapas.assistant.deadlines import calculate_deadline
from pasapas.assistant.redaction import redact_sensitive_values
from pasapas.catalog.records.procedure import Procedure

_MAX_LETTER_LENGTH = 8000
_TRUNCATION_MARGIN = 200


class ConversationUserData(ApiModel):
    dossier: dict[str, str]
    custom_entries: list[CustomEntry]
    open_case_ids: dict[str, UUID]
    calculated_deadlines: dict[str, date]
    case_deadline: date | None
    steps: list[StepState]
    answers: list[AnswerState]
    letters: list[SavedLetter]
    history: list[HistoryMessage]
    message: str


def build_user_data(context: ConversationContext, procedures: list[Procedure]) -> ConversationUserData:
    deadlines = {procedure.code: calculate_deadline(procedure, context.dossier_values) for procedure in procedures}
    return ConversationUserData(
        dossier=dict(context.dossier_values),
        custom_entries=list(context.custom_entries),
        open_case_ids=dict(context.open_case_ids),
        calculated_deadlines={code: deadline for code, deadline in deadlines.items() if deadline},
        case_deadline=context.case.deadline,
        steps=list(context.case.steps),
        answers=list(context.case.answers),
        letters=[_truncate_letter(letter, context) for letter in context.letters],
        history=list(context.history),
        message=context.message,
    )


def _truncate_letter(letter: SavedLetter, context: ConversationContext) -> SavedLetter:
    if len(letter.text) <= _MAX_LETTER_LENGTH:
        return letter
    # A value that is cut in two escapes redaction, so redact first and then drop the text around the cut.
    text = redact_sensitive_values(letter.text[:_MAX_LETTER_LENGTH], context.sensitive_values)
    return replace(letter, text=text[:-_TRUNCATION_MARGIN])
