from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import RootModel
from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pasapas.database.base import Base
from pasapas.database.column_types import EncryptedModel, EncryptedText
from pasapas.recognized_text import RecognizedPage
from pasapas.scans.results import FormResult, LetterResult

RecognizedPages = RootModel[list[RecognizedPage]]


class ScanKind(StrEnum):
    FORM = "form"
    LETTER = "letter"


class ScanStatus(StrEnum):
    """`failed` is the app's status for a scan that did not reach the server."""

    PROCESSING = "processing"
    DONE = "done"
    FAILED = "failed"


class ScanAttachment(Base):
    __tablename__ = "scan_attachments"

    scan_id: Mapped[UUID] = mapped_column(ForeignKey("scans.id", ondelete="CASCADE"), primary_key=True)
    page_index: Mapped[int] = mapped_column(primary_key=True)
    attachment_id: Mapped[UUID] = mapped_column(ForeignKey("attachments.id", ondelete="CASCADE"), index=True)


class BoxAnswer(Base):
    """The user's progress on one box. A box that was never edited has no row."""

    __tablename__ = "box_answers"

    scan_id: Mapped[UUID] = mapped_column(ForeignKey("scans.id", ondelete="CASCADE"), primary_key=True)
    box_key: Mapped[str] = mapped_column(primary_key=True)
    dossier_key: Mapped[str | None]
    value: Mapped[str | None] = mapped_column(EncryptedText)
    done: Mapped[bool]
    updated_at: Mapped[datetime]


class Scan(Base):
    """`form` or `letter` is set, according to `kind`."""

    __tablename__ = "scans"
    __table_args__ = (Index(None, "user_id", "case_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    case_id: Mapped[UUID | None] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"), index=True)
    kind: Mapped[ScanKind]
    created_at: Mapped[datetime]
    ocr_text: Mapped[str] = mapped_column(EncryptedText)
    page_sizes: Mapped[list[dict[str, int]]] = mapped_column(JSON)
    pages: Mapped[RecognizedPages] = mapped_column(EncryptedModel(RecognizedPages), deferred=True)
    """Large, and needed only to analyse the scan again: read it with `load_pages`."""
    form: Mapped[FormResult | None] = mapped_column(EncryptedModel(FormResult))
    letter: Mapped[LetterResult | None] = mapped_column(EncryptedModel(LetterResult))
    model_output_due_at: Mapped[datetime | None]
    """Set during a model call. Once it passes, the call has failed, even if the API was killed."""

    attachments: Mapped[list[ScanAttachment]] = relationship(
        order_by=ScanAttachment.page_index, lazy="selectin", cascade="all, delete-orphan"
    )
    box_answers: Mapped[list[BoxAnswer]] = relationship(lazy="selectin", cascade="all, delete-orphan")

    @property
    def deadline(self) -> date | None:
        return self.letter.deadline if self.letter else None

    @property
    def needs_model_call(self) -> bool:
        return any(result.needs_model_call for result in (self.form, self.letter) if result)

    def get_status(self, now: datetime) -> ScanStatus:
        is_waiting = self.model_output_due_at is not None and now < self.model_output_due_at
        return ScanStatus.PROCESSING if is_waiting and self.needs_model_call else ScanStatus.DONE

    def is_model_output_missing(self, now: datetime) -> bool:
        """Return whether the scan needs a model call and none is in progress."""
        return self.needs_model_call and self.get_status(now) is ScanStatus.DONE
