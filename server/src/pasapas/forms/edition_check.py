"""Compares the year and the Cerfa edition that a photo shows with those of the catalog's form."""

import re
from enum import Enum, auto

from pasapas.forms.alignment import Alignment
from pasapas.forms.geometry import compute_distances
from pasapas.forms.words import Words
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
    anchor_years, printed_years = _select_years(alignment.template.anchors), _select_years(alignment.words)
    status = YearStatus.UNREAD
    distance_rows = compute_distances(printed_years.centers, anchor_years.centers)
    for printed_year, distances in zip(printed_years.tokens, distance_rows, strict=True):
        if not (distances <= YEAR_POSITION_TOLERANCE).any():
            continue
        if printed_year != anchor_years.tokens[distances.argmin()]:
            return YearStatus.DIFFERENT
        # An earlier year may be the date of a law, which every edition prints.
        if int(printed_year) in (income_year, income_year + 1):
            status = YearStatus.CONFIRMED
    return status


def _select_years(words: Words) -> Words:
    indices = [index for index, token in enumerate(words.tokens) if _YEAR_PATTERN.fullmatch(token)]
    return Words([words.tokens[index] for index in indices], words.centers[indices])
