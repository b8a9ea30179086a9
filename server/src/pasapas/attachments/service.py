import asyncio
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.attachments.links import IS_ORPHANED
from pasapas.attachments.models import Attachment
from pasapas.attachments.photo import normalize_photo
from pasapas.attachments.schemas import CreateAttachmentRequest
from pasapas.errors import ApiError, ErrorCode, NotFoundError
from pasapas.file_storage import FileStorage, build_storage_path
from pasapas.users.models import User
from pasapas.users.service import lock_user

MAX_BYTES_PER_USER = 500 * 1024 * 1024

_READABLE_ATTACHMENT_QUERY = select(Attachment).where(
    Attachment.id == bindparam("attachment_id"), Attachment.user_id == bindparam("user_id"), ~IS_ORPHANED
)


async def get_attachments(session: AsyncSession, user: User, attachment_ids: Sequence[UUID]) -> list[Attachment]:
    """Return the user's attachments in the given order. The sweep skips them until the transaction ends."""
    query = select(Attachment).where(Attachment.user_id == user.id, Attachment.id.in_(attachment_ids))
    attachments = await session.scalars(query.with_for_update(read=True, key_share=True))
    attachments_by_id = {attachment.id: attachment for attachment in attachments}
    for attachment_id in attachment_ids:
        if attachment_id not in attachments_by_id:
            raise NotFoundError("attachment", attachment_id)
    return [attachments_by_id[attachment_id] for attachment_id in attachment_ids]


async def get_attachment(session: AsyncSession, user: User, attachment_id: UUID) -> Attachment:
    [attachment] = await get_attachments(session, user, [attachment_id])
    return attachment


async def mark_attachments_linked(session: AsyncSession, user: User, attachment_ids: Sequence[UUID]) -> None:
    """Check that the user owns the attachments. Call it in the transaction that links them to a record."""
    for attachment in await get_attachments(session, user, attachment_ids):
        attachment.was_linked = True


async def get_readable_attachment(session: AsyncSession, user: User, attachment_id: UUID) -> Attachment:
    """Return the user's attachment without a lock. An orphaned one is not found, even before the sweep deletes it."""
    attachment = await session.scalar(_READABLE_ATTACHMENT_QUERY, {"attachment_id": attachment_id, "user_id": user.id})
    if attachment is None:
        raise NotFoundError("attachment", attachment_id)
    return attachment


async def create_attachment(
    session: AsyncSession, user: User, request: CreateAttachmentRequest, storage: FileStorage, now: datetime
) -> Attachment:
    """Store a photo. Repeating an id returns the attachment that is already stored."""
    # Returns the connection that authentication took, since decoding a large photo is slow.
    await session.commit()
    photo = await asyncio.to_thread(normalize_photo, await request.file.read())
    await lock_user(session, user)
    if await session.get(Attachment, request.id):
        return await get_attachment(session, user, request.id)

    used_byte_count = await session.scalar(select(func.sum(Attachment.byte_count)).where(Attachment.user_id == user.id))
    if (used_byte_count or 0) + len(photo.jpeg_content) > MAX_BYTES_PER_USER:
        raise ApiError(ErrorCode.STORAGE_LIMIT_REACHED, f"limit of {MAX_BYTES_PER_USER} bytes of photos reached")

    attachment = Attachment(
        id=request.id,
        user_id=user.id,
        kind=request.kind,
        storage_path=build_storage_path(user.id, f"attachment-{request.id}"),
        width=photo.width,
        height=photo.height,
        byte_count=len(photo.jpeg_content),
        created_at=now,
    )
    session.add(attachment)
    await session.flush()
    await asyncio.to_thread(storage.write_file, attachment.storage_path, photo.jpeg_content)
    return attachment


async def delete_attachment(session: AsyncSession, user: User, attachment_id: UUID, storage: FileStorage) -> None:
    """Delete a photo. Records that link it lose the link."""
    await lock_user(session, user)
    attachment = await get_attachment(session, user, attachment_id)
    await session.delete(attachment)
    await session.flush()
    await asyncio.to_thread(storage.delete_file, attachment.storage_path)
