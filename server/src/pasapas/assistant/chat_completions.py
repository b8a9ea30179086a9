"""A client for any server that speaks the OpenAI-compatible chat-completions protocol."""

from collections.abc import Mapping
from dataclasses import asdict

import httpx
from pydantic import BaseModel, Field, JsonValue, ValidationError

from pasapas.assistant.model import AssistantUnavailableError, ModelRequest

# httpx's default of 100 connections would queue concurrent calls behind a slow model.
_CONNECTION_LIMITS = httpx.Limits(max_connections=500, max_keepalive_connections=20)
# httpx has no total timeout; `call_model` applies it.
_TIMEOUT = httpx.Timeout(None, connect=5)


class _ContentChunk(BaseModel):
    type: str
    text: str = ""


class _Message(BaseModel):
    content: str | list[_ContentChunk] | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ChatCompletionsModel:
    """`extra_body` holds the fields that differ between providers, such as `store` or `max_tokens`."""

    def __init__(
        self,
        base_url: str,
        model_name: str,
        api_key: str | None = None,
        extra_body: Mapping[str, JsonValue] | None = None,
    ) -> None:
        headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._client = httpx.AsyncClient(
            base_url=base_url, headers=headers, limits=_CONNECTION_LIMITS, timeout=_TIMEOUT
        )
        self._model_name = model_name
        self._extra_body = extra_body or {}

    async def generate_output(self, request: ModelRequest) -> str:
        body: dict[str, object] = {
            **self._extra_body,
            "model": self._model_name,
            "messages": [asdict(message) for message in request.messages],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": request.schema_name, "strict": True, "schema": request.schema},
            },
        }
        try:
            response = await self._client.post("chat/completions", json=body)
        except httpx.HTTPError as error:
            raise AssistantUnavailableError(f"model request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise AssistantUnavailableError(f"model server answered with status {response.status_code}")
        return _read_content(response.content)


def _read_content(response_body: bytes) -> str:
    try:
        choice = _Completion.model_validate_json(response_body).choices[0]
    except ValidationError:
        # The validation error quotes the body, which may hold personal data.
        raise AssistantUnavailableError("model response is not a chat completion") from None
    if choice.message.refusal:
        raise AssistantUnavailableError("model refused the request")
    if choice.finish_reason != "stop":
        raise AssistantUnavailableError(f"finish_reason must be 'stop', got {choice.finish_reason!r}")

    content = choice.message.content or ""
    text = content if isinstance(content, str) else "".join(chunk.text for chunk in content if chunk.type == "text")
    if not text.strip():
        raise AssistantUnavailableError("model response has no content")
    return text
