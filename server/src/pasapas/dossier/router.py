from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from pasapas.auth.dependencies import CurrentUser
from pasapas.dependencies import CurrentTime, DatabaseSession
from pasapas.dossier import service
from pasapas.dossier.responses import build_entry_response
from pasapas.dossier.schemas import DossierEntryResponse, DossierPageResponse, EntryKey, SaveDossierEntryRequest
from pasapas.events.dependencies import PublishEvent
from pasapas.events.schemas import EventType
from pasapas.pagination import DEFAULT_PAGE_SIZE, PageLimit

router = APIRouter(tags=["dossier"])


@router.get("/dossier")
async def list_dossier_entries(
    session: DatabaseSession, user: CurrentUser, cursor: str | None = None, limit: PageLimit = DEFAULT_PAGE_SIZE
) -> DossierPageResponse:
    entries, next_cursor = await service.list_entries(session, user, cursor, limit)
    items = [build_entry_response(entry, user.language) for entry in entries]
    return DossierPageResponse(items=items, next_cursor=next_cursor)


@router.get("/dossier/{key}")
async def get_dossier_entry(key: EntryKey, session: DatabaseSession, user: CurrentUser) -> DossierEntryResponse:
    return build_entry_response(await service.get_entry(session, user, key), user.language)


@router.put("/dossier/{key}")
async def save_dossier_entry(
    key: EntryKey,
    body: SaveDossierEntryRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
) -> DossierEntryResponse:
    """The later `updatedAt` wins. The response is the stored record, which may be a tombstone."""
    entry = await service.save_entry(session, user, key, body, now)
    await session.commit()
    publish_event(EventType.DOSSIER_CHANGED)
    return build_entry_response(entry, user.language)


@router.delete("/dossier/{key}")
async def delete_dossier_entry(
    key: EntryKey,
    updated_at: Annotated[AwareDatetime, Query(alias="updatedAt")],
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
) -> DossierEntryResponse:
    """The later `updatedAt` wins. The response is the stored record, which may be a newer edit."""
    entry = await service.delete_entry(session, user, key, updated_at, now)
    await session.commit()
    publish_event(EventType.DOSSIER_CHANGED)
    return build_entry_response(entry, user.language)
