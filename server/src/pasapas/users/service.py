from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.auth.token_verifier import Identity
from pasapas.errors import ApiError, ErrorCode
from pasapas.language import Language
from pasapas.users.models import User


async def upsert_user(session: AsyncSession, identity: Identity, language: Language, now: datetime) -> User:
    """Return the user of `identity` with its current email address. `language` applies to a new user only."""
    email_columns = {"email": identity.email, "email_verified": identity.email_verified}
    statement = (
        insert(User)
        .values(auth_subject=identity.subject, language=language, created_at=now, **email_columns)
        .on_conflict_do_update(index_elements=[User.auth_subject], set_=email_columns)
        .returning(User)
    )
    return (await session.scalars(statement)).one()


async def lock_user(session: AsyncSession, user: User) -> None:
    """Make the user's other locking transactions, and the purge, wait until this transaction ends."""
    query = select(User.id).where(User.id == user.id, User.deletion_requested_at.is_(None))
    if await session.scalar(query.with_for_update(key_share=True)) is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"user {user.id} was deleted")
