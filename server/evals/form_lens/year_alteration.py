"""Makes a rendered tax form look like the edition of another year with exactly the same layout."""

import re

import numpy as np
import pypdfium2
from PIL import Image, ImageDraw

from evals.form_lens.photo_simulation import PIXELS_PER_POINT
from pasapas.forms.geometry import Box
from tools.pdf_text import read_pdf_words

GLYPH_SIZE = 96

_RECENT_YEAR_PATTERN = re.compile(r"202[1-8]")


def shift_printed_years(image: Image.Image, page: pypdfium2.PdfPage, year_offset: int) -> None:
    """Add `year_offset`, 1 or -1, to each recent year in `image`, a greyscale rendering of `page`."""
    for word in read_pdf_words(page):
        for year in _RECENT_YEAR_PATTERN.finditer(word.text):
            _replace_character(image, word.character_boxes[year.end() - 1], str(int(year.group()) + year_offset)[-1])


def _replace_character(image: Image.Image, box: Box, character: str) -> None:
    x, y, width, height = (round(value * PIXELS_PER_POINT) for value in box)
    region = (x - 1, y - 1, x + width + 2, y + height + 2)
    pixels = np.asarray(image.crop(region), dtype=int)
    paper_level = int(np.median(pixels[-1]))
    ink_level = int(pixels.flat[np.abs(pixels - paper_level).argmax()])
    glyph = Image.new("L", (2 * GLYPH_SIZE, 2 * GLYPH_SIZE))
    ImageDraw.Draw(glyph).text((GLYPH_SIZE / 2, 0), character, fill=255, font_size=GLYPH_SIZE, stroke_width=1)
    image.paste(paper_level, region)
    image.paste(ink_level, (x, y), glyph.crop(glyph.getbbox()).resize((width, height)))
