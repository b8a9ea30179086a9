"""The real services. A missing setting raises an error that names it, so the process does not start."""

from pydantic import Field, JsonValue, SecretStr

from pasapas.assistant.chat_completions import ChatCompletionsModel
from pasapas.auth.google import GoogleTokenVerifier
from pasapas.mail.smtp import SmtpMailer, SmtpSettings
from pasapas.services import Services
from pasapas.settings import EnvironmentSettings


class GoogleSettings(EnvironmentSettings):
    google_client_ids: list[str] = Field(min_length=1)


class AssistantSettings(EnvironmentSettings):
    assistant_base_url: str
    assistant_model: str
    assistant_api_key: SecretStr = SecretStr("")
    assistant_extra_body: dict[str, JsonValue] = {}


def create_assistant_model() -> ChatCompletionsModel:
    settings = AssistantSettings()
    return ChatCompletionsModel(
        base_url=settings.assistant_base_url,
        model_name=settings.assistant_model,
        api_key=settings.assistant_api_key.get_secret_value(),
        extra_body=settings.assistant_extra_body,
    )


def create_services() -> Services:
    return Services(
        token_verifier=GoogleTokenVerifier(GoogleSettings().google_client_ids),
        assistant_model=create_assistant_model(),
        mailer=SmtpMailer(SmtpSettings()),
    )
