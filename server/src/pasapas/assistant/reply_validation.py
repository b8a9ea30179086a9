"""Keeps the parts of the model's output that the catalog and the case back."""

from textwrap import shorten

from pasapas.assistant.action_validation import ActionValidator
from pasapas.assistant.actions import SetDeadlineAction
from pasapas.assistant.context import ConversationContext
from pasapas.assistant.model import AssistantUnavailableError
from pasapas.assistant.output import ActionProposal, ConversationOutput, SetDeadlineProposal, StartProcedureProposal
from pasapas.assistant.output_text import clean_output_text
from pasapas.assistant.referrals import build_referral
from pasapas.assistant.reply import AssistantReply, ReplyField, ReplyStep
from pasapas.assistant.retrieval import Retrieval
from pasapas.assistant.written_dates import parse_written_date
from pasapas.catalog.catalog import Catalog
from pasapas.catalog.records.base import Source
from pasapas.catalog.records.procedure import Procedure
from pasapas.catalog.search.passage_search import PassageKind

_MAX_TERM_COUNT = 4
_MAX_SOURCE_COUNT = 3
_MAX_STEP_COUNT = 12
_MAX_FIELD_COUNT = 40
_MAX_TITLE_LENGTH = 80


def validate_output(
    output: ConversationOutput, context: ConversationContext, retrieval: Retrieval, catalog: Catalog
) -> AssistantReply:
    text = clean_output_text(output.text)
    if not text:
        raise AssistantUnavailableError("model output has an empty text")

    cited_procedure = _find_cited_procedure(output, catalog)
    # The catalog's steps always win over the model's.
    steps = [] if cited_procedure else _clean_steps(output.steps or [])
    validator = ActionValidator(context, catalog, cited_procedure or retrieval.procedure, steps)
    actions = validator.build_actions(_list_proposals(output, steps))
    # An explicit null overrules retrieval; malformed output says nothing either way.
    procedure = cited_procedure or (
        None if steps or "procedure_code" in output.model_fields_set else retrieval.procedure
    )
    reply = AssistantReply(
        text=text,
        actions=actions,
        term_refs=[key for key in dict.fromkeys(output.term_refs) if key in catalog.terms][:_MAX_TERM_COUNT],
        sources=_select_sources(cited_procedure, output.source_ids, retrieval, catalog) if cited_procedure else [],
        steps=steps,
        fields=_clean_fields(output.fields or [], len(steps), catalog),
        deadline=next((action.payload.deadline for action in actions if isinstance(action, SetDeadlineAction)), None),
        procedure_code=procedure.code if procedure else None,
    )
    reply.referral = build_referral(reply, output.referral, retrieval, context.letters)
    return reply


def _find_cited_procedure(output: ConversationOutput, catalog: Catalog) -> Procedure | None:
    offered_codes = [action.procedure_code for action in output.actions if isinstance(action, StartProcedureProposal)]
    codes = [output.procedure_code, *offered_codes]
    return next((catalog.procedures[code] for code in codes if code in catalog.procedures), None)


def _list_proposals(output: ConversationOutput, steps: list[ReplyStep]) -> list[ActionProposal]:
    """Steps and a deadline take effect only through a card, so add the card if the model left it out."""
    proposals: list[ActionProposal] = []
    if steps:
        proposals.append(StartProcedureProposal(type="start_procedure", procedure_code=None))
    proposals += output.actions
    if deadline := parse_written_date(output.deadline or ""):
        proposals.append(SetDeadlineProposal(type="set_deadline", deadline=deadline))
    return proposals


def _select_sources(
    procedure: Procedure, source_ids: list[str], retrieval: Retrieval, catalog: Catalog
) -> list[Source]:
    """Without a valid citation, give the main source of the form that was asked about, or else of the procedure."""
    cited_sources = [source for source in procedure.sources if source.id in source_ids]
    passage = retrieval.passages[0] if retrieval.passages else None
    form = catalog.forms.get(passage.id.partition(".")[0]) if passage and passage.kind is PassageKind.FIELD else None
    return cited_sources[:_MAX_SOURCE_COUNT] or (form or procedure).sources[:1]


def _clean_steps(steps: list[ReplyStep]) -> list[ReplyStep]:
    cleaned_steps = [
        ReplyStep(title=_clean_title(step.title), detail=clean_output_text(step.detail))
        for step in steps[:_MAX_STEP_COUNT]
    ]
    # Dropping a single step would shift every field's step_index.
    return cleaned_steps if all(step.title for step in cleaned_steps) else []


def _clean_fields(fields: list[ReplyField], step_count: int, catalog: Catalog) -> list[ReplyField]:
    return [
        ReplyField(
            step_index=field.step_index,
            official_label=_clean_title(field.official_label),
            meaning=clean_output_text(field.meaning),
            box_code=_clean_title(field.box_code or "") or None,
            dossier_key=field.dossier_key if field.dossier_key in catalog.dossier_keys else None,
        )
        for field in fields[:_MAX_FIELD_COUNT]
        if 0 <= field.step_index < step_count and _clean_title(field.official_label)
    ]


def _clean_title(title: str) -> str:
    return shorten(clean_output_text(title), _MAX_TITLE_LENGTH, placeholder="…")
