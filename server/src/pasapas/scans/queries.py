from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, joinedload, raiseload

from pasapas.cases.models import Case, CaseStatus
from pasapas.cases.service import get_case
from pasapas.errors import NotFoundError
from pasapas.pagination import decode_cursor, split_page
from pasapas.recognized_text import RecognizedPage
from pasapas.scans.models import Scan, ScanKind
from pasapas.users.models import User

_SORT_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


async def get_scan(session: AsyncSession, user: User, scan_id: UUID, *, lock: bool = False) -> Scan:
    """Return the user's scan, read afresh. Every write to a scan locks it, after any case that it also writes."""
    query = select(Scan).where(Scan.id == scan_id, Scan.user_id == user.id).execution_options(populate_existing=True)
    # A locking read joins nothing: after waiting for the lock, it would return the joined rows as they were before.
    # `box_answers` is never joined, since the scan's encrypted columns would be decrypted once for each answer.
    query = query.with_for_update() if lock else query.options(joinedload(Scan.attachments))
    scan = (await session.scalars(query)).unique().one_or_none()
    if scan is None:
        raise NotFoundError("scan", scan_id)
    return scan


async def list_scans(
    session: AsyncSession, user: User, case_id: UUID | None, cursor: str | None, limit: int
) -> tuple[Sequence[Scan], str | None]:
    if case_id:
        await get_case(session, user, case_id)
    scans = await session.scalars(_select_summaries(user, cursor).where(Scan.case_id == case_id).limit(limit + 1))
    return split_page(scans.all(), limit, _get_sort_key)


async def list_pending_letters(
    session: AsyncSession, user: User, case_id: UUID | None, cursor: str | None, limit: int, today: date
) -> tuple[Sequence[Scan], str | None]:
    """Return the letters due `today` or later, except those of a closed case and those that a submission has met."""
    query = (
        _select_summaries(user, cursor)
        .add_columns(Case.status, Case.deadline_at_submission)
        .outerjoin(Case, Case.id == Scan.case_id)
        .where(Scan.kind == ScanKind.LETTER, Case.status.is_distinct_from(CaseStatus.CLOSED))
    )
    if case_id:
        await get_case(session, user, case_id)
        query = query.where(Scan.case_id == case_id)
    # A letter's deadline is encrypted with the rest of its result, so SQL cannot filter on it.
    letters = [
        scan
        for scan, case_status, deadline_at_submission in await session.execute(query)
        if scan.deadline
        and scan.deadline >= today
        and not (case_status is CaseStatus.SUBMITTED and scan.deadline == deadline_at_submission)
    ]
    return split_page(letters, limit, _get_sort_key)


def _select_summaries(user: User, cursor: str | None) -> Select[Scan]:
    """Return a query for the user's scans after `cursor`, with only the columns that `build_scan_summary` reads."""
    query = (
        select(Scan)
        .where(Scan.user_id == user.id)
        .order_by(Scan.created_at.desc(), Scan.id.desc())
        .options(defer(Scan.ocr_text), raiseload("*"))
    )
    if cursor:
        query = query.where(tuple_(Scan.created_at, Scan.id) < decode_cursor(cursor, _SORT_KEY_ADAPTER))
    return query


def _get_sort_key(scan: Scan) -> tuple[datetime, UUID]:
    return scan.created_at, scan.id


async def load_pages(session: AsyncSession, scan: Scan) -> list[RecognizedPage]:
    return (await session.scalars(select(Scan.pages).where(Scan.id == scan.id))).one().root
