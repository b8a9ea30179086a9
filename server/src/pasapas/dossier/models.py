from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pasapas.catalog.records.dossier_key import DossierGroup
from pasapas.database.base import Base
from pasapas.database.column_types import EncryptedText


class DossierEntry(Base):
    __tablename__ = "dossier_entries"
    __table_args__ = (UniqueConstraint("user_id", "key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    key: Mapped[str]
    group: Mapped[DossierGroup]
    label: Mapped[str] = mapped_column(EncryptedText)
    value: Mapped[str] = mapped_column(EncryptedText)
    sensitive: Mapped[bool] = mapped_column(default=False)
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("attachments.id", ondelete="SET NULL"), index=True)
    deleted: Mapped[bool]
    """A tombstone has no label, value or photo. It keeps an older offline edit from restoring the entry."""
    updated_at: Mapped[datetime]
