"""Reads the text layer of a PDF page. Coordinates are PDF points from the top left."""

import re
from typing import NamedTuple

import numpy as np
import pypdfium2

from pasapas.forms.geometry import Box, get_bounding_box

# A run of dots or underscores is a line to write on, and no part of the word that it touches.
_WORD_PATTERN = re.compile(r"(?:[^\s._…|\ufffe]|\.(?=\w))+")


class PdfWord(NamedTuple):
    text: str
    character_boxes: list[Box]

    @property
    def box(self) -> Box:
        return get_bounding_box(np.vstack([box.corners for box in self.character_boxes]))


def read_pdf_words(page: pypdfium2.PdfPage) -> list[PdfWord]:
    """Return the words of `page` with the bounds of their ink, which is what a recogniser measures."""
    text_page = page.get_textpage()
    text, boxes = "", list[Box]()
    for index in range(text_page.count_chars()):
        left, bottom, right, top = text_page.get_charbox(index)
        box = Box(left, page.get_height() - top, right - left, top - bottom)
        if boxes and _are_apart(boxes[-1], box):
            text += " "
            boxes.append(box)
        text += chr(pypdfium2.raw.FPDFText_GetUnicode(text_page, index))
        boxes.append(box)
    return [PdfWord(word.group(), boxes[word.start() : word.end()]) for word in _WORD_PATTERN.finditer(text)]


def _are_apart(previous: Box, current: Box) -> bool:
    """Detect a jump between two text runs that have no space character between them."""
    character_size = max(previous.w, previous.h, current.w, current.h)
    return bool(np.linalg.norm(np.subtract(previous.center, current.center)) > 2 * character_size)
