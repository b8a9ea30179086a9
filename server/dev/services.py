"""Stand-ins for the services that a developer's machine lacks."""

import logging
import re

from dev.catalog_model import CatalogModel
from dev.sample_data import create_sample_user
from dev.settings import DevSettings
from pasapas.auth.token_verifier import Identity
from pasapas.errors import ApiError, ErrorCode
from pasapas.mail.mailer import Mail
from pasapas.production import create_assistant_model
from pasapas.services import Services
from pasapas.settings import Settings

logger = logging.getLogger(__name__)

_TOKEN_PATTERN = re.compile(r"dev:(?P<email>[\w.+-]{1,100}@[\w.-]{1,100})")


class DevTokenVerifier:
    """Accepts `dev:<email>`. An address that starts with `sample` gets sample data at its first sign-in."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def verify_id_token(self, id_token: str) -> Identity:
        match = _TOKEN_PATTERN.fullmatch(id_token)
        if match is None:
            raise ApiError(ErrorCode.INVALID_ID_TOKEN, "idToken must be dev:<email>")
        identity = Identity(subject=id_token, email=match["email"], email_verified=True)
        if identity.email.startswith("sample"):
            await create_sample_user(self._settings, identity)
        return identity


class LoggingMailer:
    async def send_mail(self, mail: Mail) -> None:
        logger.warning("Mail to %s: %s\n%s", mail.recipient, mail.subject, mail.body)


def create_dev_services(settings: DevSettings) -> Services:
    return Services(
        token_verifier=DevTokenVerifier(settings),
        assistant_model=create_assistant_model() if settings.assistant_base_url else CatalogModel(),
        mailer=LoggingMailer(),
    )
