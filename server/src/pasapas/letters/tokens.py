"""Splits pages into words in reading order, and marks where cells, rows and sentences start."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import IntEnum

from pasapas.letters.cues import load_cues
from pasapas.letters.normalization import normalize_word
from pasapas.letters.reading_order import MIN_PROSE_LINE_LENGTH, Row, group_into_rows
from pasapas.recognized_text import RecognizedBlock, RecognizedPage

MAX_CHARACTERS_PER_PAGE = 20_000
"""More than a page of small print holds. The rest is not read, which bounds the running time."""
PARAGRAPH_PITCH_IN_LINE_HEIGHTS = 2.2
BULLETS = "-–—•*·▪>"

_CUES = load_cues("layout")
_CELL_SEPARATOR_PATTERN = re.compile(r"\s{2,}|[\t|│]|[._…]{3,}|(?: \.){3,}")


class Boundary(IntEnum):
    WORD = 0
    CELL = 1
    ROW = 2
    PARAGRAPH = 3


@dataclass(frozen=True, slots=True)
class Token:
    printed: str
    normalized: str
    boundary: Boundary
    """The largest unit that starts at this token."""
    page_index: int
    block: RecognizedBlock


def tokenize_page(page: RecognizedPage, page_index: int) -> Iterator[Token]:
    character_count = 0
    for row in group_into_rows(page):
        for token in _tokenize_row(row, page_index):
            character_count += len(token.normalized) + 1
            if character_count > MAX_CHARACTERS_PER_PAGE:
                return
            yield token


def is_hyphenated(previous: Token, token: Token) -> bool:
    """Return whether a line break splits one word into `previous` and `token`."""
    ends_with_hyphen = previous.normalized.endswith("-") and previous.normalized[-2:-1].isalpha()
    return token.boundary >= Boundary.ROW and ends_with_hyphen


def starts_sentence(previous: Token, token: Token) -> bool:
    initial = token.printed[0]
    if previous.printed[-1] in ".!?" and not _is_abbreviation(previous):
        return token.boundary >= Boundary.ROW or not initial.islower()
    if token.boundary < Boundary.ROW or is_hyphenated(previous, token):
        return False
    if initial in BULLETS or _is_salutation(previous.block.text):
        return True
    if previous.printed[-1] in ":'’" or _CUES["connector"].pattern.fullmatch(previous.normalized):
        return False
    if _is_wrapped_prose(previous.block.text, token.block.text):
        return False
    is_capitalized_word = initial.isupper() and token.normalized[:1].isalpha()
    return token.boundary == Boundary.PARAGRAPH or (is_capitalized_word and previous.printed[-1] != ",")


def _is_wrapped_prose(previous_line: str, line: str) -> bool:
    if len(previous_line) < MIN_PROSE_LINE_LENGTH or _CELL_SEPARATOR_PATTERN.search(previous_line):
        return False
    if previous_line.isupper() and line.isupper():
        return not _CUES["dateline_start"].is_prefix_of(normalize_word(line[:MIN_PROSE_LINE_LENGTH]))
    return line.lstrip()[:1].islower()


def _is_salutation(line: str) -> bool:
    is_short_clause = len(line) < MIN_PROSE_LINE_LENGTH and line.rstrip().endswith(",")
    return is_short_clause and _CUES["salutation"].is_prefix_of(normalize_word(line))


def _is_abbreviation(token: Token) -> bool:
    return _CUES["abbreviation"].pattern.fullmatch(token.normalized[:-1]) is not None


def _tokenize_row(row: Row, page_index: int) -> Iterator[Token]:
    boundary = Boundary.PARAGRAPH if row.starts_paragraph else Boundary.ROW
    for block in row.blocks:
        for cell in _CELL_SEPARATOR_PATTERN.split(block.text):
            for word in cell.split():
                yield Token(word, normalize_word(word), boundary, page_index, block)
                boundary = Boundary.WORD
            boundary = max(boundary, Boundary.CELL)
