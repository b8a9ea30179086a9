"""Finds the boxes of a form without the model. CPU-bound: call it in a thread."""

from pasapas.catalog.loader import load_catalog
from pasapas.forms.box_projection import MatchedBox
from pasapas.forms.common_labels import find_common_labels
from pasapas.forms.matching import match_form_template
from pasapas.forms.outline import Outline
from pasapas.language import Language
from pasapas.recognized_text import RecognizedPage
from pasapas.scans.reading_order import estimate_quarter_turns, rotate_upright, sort_boxes
from pasapas.scans.results import BoxOption, FormBox, FormResult

# The colon and the dotted line or comb that follow a label.
_LABEL_SUFFIX_CHARACTERS = " :._…|"


def analyze_form(page: RecognizedPage) -> FormResult:
    match = match_form_template(page)
    if match is None:
        return analyze_unknown_form(page)
    return FormResult(
        form_code=match.form_code,
        form_page=match.page_number,
        quarter_turns=match.quarter_turns,
        needs_year_confirmation=not match.is_year_confirmed,
        boxes=[_build_field_box(box) for box in match.boxes],
    )


def analyze_unknown_form(page: RecognizedPage) -> FormResult:
    quarter_turns = estimate_quarter_turns(page)
    # `find_common_labels` reads from the top down, to tell the user's section from a third party's.
    upright_blocks = [block.model_copy(update=dict(rotate_upright(block, quarter_turns))) for block in page.blocks]
    labels = find_common_labels(page.model_copy(update={"blocks": upright_blocks}))
    boxes = [build_label_box(page, label.block_index, label.explanation, label.dossier_key) for label in labels]
    return FormResult(quarter_turns=quarter_turns, needs_model_call=True, boxes=sort_boxes(boxes, quarter_turns))


def build_label_box(
    page: RecognizedPage, block_index: int, explanation: dict[Language, str], dossier_key: str | None
) -> FormBox:
    block = page.blocks[block_index]
    return FormBox(
        key=build_label_key(block_index),
        rectangle=Outline(x=block.x, y=block.y, w=block.w, h=block.h),
        field_label=block.text.rstrip(_LABEL_SUFFIX_CHARACTERS),
        explanation=explanation,
        dossier_key=dossier_key,
    )


def build_label_key(block_index: int) -> str:
    return f"line:{block_index}"


def _build_field_box(box: MatchedBox) -> FormBox:
    field = load_catalog(Language.FR).fields[box.field_id]
    return FormBox(
        key=field.id,
        rectangle=box.rectangle,
        field_label=field.official_label,
        explanation={language: load_catalog(language).fields[field.id].meaning for language in Language},
        dossier_key=field.dossier_key,
        box_code=field.box_code,
        field_id=field.id,
        options=[BoxOption(value=value, **dict(rectangle)) for value, rectangle in box.option_rectangles.items()],
    )
