"""The interface between the assistant and a language model."""

from dataclasses import dataclass
from typing import Literal, Protocol

from pydantic import JsonValue


class AssistantUnavailableError(Exception):
    """The model timed out, refused or could not be reached. The message holds no personal data."""


@dataclass(frozen=True)
class ModelMessage:
    role: Literal["system", "user"]
    content: str


@dataclass(frozen=True)
class ModelRequest:
    messages: list[ModelMessage]
    schema_name: str
    schema: JsonValue
    """The JSON Schema that the output is asked to follow."""


class AssistantModel(Protocol):
    async def generate_output(self, request: ModelRequest) -> str:
        """Return the model's raw, untrusted output, or raise `AssistantUnavailableError`."""
        ...
