from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import bindparam, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.attachments.service import mark_attachments_linked
from pasapas.cases.models import Case, CaseStatus
from pasapas.cases.progress import get_progress_status
from pasapas.cases.schemas import CreateCaseRequest, SubmitCaseRequest, UpdateCaseRequest
from pasapas.errors import ApiError, ErrorCode, NotFoundError
from pasapas.pagination import decode_cursor, split_page
from pasapas.users.models import User

_SORT_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])

# Built once, since every request about a case runs one of them.
_CASE_QUERY = select(Case).where(Case.id == bindparam("case_id"), Case.user_id == bindparam("user_id"))
_LOCKING_CASE_QUERY = _CASE_QUERY.with_for_update().execution_options(populate_existing=True)


async def list_cases(
    session: AsyncSession, user: User, cursor: str | None, limit: int, *, open_only: bool
) -> tuple[Sequence[Case], str | None]:
    query = select(Case).where(Case.user_id == user.id).order_by(Case.updated_at.desc(), Case.id.desc())
    if open_only:
        query = query.where(Case.status != CaseStatus.CLOSED)
    if cursor:
        query = query.where(tuple_(Case.updated_at, Case.id) < decode_cursor(cursor, _SORT_KEY_ADAPTER))
    cases = await session.scalars(query.limit(limit + 1))
    return split_page(cases.all(), limit, lambda case: (case.updated_at, case.id))


async def get_case(session: AsyncSession, user: User, case_id: UUID, *, lock: bool = False) -> Case:
    """Return the user's case. Every write to a case or to its steps, answers or messages locks it first."""
    case = await session.scalar(_LOCKING_CASE_QUERY if lock else _CASE_QUERY, {"case_id": case_id, "user_id": user.id})
    if case is None:
        raise NotFoundError("case", case_id)
    return case


async def create_case(session: AsyncSession, user: User, request: CreateCaseRequest, now: datetime) -> Case:
    """Create a draft. Repeating an id returns the case that is already stored."""
    statement = insert(Case).values(
        id=request.id, user_id=user.id, custom_title=request.title, created_at=now, updated_at=now
    )
    await session.execute(statement.on_conflict_do_nothing())
    return await get_case(session, user, request.id)


async def update_case(
    session: AsyncSession, user: User, case_id: UUID, request: UpdateCaseRequest, now: datetime
) -> Case:
    case = await get_case(session, user, case_id, lock=True)
    if "title" in request.model_fields_set:
        case.custom_title = request.title
    if "deadline" in request.model_fields_set:
        case.deadline = request.deadline
        case.own_deadline = request.deadline
    if "follow_up_on" in request.model_fields_set:
        case.follow_up_on = request.follow_up_on
    case.updated_at = now
    return case


async def submit_case(
    session: AsyncSession, user: User, case_id: UUID, request: SubmitCaseRequest, now: datetime
) -> Case:
    if request.proof_attachment_id:
        await mark_attachments_linked(session, user, [request.proof_attachment_id])
    case = await get_case(session, user, case_id, lock=True)
    if case.status is CaseStatus.CLOSED:
        raise ApiError(ErrorCode.CASE_CLOSED, f"case {case_id} must be reopened before it is submitted")
    # Correcting only the reference or the proof must not hide a deadline that was set since the submission.
    if request.submitted_on != case.submitted_on:
        case.deadline_at_submission = case.deadline
    case.status = CaseStatus.SUBMITTED
    case.submitted_on = request.submitted_on
    case.submission_reference = request.reference or None
    case.proof_attachment_id = request.proof_attachment_id
    case.follow_up_on = request.follow_up_on
    case.updated_at = now
    return case


async def close_case(session: AsyncSession, user: User, case_id: UUID, now: datetime) -> Case:
    case = await get_case(session, user, case_id, lock=True)
    case.status = CaseStatus.CLOSED
    case.updated_at = now
    return case


async def reopen_case(session: AsyncSession, user: User, case_id: UUID, now: datetime) -> Case:
    """Undo the closure of a closed case, or the submission of a submitted one. The reference and proof stay."""
    case = await get_case(session, user, case_id, lock=True)
    if case.status is CaseStatus.SUBMITTED:
        case.submitted_on = None
        case.follow_up_on = None
    case.status = CaseStatus.SUBMITTED if case.submitted_on else get_progress_status(case)
    case.updated_at = now
    return case
