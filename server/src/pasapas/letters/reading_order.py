"""Groups the blocks of a page, which arrive in any order, into rows from top to bottom."""

from statistics import median, quantiles

from pasapas.recognized_text import RecognizedBlock, RecognizedPage, Rectangle

MIN_PROSE_LINE_LENGTH = 45
MIN_PROSE_LINE_COUNT = 4
MIN_SLOPE_SAMPLE_WIDTH = 0.1
ROW_TOLERANCE_IN_LINE_HEIGHTS = 0.7

Row = list[RecognizedBlock]


def group_into_rows(page: RecognizedPage) -> list[Row]:
    """Return the rows of `page`, each from left to right. A left side column precedes the body."""
    blocks = [block for block in page.blocks if block.text.strip()]
    slope = _estimate_slope(blocks)
    return [row for column in _split_columns(blocks) if column for row in _group_column(column, slope)]


def _get_center(rectangle: Rectangle) -> tuple[float, float]:
    return rectangle.x + rectangle.w / 2, rectangle.y + rectangle.h / 2


def _estimate_slope(blocks: list[RecognizedBlock]) -> float:
    slopes = []
    for block in blocks:
        if block.words:
            (left_x, left_y), (right_x, right_y) = _get_center(block.words[0]), _get_center(block.words[-1])
            if right_x - left_x >= MIN_SLOPE_SAMPLE_WIDTH:
                slopes.append((right_y - left_y) / (right_x - left_x))
    return median(slopes) if slopes else 0


def _split_columns(blocks: list[RecognizedBlock]) -> list[list[RecognizedBlock]]:
    """Separate the blocks left of the prose, which would otherwise interrupt its sentences."""
    prose = [block for block in blocks if len(block.text) >= MIN_PROSE_LINE_LENGTH]
    if len(prose) < MIN_PROSE_LINE_COUNT:
        return [blocks]
    left_margin = quantiles(block.x for block in prose)[0]
    return [
        [block for block in blocks if block.x + block.w < left_margin],
        [block for block in blocks if block.x + block.w >= left_margin],
    ]


def _group_column(blocks: list[RecognizedBlock], slope: float) -> list[Row]:
    def get_deskewed_y(block: RecognizedBlock) -> float:
        center_x, center_y = _get_center(block)
        return center_y - slope * center_x

    # Skew inflates a bounding box by its width times the slope.
    line_height = median(block.h - abs(slope) * block.w for block in blocks)
    rows: list[Row] = []
    for block in sorted(blocks, key=get_deskewed_y):
        if rows and get_deskewed_y(block) - get_deskewed_y(rows[-1][0]) <= line_height * ROW_TOLERANCE_IN_LINE_HEIGHTS:
            rows[-1].append(block)
        else:
            rows.append([block])
    return [sorted(row, key=lambda block: block.x) for row in rows]
