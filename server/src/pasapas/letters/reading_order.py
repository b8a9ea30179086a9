"""Groups the blocks of a page, which arrive in any order and at any angle, into rows from top to bottom."""

import math
from dataclasses import dataclass
from statistics import median, quantiles

from pasapas.recognized_text import RecognizedBlock, RecognizedPage, Rectangle
from pasapas.text_orientation import estimate_text_angle, get_pixel_center

MIN_PROSE_LINE_LENGTH = 45
MIN_PROSE_LINE_COUNT = 4
ROW_TOLERANCE_IN_LINE_HEIGHTS = 0.7
PARAGRAPH_PITCH_IN_LINE_HEIGHTS = 2.2


@dataclass(frozen=True, slots=True)
class Row:
    blocks: list[RecognizedBlock]
    starts_paragraph: bool


@dataclass(frozen=True, slots=True)
class _UprightLine:
    """The position of a block in pixels, once the page is rotated so that its text is horizontal."""

    block: RecognizedBlock
    left: float
    right: float
    center_y: float
    height: float


def group_into_rows(page: RecognizedPage) -> list[Row]:
    """Return the rows of `page`, each from left to right. A left side column precedes the body."""
    angle = estimate_text_angle(page)
    lines = [_rotate_upright(page, block, angle) for block in page.blocks if block.text.strip()]
    return [row for column in _split_columns(lines) if column for row in _group_column(column)]


def _rotate_upright(page: RecognizedPage, block: RecognizedBlock, angle: float) -> _UprightLine:
    cosine, sine = math.cos(angle), math.sin(angle)
    x, y = get_pixel_center(page, block)
    center_x = x * cosine + y * sine
    width = abs(block.w * page.width * cosine) + abs(block.h * page.height * sine)
    # Skew inflates the box of a whole line far more than those of its words.
    parts: list[Rectangle] = [*block.words] or [block]
    is_sideways = abs(sine) > abs(cosine)
    height = max(part.w * page.width if is_sideways else part.h * page.height for part in parts)
    return _UprightLine(block, center_x - width / 2, center_x + width / 2, y * cosine - x * sine, height)


def _split_columns(lines: list[_UprightLine]) -> list[list[_UprightLine]]:
    """Separate the lines left of the prose, which would otherwise interrupt its sentences."""
    prose = [line for line in lines if len(line.block.text) >= MIN_PROSE_LINE_LENGTH]
    if len(prose) < MIN_PROSE_LINE_COUNT:
        return [lines]
    left_margin = quantiles(line.left for line in prose)[0]
    return [[line for line in lines if line.right < left_margin], [line for line in lines if line.right >= left_margin]]


def _group_column(lines: list[_UprightLine]) -> list[Row]:
    line_height = median(line.height for line in lines)
    groups: list[list[_UprightLine]] = []
    for line in sorted(lines, key=lambda line: line.center_y):
        if groups and line.center_y - groups[-1][0].center_y <= ROW_TOLERANCE_IN_LINE_HEIGHTS * line_height:
            groups[-1].append(line)
        else:
            groups.append([line])

    rows = []
    previous_y = -math.inf
    for group in groups:
        starts_paragraph = group[0].center_y - previous_y > PARAGRAPH_PITCH_IN_LINE_HEIGHTS * line_height
        rows.append(Row([line.block for line in sorted(group, key=lambda line: line.left)], starts_paragraph))
        previous_y = group[0].center_y
    return rows
