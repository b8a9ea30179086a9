from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pasapas.database.base import Base


class ArchiveStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class Archive(Base):
    """A ZIP file of all of a user's data."""

    __tablename__ = "archives"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[ArchiveStatus] = mapped_column(default=ArchiveStatus.PENDING)
    storage_path: Mapped[str]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
