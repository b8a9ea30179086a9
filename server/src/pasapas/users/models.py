from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from pasapas.database.base import Base
from pasapas.database.column_types import EncryptedText
from pasapas.language import Language


class User(Base):
    """Every table of personal data cascades from this one, so deleting a user's row deletes all of theirs."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    """None once deletion is requested, so that the same Google account signs in as a new user."""
    email: Mapped[str] = mapped_column(EncryptedText)
    email_verified: Mapped[bool]
    language: Mapped[Language]
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)
