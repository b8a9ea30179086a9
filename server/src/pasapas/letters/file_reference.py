"""Finds the reference that the sender asks the reader to quote."""

import re
from bisect import bisect_left

from pasapas.letters.cues import load_cues
from pasapas.letters.letter_text import LetterText
from pasapas.letters.tokens import Boundary

MAX_TOKEN_COUNT = 8

_CUES = load_cues("file_reference")
_FILLER_PATTERN = re.compile(r"[:.]|n[°o]?\.?:?|numero")
_PART_PATTERN = re.compile(r"[A-Z\d/][A-Za-z\d/._-]{0,39}")
_REFERENCE_PATTERN = re.compile(r"(?!\d\d?[/.]\d\d[/.]\d{4}$)(?=.*\d).{4,40}")
# Digit counts of the CAF (7), foreigner (9, 10), tax (13) and social security (13, 15) numbers, or an IBAN.
_PERSONAL_NUMBER_PATTERN = re.compile(
    r"(?<!\d)(?:\d{7}|\d{9,10}|\d{13}|\d{15}|\d{5}2[AB]\d{6,8})(?!\d)|^[A-Z]{2}\d{2}\w{11}"
)


def find_file_reference(letter: LetterText) -> str | None:
    """Return the letter's own reference. Under a generic label, a value shaped like a personal number is skipped."""
    for cue_name in ("document_label", "generic_label"):
        for span in letter.find_spans(_CUES[cue_name].pattern):
            value = _read_value(letter, span.end)
            if _REFERENCE_PATTERN.fullmatch(value) and not (cue_name == "generic_label" and _is_personal_number(value)):
                return value
    return None


def _is_personal_number(value: str) -> bool:
    # Hyphens separate the parts of a file reference, but can also group the digits of a long personal number.
    digit_count = sum(character.isdigit() for character in value)
    spellings = (value, re.sub(r"[ .]", "", value))
    return digit_count in (13, 15) or any(_PERSONAL_NUMBER_PATTERN.search(spelling) for spelling in spellings)


def _read_value(letter: LetterText, offset: int) -> str:
    first_index = bisect_left(letter.token_starts, offset)
    parts: list[str] = []
    for token in letter.tokens[first_index : first_index + MAX_TOKEN_COUNT]:
        if not parts and _FILLER_PATTERN.fullmatch(token.normalized):
            continue
        part = token.printed.rstrip(".,;)")
        is_word = part.isalpha() and not part.isupper()
        if (parts and token.boundary > Boundary.WORD) or is_word or not _PART_PATTERN.fullmatch(part):
            break
        parts.append(part)
        if part != token.printed:
            break
    return " ".join(parts).rstrip(" /")
