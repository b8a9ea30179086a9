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
MAX_MOVED_WORD_COUNT = 6
MAX_STEP = 8.0
STEP_RADIUS = 50.0


def has_template_layout(alignment: Alignment) -> bool:
    mismatches = _list_mismatched_words(alignment)
    match_count = len(alignment.matches)
    return (
        match_count / (match_count + len(mismatches.tokens)) >= MIN_MATCH_RATIO
        and _count_moved_words(mismatches, alignment) <= MAX_MOVED_WORD_COUNT
        and _compute_anchor_spread(alignment) >= MIN_ANCHOR_SPREAD
        and _compute_largest_step(alignment) < MAX_STEP
    )


def _list_mismatched_words(alignment: Alignment) -> Words:
    """Return the printed words that are not where the template has them.

    Words in the boxes are answers, words beyond the edges belong to another page, and words that no known form prints
    are taken for misreadings.
    """
    words, template, vocabulary = alignment.words, alignment.template, _load_vocabulary()
    is_printed = Box(0, 0, template.width, template.height).contains(words.centers)
    for placement in template.placements:
        is_printed &= ~placement.box.contains(words.centers)
    indices = [
        index
        for index in np.setdiff1d(np.flatnonzero(is_printed), alignment.matches[:, 0])
        if words.tokens[index] in vocabulary and not _is_on_line(words.tokens[index], words.centers[index, 1], template)
    ]
    return Words([words.tokens[index] for index in indices], words.centers[indices])


def _is_on_line(token: str, y: float, template: PageTemplate) -> bool:
    anchor_centers = template.anchors.centers[template.anchor_indices.get(token, [])]
    return bool((np.abs(anchor_centers[:, 1] - y) <= LINE_TOLERANCE).any())


def _count_moved_words(mismatches: Words, alignment: Alignment) -> int:
    """Count the mismatches whose anchor is unmatched. They reveal an edition whose legal text still matches."""
    pairs = pair_rare_tokens(mismatches, alignment.template)
    is_anchor_unmatched = ~np.isin(pairs[:, 1], alignment.matches[:, 1])
    return len(np.unique(pairs[is_anchor_unmatched, 0]))


def _compute_anchor_spread(alignment: Alignment) -> float:
    """Return the standard deviation of the matched anchors along their narrowest axis: near 0 for one line of text."""
    return float(np.sqrt(abs(np.linalg.eigvalsh(np.cov(alignment.matched_anchor_centers.T))[0])))


def _compute_largest_step(alignment: Alignment) -> float:
    """Return the largest vertical jump between nearby residuals. Paper curves gradually; an inserted row does not."""
    centers = alignment.matched_anchor_centers
    vertical_offsets = alignment.residuals.estimate_offsets(centers)[:, 1]
    steps = np.subtract.outer(vertical_offsets, vertical_offsets)
    return float(steps[compute_distances(centers, centers) <= STEP_RADIUS].max())


@cache
def _load_vocabulary() -> frozenset[str]:
    return frozenset(token for template in load_form_templates() for token in template.anchors.tokens)
