import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.mail.mailer import Mail, MailDeliveryError, Mailer
from pasapas.mail.models import QueuedMail

logger = logging.getLogger(__name__)

# An undeliverable mail must not keep a deleted user's address beyond the 30 days that we promise.
DELIVERY_PERIOD = timedelta(days=7)


def queue_mail(session: AsyncSession, mail: Mail, now: datetime) -> None:
    session.add(QueuedMail(mail=mail, expires_at=now + DELIVERY_PERIOD))


async def send_queued_mail(session: AsyncSession, mailer: Mailer, now: datetime) -> None:
    """Send each queued mail. One that fails stays queued for the next run."""
    await session.execute(delete(QueuedMail).where(QueuedMail.expires_at <= now))
    await session.commit()
    for mail_id in (await session.scalars(select(QueuedMail.id))).all():
        # The lock keeps a concurrent run from sending the same mail.
        queued_mail = await session.get(QueuedMail, mail_id, with_for_update={"skip_locked": True})
        if queued_mail is None:
            continue
        try:
            await mailer.send_mail(queued_mail.mail)
            await session.delete(queued_mail)
        except MailDeliveryError as error:
            logger.warning("mail %s stays queued: %s", mail_id, error)
        await session.commit()
