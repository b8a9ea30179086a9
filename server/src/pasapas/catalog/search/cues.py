from collections.abc import Mapping
from statistics import geometric_mean

from pasapas.catalog.search.search_data import Cue


def score_cue(cue: Cue, concept_weights: Mapping[str, float]) -> float:
    """Return the mean weight of the concepts that match `cue`, or 0 if one of its groups has no match."""
    if any(group.isdisjoint(concept_weights) for group in cue):
        return 0
    return geometric_mean(max(concept_weights.get(concept, 0) for concept in group) for group in cue)
