"""Extracts the anchors of a blank PDF page."""

import math

import pypdfium2
from rapidfuzz import fuzz

from pasapas.forms.alignment import MATCH_TOLERANCE, MIN_TOKEN_SIMILARITY
from pasapas.forms.templates import Anchor, AnchorPage
from pasapas.forms.words import MIN_TOKEN_LENGTH, normalize_token
from tools.pdf_text import read_pdf_words
from tools.tesseract import recognize_lines

PIXELS_PER_POINT = 3.5
MIN_CONFIDENCE = 85


def extract_anchors(page: pypdfium2.PdfPage) -> AnchorPage:
    """Take the words of the text layer, and add those that only recognition finds.

    The text layer lacks outlined text, and garbles fonts that have no Unicode mapping, as on form 3916.
    """
    anchors = [_build_anchor(word.text, *word.box.center) for word in read_pdf_words(page)]
    anchors += [anchor for anchor in _recognize_anchors(page) if not _has_similar_anchor(anchors, anchor)]
    width, height = page.get_size()
    return AnchorPage(
        width=round(width, 1),
        height=round(height, 1),
        anchors=[
            anchor
            for anchor in dict.fromkeys(anchors)
            if len(anchor.token) >= MIN_TOKEN_LENGTH and 0 < anchor.x < width and 0 < anchor.y < height
        ],
    )


def _recognize_anchors(page: pypdfium2.PdfPage) -> list[Anchor]:
    lines = recognize_lines(page.render(scale=PIXELS_PER_POINT).to_pil().convert("L"))
    words = [word for line in lines for word in line if word.confidence >= MIN_CONFIDENCE]
    anchors = [_build_anchor(word.text, *(value / PIXELS_PER_POINT for value in word.box.center)) for word in words]
    # A misread year or box code must not become an anchor.
    return [anchor for anchor in anchors if anchor.token.isalpha()]


def _build_anchor(text: str, x: float, y: float) -> Anchor:
    return Anchor(normalize_token(text), round(x, 1), round(y, 1))


def _has_similar_anchor(anchors: list[Anchor], target: Anchor) -> bool:
    return any(
        math.hypot(anchor.x - target.x, anchor.y - target.y) <= MATCH_TOLERANCE
        and fuzz.ratio(anchor.token, target.token) >= MIN_TOKEN_SIMILARITY
        for anchor in anchors
    )
