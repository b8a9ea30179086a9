from typing import Protocol

from pasapas.api_model import ApiModel


class Mail(ApiModel):
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail was not accepted. The message holds no address."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Send `mail` as plain text, or raise `MailDeliveryError`."""
        ...
