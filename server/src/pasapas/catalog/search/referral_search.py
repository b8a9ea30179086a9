"""Recognises disputes and emergencies."""

from functools import cache

from pasapas.catalog.search.cues import score_cue
from pasapas.catalog.search.procedure_search import ProcedureMatch
from pasapas.catalog.search.query import Query
from pasapas.catalog.search.search_data import Cue, ReferralRule, load_search_data
from pasapas.catalog.search.text_index import TextIndex

# Tuned on evals/retrieval/development.yaml.
_MIN_EXAMPLE_SCORE = 3.0
_MIN_RATIO_TO_PROCEDURES = 1.1


def find_referral_rule(query: Query, matches: list[ProcedureMatch], is_follow_up: bool = False) -> ReferralRule | None:
    """A follow-up needs a strong cue, since questions about a form often mention a landlord or an employer."""
    rules = load_search_data().referral_rules
    rule = next((rule for rule in rules if _has_any_cue(query, rule.cues)), None)
    if rule or is_follow_up or not query.has_subject:
        return rule
    if not any(match.is_named for match in matches):
        rule = next((rule for rule in rules if _has_any_cue(query, rule.weak_cues)), None)
    return rule or _find_rule_by_examples(query, rules)


def _has_any_cue(query: Query, cues: list[Cue]) -> bool:
    return any(score_cue(cue, query.concept_weights) for cue in cues)


def _find_rule_by_examples(query: Query, rules: list[ReferralRule]) -> ReferralRule | None:
    scores = build_referral_index().score_documents(query)
    rule_scores, procedure_scores = scores[: len(rules)], scores[len(rules) :]
    threshold = max(_MIN_EXAMPLE_SCORE, _MIN_RATIO_TO_PROCEDURES * procedure_scores.max())
    return rules[rule_scores.argmax()] if rule_scores.max() >= threshold else None


@cache
def build_referral_index() -> TextIndex:
    data = load_search_data()
    procedure_examples = [phrasings.examples for phrasings in data.phrasings.values()]
    return TextIndex([rule.examples for rule in data.referral_rules] + procedure_examples)
