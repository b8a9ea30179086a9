"""Reads a photo with Tesseract and returns what a phone's recogniser would send."""

import cv2
import numpy as np
from PIL import Image

from pasapas.forms.geometry import Points, get_bounding_box
from pasapas.recognized_text import RecognizedBlock, RecognizedPage, RecognizedWord
from tools.tesseract import detect_quarter_turns, recognize_lines

BACKGROUND_KERNEL_SIZE = 41


def recognize_photo(photo: Image.Image, is_sideways: bool) -> RecognizedPage:
    """Return lines and words in the coordinates of `photo`. Tesseract itself finds which way a sideways photo lies."""
    image = _flatten_lighting(photo)
    quarter_turns = detect_quarter_turns(image) if is_sideways else 0
    upright_image = image.rotate(90 * quarter_turns, expand=True)
    blocks = [
        _build_block(
            [(word.text, _rotate_points(word.box.corners / upright_image.size, quarter_turns)) for word in line]
        )
        for line in recognize_lines(upright_image)
    ]
    return RecognizedPage(width=photo.width, height=photo.height, blocks=blocks)


def _flatten_lighting(photo: Image.Image) -> Image.Image:
    """Divide by the local paper brightness. Unlike a phone's recogniser, Tesseract expects an evenly lit scan."""
    pixels = np.asarray(photo)
    kernel = np.ones((BACKGROUND_KERNEL_SIZE, BACKGROUND_KERNEL_SIZE), np.uint8)
    background = cv2.morphologyEx(cv2.blur(pixels, (5, 5)), cv2.MORPH_CLOSE, kernel)
    return Image.fromarray(cv2.divide(pixels, background, scale=255))


def _rotate_points(points: Points, quarter_turns: int) -> Points:
    """Turn normalised `points` clockwise with the image."""
    for _ in range(quarter_turns):
        points = np.column_stack([1 - points[:, 1], points[:, 0]])
    return points.clip(0, 1)


def _build_block(line: list[tuple[str, Points]]) -> RecognizedBlock:
    words = [RecognizedWord(text=text, **get_bounding_box(corners)._asdict()) for text, corners in line]
    box = get_bounding_box(np.vstack([corners for _, corners in line]))
    return RecognizedBlock(text=" ".join(word.text for word in words), words=words, **box._asdict())
