"""Runs the Tesseract command, which needs its fra and osd data, at low priority on one core."""

import csv
import io
import os
import re
import subprocess
from collections import defaultdict
from typing import NamedTuple

from PIL import Image

from pasapas.forms.geometry import Box

# Sauvola thresholding keeps pale print on a tinted form, which the default global threshold erases.
THRESHOLD_OPTIONS = ["-c", "thresholding_method=2", "-c", "thresholding_kfactor=0.17"]


class TesseractWord(NamedTuple):
    text: str
    box: Box
    """In pixels."""
    confidence: float
    """From 0 to 100."""


def recognize_lines(image: Image.Image) -> list[list[TesseractWord]]:
    result = _run_tesseract(image, ["-l", "fra", "--psm", "11", "-c", "tessedit_do_invert=0", "tsv"])
    result.check_returncode()
    lines = defaultdict(list)
    for row in csv.DictReader(io.StringIO(result.stdout.decode()), delimiter="\t", quoting=csv.QUOTE_NONE):
        if row["text"].strip():
            box = Box(*(int(row[key]) for key in ("left", "top", "width", "height")))
            line_key = (row["block_num"], row["par_num"], row["line_num"])
            lines[line_key].append(TesseractWord(row["text"], box, float(row["conf"])))
    return list(lines.values())


def detect_quarter_turns(image: Image.Image) -> int:
    """Return how far the text is turned clockwise, or 0 when Tesseract finds too little of it to decide."""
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
