"""Builds recognised pages from the templates' own anchors."""

import cv2
import numpy as np

from pasapas.forms.geometry import Box, get_bounding_box, transform_points
from pasapas.forms.templates import Anchor, load_form_templates
from pasapas.recognized_text import RecognizedBlock, RecognizedPage, RecognizedWord

PHOTO_SIDE = 1000
"""With the default homography, a PDF point is a thousandth of the photo."""
CHARACTER_WIDTH = 4
LINE_HEIGHT = 8
IDENTITY = np.eye(3)


def get_template(form_code, page_number):
    templates = {(template.form_code, template.page_number): template for template in load_form_templates()}
    return templates[form_code, page_number]


def list_anchors(form_code, page_number):
    anchors = get_template(form_code, page_number).anchors
    return [Anchor(token, x, y) for token, (x, y) in zip(anchors.tokens, anchors.centers.tolist(), strict=True)]


def replace_tokens(anchors, replacements):
    return [anchor._replace(token=replacements.get(anchor.token, anchor.token)) for anchor in anchors]


def build_rotation(clockwise_degrees):
    return np.vstack([cv2.getRotationMatrix2D((PHOTO_SIDE / 2, PHOTO_SIDE / 2), -clockwise_degrees, 1), (0, 0, 1)])


def build_page(anchors, homography=IDENTITY):
    """Return a page with one block for each anchor that is in the frame."""
    blocks = []
    for token, x, y in anchors:
        if rectangle := _project_text(token, x, y, homography):
            blocks.append(RecognizedBlock(text=token, words=[RecognizedWord(text=token, **rectangle)], **rectangle))
    return RecognizedPage(width=PHOTO_SIDE, height=PHOTO_SIDE, blocks=blocks)


def build_page_without_words(anchors, homography=IDENTITY):
    """Return a page of whole lines, padded with spaces as in a monospaced font."""
    lines = {}
    for token, x, y in sorted(anchors, key=lambda anchor: anchor.x):
        line_y, column = 2 * round(y / 2), round(x / CHARACTER_WIDTH - len(token) / 2)
        if column > len(lines.get(line_y, "")):
            lines[line_y] = lines.get(line_y, "").ljust(column) + token
    blocks = []
    for y, line in lines.items():
        text = line.lstrip()
        if rectangle := _project_text(text, (len(line) - len(text) / 2) * CHARACTER_WIDTH, y, homography):
            blocks.append(RecognizedBlock(text=text, **rectangle))
    return RecognizedPage(width=PHOTO_SIDE, height=PHOTO_SIDE, blocks=blocks)


def _project_text(text, center_x, center_y, homography):
    width = len(text) * CHARACTER_WIDTH
    box = Box(center_x - width / 2, center_y - LINE_HEIGHT / 2, width, LINE_HEIGHT)
    corners = transform_points(homography, box.corners) / PHOTO_SIDE
    return get_bounding_box(corners)._asdict() if Box(0, 0, 1, 1).contains(corners).all() else None
