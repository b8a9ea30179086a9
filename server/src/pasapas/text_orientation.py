import math

from pasapas.recognized_text import RecognizedPage, Rectangle


def get_pixel_center(page: RecognizedPage, rectangle: Rectangle) -> tuple[float, float]:
    return (rectangle.x + rectangle.w / 2) * page.width, (rectangle.y + rectangle.h / 2) * page.height


def estimate_text_angle(page: RecognizedPage) -> float:
    """Return the mean direction from the first word of a line to its last, in radians. It is 0 without words."""
    total_x = total_y = 0.0
    for words in (block.words for block in page.blocks if block.words):
        (first_x, first_y), (last_x, last_y) = get_pixel_center(page, words[0]), get_pixel_center(page, words[-1])
        total_x += last_x - first_x
        total_y += last_y - first_y
    return math.atan2(total_y, total_x)
