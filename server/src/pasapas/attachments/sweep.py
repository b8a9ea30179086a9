from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.attachments.models import Attachment
from pasapas.database.schema import metadata
from pasapas.file_storage import FileStorage

# The edit that links a new photo may wait in the outbox of a phone that went offline after the upload.
LINKING_PERIOD = timedelta(days=7)


async def delete_unlinked_attachments(session: AsyncSession, storage: FileStorage, now: datetime) -> None:
    """Delete the attachments, older than `LINKING_PERIOD`, that no foreign key of any table refers to."""
    is_unlinked = [
        ~exists().where(foreign_key.parent == Attachment.id)
        for table in metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Attachment.__table__
    ]
    query = select(Attachment.id).where(Attachment.created_at <= now - LINKING_PERIOD, *is_unlinked)
    for attachment_id in (await session.scalars(query.with_for_update(skip_locked=True))).all():
        # Checked again under the lock, since a link may have been committed while the query ran.
        statement = delete(Attachment).where(Attachment.id == attachment_id, *is_unlinked)
        if storage_path := await session.scalar(statement.returning(Attachment.storage_path)):
            storage.delete_file(storage_path)
    await session.commit()
