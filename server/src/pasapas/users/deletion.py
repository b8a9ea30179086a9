"""Account deletion: access ends with the request, and a background job then purges the data."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.auth.models import AuthSession
from pasapas.file_storage import FileStorage
from pasapas.mail.service import queue_mail
from pasapas.mail.templates import build_deletion_confirmation
from pasapas.users.models import User
from pasapas.users.service import lock_user


async def request_deletion(session: AsyncSession, user: User, now: datetime) -> None:
    await lock_user(session, user)
    user.auth_subject = None
    user.deletion_requested_at = now
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    if user.email_verified:
        queue_mail(session, build_deletion_confirmation(user.email, user.language), now)


async def purge_deleted_users(session: AsyncSession, storage: FileStorage) -> None:
    user_ids = await session.scalars(select(User.id).where(User.deletion_requested_at.is_not(None)))
    for user_id in user_ids.all():
        # The DELETE waits for any upload or archive in progress. It is committed last, so that a run
        # that fails on the files is repeated.
        await session.execute(delete(User).where(User.id == user_id))
        storage.delete_user_files(user_id)
        await session.commit()
