from collections.abc import Sequence
from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.attachments.service import mark_attachments_linked
from pasapas.catalog.loader import load_catalog
from pasapas.catalog.records.dossier_key import DossierGroup
from pasapas.clock import clamp_timestamp
from pasapas.dossier.keys import check_key_is_storable, find_key_definition
from pasapas.dossier.models import DossierEntry
from pasapas.dossier.schemas import EntryKey, SaveDossierEntryRequest
from pasapas.dossier.validation import validate_value
from pasapas.errors import NotFoundError
from pasapas.pagination import decode_cursor, split_page
from pasapas.users.models import User

_SORT_KEY_ADAPTER: TypeAdapter[str] = TypeAdapter(EntryKey)


def select_entries(user: User) -> Select[DossierEntry]:
    """Return a query for the user's entries in key order, without tombstones."""
    return select(DossierEntry).where(DossierEntry.user_id == user.id, ~DossierEntry.deleted).order_by(DossierEntry.key)


async def list_entries(
    session: AsyncSession, user: User, cursor: str | None, limit: int
) -> tuple[Sequence[DossierEntry], str | None]:
    query = select_entries(user).limit(limit + 1)
    if cursor:
        query = query.where(DossierEntry.key > decode_cursor(cursor, _SORT_KEY_ADAPTER))
    return split_page((await session.scalars(query)).all(), limit, lambda entry: entry.key)


async def get_entry(session: AsyncSession, user: User, key: str) -> DossierEntry:
    entry = await session.scalar(select_entries(user).where(DossierEntry.key == key))
    if entry is None:
        raise NotFoundError("dossier entry", key)
    return entry


async def save_entry(
    session: AsyncSession, user: User, key: str, request: SaveDossierEntryRequest, now: datetime
) -> DossierEntry:
    """Apply the edit unless the stored record is newer, and return the stored record."""
    catalog = load_catalog(user.language)
    check_key_is_storable(key, catalog)
    updated_at = clamp_timestamp(request.updated_at, now)
    entry = await _lock_entry(session, user, key, updated_at)
    if updated_at < entry.updated_at:
        return entry

    if request.attachment_id:
        await mark_attachments_linked(session, user, [request.attachment_id])
    entry.value = request.value.strip()
    if definition := find_key_definition(key, catalog):
        entry.value = validate_value(definition.value_type, entry.value, definition.options).value
    entry.group = request.group
    entry.label = request.label
    entry.sensitive = request.sensitive
    entry.attachment_id = request.attachment_id
    entry.deleted = False
    entry.updated_at = updated_at
    return entry


async def delete_entry(
    session: AsyncSession, user: User, key: str, deleted_at: datetime, now: datetime
) -> DossierEntry:
    """Leave a tombstone unless the stored record is newer, and return the stored record."""
    updated_at = clamp_timestamp(deleted_at, now)
    entry = await _lock_entry(session, user, key, updated_at)
    if updated_at < entry.updated_at:
        return entry

    # `sensitive` stays, because it still protects the field answers that were filled from this entry.
    entry.label = ""
    entry.value = ""
    entry.attachment_id = None
    entry.deleted = True
    entry.updated_at = updated_at
    return entry


async def _lock_entry(session: AsyncSession, user: User, key: str, updated_at: datetime) -> DossierEntry:
    """Return the row of `key`, locked. A new key starts as a tombstone, so that its first writes are serialised too."""
    statement = (
        insert(DossierEntry)
        .values(user_id=user.id, key=key, updated_at=updated_at)
        .values(group=DossierGroup.IDENTITY, label="", value="", deleted=True)
        # Unlike DO NOTHING, an update that changes nothing locks and returns the existing row.
        .on_conflict_do_update(index_elements=[DossierEntry.user_id, DossierEntry.key], set_={"key": key})
        .returning(DossierEntry)
    )
    return (await session.scalars(statement)).one()
