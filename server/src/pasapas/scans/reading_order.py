"""The orientation and reading order of a page that has no template."""

import math

from pasapas.recognized_text import RecognizedPage, Rectangle
from pasapas.scans.results import FormBox
from pasapas.text_orientation import estimate_text_angle


def estimate_quarter_turns(page: RecognizedPage) -> int:
    """Return how far the page is turned clockwise, 0 to 3, from the direction in which its words follow each other."""
    return round(estimate_text_angle(page) / (math.pi / 2)) % 4


def rotate_upright(rectangle: Rectangle, quarter_turns: int) -> Rectangle:
    x, y, w, h = rectangle.x, rectangle.y, rectangle.w, rectangle.h
    for _ in range(quarter_turns):
        x, y, w, h = y, max(0, 1 - x - w), h, w
    return Rectangle(x=x, y=y, w=w, h=h)


def sort_boxes(boxes: list[FormBox], quarter_turns: int) -> list[FormBox]:
    """Sort by row, then from left to right. A box that starts above the middle of a row's first box joins that row."""
    upright = {box.key: rotate_upright(box.rectangle, quarter_turns) for box in boxes}
    rows: list[list[FormBox]] = []
    row_middle = -math.inf
    for box in sorted(boxes, key=lambda box: upright[box.key].y):
        rectangle = upright[box.key]
        if rectangle.y > row_middle:
            rows.append([])
            row_middle = rectangle.y + rectangle.h / 2
        rows[-1].append(box)
    return [box for row in rows for box in sorted(row, key=lambda box: upright[box.key].x)]
