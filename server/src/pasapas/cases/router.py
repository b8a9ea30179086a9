from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from pasapas.auth.dependencies import CurrentUser
from pasapas.cases import procedures, service
from pasapas.cases.responses import build_case_response, load_case_detail
from pasapas.cases.schemas import (
    CaseDetailResponse,
    CasePageResponse,
    CaseResponse,
    CreateCaseRequest,
    StartProcedureRequest,
    SubmitCaseRequest,
    UpdateCaseRequest,
)
from pasapas.dependencies import CurrentTime, DatabaseSession
from pasapas.events.dependencies import PublishEvent
from pasapas.events.schemas import EventType
from pasapas.pagination import DEFAULT_PAGE_SIZE, PageLimit

router = APIRouter(tags=["cases"])


@router.get("/cases")
async def list_cases(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: str | None = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
    open_only: Annotated[bool, Query(alias="openOnly")] = False,
) -> CasePageResponse:
    """Most recently updated first. `openOnly` leaves out closed cases."""
    cases, next_cursor = await service.list_cases(session, user, cursor, limit, open_only=open_only)
    return CasePageResponse(items=[build_case_response(case, user.language) for case in cases], next_cursor=next_cursor)


@router.post("/cases", status_code=status.HTTP_201_CREATED)
async def create_case(
    body: CreateCaseRequest, session: DatabaseSession, user: CurrentUser, now: CurrentTime, publish_event: PublishEvent
) -> CaseResponse:
    case = await service.create_case(session, user, body, now)
    await session.commit()
    publish_event(EventType.CASE_CHANGED, case.id)
    return build_case_response(case, user.language)


@router.get("/cases/{case_id}")
async def get_case(case_id: UUID, session: DatabaseSession, user: CurrentUser) -> CaseDetailResponse:
    case = await service.get_case(session, user, case_id)
    return await load_case_detail(session, case, user.language)


@router.patch("/cases/{case_id}")
async def update_case(
    case_id: UUID,
    body: UpdateCaseRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
) -> CaseDetailResponse:
    case = await service.update_case(session, user, case_id, body, now)
    await session.commit()
    publish_event(EventType.CASE_CHANGED, case_id)
    return await load_case_detail(session, case, user.language)


@router.delete("/cases/{case_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_case(case_id: UUID, session: DatabaseSession, user: CurrentUser, publish_event: PublishEvent) -> None:
    await session.delete(await service.get_case(session, user, case_id, lock=True))
    await session.commit()
    publish_event(EventType.CASE_CHANGED, case_id)


@router.post("/cases/{case_id}/procedure")
async def start_procedure(
    case_id: UUID,
    body: StartProcedureRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
) -> CaseDetailResponse:
    """Starting the same catalog procedure again reconciles its steps with the current dossier."""
    case = await procedures.start_procedure(session, user, case_id, body, now)
    await session.commit()
    publish_event(EventType.CASE_CHANGED, case_id)
    return await load_case_detail(session, case, user.language)


@router.put("/cases/{case_id}/submission")
async def submit_case(
    case_id: UUID,
    body: SubmitCaseRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
) -> CaseDetailResponse:
    case = await service.submit_case(session, user, case_id, body, now)
    await session.commit()
    publish_event(EventType.CASE_CHANGED, case_id)
    return await load_case_detail(session, case, user.language)


@router.post("/cases/{case_id}/closure")
async def close_case(
    case_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime, publish_event: PublishEvent
) -> CaseDetailResponse:
    case = await service.close_case(session, user, case_id, now)
    await session.commit()
    publish_event(EventType.CASE_CHANGED, case_id)
    return await load_case_detail(session, case, user.language)


@router.post("/cases/{case_id}/reopening")
async def reopen_case(
    case_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime, publish_event: PublishEvent
) -> CaseDetailResponse:
    """A closed case returns to its earlier status, and a submitted one to the status of its steps."""
    case = await service.reopen_case(session, user, case_id, now)
    await session.commit()
    publish_event(EventType.CASE_CHANGED, case_id)
    return await load_case_detail(session, case, user.language)
