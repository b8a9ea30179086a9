from typing import Literal

from pasapas.api_model import ApiModel
from pasapas.assistant.strict_schema import build_strict_schema


class Box(ApiModel):
    kind: Literal["box"] = "box"


class Page(ApiModel):
    matched_boxes: list[Box] | None = None


def test_inlines_references_and_requires_every_property():
    box_schema = {
        "type": "object",
        "properties": {"kind": {"type": "string", "enum": ["box"]}},
        "required": ["kind"],
        "additionalProperties": False,
    }

    assert build_strict_schema(Page) == {
        "type": "object",
        "properties": {"matchedBoxes": {"anyOf": [{"type": "array", "items": box_schema}, {"type": "null"}]}},
        "required": ["matchedBoxes"],
        "additionalProperties": False,
    }
