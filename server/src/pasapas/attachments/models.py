from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from pasapas.database.base import Base


class AttachmentKind(StrEnum):
    FORM_SCAN = "form_scan"
    LETTER = "letter"
    DOCUMENT = "document"


class Attachment(Base):
    """A photo. Link it with `mark_attachments_linked` and an indexed foreign key, or the sweep deletes it."""

    __tablename__ = "attachments"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[AttachmentKind]
    storage_path: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    byte_count: Mapped[int]
    was_linked: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]
