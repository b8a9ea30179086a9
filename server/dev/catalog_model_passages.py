"""Answers a question with the passage that retrieval ranked first."""

from collections.abc import Iterable

from dev.catalog_model_input import ConversationInput, join_paragraphs
from pasapas.assistant.output import ConversationOutput
from pasapas.assistant.reference import ProcedureEntry
from pasapas.catalog.search.passage_search import Passage, PassageKind, Section
from pasapas.language import Language


def describe_passage(request: ConversationInput, passage: Passage) -> ConversationOutput | None:
    """Return None if the dossier ruled the passage out of the reference."""
    if passage.kind is PassageKind.FIELD:
        return _describe_field(request, passage.id)
    if passage.kind is PassageKind.TERM:
        term = next(term for term in request.reference.terms if term.key == passage.id)
        text = request.format_sentence("definition", name=term.term, text=term.explanation)
        return ConversationOutput(text=text, term_refs=[term.key])

    procedure = request.reference.procedures[0]
    if passage.kind is PassageKind.SECTION:
        return _describe_section(request, procedure, Section(passage.id))
    if passage.kind is PassageKind.STEP:
        step = next((step for step in procedure.steps if step.code == passage.id), None)
        if step is None:
            return None
        return ConversationOutput(text=join_paragraphs(step.detail, step.warning), term_refs=step.term_keys)
    document = next((document for document in procedure.documents if document.code == passage.id), None)
    if document is None:
        return None
    return ConversationOutput(text=join_paragraphs(f"{document.name}. {document.accepted}", document.note))


def describe_next_step(request: ConversationInput) -> ConversationOutput:
    definitions = request.procedure.steps if request.procedure else []
    if not request.user_data.steps:
        title, code, detail = definitions[0].title, definitions[0].code, ""
    elif request.remaining_steps:
        step = request.remaining_steps[0]
        title, code, detail = step.title, step.code or "", step.detail
    else:
        return ConversationOutput(text=request.format_sentence("all_done"))

    heading = request.format_sentence("next_step", title=title)
    definition = next((definition for definition in definitions if definition.code == code), None)
    if definition is None:
        return ConversationOutput(text=join_paragraphs(heading, detail))
    text = join_paragraphs(heading, definition.detail, definition.warning)
    return ConversationOutput(text=text, term_refs=definition.term_keys)


def _describe_field(request: ConversationInput, field_id: str) -> ConversationOutput:
    field = next(field for field in request.reference.fields if field.id == field_id)
    name = (field.official_label, field.box_code)
    meanings = [other.meaning for other in request.reference.fields if (other.official_label, other.box_code) == name]
    if len(meanings) > 1:
        heading = request.format_sentence("repeated_label", name=field.official_label)
        return ConversationOutput(text=f"{heading}\n{_format_list(meanings)}", term_refs=field.term_keys)

    value = request.user_data.dossier.get(field.dossier_key or "")
    value = next((option.label for option in field.options if option.value == value), value)
    text = join_paragraphs(
        request.format_sentence("definition", name=field.official_label, text=field.meaning),
        field.tip,
        value and request.format_sentence("dossier_value", value=value),
    )
    return ConversationOutput(text=text, term_refs=field.term_keys)


def _describe_section(request: ConversationInput, procedure: ProcedureEntry, section: Section) -> ConversationOutput:
    if section is Section.COST:
        return _describe_cost(request, procedure)
    if section is Section.DEADLINE:
        return _describe_deadline(request, procedure)
    if section is Section.NEXT_STEP:
        return describe_next_step(request)
    texts = {
        Section.DOCUMENTS: _format_documents(request, procedure),
        Section.ELIGIBILITY: join_paragraphs(procedure.audience, procedure.exclusions),
        Section.MISTAKES: f"{request.format_sentence('mistakes')}\n{_format_list(procedure.mistakes)}",
        Section.OFFICE: request.format_sentence("office", name=procedure.office.name, url=procedure.office.url),
        Section.OUTCOME: procedure.after_submission,
        Section.SILENCE: procedure.without_response,
    }
    return ConversationOutput(text=texts[section])


def _describe_cost(request: ConversationInput, procedure: ProcedureEntry) -> ConversationOutput:
    update_dates = {source.id: source.updated_on for source in procedure.sources}
    decimal_separator = "," if request.reference.language is Language.FR else "."
    lines = [
        request.format_sentence(
            "fee",
            label=fee.label,
            amount=f"{fee.eur:.2f}".removesuffix(".00").replace(".", decimal_separator),
            as_of=update_dates[fee.source_id],
        )
        for fee in procedure.fees
    ]
    text = join_paragraphs(procedure.cost, _format_list(lines))
    return ConversationOutput(text=text, source_ids=[fee.source_id for fee in procedure.fees])


def _describe_deadline(request: ConversationInput, procedure: ProcedureEntry) -> ConversationOutput:
    deadline = request.user_data.calculated_deadlines.get(procedure.code)
    if deadline is None:
        return ConversationOutput(text=procedure.deadline_rule)
    text = join_paragraphs(procedure.deadline_rule, request.format_sentence("calculated_deadline", deadline=deadline))
    is_already_set = deadline == request.user_data.case_deadline
    return ConversationOutput(text=text, deadline=None if is_already_set else deadline.isoformat())


def _format_documents(request: ConversationInput, procedure: ProcedureEntry) -> str:
    if not procedure.documents:
        return request.format_sentence("no_documents")
    names = [
        document.name if document.required else request.format_sentence("optional_document", name=document.name)
        for document in procedure.documents
    ]
    return f"{request.format_sentence('documents')}\n{_format_list(dict.fromkeys(names))}"


def _format_list(lines: Iterable[str]) -> str:
    return "\n".join(f"• {line}" for line in lines)
