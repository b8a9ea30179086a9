"""Removes sensitive values from text that is about to leave for the model."""

from collections.abc import Collection, Iterator, Sequence

from pasapas.assistant.identifier_shapes import TEXT_BOUNDARY, Span, find_identifier_spans
from pasapas.assistant.written_dates import find_complete_dates, parse_written_date
from pasapas.text_folding import fold_text

REDACTION_PLACEHOLDER = "[redacted]"

# A shorter value is removed only as a whole word, since it also occurs inside unrelated words and numbers.
_MIN_SUBSTRING_LENGTH = 6


def redact_sensitive_values(text: str, sensitive_values: Collection[str]) -> str:
    """Replace `sensitive_values`, and anything shaped like an IBAN, a tax number or a social security number.

    A value matches in any case, accents, spacing and punctuation, and a date in any notation.
    """
    folded_characters = {character: fold_text(character) for character in set(text)}
    folded_text = text.translate(str.maketrans(folded_characters))
    spans = [
        *find_identifier_spans(folded_text),
        *_find_value_spans(folded_text, sensitive_values),
        *_find_date_spans(folded_text, sensitive_values),
    ]
    if not spans:
        return text
    # Folding can change a character's length, so each folded character keeps its index in `text`.
    text_indexes = [index for index, character in enumerate(text) for _ in folded_characters[character]]
    return _replace_spans(text, [(text_indexes[start], text_indexes[end - 1] + 1) for start, end in spans])


def redact_texts(texts: Sequence[str], sensitive_values: Collection[str]) -> list[str]:
    """Redact `texts` as one document, since text recognition can split a value over consecutive lines."""
    document = TEXT_BOUNDARY.join(text.replace(TEXT_BOUNDARY, "") for text in texts)
    return redact_sensitive_values(document, sensitive_values).split(TEXT_BOUNDARY)


def _find_value_spans(folded_text: str, sensitive_values: Collection[str]) -> Iterator[Span]:
    compact_text = _remove_separators(folded_text)
    compact_values = (_remove_separators(fold_text(value)) for value in sensitive_values)
    found_values = [value for value in compact_values if value and value in compact_text]
    if not found_values:
        return
    indexes = [index for index, character in enumerate(folded_text) if character.isalnum()]
    for compact_value in found_values:
        offset = compact_text.find(compact_value)
        while offset >= 0:
            start, end = indexes[offset], indexes[offset + len(compact_value) - 1] + 1
            if len(compact_value) >= _MIN_SUBSTRING_LENGTH or _is_whole_word(folded_text, start, end):
                yield start, end
            offset = compact_text.find(compact_value, offset + 1)


def _find_date_spans(folded_text: str, sensitive_values: Collection[str]) -> list[Span]:
    sensitive_dates = {parse_written_date(value) for value in sensitive_values} - {None}
    matches = find_complete_dates(folded_text) if sensitive_dates else []
    return [match.span for match in matches if match.value in sensitive_dates]


def _remove_separators(text: str) -> str:
    return "".join(filter(str.isalnum, text))


def _is_whole_word(text: str, start: int, end: int) -> bool:
    """A change between letters and digits also ends a word, as in "75011paris"."""
    edges = [text[index - 1 : index + 1] for index in (start, end) if 0 < index < len(text)]
    # Scripts written without spaces have no word boundary to test.
    return not any(edge.isascii() and (edge.isalpha() or edge.isdigit()) for edge in edges)


def _replace_spans(text: str, spans: list[Span]) -> str:
    parts = []
    position = 0
    for start, end in sorted(spans):
        if start >= position:
            parts += [text[position:start], REDACTION_PLACEHOLDER]
        boundary_count = text.count(TEXT_BOUNDARY, max(start, position), end)
        parts += [TEXT_BOUNDARY, REDACTION_PLACEHOLDER] * boundary_count
        position = max(position, end)
    return "".join(parts) + text[position:]
