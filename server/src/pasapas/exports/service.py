from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.dossier.responses import build_entry_response
from pasapas.dossier.service import select_entries
from pasapas.errors import NotFoundError
from pasapas.exports.models import Archive
from pasapas.exports.schemas import DossierExportResponse
from pasapas.file_storage import build_storage_path
from pasapas.users.models import User
from pasapas.users.service import lock_user

ARCHIVE_LIFETIME = timedelta(hours=24)


async def export_dossier(session: AsyncSession, user: User, now: datetime) -> DossierExportResponse:
    entries = [build_entry_response(entry, user.language) for entry in await session.scalars(select_entries(user))]
    return DossierExportResponse(exported_at=now, entries=entries)


async def get_archive(session: AsyncSession, user: User, archive_id: UUID, now: datetime) -> Archive:
    query = select(Archive).where(Archive.id == archive_id, Archive.user_id == user.id, Archive.expires_at > now)
    archive = await session.scalar(query)
    if archive is None:
        raise NotFoundError("archive", archive_id)
    return archive


async def create_archive(session: AsyncSession, user: User, archive_id: UUID, now: datetime) -> Archive:
    """Request an archive, which replaces the user's earlier one. Repeating an id returns the stored request."""
    await lock_user(session, user)
    if await session.get(Archive, archive_id) is None:
        await session.execute(update(Archive).where(Archive.user_id == user.id).values(expires_at=now))
        archive = Archive(
            id=archive_id,
            user_id=user.id,
            storage_path=build_storage_path(user.id, f"archive-{archive_id}"),
            created_at=now,
            expires_at=now + ARCHIVE_LIFETIME,
        )
        session.add(archive)
    return await get_archive(session, user, archive_id, now)
