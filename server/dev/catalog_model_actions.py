"""Recognises the messages that call for an action card. Each `offer_*` returns None for any other message."""

import re

from rapidfuzz import fuzz, process

from dev.catalog_model_input import ConversationInput, join_paragraphs
from pasapas.assistant.actions import OpenFormLensAction, StartProcedureAction, WriteLetterAction
from pasapas.assistant.context import SavedLetter
from pasapas.assistant.output import (
    ActionProposal,
    AddToDossierProposal,
    ConversationOutput,
    MarkStepDoneProposal,
    OpenFormLensProposal,
    StartProcedureProposal,
    WriteLetterProposal,
)
from pasapas.assistant.written_dates import list_mentioned_dates, list_relative_dates
from pasapas.catalog.search.query import parse_query
from pasapas.catalog.search.text_index import TextIndex
from pasapas.text_folding import fold_text

_STATED_FACT_PATTERN = re.compile(
    r"\b(?:my|mon|ma|mes) (?P<label>[^.,:]{2,50}?)(?: is | are | est | c['’]est | sont |\s?: ?)(?:le )?"
    r"(?P<value>[^?]+?)(?=,? (?:and|et) (?:my|mon|ma|mes) |[.,!](?:\s|$)|$)",
    re.IGNORECASE,
)
LETTER_PATTERN = re.compile(r"\b(?:letter|lettre|courrier)\b", re.IGNORECASE)
_MIN_LABEL_SIMILARITY = 80
_PROCEDURE_TEMPLATE_BONUS = 0.7


def offer_dossier_entries(request: ConversationInput) -> ConversationOutput | None:
    keys_by_label = {
        entry.key.partition(".")[2].replace("_", " "): entry.key for entry in request.reference.dossier_keys
    }
    keys_by_label = {label: key for label, key in keys_by_label.items() if " " in label}
    keys_by_label |= {entry.label: entry.key for entry in request.reference.dossier_keys}
    actions: list[ActionProposal] = []
    for fact in _STATED_FACT_PATTERN.finditer(request.user_data.message):
        value = fact["value"].strip()
        match = process.extractOne(
            fact["label"],
            list(keys_by_label),
            scorer=fuzz.ratio,
            processor=fold_text,
            score_cutoff=_MIN_LABEL_SIMILARITY,
        )
        # "My bank is refusing" states no value: a value starts with a digit, a capital or a placeholder.
        if match and (not value[:1].islower() or "@" in value):
            actions.append(
                AddToDossierProposal(type="add_to_dossier", dossier_key=keys_by_label[match[0]], value=value)
            )
    return ConversationOutput(text=request.format_sentence("add_to_dossier"), actions=actions) if actions else None


def offer_deadline(request: ConversationInput) -> ConversationOutput | None:
    message, today = request.user_data.message, request.reference.today
    dates = list_mentioned_dates(message, today) + list_relative_dates(message, today)
    deadline = next((value for value in dates if value >= today), None)
    if deadline is None or "state_deadline" not in request.query.concept_weights:
        return None
    text = request.format_sentence("set_deadline", deadline=deadline)
    return ConversationOutput(text=text, deadline=deadline.isoformat())


def offer_step_completion(request: ConversationInput) -> ConversationOutput | None:
    concepts = request.query.concept_weights
    is_other_question = "?" in request.user_data.message and "ask_next_step" not in concepts
    if not request.remaining_steps or "report_done" not in concepts or "negation" in concepts or is_other_question:
        return None
    step, *later_steps = request.remaining_steps
    text = join_paragraphs(
        request.format_sentence("mark_done", title=step.title),
        request.format_sentence("next_step", title=later_steps[0].title) if later_steps else None,
    )
    return ConversationOutput(text=text, actions=[MarkStepDoneProposal(type="mark_step_done", step_id=step.id)])


def offer_letter(request: ConversationInput) -> ConversationOutput | None:
    if "ask_letter" not in request.query.concept_weights or request.query.quotation:
        return None
    templates = request.reference.letter_templates
    index = TextIndex([[template.code, template.title, template.purpose] for template in templates])
    # The request to write a letter fits every template, so only the rest of the message is ranked.
    scores = index.score_documents(parse_query(LETTER_PATTERN.sub("", request.user_data.message)))
    procedure_codes = request.procedure.letter_template_codes if request.procedure else []
    bonuses = {code: _PROCEDURE_TEMPLATE_BONUS / rank for rank, code in enumerate(procedure_codes, 1)}
    template = templates[(scores + [bonuses.get(template.code, 0) for template in templates]).argmax()]
    return ConversationOutput(
        text=request.format_sentence("write_letter"),
        actions=[WriteLetterProposal(type="write_letter", letter_template_code=template.code)],
    )


def list_letter_proposals(letter: SavedLetter) -> list[ActionProposal]:
    """Return the proposals that repeat the action cards of `letter`."""
    proposals: list[ActionProposal] = []
    for action in letter.actions:
        match action:
            case StartProcedureAction():
                proposals.append(StartProcedureProposal(type=action.type, procedure_code=action.payload.procedure_code))
            case WriteLetterAction():
                template_code = action.payload.letter_template_code
                proposals.append(WriteLetterProposal(type=action.type, letter_template_code=template_code))
            case OpenFormLensAction():
                proposals.append(OpenFormLensProposal(type=action.type, form_code=action.payload.form_code))
    return proposals
