"""Composes a chat reply from the catalog entries in the request."""

import re

from dev.catalog_model_actions import (
    LETTER_PATTERN,
    list_letter_proposals,
    offer_deadline,
    offer_dossier_entries,
    offer_letter,
    offer_step_completion,
)
from dev.catalog_model_input import ConversationInput, join_paragraphs
from dev.catalog_model_passages import describe_next_step, describe_passage
from pasapas.assistant.output import ConversationOutput, OpenFormLensProposal, StartProcedureProposal
from pasapas.assistant.reference import ProcedureEntry
from pasapas.assistant.reply import ReferralReason
from pasapas.catalog.search.passage_search import Passage, PassageKind, Section

_MAX_TERM_COUNT = 3
_PROCEDURES_THAT_CONTEST = {"traffic_fine", "tax_correction"}
_THANKS_PATTERN = re.compile(r"\b(?:thanks?|merci)\b", re.IGNORECASE)


def compose_conversation_output(input_json: str) -> ConversationOutput:
    request = ConversationInput.model_validate_json(input_json)
    output = (
        _refer_dispute(request)
        or offer_deadline(request)
        or offer_dossier_entries(request)
        or offer_step_completion(request)
        or offer_letter(request)
        or _explain_saved_letter(request)
        or _acknowledge_thanks(request)
        or (_explain_procedure(request, request.procedure) if request.procedure else _answer_without_procedure(request))
    )
    output.term_refs = output.term_refs[:_MAX_TERM_COUNT]
    return output


def _refer_dispute(request: ConversationInput) -> ConversationOutput | None:
    reason = request.reference.referral
    if reason is None:
        return None
    output = ConversationOutput(text=request.format_sentence(reason), referral=reason)
    terms = [passage for passage in request.reference.best_passages if _is_defined_term(request, passage)]
    if definition := _describe_first_passage(request, terms):
        output.text = join_paragraphs(definition.text, output.text)
        output.term_refs = definition.term_refs
    if reason is ReferralReason.URGENT:
        return output
    if letter := offer_letter(request):
        output.actions = letter.actions
    elif request.procedure and request.procedure.code in _PROCEDURES_THAT_CONTEST:
        output.text = join_paragraphs(request.procedure.summary, output.text)
        output.actions = [StartProcedureProposal(type="start_procedure", procedure_code=request.procedure.code)]
    return output


def _explain_saved_letter(request: ConversationInput) -> ConversationOutput | None:
    has_other_subject = request.procedure or request.reference.best_passages
    if not request.user_data.letters or (has_other_subject and not LETTER_PATTERN.search(request.user_data.message)):
        return None
    letter = request.user_data.letters[-1]
    text = letter.summary or ""
    if letter.deadline and f"{letter.deadline:%d/%m/%Y}" not in text:
        text = join_paragraphs(text, request.format_sentence("letter_deadline", deadline=letter.deadline))
    if not text:
        return None
    is_new_deadline = letter.deadline not in (None, request.user_data.case_deadline)
    deadline = str(letter.deadline) if is_new_deadline else None
    return ConversationOutput(text=text, deadline=deadline, actions=list_letter_proposals(letter))


def _acknowledge_thanks(request: ConversationInput) -> ConversationOutput | None:
    has_question = request.query.has_subject or request.reference.best_passages or "?" in request.user_data.message
    if has_question or not _THANKS_PATTERN.search(request.user_data.message):
        return None
    return ConversationOutput(text=request.format_sentence("welcome"))


def _explain_procedure(request: ConversationInput, procedure: ProcedureEntry) -> ConversationOutput:
    is_follow_up = request.reference.is_follow_up and bool(request.user_data.history or request.user_data.steps)
    output = _answer_follow_up(request, procedure) if is_follow_up else _introduce_procedure(request, procedure)
    output.procedure_code = procedure.code
    if not is_follow_up or not request.user_data.steps:
        output.actions.insert(0, StartProcedureProposal(type="start_procedure", procedure_code=procedure.code))
    return output


def _introduce_procedure(request: ConversationInput, procedure: ProcedureEntry) -> ConversationOutput:
    questions = [
        passage
        for passage in request.reference.best_passages
        if _is_defined_term(request, passage)
        or (passage.kind is PassageKind.SECTION and passage.id != Section.NEXT_STEP)
    ]
    is_open = procedure.code in request.user_data.open_case_ids
    default_text = request.format_sentence("resume" if is_open else "audience", audience=procedure.audience)
    if output := _describe_first_passage(request, questions):
        output.text = join_paragraphs(output.text, procedure.summary)
    else:
        output = ConversationOutput(text=join_paragraphs(procedure.summary, default_text))
    output.term_refs = list(dict.fromkeys(output.term_refs + procedure.term_keys))
    output.actions += [OpenFormLensProposal(type="open_form_lens", form_code=code) for code in procedure.form_codes[:1]]
    return output


def _answer_follow_up(request: ConversationInput, procedure: ProcedureEntry) -> ConversationOutput:
    if answer := _describe_first_passage(request, request.reference.best_passages):
        return answer
    if not request.query.has_subject:
        return describe_next_step(request)
    text = request.format_sentence("not_in_guide", office=procedure.office.name)
    return ConversationOutput(text=text, referral=ReferralReason.UNCERTAIN)


def _answer_without_procedure(request: ConversationInput) -> ConversationOutput:
    if answer := _describe_first_passage(request, request.reference.best_passages):
        return answer
    if not request.query.has_subject:
        if request.user_data.steps:
            return describe_next_step(request)
        return ConversationOutput(text=request.format_sentence("clarify"))
    return ConversationOutput(text=request.format_sentence("not_covered"), referral=ReferralReason.UNCERTAIN)


def _describe_first_passage(request: ConversationInput, passages: list[Passage]) -> ConversationOutput | None:
    return next(filter(None, (describe_passage(request, passage) for passage in passages)), None)


def _is_defined_term(request: ConversationInput, passage: Passage) -> bool:
    """Return whether the message asks what the term `passage` means."""
    is_best_term = passage.kind is PassageKind.TERM and passage == request.reference.best_passages[0]
    return is_best_term and "ask_definition" in request.query.concept_weights
