"""Builds the prompt of a chat message."""

from collections.abc import Mapping
from pathlib import Path

from pasapas.assistant.context import ConversationContext
from pasapas.assistant.gateway import Prompt
from pasapas.assistant.output import ConversationOutput
from pasapas.assistant.reference import ConversationReference, ProcedureEntry
from pasapas.assistant.referrals import get_rule_reason
from pasapas.assistant.retrieval import Retrieval
from pasapas.assistant.user_data import build_user_data
from pasapas.catalog.catalog import Catalog
from pasapas.catalog.conditions import may_apply
from pasapas.catalog.records.procedure import Procedure
from pasapas.catalog.search.passage_search import PassageKind

CONVERSATION_SCHEMA_NAME = "conversation_reply"

_INSTRUCTIONS = Path(__file__).with_name("instructions.txt").read_text(encoding="utf-8")


def build_prompt(context: ConversationContext, retrieval: Retrieval, catalog: Catalog) -> Prompt:
    return Prompt(
        schema_name=CONVERSATION_SCHEMA_NAME,
        output_type=ConversationOutput,
        instructions=_INSTRUCTIONS,
        reference=_build_reference(context, retrieval, catalog),
        user_data=build_user_data(context, retrieval.candidates),
    )


def _build_reference(context: ConversationContext, retrieval: Retrieval, catalog: Catalog) -> ConversationReference:
    procedure = retrieval.procedure
    fields = [catalog.fields[passage.id] for passage in retrieval.passages if passage.kind is PassageKind.FIELD]
    term_keys = {passage.id for passage in retrieval.passages if passage.kind is PassageKind.TERM}
    term_keys.update(procedure.term_keys if procedure else [], *(field.term_keys for field in fields))
    return ConversationReference.model_validate(
        {
            "language": context.language,
            "today": context.today,
            "procedure_index": catalog.procedures.values(),
            "dossier_keys": [definition for definition in catalog.dossier_keys.values() if not definition.parts],
            "letter_templates": catalog.letter_templates.values(),
            "procedures": [_build_entry(match, context.dossier_values, catalog) for match in retrieval.candidates],
            "fields": fields,
            "terms": [term for term in catalog.terms.values() if term.key in term_keys],
            "case_procedure_code": context.case.procedure_code,
            "matched_procedure_code": procedure.code if procedure else None,
            "is_follow_up": retrieval.is_follow_up,
            "best_passages": retrieval.passages,
            "referral": get_rule_reason(retrieval.referral_rule) if retrieval.referral_rule else None,
        }
    )


def _build_entry(procedure: Procedure, dossier_values: Mapping[str, str], catalog: Catalog) -> ProcedureEntry:
    """Leave out the steps, fees and documents that the dossier rules out."""
    documents = [document for document in procedure.documents if may_apply(document.when, dossier_values)]
    return ProcedureEntry.model_validate(
        {
            **dict(procedure),
            "steps": [step for step in procedure.steps if may_apply(step.when, dossier_values)],
            "fees": [fee for fee in procedure.fees if may_apply(fee.when, dossier_values)],
            "documents": [dict(catalog.document_types[document.code]) | dict(document) for document in documents],
        }
    )
