import json
import re

from pydantic import ValidationError

from pasapas.assistant.model import AssistantUnavailableError
from pasapas.assistant.output import ConversationOutput

_TEXT_PROPERTY_PATTERN = re.compile(r'"text"\s*:\s*("(?:[^"\\]|\\["\\/bfnrt]|\\u[0-9a-fA-F]{4})*")\s*(?:[,}]|$)')
_JSON_SYNTAX_PATTERN = re.compile(r'[{}]|```|"\s*:|^\s*(?:\[|null\s*$)')


def extract_json_object(raw_output: str) -> str:
    """Drop the code fence or the prose that some models put around the object."""
    return raw_output[raw_output.find("{") : raw_output.rfind("}") + 1]


def parse_output(raw_output: str) -> ConversationOutput:
    """Parse `raw_output`. If it is malformed, keep only its text; if it has none, raise `AssistantUnavailableError`."""
    try:
        return ConversationOutput.model_validate_json(extract_json_object(raw_output))
    except ValidationError:
        text = _recover_text(raw_output)
    # Raised outside the handler, because the validation error quotes personal data.
    if text is None:
        raise AssistantUnavailableError("model output is malformed and has no complete text")
    return ConversationOutput(text=text)


def _recover_text(raw_output: str) -> str | None:
    """A truncated string is not recovered: it may end in the middle of an amount or a date."""
    if text_property := _TEXT_PROPERTY_PATTERN.search(raw_output):
        return str(json.loads(text_property[1], strict=False))
    return None if _JSON_SYNTAX_PATTERN.search(raw_output) else raw_output
