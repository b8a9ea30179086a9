"""Builds the JSON Schema subset that every chat-completions server accepts in strict mode."""

from functools import cache

from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaValue

_PORTABLE_KEYWORDS = ("type", "enum", "description")


@cache
def build_strict_schema(output_type: type[BaseModel]) -> JsonSchemaValue:
    """Return the schema of `output_type` with references inlined, every property required and no extra property.

    Length and range constraints are left out, so the output must still be validated.
    """
    schema = output_type.model_json_schema()
    return _convert_node(schema, schema.get("$defs", {}))


def _convert_node(node: JsonSchemaValue, definitions: JsonSchemaValue) -> JsonSchemaValue:
    if "$ref" in node:
        return _convert_node(definitions[node["$ref"].removeprefix("#/$defs/")], definitions)
    if variants := node.get("anyOf") or node.get("oneOf"):
        return {"anyOf": [_convert_node(variant, definitions) for variant in variants]}

    converted = {keyword: node[keyword] for keyword in _PORTABLE_KEYWORDS if keyword in node}
    if "const" in node:
        converted["enum"] = [node["const"]]
    if "items" in node:
        converted["items"] = _convert_node(node["items"], definitions)
    if node.get("type") == "object":
        properties = {name: _convert_node(child, definitions) for name, child in node["properties"].items()}
        converted |= {"properties": properties, "required": list(properties), "additionalProperties": False}
    return converted
