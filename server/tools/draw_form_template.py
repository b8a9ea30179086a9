"""Draw the placed boxes of a form on its blank PDF, numbered in reading order, as one PNG file per page."""

import argparse
import tempfile
from pathlib import Path

import pypdfium2
from PIL import Image, ImageDraw

from pasapas.forms.geometry import Box
from pasapas.forms.templates import PageTemplate, load_page_templates

PIXELS_PER_POINT = 2
FONT_SIZE = 12
FILL_OPACITY = 40
FIELD_COLOR = (210, 0, 0)
OPTION_COLOR = (0, 120, 0)


def draw_placements(page: pypdfium2.PdfPage, template: PageTemplate) -> Image.Image:
    image: Image.Image = page.render(scale=PIXELS_PER_POINT).to_pil().convert("RGB")
    canvas = ImageDraw.Draw(image, "RGBA")
    for number, placement in enumerate(template.placements, start=1):
        if not placement.option_boxes:
            _draw_box(canvas, placement.box, f"{number} {placement.field_id.partition('.')[2]}", FIELD_COLOR)
        for value, box in placement.option_boxes.items():
            _draw_box(canvas, box, f"{number} {value}", OPTION_COLOR)
    return image


def _draw_box(canvas: ImageDraw.ImageDraw, box: Box, caption: str, color: tuple[int, int, int]) -> None:
    x, y, width, height = (value * PIXELS_PER_POINT for value in box)
    canvas.rectangle((x, y, x + width, y + height), fill=(*color, FILL_OPACITY), outline=color)
    canvas.text((x + 2, y), caption, fill=color, font_size=FONT_SIZE)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("code", help="the form's code in the catalog")
    parser.add_argument("pdf_path", type=Path, help="the blank form")
    parser.add_argument("--output-directory", type=Path, help="default: a new temporary directory")
    arguments = parser.parse_args()
    if not arguments.pdf_path.is_file():
        parser.error(f"pdf_path is not a file: {arguments.pdf_path}")

    output_directory = arguments.output_directory or Path(tempfile.mkdtemp(prefix="form-template-"))
    output_directory.mkdir(parents=True, exist_ok=True)
    document = pypdfium2.PdfDocument(arguments.pdf_path)
    for template in load_page_templates(arguments.code):
        if template.placements:
            output_path = output_directory / f"{arguments.code}-{template.page_number}.png"
            draw_placements(document[template.page_number - 1], template).save(output_path)
            print(output_path)


if __name__ == "__main__":
    main()
