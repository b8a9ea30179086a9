from enum import StrEnum
from uuid import UUID

from pydantic import Field

from pasapas.api_model import ApiModel


class EventType(StrEnum):
    CONNECTED = "connected"
    CASE_CHANGED = "case_changed"
    MESSAGES_CHANGED = "messages_changed"
    DOSSIER_CHANGED = "dossier_changed"
    SCANS_CHANGED = "scans_changed"
    ARCHIVE_CHANGED = "archive_changed"
    USER_CHANGED = "user_changed"


class ServerEvent(ApiModel):
    """Tells the app what to refetch. It carries no content, so nothing personal passes through Redis."""

    type: EventType
    case_id: UUID | None = None


class AuthenticationFrame(ApiModel):
    session_token: str = Field(max_length=1024)
