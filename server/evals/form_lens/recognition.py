"""Reads a photo with Tesseract and returns what a phone's recogniser would send."""

import csv
import io
import os
import re
import subprocess
from collections import defaultdict

import cv2
import numpy as np
from PIL import Image

from pasapas.forms.geometry import Box, Points, get_bounding_box
from pasapas.recognized_text import RecognizedBlock, RecognizedPage, RecognizedWord

BACKGROUND_KERNEL_SIZE = 41
# Sauvola thresholding keeps pale print on a tinted form, which the default global threshold erases.
THRESHOLD_OPTIONS = ["-c", "thresholding_method=2", "-c", "thresholding_kfactor=0.17"]


def recognize_photo(photo: Image.Image, is_sideways: bool) -> RecognizedPage:
    """Return lines and words in the coordinates of `photo`. Tesseract itself finds which way a sideways photo lies."""
    image = _flatten_lighting(photo)
    quarter_turns = _detect_quarter_turns(image) if is_sideways else 0
    upright_image = image.rotate(90 * quarter_turns, expand=True)
    result = _run_tesseract(upright_image, ["-l", "fra", "--psm", "11", "-c", "tessedit_do_invert=0", "tsv"])
    result.check_returncode()

    lines = defaultdict(list)
    for row in csv.DictReader(io.StringIO(result.stdout.decode()), delimiter="\t", quoting=csv.QUOTE_NONE):
        if row["text"].strip():
            corners = Box(*(int(row[key]) for key in ("left", "top", "width", "height"))).corners / upright_image.size
            for _ in range(quarter_turns):
                corners = np.column_stack([1 - corners[:, 1], corners[:, 0]])
            lines[row["block_num"], row["par_num"], row["line_num"]].append((row["text"], corners.clip(0, 1)))
    return RecognizedPage(
        width=photo.width, height=photo.height, blocks=[_build_block(line) for line in lines.values()]
    )


def _flatten_lighting(photo: Image.Image) -> Image.Image:
    """Divide by the local paper brightness. Unlike a phone's recogniser, Tesseract expects an evenly lit scan."""
    pixels = np.asarray(photo)
    kernel = np.ones((BACKGROUND_KERNEL_SIZE, BACKGROUND_KERNEL_SIZE), np.uint8)
    background = cv2.morphologyEx(cv2.blur(pixels, (5, 5)), cv2.MORPH_CLOSE, kernel)
    return Image.fromarray(cv2.divide(pixels, background, scale=255))


def _detect_quarter_turns(image: Image.Image) -> int:
    """Return 0 when Tesseract finds too little text to decide."""
    orientation = re.search(rb"Orientation in degrees: (\d+)", _run_tesseract(image, ["--psm", "0"]).stdout)
    return int(orientation[1]) // 90 if orientation else 0


def _run_tesseract(image: Image.Image, options: list[str]) -> subprocess.CompletedProcess[bytes]:
    encoded_image = io.BytesIO()
    image.save(encoded_image, "PPM")
    return subprocess.run(
        ["nice", "tesseract", "stdin", "stdout", "--dpi", "250", *THRESHOLD_OPTIONS, *options],
        input=encoded_image.getvalue(),
        capture_output=True,
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
        check=False,
    )


def _build_block(line: list[tuple[str, Points]]) -> RecognizedBlock:
    words = [RecognizedWord(text=text, **get_bounding_box(corners)._asdict()) for text, corners in line]
    box = get_bounding_box(np.vstack([corners for _, corners in line]))
    return RecognizedBlock(text=" ".join(word.text for word in words), words=words, **box._asdict())
