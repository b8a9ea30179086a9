from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.cases.models import Case
from pasapas.cases.progress import update_progress
from pasapas.catalog.loader import load_catalog
from pasapas.clock import clamp_timestamp
from pasapas.dossier.validation import validate_value
from pasapas.dossier.validation_result import ValidationIssue, ValidationStatus
from pasapas.errors import NotFoundError
from pasapas.steps.models import FieldAnswer, Step
from pasapas.steps.queries import list_steps
from pasapas.steps.schemas import SaveFieldAnswerRequest, UpdateStepRequest
from pasapas.users.models import User

RecordT = TypeVar("RecordT", Step, FieldAnswer)


async def update_step(
    session: AsyncSession, user: User, step_id: UUID, request: UpdateStepRequest, now: datetime
) -> tuple[Case, Step]:
    """Apply the edit unless the stored step is newer, and return the stored step with its case."""
    case, step = await _lock_record(session, user, Step, step_id)
    updated_at = clamp_timestamp(request.updated_at, now)
    if updated_at < step.updated_at:
        return case, step

    step.done = request.done
    step.updated_at = updated_at
    update_progress(case, await list_steps(session, case))
    case.updated_at = now
    return case, step


async def save_field_answer(
    session: AsyncSession, user: User, answer_id: UUID, request: SaveFieldAnswerRequest, now: datetime
) -> FieldAnswer:
    """Apply the edit unless the stored answer is newer, and return the stored answer."""
    case, answer = await _lock_record(session, user, FieldAnswer, answer_id)
    updated_at = clamp_timestamp(request.updated_at, now)
    if updated_at < answer.updated_at:
        return answer

    definition = load_catalog(user.language).fields.get(answer.field_id or "")
    result = validate_value(answer.value_type, request.value or "", definition.options if definition else ())
    is_blank = result.issue is ValidationIssue.EMPTY
    answer.value = None if is_blank else result.value
    answer.confirmed = request.confirmed and (is_blank or result.status is not ValidationStatus.INVALID)
    answer.updated_at = updated_at
    case.updated_at = now
    return answer


async def _lock_record(
    session: AsyncSession, user: User, record_type: type[RecordT], record_id: UUID
) -> tuple[Case, RecordT]:
    """Lock the user's case that holds the record, and only then read the record, so that it is current."""
    query = select(Case).join(record_type).where(record_type.id == record_id, Case.user_id == user.id)
    case = await session.scalar(query.with_for_update(of=Case))
    record = await session.get(record_type, record_id) if case else None
    if case is None or record is None:
        raise NotFoundError(record_type.__name__, record_id)
    return case, record
