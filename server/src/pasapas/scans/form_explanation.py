"""The model's part in reading an unknown form: it receives numbered lines and answers with line numbers."""

from pathlib import Path
from textwrap import shorten

from pasapas.api_model import ApiModel
from pasapas.assistant.context import ConversationContext
from pasapas.assistant.gateway import Prompt
from pasapas.assistant.output_text import clean_output_text
from pasapas.assistant.reference import DossierKeyEntry, ReferenceEntry
from pasapas.catalog.loader import load_catalog
from pasapas.language import Language
from pasapas.recognized_text import RecognizedPage
from pasapas.scans.form_analysis import build_label_box, build_label_key
from pasapas.scans.model_output import FieldProposal, FormOutput, parse_scan_output
from pasapas.scans.page_text import list_lines, list_model_lines, truncate_lines
from pasapas.scans.reading_order import sort_boxes
from pasapas.scans.results import FormBox, FormResult

FORM_SCHEMA_NAME = "form_fields"
MAX_FIELD_COUNT = 60
MAX_EXPLANATION_LENGTH = 400

_INSTRUCTIONS = Path(__file__).with_name("form_instructions.txt").read_text(encoding="utf-8")


class FormReference(ReferenceEntry):
    language: Language
    dossier_keys: list[DossierKeyEntry]


class NumberedLine(ApiModel):
    number: int
    """The block's index plus 1."""
    text: str


class FormUserData(ApiModel):
    lines: list[NumberedLine]
    explained_line_numbers: list[int]


def build_form_prompt(form: FormResult, page: RecognizedPage, context: ConversationContext) -> Prompt:
    lines = list_model_lines([page], context.sensitive_values)
    box_keys = {box.key for box in form.boxes}
    dossier_keys = load_catalog(context.language).dossier_keys.values()
    return Prompt(
        schema_name=FORM_SCHEMA_NAME,
        output_type=FormOutput,
        instructions=_INSTRUCTIONS,
        reference=FormReference.model_validate({"language": context.language, "dossier_keys": dossier_keys}),
        user_data=FormUserData(
            lines=[NumberedLine(number=index + 1, text=text) for index, text in enumerate(lines)],
            explained_line_numbers=[index + 1 for index in range(len(lines)) if build_label_key(index) in box_keys],
        ),
    )


def apply_form_output(form: FormResult, page: RecognizedPage, raw_output: str) -> FormResult:
    """Add a box for each line that the model explained. A common label keeps the explanation from the catalog."""
    output = parse_scan_output(raw_output, FormOutput)
    line_count = len(truncate_lines(list_lines([page])))
    proposals = [proposal for proposal in output.fields if 1 <= proposal.line_number <= line_count]
    boxes_by_key = {box.key: box for box in form.boxes}
    for proposal in proposals[:MAX_FIELD_COUNT]:
        if box := _build_proposed_box(proposal, page):
            boxes_by_key.setdefault(box.key, box)
    boxes = sort_boxes(list(boxes_by_key.values()), form.quarter_turns)
    return form.model_copy(update={"boxes": boxes, "needs_model_call": False})


def _build_proposed_box(proposal: FieldProposal, page: RecognizedPage) -> FormBox | None:
    explanation = shorten(clean_output_text(proposal.explanation), MAX_EXPLANATION_LENGTH, placeholder="…")
    dossier_key = proposal.dossier_key if proposal.dossier_key in load_catalog(Language.EN).dossier_keys else None
    box = build_label_box(page, proposal.line_number - 1, dict.fromkeys(Language, explanation), dossier_key)
    return box if explanation and box.field_label else None
