from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from pasapas.assistant.reply import AssistantReply
from pasapas.database.base import Base
from pasapas.database.column_types import EncryptedModel, EncryptedText


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(StrEnum):
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "case_id", "sequence_number"), Index(None, "case_id", "created_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"))
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    role: Mapped[MessageRole]
    text: Mapped[str] = mapped_column(EncryptedText)
    redacted_text: Mapped[str | None] = mapped_column(EncryptedText)
    """A user's message as history for the model. It keeps a value hidden after its dossier entry is changed."""
    created_at: Mapped[datetime]
    reply_due_at: Mapped[datetime | None]
    """Set while a user's message has no reply. Once it passes, the message has failed, even if the API was killed."""
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"), unique=True)
    reply: Mapped[AssistantReply | None] = mapped_column(EncryptedModel(AssistantReply))
    """The content of an assistant's message."""

    def get_status(self, now: datetime) -> MessageStatus:
        if self.reply_due_at is None:
            return MessageStatus.SENT
        return MessageStatus.SENDING if now < self.reply_due_at else MessageStatus.FAILED
