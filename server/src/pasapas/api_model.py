from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, ConfigDict, PlainSerializer
from pydantic.alias_generators import to_camel

Euros = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]
"""A decimal amount that is a JSON number on the wire."""


class ApiModel(BaseModel):
    """Base of every wire type: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        # Keeps response fields that have a default required in the generated client.
        json_schema_serialization_defaults_required=True,
        # A validation error may reach the log, and its input may be personal.
        hide_input_in_errors=True,
    )
