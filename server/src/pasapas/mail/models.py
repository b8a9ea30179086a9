from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from pasapas.database.base import Base
from pasapas.database.column_types import EncryptedModel
from pasapas.mail.mailer import Mail


class QueuedMail(Base):
    """A mail that is not sent yet. It refers to no user, so an SMTP outage never delays a purge."""

    __tablename__ = "queued_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    mail: Mapped[Mail] = mapped_column(EncryptedModel(Mail))
    expires_at: Mapped[datetime]
