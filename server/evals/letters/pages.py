"""Lays out plain text as the pages that text recognition would return."""

from pasapas.recognized_text import RecognizedBlock, RecognizedPage

LINES_PER_PAGE = 70
LINE_PITCH = 0.014
LINE_HEIGHT = 0.01
LEFT_MARGIN = 0.05
CHARACTER_WIDTH = 0.008


def build_pages(text: str) -> list[RecognizedPage]:
    """Return one block for each line of `text`. An empty line leaves a vertical gap."""
    lines = text.splitlines()
    return [_build_page(lines[start : start + LINES_PER_PAGE]) for start in range(0, len(lines), LINES_PER_PAGE)]


def _build_page(lines: list[str]) -> RecognizedPage:
    blocks = [
        RecognizedBlock(
            text=line.strip(),
            x=LEFT_MARGIN,
            y=index * LINE_PITCH,
            w=min(len(line.strip()) * CHARACTER_WIDTH, 1 - 2 * LEFT_MARGIN),
            h=LINE_HEIGHT,
        )
        for index, line in enumerate(lines)
        if line.strip()
    ]
    return RecognizedPage(width=2100, height=2970, blocks=blocks)
