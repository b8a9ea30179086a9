from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pasapas.auth.service import authenticate_user
from pasapas.auth.session_token import SessionClaims, decode_session_token
from pasapas.dependencies import AppResources, CurrentTime, DatabaseSession
from pasapas.errors import ApiError, ErrorCode
from pasapas.users.models import User

_BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def _get_session_claims(credentials: _BearerCredentials, resources: AppResources) -> SessionClaims:
    if credentials is None:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "Authorization header must hold a bearer token")
    return decode_session_token(credentials.credentials, resources.settings.session_secret)


CurrentClaims = Annotated[SessionClaims, Depends(_get_session_claims)]
"""Checks the token's signature only. Use `CurrentUser` to guard data."""


async def _get_current_user(claims: CurrentClaims, session: DatabaseSession, now: CurrentTime) -> User:
    return await authenticate_user(session, claims, now)


CurrentUser = Annotated[User, Depends(_get_current_user)]
