"""The only exit to the model."""

import asyncio
from collections.abc import Collection
from dataclasses import dataclass

from pydantic import BaseModel
from pydantic_core import to_json

from pasapas.assistant.model import AssistantModel, AssistantUnavailableError, ModelMessage, ModelRequest
from pasapas.assistant.redaction import redact_sensitive_values
from pasapas.assistant.strict_schema import build_strict_schema

DEFAULT_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Prompt:
    """The model receives `instructions`, then the JSON object `{"reference": ..., "userData": ...}`."""

    schema_name: str
    output_type: type[BaseModel]
    instructions: str
    """Fixed text, with nothing interpolated from a user."""
    reference: BaseModel
    """Catalog records only. Redacting public text would damage it and reveal the value by its gaps."""
    user_data: BaseModel
    """Everything that a user typed, stored or scanned. Every string value in it is redacted."""


async def call_model(
    model: AssistantModel,
    prompt: Prompt,
    sensitive_values: Collection[str],
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
) -> str:
    """Redact `prompt`, send it and return the raw output. `timeout_seconds` covers the whole call."""
    user_data = _redact_strings(prompt.user_data.model_dump(), sensitive_values)
    content = to_json({"reference": prompt.reference, "userData": user_data}).decode()
    request = ModelRequest(
        messages=[ModelMessage("system", prompt.instructions), ModelMessage("user", content)],
        schema_name=prompt.schema_name,
        schema=build_strict_schema(prompt.output_type),
    )
    try:
        async with asyncio.timeout(timeout_seconds):
            return await model.generate_output(request)
    except TimeoutError as error:
        raise AssistantUnavailableError(f"model call exceeded timeout_seconds={timeout_seconds}") from error


def _redact_strings(node: object, sensitive_values: Collection[str]) -> object:
    """Redact before serialisation, so that property names, ids and JSON syntax stay intact."""
    match node:
        case str():
            return redact_sensitive_values(node, sensitive_values)
        case dict():
            return {name: _redact_strings(child, sensitive_values) for name, child in node.items()}
        case list() | tuple() | set() | frozenset():
            return [_redact_strings(child, sensitive_values) for child in node]
        case _:
            return node
