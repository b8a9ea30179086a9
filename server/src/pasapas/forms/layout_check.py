"""Decides whether an aligned photo really has the template's layout. Distances are in PDF points.

A word that is only shifted along its line is no evidence of another layout: recognisers stretch a word's box over the
dots that follow it, and the words of a block without words are interpolated.
"""

from functools import cache

import numpy as np

from pasapas.forms.alignment import Alignment, pair_rare_tokens
from pasapas.forms.geometry import Box, compute_distances
from pasapas.forms.templates import PageTemplate, load_form_templates
from pasapas.forms.words import Words

MIN_MATCH_RATIO = 0.85
LINE_TOLERANCE = 4.0
MIN_ANCHOR_SPREAD = 12.0
MAX_DISPLACED_WORD_COUNT = 5
DISPLACEMENT_TOLERANCE = 3.0
MIN_DISPLACEMENT = 8.0
STEP_RADIUS = 50.0


def has_template_layout(alignment: Alignment) -> bool:
    return (
        _compute_match_ratio(alignment) >= MIN_MATCH_RATIO
        and _compute_anchor_spread(alignment) >= MIN_ANCHOR_SPREAD
        and _count_displaced_words(alignment) <= MAX_DISPLACED_WORD_COUNT
        and _compute_largest_step(alignment) < MIN_DISPLACEMENT
    )


def _compute_match_ratio(alignment: Alignment) -> float:
    """Return the share of printed words that are where the template has them.

    A word that no known form prints is taken for an answer or a misreading, and does not lower the ratio.
    """
    vocabulary, words = _load_vocabulary(), _list_unmatched_words(alignment)
    mismatch_count = sum(
        token in vocabulary and not _is_on_line(token, y, alignment.template)
        for token, y in zip(words.tokens, words.centers[:, 1], strict=True)
    )
    return len(alignment.matches) / (len(alignment.matches) + mismatch_count)


def _is_on_line(token: str, y: float, template: PageTemplate) -> bool:
    anchor_centers = template.anchors.centers[template.anchor_indices.get(token, [])]
    return bool((np.abs(anchor_centers[:, 1] - y) <= LINE_TOLERANCE).any())


def _compute_anchor_spread(alignment: Alignment) -> float:
    """Return the standard deviation of the matched anchors along their narrowest axis: near 0 for one line of text."""
    return float(np.sqrt(abs(np.linalg.eigvalsh(np.cov(alignment.matched_anchor_centers.T))[0])))


def _count_displaced_words(alignment: Alignment) -> int:
    """Return the size of the largest group of words that moved together, as when an edition inserts a row."""
    words = _list_unmatched_words(alignment)
    pairs = pair_rare_tokens(words, alignment.template)
    pairs = pairs[~np.isin(pairs[:, 1], alignment.matches[:, 1])]
    offsets = words.centers[pairs[:, 0]] - alignment.template.anchors.centers[pairs[:, 1]]
    offsets = offsets[np.abs(offsets[:, 1]) >= MIN_DISPLACEMENT]
    return int((compute_distances(offsets, offsets) <= DISPLACEMENT_TOLERANCE).sum(axis=1).max(initial=0))


def _compute_largest_step(alignment: Alignment) -> float:
    """Return the largest vertical jump between nearby residuals. Paper curves gradually; an inserted row does not."""
    centers = alignment.matched_anchor_centers
    vertical_offsets = alignment.residuals.estimate_offsets(centers)[:, 1]
    steps = np.subtract.outer(vertical_offsets, vertical_offsets)
    return float(steps[compute_distances(centers, centers) <= STEP_RADIUS].max())


def _list_unmatched_words(alignment: Alignment) -> Words:
    """Leave out the answers written in the boxes, and words beyond the page's edges, as on a facing page."""
    words, template = alignment.words, alignment.template
    is_printed = Box(0, 0, template.width, template.height).contains(words.centers)
    for placement in template.placements:
        is_printed &= ~placement.box.contains(words.centers)
    indices = np.setdiff1d(np.flatnonzero(is_printed), alignment.matches[:, 0])
    return Words([words.tokens[index] for index in indices], words.centers[indices])


@cache
def _load_vocabulary() -> frozenset[str]:
    return frozenset(token for template in load_form_templates() for token in template.anchors.tokens)
