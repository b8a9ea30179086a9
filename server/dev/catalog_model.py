"""A stand-in for the language model. It sees only the request that a real model would get."""

from collections.abc import Callable

from pydantic import BaseModel

from pasapas.assistant.model import AssistantUnavailableError, ModelRequest

Composer = Callable[[str], BaseModel]
"""Builds the output from the request's JSON input, `{"reference": ..., "userData": ...}`."""

COMPOSERS_BY_SCHEMA_NAME: dict[str, Composer] = {}


class CatalogModel:
    async def generate_output(self, request: ModelRequest) -> str:
        compose_output = COMPOSERS_BY_SCHEMA_NAME.get(request.schema_name)
        if compose_output is None:
            raise AssistantUnavailableError(f"no composer for schema_name={request.schema_name!r}")
        return compose_output(request.messages[-1].content).model_dump_json()
