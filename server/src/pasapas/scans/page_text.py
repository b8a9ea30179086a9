"""The text of recognised pages, as it is stored and as the model receives it."""

from bisect import bisect_right
from collections.abc import Collection
from itertools import accumulate

from pasapas.assistant.redaction import redact_texts
from pasapas.errors import ApiError, ErrorCode
from pasapas.recognized_text import RecognizedPage

MIN_CHARACTER_COUNT = 20
MAX_MODEL_LINE_COUNT = 500
MAX_MODEL_CHARACTER_COUNT = 20_000
# The longest IBAN, recognised as one character a line.
_REDACTION_MARGIN_LINE_COUNT = 34


def normalize_page(page: RecognizedPage) -> RecognizedPage:
    """Return `page` with each block as one line, without NUL or repeated spaces, and with no blank block."""
    blocks = [
        block.model_copy(update={"text": text})
        for block in page.blocks
        if (text := " ".join(block.text.replace("\x00", "").split()))
    ]
    return page.model_copy(update={"blocks": blocks})


def list_lines(pages: list[RecognizedPage]) -> list[str]:
    return [block.text for page in pages for block in page.blocks]


def check_character_count(pages: list[RecognizedPage]) -> None:
    character_count = sum(map(len, list_lines(pages)))
    if character_count < MIN_CHARACTER_COUNT:
        raise ApiError(
            ErrorCode.TEXT_UNREADABLE, f"pages need at least {MIN_CHARACTER_COUNT} characters, got {character_count}"
        )


def truncate_lines(lines: list[str]) -> list[str]:
    """Return the leading lines that fit in a model request."""
    cumulative_lengths = list(accumulate(map(len, lines[:MAX_MODEL_LINE_COUNT])))
    return lines[: bisect_right(cumulative_lengths, MAX_MODEL_CHARACTER_COUNT)]


def list_model_lines(pages: list[RecognizedPage], sensitive_values: Collection[str]) -> list[str]:
    """Truncate the lines after redacting them, since a value that is cut in two would escape `call_model`."""
    lines = list_lines(pages)
    line_count = len(truncate_lines(lines))
    return redact_texts(lines[: line_count + _REDACTION_MARGIN_LINE_COUNT], sensitive_values)[:line_count]
