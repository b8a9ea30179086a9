from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from pasapas.assistant.model import AssistantModel
from pasapas.auth.token_verifier import TokenVerifier
from pasapas.clock import get_system_time
from pasapas.mail.mailer import Mailer


@dataclass(frozen=True)
class Services:
    """Everything outside our own infrastructure. An entry point passes the real ones or stand-ins."""

    token_verifier: TokenVerifier
    assistant_model: AssistantModel
    mailer: Mailer
    get_current_time: Callable[[], datetime] = get_system_time
