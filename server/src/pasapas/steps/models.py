"""A case's steps and their field answers.

Text that the catalog defines is served from it, in the user's current language. The stored copy serves records
that the model wrote, and those that a later catalog no longer has.
"""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, exists
from sqlalchemy.orm import Mapped, column_property, mapped_column

from pasapas.catalog.records.dossier_key import ValueType
from pasapas.database.base import Base
from pasapas.database.column_types import EncryptedText
from pasapas.dossier.models import DossierEntry


class Step(Base):
    __tablename__ = "steps"
    __table_args__ = (UniqueConstraint("case_id", "code"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"))
    code: Mapped[str | None]
    index: Mapped[int]
    title: Mapped[str] = mapped_column(EncryptedText)
    detail: Mapped[str] = mapped_column(EncryptedText)
    done: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]


class FieldAnswer(Base):
    __tablename__ = "field_answers"
    __table_args__ = (UniqueConstraint("case_id", "field_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"))
    step_id: Mapped[UUID] = mapped_column(ForeignKey("steps.id", ondelete="CASCADE"), index=True)
    field_id: Mapped[str | None]
    index: Mapped[int]
    """Position among all the answers of the case."""
    official_label: Mapped[str] = mapped_column(EncryptedText)
    box_code: Mapped[str | None] = mapped_column(EncryptedText)
    meaning: Mapped[str] = mapped_column(EncryptedText)
    value_type: Mapped[ValueType]
    dossier_key: Mapped[str | None] = mapped_column()
    value: Mapped[str | None] = mapped_column(EncryptedText)
    confirmed: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]

    has_sensitive_dossier_entry: Mapped[bool] = column_property(
        exists()
        .where(DossierEntry.user_id == user_id, DossierEntry.key == dossier_key, DossierEntry.sensitive)
        .correlate_except(DossierEntry),
        expire_on_flush=False,
    )
