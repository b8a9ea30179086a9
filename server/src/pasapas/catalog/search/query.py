"""Weights the parts of a message, so that "I already have X but need Y" is about Y."""

import re
from dataclasses import dataclass

from pasapas.catalog.search.analyzer import build_analyzer

_CLAUSE_BOUNDARY = re.compile(r"[.,;!?](?:\s|$)|\n|\b(?=(?:but|mais|however|now|maintenant|par contre)\b)", re.I)
_QUOTATION_PATTERN = re.compile(r'[“«"](.+)[”»"]')
_CONTRAST_WORDS = {"but", "mais", "however", "now", "maintenant"}

_BACKGROUND_WEIGHT = 0.35
_BEFORE_CONTRAST_WEIGHT = 0.75
_STATEMENT_WEIGHT = 0.9


@dataclass(frozen=True)
class Query:
    text: str
    quotation: str | None
    token_weights: dict[str, float]
    concept_weights: dict[str, float]
    has_subject: bool
    """False when every word is generic, as in "I need help with my papers"."""


def parse_query(text: str) -> Query:
    analyzer = build_analyzer()
    clauses = [words for part in _CLAUSE_BOUNDARY.split(text) if (words := analyzer.split_corrected_words(part))]
    words = [word for clause in clauses for word in clause]
    language = analyzer.detect_language(words)

    weighted_clauses = []
    for index, clause in enumerate(clauses):
        analyzed = analyzer.analyze_words(clause, language)
        precedes_contrast = index + 1 < len(clauses) and clauses[index + 1][0] in _CONTRAST_WORDS
        weighted_clauses.append((analyzed, _get_clause_weight(analyzed.concepts, precedes_contrast)))
    # In ascending order, so that a repeated token keeps its highest weight.
    weighted_clauses.sort(key=lambda entry: entry[1])

    analyzed_words = (analyzer.analyze_words([word], language) for word in words)
    quotation = _QUOTATION_PATTERN.search(text)
    return Query(
        text=text,
        quotation=quotation[1] if quotation else None,
        token_weights={token: weight for clause, weight in weighted_clauses for token in clause.tokens},
        concept_weights={concept: weight for clause, weight in weighted_clauses for concept in clause.concepts},
        has_subject=any(word.stems and "generic" not in word.concepts for word in analyzed_words),
    )


def _get_clause_weight(concepts: list[str], precedes_contrast: bool) -> float:
    if "background" in concepts and "pending" not in concepts:
        return _BACKGROUND_WEIGHT
    if "request" in concepts:
        return 1
    return _BEFORE_CONTRAST_WEIGHT if precedes_contrast else _STATEMENT_WEIGHT
