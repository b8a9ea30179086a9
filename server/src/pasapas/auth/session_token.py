from dataclasses import dataclass
from uuid import UUID

import jwt
from pydantic import SecretStr

from pasapas.errors import ApiError, ErrorCode

_ALGORITHM = "HS256"


@dataclass(frozen=True)
class SessionClaims:
    """The expiry is on the session's row, so that even an old token learns that its account was deleted."""

    user_id: UUID
    session_id: UUID


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), _ALGORITHM)


def encode_session_token(claims: SessionClaims, secret: SecretStr) -> str:
    return jwt.encode({"sub": str(claims.user_id), "sid": str(claims.session_id)}, _load_key(secret))


def decode_session_token(token: str, secret: SecretStr) -> SessionClaims:
    try:
        payload = jwt.decode(token, _load_key(secret), algorithms=[_ALGORITHM], options={"require": ["sub", "sid"]})
    except jwt.InvalidTokenError:
        # Also the result of rotating SESSION_SECRET, after which the app must keep its unsynced edits.
        raise ApiError(ErrorCode.SESSION_EXPIRED, "session token is not valid") from None
    return SessionClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))
