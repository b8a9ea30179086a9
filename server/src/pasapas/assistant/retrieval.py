"""Decides which procedure and passages a message is about."""

from dataclasses import dataclass

from pasapas.assistant.context import ConversationContext
from pasapas.catalog.catalog import Catalog
from pasapas.catalog.records.procedure import Procedure
from pasapas.catalog.search.passage_search import Passage, find_named_fields, rank_passages
from pasapas.catalog.search.procedure_search import ProcedureMatch, rank_procedures
from pasapas.catalog.search.query import Query, parse_query
from pasapas.catalog.search.referral_search import find_referral_rule
from pasapas.catalog.search.search_data import ReferralRule

_MAX_CANDIDATE_COUNT = 3
_MAX_SEARCHED_HISTORY_COUNT = 5
_MAX_SEARCHED_HISTORY_LENGTH = 500
# The conversation changes subject only for a match that scores this many times more than the current procedure.
_SUBJECT_CHANGE_RATIO = 2.0


@dataclass(frozen=True)
class Retrieval:
    query: Query
    procedure: Procedure | None
    """The procedure that the message is about, if one is certain enough."""
    is_follow_up: bool
    """The conversation was already about `procedure`."""
    candidates: list[Procedure]
    """`procedure`, the previous subject, then the next best matches."""
    passages: list[Passage]
    referral_rule: ReferralRule | None


def retrieve_entries(context: ConversationContext, catalog: Catalog) -> Retrieval:
    query = parse_query(context.message)
    matches = rank_procedures(query)
    current = _find_current_procedure(context, catalog)
    # A field's label may name another procedure, but the question is about the field.
    named_fields = find_named_fields(query, current, catalog)
    procedure = current if named_fields else _select_procedure(matches, current, catalog)

    is_follow_up = procedure is not None and procedure is current
    is_field_question = bool(named_fields and query.quotation)
    codes = dict.fromkeys(entry.code for entry in (procedure, current, *matches) if entry)
    return Retrieval(
        query=query,
        procedure=procedure,
        is_follow_up=is_follow_up,
        candidates=[catalog.procedures[code] for code in list(codes)[:_MAX_CANDIDATE_COUNT]],
        passages=named_fields or rank_passages(query, procedure, catalog),
        referral_rule=None if is_field_question else find_referral_rule(query, matches, is_follow_up),
    )


def _find_current_procedure(context: ConversationContext, catalog: Catalog) -> Procedure | None:
    """A started case stays on its procedure. Until then, the subject follows the user's messages."""
    procedure = catalog.procedures.get(context.case.procedure_code or "")
    if context.case.steps:
        return procedure
    earlier_texts = [message.text for message in context.history if message.is_from_user]
    for text in earlier_texts[-_MAX_SEARCHED_HISTORY_COUNT:]:
        procedure = _select_procedure(
            rank_procedures(parse_query(text[:_MAX_SEARCHED_HISTORY_LENGTH])), procedure, catalog
        )
    return procedure


def _select_procedure(matches: list[ProcedureMatch], current: Procedure | None, catalog: Catalog) -> Procedure | None:
    if not matches or not matches[0].is_confident:
        return current
    best = matches[0]
    if current is None:
        return catalog.procedures[best.code]
    current_score = next((match.score for match in matches if match.code == current.code), 0)
    is_new_subject = best.is_named and best.score > _SUBJECT_CHANGE_RATIO * current_score
    return catalog.procedures[best.code] if is_new_subject else current
