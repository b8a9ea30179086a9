from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str
    email_verified: bool


class TokenVerifier(Protocol):
    async def verify_id_token(self, id_token: str) -> Identity:
        """Return the token's owner, or raise `ApiError` with `invalid_id_token` or `service_unavailable`."""
        ...
