"""Write the anchors of a form from its blank PDF, and list candidate boxes for <code>.boxes.yaml."""

import argparse
from collections.abc import Iterator
from pathlib import Path

import pdfplumber
import pypdfium2
from pdfplumber.page import Page

from pasapas.forms.geometry import Box
from pasapas.forms.templates import AnchorPage, get_anchor_path
from pasapas.forms.words import MIN_TOKEN_LENGTH, normalize_token
from tools.pdf_text import read_pdf_words

MIN_BOX_SIDE = 4
MAX_BOX_HEIGHT = 150


def build_anchor_page(page: pypdfium2.PdfPage) -> AnchorPage:
    width, height = page.get_size()
    anchors = []
    for word in read_pdf_words(page):
        token, (x, y) = normalize_token(word.text), word.box.center
        if len(token) >= MIN_TOKEN_LENGTH and 0 < x < width and 0 < y < height:
            anchors.append((token, round(x, 1), round(y, 1)))
    return AnchorPage(width=round(width, 1), height=round(height, 1), anchors=anchors)


def list_candidate_boxes(page: Page) -> Iterator[tuple[Box, str]]:
    """Yield the box and a description of each widget and drawn shape that is large enough to write in."""
    widgets = [(annotation, f"widget {annotation['title'] or ''}") for annotation in page.annots]
    shapes = [(shape, shape["object_type"]) for shape in page.rects + page.curves]
    for item, description in widgets + shapes:
        box = Box(*(round(item[key], 1) for key in ("x0", "top", "width", "height")))
        if box.w >= MIN_BOX_SIDE and MIN_BOX_SIDE <= box.h <= MAX_BOX_HEIGHT:
            yield box, description


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("code", help="the form's code in the catalog")
    parser.add_argument("pdf_path", type=Path, help="the blank form, with a text layer")
    arguments = parser.parse_args()
    if not arguments.pdf_path.is_file():
        parser.error(f"pdf_path is not a file: {arguments.pdf_path}")

    pages = [build_anchor_page(page) for page in pypdfium2.PdfDocument(arguments.pdf_path)]
    if not any(page.anchors for page in pages):
        parser.error(f"pdf_path has no text layer: {arguments.pdf_path}")
    page_lines = ",\n".join(page.model_dump_json() for page in pages)
    get_anchor_path(arguments.code).write_text(f"[\n{page_lines}\n]\n")

    with pdfplumber.open(arguments.pdf_path) as document:
        for page in document.pages:
            descriptions = dict(list_candidate_boxes(page))
            for box in sorted(descriptions, key=lambda box: (box.y, box.x)):
                print(f"page {page.page_number}\t{list(box)}\t{descriptions[box]}")


if __name__ == "__main__":
    main()
