"""Compares the year and the Cerfa edition that a photo shows with those of the catalog's form."""

import re
from enum import Enum, auto

import numpy as np

from pasapas.forms.alignment import Alignment
from pasapas.forms.geometry import compute_distances
from pasapas.recognized_text import RecognizedPage

YEAR_POSITION_TOLERANCE = 12.0
"""In PDF points."""

# Recognisers read the asterisk of 10842*07 as another symbol, or drop it.
_CERFA_PATTERN = re.compile(r"(?<!\d)(?P<number>\d{5}) ?[^\d\s]{0,2} ?(?P<edition>\d{2})(?!\d)")
_YEAR_PATTERN = re.compile(r"20[1-3]\d")


class YearStatus(Enum):
    CONFIRMED = auto()
    UNREAD = auto()
    DIFFERENT = auto()


def has_different_cerfa_edition(page: RecognizedPage, expected_edition: str) -> bool:
    """Return whether `page` prints the Cerfa number of `expected_edition` (such as 10842*07) with another suffix."""
    expected = _CERFA_PATTERN.search(expected_edition)
    return expected is not None and any(
        printed["number"] == expected["number"] and printed["edition"] != expected["edition"]
        for block in page.blocks
        for printed in _CERFA_PATTERN.finditer(block.text)
    )


def check_income_year(alignment: Alignment, income_year: int) -> YearStatus:
    """Compare years position by position.

    A form prints both its income year and its filing year, so consecutive editions have a year in common, and finding
    a year somewhere on the page proves nothing.
    """
    words, template = alignment.words, alignment.template
    status = YearStatus.UNREAD
    for expected_year in (str(income_year), str(income_year + 1)):
        expected_centers = template.anchors.centers[template.anchor_indices.get(expected_year, [])]
        is_nearby = (compute_distances(words.centers, expected_centers) <= YEAR_POSITION_TOLERANCE).any(axis=1)
        for word_index in np.flatnonzero(is_nearby):
            token = words.tokens[word_index]
            if token == expected_year:
                status = YearStatus.CONFIRMED
            elif _YEAR_PATTERN.fullmatch(token):
                return YearStatus.DIFFERENT
    return status
