"""A letter as one normalised string, with the offsets of its sentences, rows and table cells."""

import re
from bisect import bisect_left, bisect_right
from dataclasses import dataclass
from itertools import islice, pairwise

from pasapas.letters.cues import load_cues
from pasapas.letters.tokens import Boundary, is_hyphenated, starts_sentence, tokenize_page
from pasapas.recognized_text import RecognizedPage

MAX_CONTEXT_LENGTH = 320
MAX_HEADER_LENGTH = 700
MAX_TABLE_ROW_COUNT = 14
MAX_MENTION_COUNT = 300
"""The number of dates, periods or amounts that are read from one letter."""

_CUES = load_cues("layout")


@dataclass(frozen=True, slots=True)
class Span:
    """A part of `LetterText.text`, with the rest of its sentence."""

    start: int
    end: int
    before: str
    """In a table, the column heading is inserted at the start of the cell."""
    after: str
    sentence: str
    lead_in: str
    """The text that precedes the sentence."""
    follow_up: str
    """The text that follows the sentence."""


class LetterText:
    def __init__(self, pages: list[RecognizedPage]) -> None:
        self.tokens = [token for index, page in enumerate(pages) for token in tokenize_page(page, index)]
        self.token_starts = [0]
        self.sentence_starts = [0]
        self.row_starts = [0]
        self.cell_starts = [0]
        words = []
        for previous, token in pairwise(self.tokens):
            words.append(previous.normalized[:-1] if is_hyphenated(previous, token) else f"{previous.normalized} ")
            offset = self.token_starts[-1] + len(words[-1])
            self.token_starts.append(offset)
            if starts_sentence(previous, token):
                self.sentence_starts.append(offset)
            if token.boundary >= Boundary.ROW:
                self.row_starts.append(offset)
            if token.boundary >= Boundary.CELL:
                self.cell_starts.append(offset)
        self.text = "".join(words + [token.normalized for token in self.tokens[-1:]])
        self.body_start = self._find_body_start()
        self.body_end = self._find_body_end()

    def get_bounds(self, unit_starts: list[int], offset: int) -> tuple[int, int]:
        """Return the start and end of the sentence, row or cell that contains `offset`."""
        index = bisect_right(unit_starts, offset)
        return unit_starts[index - 1], unit_starts[index] if index < len(unit_starts) else len(self.text)

    def get_span(self, start: int, end: int) -> Span:
        sentence_start = max(self.get_bounds(self.sentence_starts, start)[0], start - MAX_CONTEXT_LENGTH)
        sentence_end = min(self.get_bounds(self.sentence_starts, end - 1)[1], end + MAX_CONTEXT_LENGTH)
        cell_start = max(self.get_bounds(self.cell_starts, start)[0], sentence_start)
        heading = self._find_column_heading(start)[:MAX_CONTEXT_LENGTH]
        label = "" if heading else self._find_stacked_label(start) or self._find_date_heading(start)
        return Span(
            start=start,
            end=end,
            before=self.text[sentence_start:cell_start] + heading + self.text[cell_start:start] + label,
            after=self.text[end:sentence_end],
            sentence=self.text[sentence_start:sentence_end],
            lead_in=self.text[max(0, sentence_start - MAX_CONTEXT_LENGTH) : sentence_start],
            follow_up=self.text[sentence_end : sentence_end + MAX_CONTEXT_LENGTH // 2],
        )

    def find_spans(self, pattern: re.Pattern[str]) -> list[Span]:
        return [self.get_span(*match.span()) for match in islice(pattern.finditer(self.text), MAX_MENTION_COUNT)]

    def _find_body_start(self) -> int:
        for row_start, row_end in pairwise(self.row_starts):
            if _CUES["salutation"].is_prefix_of(self.text[row_start:row_end].rstrip()):
                return row_start
        first_statement = _CUES["first_statement"].pattern.search(self.text, 0, MAX_HEADER_LENGTH)
        if first_statement:
            return self.get_bounds(self.row_starts, first_statement.start())[0]
        return min(MAX_HEADER_LENGTH, len(self.text) // 2)

    def _find_body_end(self) -> int:
        """Return the offset of the closing formula, or else of the signature."""
        if closing := _CUES["closing"].pattern.search(self.text, self.body_start):
            return closing.start()
        for row_start, row_end in pairwise([*self.row_starts, len(self.text)]):
            follows_sentence = row_start > self.body_start and self.text.endswith(". ", 0, row_start)
            is_whole_sentence = self.get_bounds(self.sentence_starts, row_start)[1] == row_end
            if (
                follows_sentence
                and is_whole_sentence
                and _CUES["signature"].pattern.fullmatch(self.text[row_start:row_end].strip(" ,."))
            ):
                return row_start
        return len(self.text)

    def _list_cells(self, row_start: int) -> list[str]:
        _, row_end = self.get_bounds(self.row_starts, row_start)
        starts = self.cell_starts[bisect_left(self.cell_starts, row_start) : bisect_left(self.cell_starts, row_end)]
        return [self.text[start:end] for start, end in pairwise([*starts, row_end])]

    def _find_column_heading(self, offset: int) -> str:
        row_index = bisect_right(self.row_starts, offset) - 1
        row_start = self.row_starts[row_index]
        cells = self._list_cells(row_start)
        is_label_and_value = len(cells) == 2 and not any(character.isdigit() for character in cells[0])
        if len(cells) < 2 or is_label_and_value:
            return ""
        column_index = bisect_right(self.cell_starts, offset) - 1 - bisect_left(self.cell_starts, row_start)
        for upper_row_start in reversed(self.row_starts[max(0, row_index - MAX_TABLE_ROW_COUNT) : row_index]):
            upper_cells = self._list_cells(upper_row_start)
            if len(upper_cells) != len(cells):
                break
            if not any(_CUES["table_value"].occurs_in(cell) for cell in upper_cells):
                return upper_cells[column_index]
        return ""

    def _find_stacked_label(self, offset: int) -> str:
        """Return a value's label where n rows of labels precede n rows of values."""
        row_index = bisect_right(self.row_starts, offset) - 1
        if not self._is_value_row(row_index):
            return ""
        first_index, end_index = row_index, row_index + 1
        while self._is_value_row(first_index - 1) and end_index - first_index < MAX_TABLE_ROW_COUNT:
            first_index -= 1
        while self._is_value_row(end_index) and end_index - first_index < MAX_TABLE_ROW_COUNT:
            end_index += 1
        row_count = end_index - first_index
        labels = [self._get_row(index - row_count) for index in range(first_index, end_index)]
        is_table = row_count > 1 and all(_CUES["stacked_label"].pattern.fullmatch(label) for label in labels)
        return f"{labels[row_index - first_index]} " if is_table else ""

    def _is_value_row(self, row_index: int) -> bool:
        return _CUES["stacked_value"].pattern.fullmatch(self._get_row(row_index)) is not None

    def _get_row(self, row_index: int) -> str:
        if not 0 <= row_index < len(self.row_starts):
            return ""
        return self.text[slice(*self.get_bounds(self.row_starts, self.row_starts[row_index]))].strip(" :")

    def _find_date_heading(self, offset: int) -> str:
        """Return a date's heading in a table without column gaps: the nth date has the nth date heading."""
        date_pattern = _CUES["table_date"].pattern
        if not date_pattern.match(self.text, offset):
            return ""
        row_start, row_end = self.get_bounds(self.row_starts, offset)
        date_count = len(date_pattern.findall(self.text, row_start, row_end))
        if date_count == 1 and _CUES["inline_label"].occurs_in(self.text[row_start:offset]):
            return ""
        date_index = len(date_pattern.findall(self.text, row_start, offset))
        row_index = bisect_left(self.row_starts, row_start)
        upper_starts = self.row_starts[max(0, row_index - MAX_TABLE_ROW_COUNT) : row_index + 1]
        for upper_row in reversed([self.text[start:end] for start, end in pairwise(upper_starts)]):
            upper_date_count = len(date_pattern.findall(upper_row))
            if upper_date_count != date_count:
                headings = [match[0] for match in _CUES["date_heading"].pattern.finditer(upper_row)]
                is_heading_row = not _CUES["not_a_heading"].occurs_in(upper_row)
                return f"{headings[date_index]} " if is_heading_row and len(headings) == date_count else ""
        return ""
