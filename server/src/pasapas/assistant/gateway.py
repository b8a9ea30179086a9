"""The only exit to the model."""

import asyncio
from collections.abc import Collection, Iterator
from dataclasses import dataclass

from pydantic import BaseModel
from pydantic_core import to_json

from pasapas.assistant.model import AssistantModel, AssistantUnavailableError, ModelMessage, ModelRequest
from pasapas.assistant.redaction import redact_texts
from pasapas.assistant.strict_schema import build_strict_schema
from pasapas.settings import Settings

DEFAULT_TIMEOUT_SECONDS: float = Settings.model_fields["assistant_timeout_seconds"].default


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
    model: AssistantModel, prompt: Prompt, sensitive_values: Collection[str], timeout_seconds: float
) -> str:
    """Redact `prompt`, send it and return the raw output. `timeout_seconds` covers the whole call."""
    # Strings are redacted before serialisation, so that property names, ids and JSON syntax stay intact.
    user_data = prompt.user_data.model_dump()
    redacted_texts = iter(redact_texts(_list_strings(user_data), sensitive_values))
    content = to_json({"reference": prompt.reference, "userData": _replace_strings(user_data, redacted_texts)}).decode()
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


def _list_strings(node: object) -> list[str]:
    match node:
        case str():
            return [node]
        case dict():
            return _list_strings(list(node.values()))
        case list() | tuple() | set() | frozenset():
            return [text for child in node for text in _list_strings(child)]
        case _:
            return []


def _replace_strings(node: object, replacements: Iterator[str]) -> object:
    """Rebuild `node`, taking its strings from `replacements` in the order of `_list_strings`."""
    match node:
        case str():
            return next(replacements)
        case dict():
            return {name: _replace_strings(child, replacements) for name, child in node.items()}
        case list() | tuple() | set() | frozenset():
            return [_replace_strings(child, replacements) for child in node]
        case _:
            return node
