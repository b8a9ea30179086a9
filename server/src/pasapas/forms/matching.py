"""Identifies the page of a known form in a photo, and locates its boxes."""

import math
from dataclasses import dataclass

from pasapas.catalog.loader import load_catalog
from pasapas.forms.alignment import Alignment, align_page, get_text_angle
from pasapas.forms.box_projection import MatchedBox, project_boxes
from pasapas.forms.edition_check import YearStatus, check_income_year, has_different_cerfa_edition
from pasapas.forms.layout_check import has_template_layout
from pasapas.forms.templates import PageTemplate, load_form_templates
from pasapas.forms.words import extract_words
from pasapas.language import Language
from pasapas.recognized_text import RecognizedPage

# Each limit is over three times what the densest form page holds. They bound the matching time.
MAX_CHARACTER_COUNT = 40_000
MAX_WORD_COUNT = 2500
CANDIDATE_COUNT = 3
QUARTER_TURN = math.pi / 2


@dataclass(frozen=True)
class FormMatch:
    form_code: str
    page_number: int
    is_year_confirmed: bool
    """False when the form has an income year and none was read on the page."""
    quarter_turns: int
    """How far the page is turned clockwise in the photo, 0 to 3. Turn the photo back by as much to read it."""
    boxes: list[MatchedBox]
    """In reading order. Empty when the photo shows no field of the catalog, as on a page of instructions."""


def match_form_template(page: RecognizedPage) -> FormMatch | None:
    """Return the known form page that `page` shows, or None for another form, edition or year."""
    alignment = _find_best_alignment(page)
    if alignment is None:
        return None
    template = alignment.template
    form = load_catalog(Language.FR).forms[template.form_code]
    year_status = YearStatus.CONFIRMED if form.income_year is None else check_income_year(alignment, form.income_year)
    if year_status is YearStatus.DIFFERENT or has_different_cerfa_edition(page, form.edition):
        return None
    return FormMatch(
        form_code=template.form_code,
        page_number=template.page_number,
        is_year_confirmed=year_status is YearStatus.CONFIRMED,
        quarter_turns=round(get_text_angle(template, alignment.template_to_photo) / QUARTER_TURN) % 4,
        boxes=project_boxes(alignment, page),
    )


def _find_best_alignment(page: RecognizedPage) -> Alignment | None:
    if _count_characters(page) > MAX_CHARACTER_COUNT:
        return None
    # A block without words does not show at which end its text starts, so each direction is tried.
    direction_count = 1 if all(block.words for block in page.blocks) else 4
    alignments = []
    for quarter_turns in range(direction_count):
        words = extract_words(page, quarter_turns * QUARTER_TURN)
        if len(words.tokens) > MAX_WORD_COUNT:
            return None
        for template in _list_candidate_templates(set(words.tokens)):
            alignment = align_page(page, words, template)
            if alignment is not None and has_template_layout(alignment):
                alignments.append(alignment)
    return max(alignments, key=lambda alignment: len(alignment.matches), default=None)


def _count_characters(page: RecognizedPage) -> int:
    return sum(sum(len(word.text) for word in block.words) or len(block.text) for block in page.blocks)


def _list_candidate_templates(tokens: set[str]) -> list[PageTemplate]:
    """Rank templates by the cosine similarity of their vocabulary to `tokens`."""

    def compute_similarity(template: PageTemplate) -> float:
        return len(template.anchor_indices.keys() & tokens) / math.sqrt(len(template.anchor_indices) or 1)

    return sorted(load_form_templates(), key=compute_similarity, reverse=True)[:CANDIDATE_COUNT]
