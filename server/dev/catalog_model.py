"""A stand-in for the language model. It sees only the request that a real model would get."""

from collections.abc import Callable

from pydantic import BaseModel

from dev.catalog_model_conversation import compose_conversation_output
from dev.scan_model_form import compose_form_output
from dev.scan_model_letter import compose_letter_output
from pasapas.assistant.model import AssistantUnavailableError, ModelRequest
from pasapas.assistant.prompt import CONVERSATION_SCHEMA_NAME
from pasapas.scans.form_explanation import FORM_SCHEMA_NAME
from pasapas.scans.letter_prompt import LETTER_SCHEMA_NAME

Composer = Callable[[str], BaseModel]
"""Builds the output from the request's JSON input, `{"reference": ..., "userData": ...}`."""

COMPOSERS_BY_SCHEMA_NAME: dict[str, Composer] = {
    CONVERSATION_SCHEMA_NAME: compose_conversation_output,
    FORM_SCHEMA_NAME: compose_form_output,
    LETTER_SCHEMA_NAME: compose_letter_output,
}


class CatalogModel:
    async def generate_output(self, request: ModelRequest) -> str:
        compose_output = COMPOSERS_BY_SCHEMA_NAME.get(request.schema_name)
        if compose_output is None:
            raise AssistantUnavailableError(f"no composer for schema_name={request.schema_name!r}")
        return compose_output(request.messages[-1].content).model_dump_json()
