"""Reads what the assistant may know about a conversation."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.assistant.context import (
    AnswerState,
    CaseState,
    ConversationContext,
    CustomEntry,
    HistoryMessage,
    StepState,
)
from pasapas.cases.models import Case, CaseStatus
from pasapas.clock import get_paris_date
from pasapas.dossier.keys import CUSTOM_KEY_PREFIX
from pasapas.dossier.values import list_non_sensitive_entries
from pasapas.messages.models import Message, MessageRole
from pasapas.scans.case_letters import load_saved_letters
from pasapas.steps.queries import list_filled_answers, list_steps
from pasapas.steps.sensitivity import get_sensitive_values, is_answer_sensitive
from pasapas.users.models import User

HISTORY_MESSAGE_COUNT = 10


async def load_conversation_context(
    session: AsyncSession, user: User, case: Case, message_text: str, now: datetime
) -> ConversationContext:
    entries = await list_non_sensitive_entries(session, user)
    return ConversationContext(
        language=user.language,
        today=get_paris_date(now),
        message=message_text,
        case=await _load_case_state(session, case),
        history=await _load_history(session, case),
        dossier_values={key: value for key, _, value in entries if not key.startswith(CUSTOM_KEY_PREFIX)},
        custom_entries=[
            CustomEntry(label, value) for key, label, value in entries if key.startswith(CUSTOM_KEY_PREFIX)
        ],
        sensitive_values=await get_sensitive_values(session, user),
        open_case_ids=await load_open_case_ids(session, user),
        letters=await load_saved_letters(session, case, user.language),
    )


async def _load_case_state(session: AsyncSession, case: Case) -> CaseState:
    return CaseState(
        id=case.id,
        procedure_code=case.procedure_code,
        deadline=case.deadline,
        steps=[
            StepState(id=step.id, title=step.title, done=step.done, code=step.code, detail=step.detail)
            for step in await list_steps(session, case)
        ],
        answers=[
            AnswerState(official_label=answer.official_label, value=answer.value, box_code=answer.box_code)
            for answer in await list_filled_answers(session, case)
            if answer.value and not is_answer_sensitive(answer)
        ],
    )


async def _load_history(session: AsyncSession, case: Case) -> list[HistoryMessage]:
    """Return the latest answered messages and their replies, oldest first."""
    query = (
        select(Message.role, func.coalesce(Message.redacted_text, Message.text))
        .where(Message.case_id == case.id, Message.reply_due_at.is_(None))
        .order_by(Message.sequence_number.desc())
        .limit(HISTORY_MESSAGE_COUNT)
    )
    rows = (await session.execute(query)).all()
    return [HistoryMessage(is_from_user=role is MessageRole.USER, text=text) for role, text in reversed(rows)]


async def load_open_case_ids(session: AsyncSession, user: User) -> dict[str, UUID]:
    """Return the most recently updated unfinished case of each procedure."""
    query = (
        select(Case.procedure_code, Case.id)
        .where(Case.user_id == user.id, Case.status.in_([CaseStatus.IN_PROGRESS, CaseStatus.READY]))
        .order_by(Case.updated_at)
    )
    return {procedure_code: case_id for procedure_code, case_id in await session.execute(query) if procedure_code}
