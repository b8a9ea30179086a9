from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from pasapas.auth.dependencies import CurrentUser
from pasapas.clock import get_paris_date
from pasapas.dependencies import AppResources, CurrentTime, DatabaseSession
from pasapas.events.dependencies import PublishEvent
from pasapas.events.schemas import EventType
from pasapas.pagination import DEFAULT_PAGE_SIZE, PageLimit
from pasapas.scans import creation, editing, progress, queries
from pasapas.scans.model_call import complete_analysis
from pasapas.scans.responses import build_scan_summary, load_scan_response
from pasapas.scans.schemas import (
    CreateScanRequest,
    SaveScanBoxRequest,
    ScanPageResponse,
    ScanResponse,
    UpdateScanRequest,
)

router = APIRouter(tags=["scans"])


@router.get("/scans")
async def list_scans(
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    case_id: Annotated[UUID | None, Query(alias="caseId")] = None,
    has_pending_deadline: Annotated[bool, Query(alias="hasPendingDeadline")] = False,
    cursor: str | None = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
) -> ScanPageResponse:
    """Newest first. Without `caseId`, lists the scans that are not saved to a case.

    `hasPendingDeadline` lists instead the letters, saved or not, whose deadline is today or later, except those of a
    closed case and those whose deadline a submission has met.
    """
    if has_pending_deadline:
        today = get_paris_date(now)
        scans, next_cursor = await queries.list_pending_letters(session, user, case_id, cursor, limit, today)
    else:
        scans, next_cursor = await queries.list_scans(session, user, case_id, cursor, limit)
    return ScanPageResponse(items=[build_scan_summary(scan) for scan in scans], next_cursor=next_cursor)


@router.post("/scans", status_code=status.HTTP_201_CREATED)
async def create_scan(
    body: CreateScanRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
    resources: AppResources,
) -> ScanResponse:
    """Repeating an id returns the stored scan, which is `processing` while the first request waits for the model."""
    scan = await creation.create_scan(session, user, body, resources)
    publish_event(EventType.SCANS_CHANGED, scan.case_id)
    if scan.case_id:
        publish_event(EventType.CASE_CHANGED, scan.case_id)
    return await load_scan_response(session, user, scan, now)


@router.get("/scans/{scan_id}")
async def get_scan(scan_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime) -> ScanResponse:
    scan = await queries.get_scan(session, user, scan_id)
    return await load_scan_response(session, user, scan, now)


@router.patch("/scans/{scan_id}")
async def update_scan(
    scan_id: UUID,
    body: UpdateScanRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
    resources: AppResources,
) -> ScanResponse:
    """A letter gives its deadline to its case, unless the case has an earlier pending one."""
    scan = await editing.update_scan(session, user, scan_id, body, resources)
    # A move concerns two cases, and an event without `caseId` makes the app refetch all of them.
    case_id = None if "case_id" in body.model_fields_set else scan.case_id
    publish_event(EventType.SCANS_CHANGED, case_id)
    publish_event(EventType.CASE_CHANGED, case_id)
    return await load_scan_response(session, user, scan, now)


@router.delete("/scans/{scan_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_scan(scan_id: UUID, session: DatabaseSession, user: CurrentUser, publish_event: PublishEvent) -> None:
    """The case keeps its deadline."""
    scan = await queries.get_scan(session, user, scan_id, lock=True)
    await session.delete(scan)
    await session.commit()
    publish_event(EventType.SCANS_CHANGED, scan.case_id)


@router.post("/scans/{scan_id}/analysis")
async def retry_scan_analysis(
    scan_id: UUID,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
    resources: AppResources,
) -> ScanResponse:
    """Calls the model again if `isAssistantUnavailable`, and otherwise returns the scan as it is."""
    scan = await complete_analysis(session, user, scan_id, resources, is_retry=True)
    publish_event(EventType.SCANS_CHANGED, scan.case_id)
    return await load_scan_response(session, user, scan, now)


@router.put("/scans/{scan_id}/boxes/{box_number}")
async def save_scan_box(
    scan_id: UUID,
    box_number: int,
    body: SaveScanBoxRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
) -> ScanResponse:
    """The later `updatedAt` wins."""
    scan = await progress.save_box(session, user, scan_id, box_number, body, now)
    await session.commit()
    publish_event(EventType.SCANS_CHANGED, scan.case_id)
    return await load_scan_response(session, user, scan, now)


@router.put("/scans/{scan_id}/actions/{action_index}/done")
async def mark_scan_action_done(
    scan_id: UUID,
    action_index: int,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
) -> ScanResponse:
    scan = await progress.mark_action_done(session, user, scan_id, action_index)
    await session.commit()
    publish_event(EventType.SCANS_CHANGED, scan.case_id)
    return await load_scan_response(session, user, scan, now)
