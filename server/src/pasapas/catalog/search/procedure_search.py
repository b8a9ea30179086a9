"""Ranks procedures by their cues, their example phrasings and their catalog text."""

from dataclasses import dataclass
from functools import cache

from pasapas.catalog.loader import load_catalog
from pasapas.catalog.search.cues import score_cue
from pasapas.catalog.search.query import Query
from pasapas.catalog.search.search_data import load_search_data
from pasapas.catalog.search.text_index import TextIndex
from pasapas.language import Language

# Tuned on evals/retrieval/development.yaml.
_CUE_WEIGHT = 1.3
_DESCRIPTION_WEIGHT = 0.7
_MIN_SCORE = 1.0
_MIN_CONFIDENT_SCORE = 4.2
_MIN_NAMING_CUE_SCORE = 2.4


@dataclass(frozen=True)
class ProcedureMatch:
    code: str
    text_score: float
    cue_score: float

    @property
    def score(self) -> float:
        return self.text_score + _CUE_WEIGHT * self.cue_score

    @property
    def is_named(self) -> bool:
        """Whether the query names the procedure, and does not merely touch its topic."""
        return self.cue_score >= _MIN_NAMING_CUE_SCORE

    @property
    def is_confident(self) -> bool:
        return self.score >= _MIN_CONFIDENT_SCORE


@dataclass(frozen=True)
class ProcedureIndex:
    codes: list[str]
    phrasings: TextIndex
    descriptions: TextIndex


def rank_procedures(query: Query) -> list[ProcedureMatch]:
    """Return the procedures that `query` may be about, best first."""
    if not query.has_subject:
        return []
    index = build_procedure_index()
    scores = index.phrasings.score_documents(query) + _DESCRIPTION_WEIGHT * index.descriptions.score_documents(query)
    matches = [
        ProcedureMatch(code, float(text_score), _score_best_cue(code, query))
        for code, text_score in zip(index.codes, scores, strict=True)
    ]
    return sorted((match for match in matches if match.score >= _MIN_SCORE), key=lambda match: -match.score)


@cache
def build_procedure_index() -> ProcedureIndex:
    codes = list(load_catalog(Language.EN).procedures)
    return ProcedureIndex(
        codes=codes,
        phrasings=TextIndex([_list_phrasings(code) for code in codes]),
        descriptions=TextIndex([_list_descriptions(code) for code in codes]),
    )


def _score_best_cue(code: str, query: Query) -> float:
    phrasings = load_search_data().phrasings.get(code)
    cues = phrasings.cues if phrasings else {}
    return max((strength * score_cue(cue, query.concept_weights) for cue, strength in cues.items()), default=0)


def _list_phrasings(code: str) -> list[str]:
    phrasings = load_search_data().phrasings.get(code)
    texts = list(phrasings.examples) if phrasings else []
    for language in Language:
        procedure = load_catalog(language).procedures[code]
        texts += [procedure.title, *procedure.keywords.split(",")]
    return texts


def _list_descriptions(code: str) -> list[str]:
    texts = []
    for language in Language:
        procedure = load_catalog(language).procedures[code]
        texts += [procedure.title, procedure.summary, procedure.audience, procedure.office.name, *procedure.mistakes]
        texts += [f"{step.title}. {step.detail}" for step in procedure.steps]
    return texts
