from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pasapas.database.base import Base
from pasapas.database.column_types import EncryptedText


class CaseStatus(StrEnum):
    DRAFT = "draft"
    IN_PROGRESS = "in_progress"
    READY = "ready"
    SUBMITTED = "submitted"
    CLOSED = "closed"


class Case(Base):
    __tablename__ = "cases"
    __table_args__ = (Index(None, "user_id", "updated_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    status: Mapped[CaseStatus] = mapped_column(default=CaseStatus.DRAFT)
    procedure_code: Mapped[str | None]
    procedure_message_id: Mapped[UUID | None]
    """The reply whose own steps were started, for a procedure outside the catalog."""
    deadline: Mapped[date | None]
    own_deadline: Mapped[date | None]
    """The deadline that the user set. `deadline` returns to it when a letter's is withdrawn."""
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    # The inputs of `get_case_title`.
    custom_title: Mapped[str | None] = mapped_column(EncryptedText)
    suggested_procedure_code: Mapped[str | None]
    opening_words: Mapped[str | None] = mapped_column(EncryptedText)

    # Copied from the steps by `update_progress`, so that listing cases reads one table.
    step_count: Mapped[int] = mapped_column(default=0)
    done_step_count: Mapped[int] = mapped_column(default=0)
    next_step_index: Mapped[int] = mapped_column(default=0)
    next_step_code: Mapped[str | None]
    next_step_title: Mapped[str | None] = mapped_column(EncryptedText)

    submitted_on: Mapped[date | None]
    submission_reference: Mapped[str | None] = mapped_column(EncryptedText)
    proof_attachment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL"), index=True
    )
    follow_up_on: Mapped[date | None]
    deadline_at_submission: Mapped[date | None]

    @property
    def is_deadline_met(self) -> bool:
        """A submission meets the deadline that the case had then. One that is set later is pending again."""
        return self.status is CaseStatus.SUBMITTED and self.deadline == self.deadline_at_submission
