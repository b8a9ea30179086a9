"""Splits text into words and finds phrases of several words in it."""

import re
from collections import defaultdict
from collections.abc import Iterable

from pasapas.text_folding import fold_text

_WORD_PATTERN = re.compile(r"[a-z0-9]+")
_MAX_ACRONYM_LENGTH = 3


def split_words(text: str) -> list[str]:
    return _WORD_PATTERN.findall(fold_text(text))


def strip_plural(word: str) -> str:
    return word[:-1] if len(word) > _MAX_ACRONYM_LENGTH and word[-1] in "sx" else word


class PhraseIndex:
    def __init__(self, labelled_phrases: Iterable[tuple[list[str], str]]) -> None:
        self._entries_by_first_word: dict[str, list[tuple[list[str], str]]] = defaultdict(list)
        for phrase, label in sorted(labelled_phrases, key=lambda entry: -len(entry[0])):
            self._entries_by_first_word[phrase[0]].append((phrase, label))

    def find_labels(self, words: list[str]) -> list[str]:
        """Return the distinct labels of the phrases in `words`, in order. A phrase inside a longer one is skipped."""
        labels = []
        last_span = (0, 0)
        for start, word in enumerate(words):
            for phrase, label in self._entries_by_first_word.get(word, []):
                end = start + len(phrase)
                if (end > last_span[1] or (start, end) == last_span) and words[start:end] == phrase:
                    labels.append(label)
                    last_span = (start, end)
        return list(dict.fromkeys(labels))
