from collections import Counter, defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

_MIN_LENGTH_FOR_ONE_EDIT = 4
_MIN_LENGTH_FOR_SUBSTITUTION = 6
_MIN_LENGTH_FOR_TWO_EDITS = 8


class SpellingCorrector:
    """Corrects a word to the nearest, then most frequent, known word that has the same initial."""

    def __init__(self, known_words: Iterable[str]) -> None:
        self._word_counts = Counter(known_words)
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word, _ in self._word_counts.most_common():
            self._words_by_initial[word[0]].append(word)

    def correct_word(self, word: str) -> str:
        if word in self._word_counts or len(word) < _MIN_LENGTH_FOR_ONE_EDIT or not word.isalpha():
            return word
        max_distance = 2 if len(word) >= _MIN_LENGTH_FOR_TWO_EDITS else 1
        matches = process.extract(word, self._words_by_initial[word[0]], scorer=OSA.distance, score_cutoff=max_distance)
        return next((candidate for candidate, _, _ in matches if _is_likely_typo(word, candidate)), word)


def _is_likely_typo(word: str, candidate: str) -> bool:
    """In a short word, a substituted letter usually makes another real word: "count" is no typo for "court"."""
    is_substitution = len(word) == len(candidate) and sorted(word) != sorted(candidate)
    return len(word) >= _MIN_LENGTH_FOR_SUBSTITUTION or not is_substitution
