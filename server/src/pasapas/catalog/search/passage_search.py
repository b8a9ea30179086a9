"""Finds the part of a procedure, or the glossary term, that a follow-up question is about."""

from collections import defaultdict
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from pasapas.catalog.catalog import Catalog
from pasapas.catalog.loader import load_catalog
from pasapas.catalog.records.procedure import Procedure
from pasapas.catalog.search.phrases import split_words
from pasapas.catalog.search.query import Query
from pasapas.catalog.search.term_mentions import find_term_keys
from pasapas.catalog.search.text_index import TextIndex
from pasapas.language import Language

_MAX_PASSAGE_COUNT = 6
_MIN_SCORE = 2.5


class PassageKind(StrEnum):
    STEP = "step"
    FIELD = "field"
    DOCUMENT = "document"
    TERM = "term"
    SECTION = "section"


class Section(StrEnum):
    """What every procedure answers, most specific first. The concept `ask_<value>` asks for it."""

    SILENCE = "silence"
    DEADLINE = "deadline"
    COST = "cost"
    OUTCOME = "outcome"
    OFFICE = "office"
    DOCUMENTS = "documents"
    ELIGIBILITY = "eligibility"
    MISTAKES = "mistakes"
    NEXT_STEP = "next_step"


@dataclass(frozen=True)
class Passage:
    kind: PassageKind
    id: str
    procedure_code: str | None = None
    """Set on steps, whose codes are unique only within a procedure."""


@dataclass(frozen=True)
class PassageIndex:
    document_indexes: dict[Passage, int]
    texts: TextIndex
    field_ids_by_box_code: dict[str, list[str]]
    field_ids_by_label: dict[str, list[str]]


def find_named_fields(query: Query, procedure: Procedure | None, catalog: Catalog) -> list[Passage]:
    """Return the fields that `query` names by box code or quoted label. Those of `procedure` hide the others."""
    index = build_passage_index()
    by_label = index.field_ids_by_label.get(_normalize_name(query.quotation), []) if query.quotation else []
    by_box = [field_id for word in split_words(query.text) for field_id in index.field_ids_by_box_code.get(word, [])]
    by_both = [field_id for field_id in by_label if _ends_with_box_code(query.text, catalog.fields[field_id].box_code)]
    field_ids = by_both or by_label or by_box
    if procedure:
        field_ids = _select_closest_fields(field_ids, procedure, catalog)
    return [Passage(PassageKind.FIELD, field_id) for field_id in dict.fromkeys(field_ids)][:_MAX_PASSAGE_COUNT]


def rank_passages(query: Query, procedure: Procedure | None, catalog: Catalog) -> list[Passage]:
    """Return the passages of `procedure` and the terms that answer `query`, best first."""
    terms = [Passage(PassageKind.TERM, key) for key in find_term_keys(query.text)]
    if procedure is None:
        return terms[:_MAX_PASSAGE_COUNT]

    sections = [Passage(PassageKind.SECTION, name) for name in Section if f"ask_{name}" in query.concept_weights]
    defined_terms = terms if "ask_definition" in query.concept_weights else []
    passages = [*sections, *defined_terms, *_rank_by_text(query, procedure), *terms]
    return list(dict.fromkeys(passages))[:_MAX_PASSAGE_COUNT]


def _rank_by_text(query: Query, procedure: Procedure) -> list[Passage]:
    candidates = [
        *(Passage(PassageKind.STEP, step.code, procedure.code) for step in procedure.steps),
        *(Passage(PassageKind.FIELD, field_id) for step in procedure.steps for field_id in step.field_ids),
        *(Passage(PassageKind.DOCUMENT, document.code) for document in procedure.documents),
    ]
    if "ask_definition" in query.concept_weights:
        candidates += [Passage(PassageKind.TERM, key) for key in procedure.term_keys]
    index = build_passage_index()
    document_scores = index.texts.score_documents(query)
    scores = {passage: document_scores[index.document_indexes[passage]] for passage in candidates}
    matches = [passage for passage in candidates if scores[passage] >= _MIN_SCORE]
    return sorted(matches, key=lambda passage: -scores[passage])


def _select_closest_fields(field_ids: list[str], procedure: Procedure, catalog: Catalog) -> list[str]:
    in_steps = [field_id for step in procedure.steps for field_id in step.field_ids if field_id in field_ids]
    in_forms = [
        field.id for code in procedure.form_codes for field in catalog.forms[code].fields if field.id in field_ids
    ]
    return in_steps or in_forms or field_ids


def _ends_with_box_code(text: str, box_code: str | None) -> bool:
    return box_code is not None and _normalize_name(text).endswith(f" {_normalize_name(box_code)}")


def _normalize_name(name: str) -> str:
    return " ".join(split_words(name))


@cache
def build_passage_index() -> PassageIndex:
    texts: dict[Passage, list[str]] = defaultdict(list)
    for language in Language:
        catalog = load_catalog(language)
        for procedure in catalog.procedures.values():
            for step in procedure.steps:
                texts[Passage(PassageKind.STEP, step.code, procedure.code)] += [step.title, step.detail]
        for field in catalog.fields.values():
            texts[Passage(PassageKind.FIELD, field.id)] += [field.official_label, field.meaning, field.tip or ""]
        for document in catalog.document_types.values():
            texts[Passage(PassageKind.DOCUMENT, document.code)] += [document.name, document.accepted]
        for term in catalog.terms.values():
            texts[Passage(PassageKind.TERM, term.key)] += [term.term, term.explanation]

    by_box_code, by_label = defaultdict(list), defaultdict(list)
    for field in load_catalog(Language.FR).fields.values():
        by_label[_normalize_name(field.official_label)].append(field.id)
        # A code such as "T" or "12" is also an ordinary word.
        if field.box_code and not field.box_code.isalpha() and not field.box_code.isdigit():
            by_box_code[_normalize_name(field.box_code)].append(field.id)
    document_indexes = {passage: index for index, passage in enumerate(texts)}
    return PassageIndex(document_indexes, TextIndex(list(texts.values())), by_box_code, by_label)
