import logging
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.events.bus import EventBus
from pasapas.events.schemas import EventType, ServerEvent
from pasapas.exports.archive_content import write_archive
from pasapas.exports.models import Archive, ArchiveStatus
from pasapas.file_storage import FileStorage
from pasapas.users.models import User

logger = logging.getLogger(__name__)


async def build_pending_archives(
    session: AsyncSession, storage: FileStorage, event_bus: EventBus, now: datetime
) -> None:
    # The row stays locked during the build: other workers skip it, and a killed worker leaves it pending.
    query = select(Archive).where(Archive.status == ArchiveStatus.PENDING, Archive.expires_at > now)
    while archive := await session.scalar(query.limit(1).with_for_update(skip_locked=True)):
        try:
            user = await session.get_one(User, archive.user_id)
            with storage.open_writer(archive.storage_path) as output:
                await write_archive(session, user, storage, output, now)
            archive.status = ArchiveStatus.READY
        except Exception:
            # Whatever the cause, one user's archive must not block those queued after it.
            logger.exception("archive %s could not be built", archive.id)
            archive.status = ArchiveStatus.FAILED
        await session.commit()
        await event_bus.publish_event(archive.user_id, ServerEvent(type=EventType.ARCHIVE_CHANGED))


async def delete_expired_archives(session: AsyncSession, storage: FileStorage, now: datetime) -> None:
    statement = delete(Archive).where(Archive.expires_at <= now).returning(Archive.storage_path)
    for storage_path in await session.scalars(statement):
        storage.delete_file(storage_path)
    await session.commit()
