"""Removes sensitive values from text that is about to leave for the model."""

import re
from collections.abc import Collection, Iterator, Sequence
from datetime import date

from pasapas.assistant.identifier_shapes import DIGITS_BY_LOOKALIKE, TEXT_BOUNDARY, Span, find_identifier_spans
from pasapas.assistant.written_dates import find_complete_dates, parse_written_date
from pasapas.text_folding import fold_text

REDACTION_PLACEHOLDER = "[redacted]"

# A shorter value is removed only as a whole word, since it also occurs inside unrelated words and numbers.
_MIN_SUBSTRING_LENGTH = 6
# Such a value identifies nobody, and removing "15" or "no" from every text would change its dates and its meaning.
_TRIVIAL_VALUE_PATTERN = re.compile(r"[a-z0-9]{0,2}|yes|oui|non")
_FRENCH_IBAN_PATTERN = re.compile(r"fr\d{12}(?P<account_number>[a-z0-9]{11})\d\d")
_PHONE_PATTERN = re.compile(r"\(?[+0](?:[ ().-]*+\d){9,}")
_NATIONAL_NUMBER_LENGTH = 9


def redact_sensitive_values(text: str, sensitive_values: Collection[str]) -> str:
    """Replace `sensitive_values`, and anything shaped like an IBAN, a tax number or a social security number.

    A value matches in any case, accents, spacing and punctuation, and a date in any notation. A long value also
    matches with lookalike characters, such as O for 0.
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
    canonical_text = compact_text.translate(DIGITS_BY_LOOKALIKE)
    compact_values = {variant for value in sensitive_values for variant in _list_compact_variants(value)}
    compact_values.update(_list_account_numbers(canonical_text))
    compact_spans: list[Span] = []
    for value in compact_values:
        if len(value) >= _MIN_SUBSTRING_LENGTH:
            compact_spans += _find_occurrences(canonical_text, value.translate(DIGITS_BY_LOOKALIKE))
        elif not _TRIVIAL_VALUE_PATTERN.fullmatch(value):
            compact_spans += _find_occurrences(compact_text, value)
    if not compact_spans:
        return
    indexes = [index for index, character in enumerate(folded_text) if character.isalnum()]
    for compact_start, compact_end in compact_spans:
        start, end = indexes[compact_start], indexes[compact_end - 1] + 1
        if compact_end - compact_start >= _MIN_SUBSTRING_LENGTH or _is_whole_word(folded_text, start, end):
            yield start, end


def _list_compact_variants(value: str) -> list[str]:
    """Return `value` without separators, and the parts of it that are enough to disclose it."""
    compact_value = _remove_separators(fold_text(value))
    national_numbers = [compact_value[-_NATIONAL_NUMBER_LENGTH:]] if _PHONE_PATTERN.fullmatch(value) else []
    return [compact_value, *national_numbers, *_list_account_numbers(compact_value)]


def _list_account_numbers(compact_text: str) -> list[str]:
    """A RIB prints a French IBAN's account number on its own, beside the codes that complete it."""
    return [match["account_number"] for match in _FRENCH_IBAN_PATTERN.finditer(compact_text)]


def _find_occurrences(text: str, value: str) -> Iterator[Span]:
    offset = text.find(value)
    while offset >= 0:
        yield offset, offset + len(value)
        offset = text.find(value, offset + 1)


def _find_date_spans(folded_text: str, sensitive_values: Collection[str]) -> list[Span]:
    sensitive_dates = {_remove_century(value) for value in map(parse_written_date, sensitive_values) if value}
    matches = find_complete_dates(folded_text) if sensitive_dates else []
    return [match.span for match in matches if _remove_century(match.value) in sensitive_dates]


def _remove_century(value: date) -> tuple[int, int, int]:
    """The century of a date such as "03/05/90" is unknown."""
    return value.year % 100, value.month, value.day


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
