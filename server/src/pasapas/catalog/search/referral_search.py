from pasapas.catalog.search.concepts import score_cue
from pasapas.catalog.search.query import Query
from pasapas.catalog.search.search_data import ReferralRule, load_search_data


def find_referral_rule(query: Query) -> ReferralRule | None:
    """Return the first rule that recognises a dispute or an emergency in `query`."""
    for rule in load_search_data().referral_rules:
        if any(score_cue(cue, query.concept_weights) for cue in rule.cues):
            return rule
    return None
