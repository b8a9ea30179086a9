"""Reduces a recognised page to comparable tokens and their positions."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np

from pasapas.forms.geometry import Points
from pasapas.recognized_text import RecognizedBlock, RecognizedPage, Rectangle
from pasapas.text_folding import fold_text

MIN_TOKEN_LENGTH = 3

_NON_ALPHANUMERIC_PATTERN = re.compile(r"[^a-z0-9]")


@dataclass(frozen=True)
class Words:
    tokens: list[str]
    centers: Points


def normalize_token(text: str) -> str:
    return _NON_ALPHANUMERIC_PATTERN.sub("", fold_text(text))


def extract_words(page: RecognizedPage, text_angle: float) -> Words:
    """Return the words of `page`, in pixels.

    `text_angle` is the direction of the text, in radians clockwise. Only blocks without words depend on it.
    """
    tokens, centers = [], []
    for block in page.blocks:
        recognized_words = [(word.text, _get_center(word, page)) for word in block.words]
        for text, center in recognized_words or _interpolate_words(block, page, text_angle):
            token = normalize_token(text)
            if len(token) >= MIN_TOKEN_LENGTH:
                tokens.append(token)
                centers.append(center)
    return Words(tokens, np.array(centers, dtype=float).reshape(-1, 2))


def _get_center(rectangle: Rectangle, page: RecognizedPage) -> tuple[float, float]:
    return (rectangle.x + rectangle.w / 2) * page.width, (rectangle.y + rectangle.h / 2) * page.height


def _interpolate_words(
    block: RecognizedBlock, page: RecognizedPage, text_angle: float
) -> Iterator[tuple[str, tuple[float, float]]]:
    """Estimate each word's centre from its character offset along the line."""
    center_x, center_y = _get_center(block, page)
    cosine, sine = math.cos(text_angle), math.sin(text_angle)
    is_horizontal = abs(cosine) > abs(sine)
    line_length = block.w * page.width / abs(cosine) if is_horizontal else block.h * page.height / abs(sine)
    for word in re.finditer(r"\S+", block.text):
        offset = ((word.start() + word.end()) / 2 / len(block.text) - 0.5) * line_length
        yield word.group(), (center_x + offset * cosine, center_y + offset * sine)
