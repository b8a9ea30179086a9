"""Recognises disputes and emergencies."""

from functools import cache

from pasapas.catalog.search.cues import score_cue
from pasapas.catalog.search.query import Query
from pasapas.catalog.search.search_data import ReferralRule, load_search_data
from pasapas.catalog.search.text_index import TextIndex

# Tuned on evals/retrieval/development.yaml.
_MIN_EXAMPLE_SCORE = 3.0
_MIN_RATIO_TO_PROCEDURES = 1.1


def find_referral_rule(query: Query) -> ReferralRule | None:
    """Return the first rule with a matching cue, or else the rule whose examples outrank every procedure's."""
    rules = load_search_data().referral_rules
    for rule in rules:
        if any(score_cue(cue, query.concept_weights) for cue in rule.cues):
            return rule

    scores = build_referral_index().score_documents(query)
    rule_scores, procedure_scores = scores[: len(rules)], scores[len(rules) :]
    threshold = max(_MIN_EXAMPLE_SCORE, _MIN_RATIO_TO_PROCEDURES * procedure_scores.max())
    return rules[rule_scores.argmax()] if query.has_subject and rule_scores.max() >= threshold else None


@cache
def build_referral_index() -> TextIndex:
    data = load_search_data()
    procedure_examples = [phrasings.examples for phrasings in data.phrasings.values()]
    return TextIndex([rule.examples for rule in data.referral_rules] + procedure_examples)
