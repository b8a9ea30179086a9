from typing import Literal

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, SecretStr

from pasapas.mail.mailer import Mail, MailDeliveryError
from pasapas.settings import EnvironmentSettings

SENDER_NAME = "Pas à Pas"
SMTP_TIMEOUT_SECONDS = 10


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.smtp_sender,
                MAIL_FROM_NAME=SENDER_NAME,
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_mail(self, mail: Mail) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", mail.recipient)], subject=mail.subject, body=mail.body, subtype=MessageType.plain
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException) as error:
            # An SMTP reply may quote the recipient.
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None
