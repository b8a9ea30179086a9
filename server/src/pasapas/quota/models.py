from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pasapas.database.base import Base


class ModelUsage(Base):
    """The number of model calls on the last Paris day on which a user made any."""

    __tablename__ = "model_usages"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    day: Mapped[date]
    call_count: Mapped[int]
