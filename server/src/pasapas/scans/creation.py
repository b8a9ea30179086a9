import asyncio
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.attachments.service import mark_attachments_linked
from pasapas.cases.service import get_case
from pasapas.clock import get_paris_date
from pasapas.dependencies import Resources
from pasapas.scans.case_letters import apply_letter_deadline
from pasapas.scans.form_analysis import analyze_form
from pasapas.scans.letter_analysis import analyze_letter
from pasapas.scans.model_call import complete_analysis
from pasapas.scans.models import RecognizedPages, Scan, ScanAttachment, ScanKind
from pasapas.scans.page_text import check_character_count, list_lines, normalize_page
from pasapas.scans.queries import get_scan
from pasapas.scans.schemas import CreateScanRequest
from pasapas.users.models import User
from pasapas.users.service import lock_user


async def create_scan(session: AsyncSession, user: User, request: CreateScanRequest, resources: Resources) -> Scan:
    """Analyse and commit a scan. Repeating an id returns the scan that is already stored."""
    now = resources.services.get_current_time()
    # Returns the connection that authentication took, since the analysis is slow.
    await session.commit()
    scan = await asyncio.to_thread(_build_scan, user.id, request, now)
    await lock_user(session, user)
    if await session.get(Scan, request.id):
        return await get_scan(session, user, request.id)

    scan.attachments = await build_attachment_links(session, user, request.attachment_ids)
    if request.case_id:
        case = await get_case(session, user, request.case_id, lock=True)
        apply_letter_deadline(case, scan.deadline, get_paris_date(now))
        case.updated_at = now
    session.add(scan)
    return await complete_analysis(session, user, scan.id, resources)


async def build_attachment_links(session: AsyncSession, user: User, attachment_ids: list[UUID]) -> list[ScanAttachment]:
    await mark_attachments_linked(session, user, attachment_ids)
    return [ScanAttachment(page_index=index, attachment_id=photo_id) for index, photo_id in enumerate(attachment_ids)]


def _build_scan(user_id: UUID, request: CreateScanRequest, now: datetime) -> Scan:
    pages = [normalize_page(page) for page in request.pages]
    check_character_count(pages)
    return Scan(
        id=request.id,
        user_id=user_id,
        case_id=request.case_id,
        kind=request.kind,
        created_at=now,
        ocr_text="\n".join(list_lines(pages)),
        page_sizes=[{"width": page.width, "height": page.height} for page in pages],
        pages=RecognizedPages(pages),
        form=analyze_form(pages[0]) if request.kind is ScanKind.FORM else None,
        letter=analyze_letter(pages, get_paris_date(now)) if request.kind is ScanKind.LETTER else None,
    )
