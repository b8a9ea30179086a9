"""Maps the words of either language to the concepts of data/search/synonyms/."""

import re
from collections.abc import Mapping
from statistics import geometric_mean

from pasapas.catalog.search.phrases import PhraseIndex, split_words, strip_plural
from pasapas.catalog.search.search_data import Cue

_WILDCARD_PATTERN = re.compile(r"(\w+)\*")


class ConceptIndex:
    def __init__(self, synonyms: Mapping[str, list[str]]) -> None:
        entries = [(phrase, concept) for concept, phrases in synonyms.items() for phrase in phrases]
        self._prefixes = {prefix for phrase, _ in entries for prefix in _WILDCARD_PATTERN.findall(phrase)}
        self._phrases = PhraseIndex(
            (self._normalize_words(split_words(phrase)), concept) for phrase, concept in entries
        )

    def find_concepts(self, words: list[str]) -> list[str]:
        return self._phrases.find_labels(self._normalize_words(words))

    def find_prefix(self, word: str) -> str | None:
        """Return the longest wildcard prefix that `word` starts with."""
        return next((word[:end] for end in range(len(word), 0, -1) if word[:end] in self._prefixes), None)

    def _normalize_words(self, words: list[str]) -> list[str]:
        return [self.find_prefix(word) or strip_plural(word) for word in words]


def score_cue(cue: Cue, concept_weights: Mapping[str, float]) -> float:
    """Return the mean weight of the concepts that match `cue`, or 0 if one of its groups has no match."""
    if any(group.isdisjoint(concept_weights) for group in cue):
        return 0
    return geometric_mean(max(concept_weights.get(concept, 0) for concept in group) for group in cue)
