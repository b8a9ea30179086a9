import asyncio
from collections.abc import Callable
from functools import partial

from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport import Response
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token
from requests import Session

from pasapas.auth.token_verifier import Identity
from pasapas.errors import ApiError, ErrorCode

CERTIFICATE_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


def create_certificate_transport() -> Callable[..., Response]:
    """Return a caching transport: by default google-auth downloads the certificates for every token."""
    return partial(Request(CacheControl(Session())), timeout=CERTIFICATE_TIMEOUT_SECONDS)


class GoogleTokenVerifier:
    def __init__(self, client_ids: list[str], transport: Callable[..., Response] | None = None) -> None:
        self._client_ids = client_ids
        self._transport = transport or create_certificate_transport()

    async def verify_id_token(self, id_token: str) -> Identity:
        try:
            claims = await asyncio.to_thread(
                verify_oauth2_token,
                id_token,
                self._transport,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Google's certificates are unreachable") from error
        except (ValueError, GoogleAuthError):
            # google-auth's messages quote the token.
            raise ApiError(ErrorCode.INVALID_ID_TOKEN, "idToken is not a valid Google ID token") from None
        return Identity(claims["sub"], claims.get("email", ""), claims.get("email_verified") is True)
