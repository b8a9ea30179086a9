from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.attachments.links import IS_LINKED
from pasapas.attachments.models import Attachment
from pasapas.file_storage import FileStorage

# The edit that links a new photo may wait in the outbox of a phone that went offline after the upload.
LINKING_PERIOD = timedelta(days=7)


async def delete_unlinked_attachments(session: AsyncSession, storage: FileStorage, now: datetime) -> None:
    """Delete the attachments that no record links. One that was never linked is kept for `LINKING_PERIOD`."""
    is_past_linking = Attachment.was_linked | (Attachment.created_at <= now - LINKING_PERIOD)
    query = select(Attachment.id).where(is_past_linking, ~IS_LINKED)
    for attachment_id in (await session.scalars(query.with_for_update(skip_locked=True))).all():
        # Checked again under the lock, since a link may have been committed while the query ran.
        statement = delete(Attachment).where(Attachment.id == attachment_id, ~IS_LINKED)
        if storage_path := await session.scalar(statement.returning(Attachment.storage_path)):
            storage.delete_file(storage_path)
    await session.commit()
