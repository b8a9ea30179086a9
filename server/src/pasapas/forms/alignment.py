"""Fits the perspective transform between a photo and one page template. Distances are in PDF points."""

import math
from collections import Counter
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray
from rapidfuzz import fuzz, process

from pasapas.forms.geometry import Box, Homography, Points, compute_distances, transform_points
from pasapas.forms.templates import PageTemplate
from pasapas.forms.words import Words, extract_words
from pasapas.recognized_text import RecognizedPage

MIN_MATCH_COUNT = 10
MAX_TOKEN_OCCURRENCES = 3
MIN_TOKEN_SIMILARITY = 75
COARSE_TOLERANCE = 10.0
MATCH_TOLERANCE = 6.0
REFINEMENT_COUNT = 4
NEIGHBOR_COUNT = 7
MAX_SCALE_RATIO = 2.0
"""The largest ratio between the scales of two page edges that a photo of readable text can have."""

IndexPairs = NDArray[np.intp]
"""Rows of (word index, anchor index)."""


@dataclass(frozen=True)
class Residuals:
    """How far the homography leaves words from their anchors, mostly because paper does not lie flat."""

    anchor_centers: Points
    offsets: Points

    def estimate_offsets(self, points: Points) -> Points:
        distances = compute_distances(points, self.anchor_centers)
        nearest_indices = distances.argpartition(NEIGHBOR_COUNT, axis=1)[:, :NEIGHBOR_COUNT]
        offsets: Points = np.median(self.offsets[nearest_indices], axis=1)
        return offsets


@dataclass(frozen=True)
class Alignment:
    template: PageTemplate
    template_to_photo: Homography
    residuals: Residuals
    words: Words
    """The photo's words, in template coordinates."""
    matches: IndexPairs

    @property
    def matched_anchor_centers(self) -> Points:
        return self.template.anchors.centers[self.matches[:, 1]]


def pair_rare_tokens(words: Words, template: PageTemplate) -> IndexPairs:
    """Pair equal tokens regardless of position, leaving out those too frequent to tell where they are."""
    token_counts = Counter(words.tokens)
    pairs = []
    for word_index, token in enumerate(words.tokens):
        anchor_indices = template.anchor_indices.get(token, [])
        if max(token_counts[token], len(anchor_indices)) <= MAX_TOKEN_OCCURRENCES:
            pairs += [(word_index, anchor_index) for anchor_index in anchor_indices]
    return np.array(pairs, dtype=np.intp).reshape(-1, 2)


def align_page(page: RecognizedPage, words: Words, template: PageTemplate) -> Alignment | None:
    """Fit `words`, extracted from `page`, to `template`: first by rare tokens, then by every similar token nearby."""
    homography = _fit_homography(words, template, pair_rare_tokens(words, template))
    if homography is None:
        return None
    is_similar = process.cdist(words.tokens, template.anchors.tokens, scorer=fuzz.ratio) >= MIN_TOKEN_SIMILARITY
    offsets = np.zeros_like(words.centers)
    # Each pass follows the curve of the paper further, and so reaches more anchors.
    for _ in range(REFINEMENT_COUNT):
        if not all(block.words for block in page.blocks):
            words = extract_words(page, get_text_angle(template, np.linalg.inv(homography)))
        centers = transform_points(homography, words.centers)
        pairs = _pair_nearest_anchors(centers - offsets, template, is_similar, COARSE_TOLERANCE)
        homography = _fit_homography(words, template, pairs)
        if homography is None:
            return None
        centers, anchor_centers = transform_points(homography, words.centers), template.anchors.centers[pairs[:, 1]]
        residuals = Residuals(anchor_centers, centers[pairs[:, 0]] - anchor_centers)
        offsets = residuals.estimate_offsets(centers)
    matches = _pair_nearest_anchors(centers - offsets, template, is_similar, MATCH_TOLERANCE)
    if len(matches) < MIN_MATCH_COUNT:
        return None
    return Alignment(template, np.linalg.inv(homography), residuals, Words(words.tokens, centers - offsets), matches)


def get_text_angle(template: PageTemplate, template_to_photo: Homography) -> float:
    """Return the direction of the page's text in the photo, in radians clockwise."""
    middle_line = np.array([(0, template.height / 2), (template.width, template.height / 2)])
    start, end = transform_points(template_to_photo, middle_line)
    return math.atan2(end[1] - start[1], end[0] - start[0])


def _pair_nearest_anchors(
    centers: Points, template: PageTemplate, is_similar: NDArray[np.bool_], tolerance: float
) -> IndexPairs:
    """Pair each word with its nearest similar anchor, unless another word is nearer to that anchor."""
    distances = np.where(is_similar, compute_distances(centers, template.anchors.centers), np.inf)
    nearest_anchors, nearest_words = distances.argmin(axis=1), distances.argmin(axis=0)
    is_mutual = nearest_words[nearest_anchors] == np.arange(len(centers))
    word_indices = np.flatnonzero(is_mutual & (distances.min(axis=1) <= tolerance))
    return np.column_stack([word_indices, nearest_anchors[word_indices]])


def _fit_homography(words: Words, template: PageTemplate, pairs: IndexPairs) -> Homography | None:
    """Return the transform from the photo to the template that most of `pairs` agree with."""
    if len(pairs) < MIN_MATCH_COUNT:
        return None
    matrix, inlier_mask = cv2.findHomography(
        words.centers[pairs[:, 0]], template.anchors.centers[pairs[:, 1]], cv2.RANSAC, COARSE_TOLERANCE, maxIters=500
    )
    if np.count_nonzero(inlier_mask) < MIN_MATCH_COUNT:
        return None
    homography = np.asarray(matrix, dtype=np.float64)
    return homography if _is_camera_view(homography, template) else None


def _is_camera_view(photo_to_template: Homography, template: PageTemplate) -> bool:
    """Reject singular, mirrored and extremely distorted transforms."""
    if not np.isfinite(photo_to_template).all() or np.linalg.matrix_rank(photo_to_template) < 3:
        return False
    corners = transform_points(np.linalg.inv(photo_to_template), Box(0, 0, template.width, template.height).corners)
    edges = np.roll(corners, -1, axis=0) - corners
    next_edges = np.roll(edges, -1, axis=0)
    is_clockwise = edges[:, 0] * next_edges[:, 1] > edges[:, 1] * next_edges[:, 0]
    scales = np.linalg.norm(edges, axis=1) / (template.width, template.height, template.width, template.height)
    return bool(is_clockwise.all() and scales.max() <= MAX_SCALE_RATIO * scales.min())
