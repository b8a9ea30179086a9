"""Write the anchors of a form from its blank PDF, and list candidate boxes for <code>.boxes.yaml. Needs Tesseract."""

import argparse
from pathlib import Path

import numpy as np
import pdfplumber
import pypdfium2
from pdfminer.pdftypes import resolve1
from pdfplumber.page import Page

from pasapas.forms.geometry import Box, get_bounding_box
from pasapas.forms.templates import get_anchor_path
from tools.anchor_extraction import extract_anchors

MIN_BOX_SIDE = 4
MAX_BOX_HEIGHT = 150


def list_widget_boxes(page: Page) -> list[Box]:
    # Page.annots fails on field names that are neither UTF-8 nor UTF-16.
    rectangles = [resolve1(resolve1(annotation)["Rect"]) for annotation in resolve1(page.page_obj.annots) or []]
    return [get_bounding_box(np.reshape(rectangle, (2, 2)) * (1, -1) + (0, page.height)) for rectangle in rectangles]


def list_drawn_boxes(page: Page) -> list[Box]:
    """Return the drawn shapes that are large enough to write in."""
    boxes = [Box(shape["x0"], shape["top"], shape["width"], shape["height"]) for shape in page.rects + page.curves]
    return [box for box in boxes if box.w >= MIN_BOX_SIDE and MIN_BOX_SIDE <= box.h <= MAX_BOX_HEIGHT]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("code", help="the form's code in the catalog")
    parser.add_argument("pdf_path", type=Path, help="the blank form")
    arguments = parser.parse_args()
    if not arguments.pdf_path.is_file():
        parser.error(f"pdf_path is not a file: {arguments.pdf_path}")

    pages = [extract_anchors(page) for page in pypdfium2.PdfDocument(arguments.pdf_path)]
    if not any(page.anchors for page in pages):
        parser.error(f"pdf_path has no readable text: {arguments.pdf_path}")
    page_lines = ",\n".join(page.model_dump_json() for page in pages)
    get_anchor_path(arguments.code).write_text(f"[\n{page_lines}\n]\n")

    with pdfplumber.open(arguments.pdf_path) as document:
        for page in document.pages:
            for kind, boxes in (("widget", list_widget_boxes(page)), ("drawn", list_drawn_boxes(page))):
                for box in sorted(set(boxes), key=lambda box: (round(box.y), box.x)):
                    print(f"page {page.page_number}\t{kind}\t{[round(value, 1) for value in box]}")


if __name__ == "__main__":
    main()
