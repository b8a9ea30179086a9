from collections.abc import Sequence
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, raiseload

from pasapas.cases.service import get_case
from pasapas.errors import NotFoundError
from pasapas.pagination import decode_cursor, split_page
from pasapas.recognized_text import RecognizedPage
from pasapas.scans.models import Scan
from pasapas.users.models import User

_SORT_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


async def get_scan(session: AsyncSession, user: User, scan_id: UUID, *, lock: bool = False) -> Scan:
    """Return the user's scan, read afresh. Every write to a scan locks it, after any case that it also writes."""
    query = select(Scan).where(Scan.id == scan_id, Scan.user_id == user.id).execution_options(populate_existing=True)
    scan = await session.scalar(query.with_for_update() if lock else query)
    if scan is None:
        raise NotFoundError("scan", scan_id)
    return scan


async def list_scans(
    session: AsyncSession, user: User, case_id: UUID | None, cursor: str | None, limit: int
) -> tuple[Sequence[Scan], str | None]:
    """Return scans with only the columns that `build_scan_summary` reads."""
    if case_id:
        await get_case(session, user, case_id)
    query = (
        select(Scan)
        .where(Scan.user_id == user.id, Scan.case_id == case_id)
        .order_by(Scan.created_at.desc(), Scan.id.desc())
        .options(defer(Scan.ocr_text), raiseload("*"))
    )
    if cursor:
        query = query.where(tuple_(Scan.created_at, Scan.id) < decode_cursor(cursor, _SORT_KEY_ADAPTER))
    scans = await session.scalars(query.limit(limit + 1))
    return split_page(scans.all(), limit, lambda scan: (scan.created_at, scan.id))


async def load_pages(session: AsyncSession, scan: Scan) -> list[RecognizedPage]:
    return (await session.scalars(select(Scan.pages).where(Scan.id == scan.id))).one().root
