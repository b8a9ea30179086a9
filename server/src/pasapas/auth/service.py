from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import and_, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.auth.models import AuthSession
from pasapas.auth.session_token import SessionClaims
from pasapas.errors import ApiError, ErrorCode
from pasapas.users.models import User

SESSION_LIFETIME = timedelta(days=30)

# Built once, since every request runs it.
_USER_AND_EXPIRY_QUERY = (
    select(User, AuthSession.expires_at)
    .outerjoin(AuthSession, and_(AuthSession.user_id == User.id, AuthSession.id == bindparam("session_id")))
    .where(User.id == bindparam("user_id"), User.deletion_requested_at.is_(None))
)


def create_session(session: AsyncSession, user: User, now: datetime) -> SessionClaims:
    claims = SessionClaims(user_id=user.id, session_id=uuid4())
    session.add(AuthSession(id=claims.session_id, user_id=user.id, expires_at=now + SESSION_LIFETIME))
    return claims


async def authenticate_user(session: AsyncSession, claims: SessionClaims, now: datetime) -> User:
    """Return the session's user. On `account_deleted` the app wipes itself; on `session_expired` it does not."""
    result = await session.execute(_USER_AND_EXPIRY_QUERY, {"user_id": claims.user_id, "session_id": claims.session_id})
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"user {claims.user_id} was deleted")
    user, expires_at = row
    if expires_at is None or expires_at <= now:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "session has expired or was revoked")
    return user


async def revoke_session(session: AsyncSession, claims: SessionClaims) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == claims.session_id))


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
    await session.commit()
