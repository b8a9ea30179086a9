"""Splits text into words and finds phrases of several words in it."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import combinations
from operator import contains

from pasapas.text_folding import fold_text

_WORD_PATTERN = re.compile(r"[a-z0-9]+")
_PHRASE_WORD_PATTERN = re.compile(r"[a-z0-9]+\*?")
_MAX_ACRONYM_LENGTH = 3
_MIN_PREFIX_LENGTH = 3


def split_words(text: str) -> list[str]:
    return _WORD_PATTERN.findall(fold_text(text))


def strip_plural(word: str) -> str:
    if word.endswith("aux") and not word.endswith("eaux") and len(word) > len("taux"):
        return word.removesuffix("aux") + "al"
    return word[:-1] if len(word) > _MAX_ACRONYM_LENGTH and word[-1] in "sx" else word


@dataclass(frozen=True)
class PhraseMatch:
    label: str
    start: int
    end: int


class PhraseIndex:
    """Matches phrases whatever their case, accents and plurals. `*` after three letters matches any ending."""

    def __init__(self, labelled_phrases: Iterable[tuple[str, str]]) -> None:
        self._entries_by_first_word: dict[str, list[tuple[list[str], str]]] = defaultdict(list)
        prefixes: set[str] = set()
        for phrase, label in labelled_phrases:
            words = [strip_plural(word) for word in _PHRASE_WORD_PATTERN.findall(fold_text(phrase))]
            self._entries_by_first_word[words[0]].append((words, label))
            prefixes.update(word.removesuffix("*") for word in words if word.endswith("*"))
        self._prefixes_by_start: dict[str, list[str]] = defaultdict(list)
        for prefix in sorted(prefixes):
            self._prefixes_by_start[prefix[:_MIN_PREFIX_LENGTH]].append(prefix)

    def list_wildcards(self, word: str) -> list[str]:
        prefixes = self._prefixes_by_start.get(word[:_MIN_PREFIX_LENGTH], [])
        return [f"{prefix}*" for prefix in prefixes if word.startswith(prefix)]

    def find_matches(self, words: list[str]) -> list[PhraseMatch]:
        forms = [[strip_plural(word), *self.list_wildcards(word)] for word in words]
        matches = []
        for start, first_forms in enumerate(forms):
            for first_word in first_forms:
                for phrase, label in self._entries_by_first_word.get(first_word, []):
                    end = start + len(phrase)
                    if end <= len(forms) and all(map(contains, forms[start:end], phrase)):
                        matches.append(PhraseMatch(label, start, end))
        return matches


def list_labels_outside(matches: list[PhraseMatch], containers: list[PhraseMatch]) -> list[str]:
    """Return the distinct labels of the matches that are not part of a longer match in `containers`."""
    inner_spans = {
        span
        for container in containers
        for span in combinations(range(container.start, container.end + 1), 2)
        if span != (container.start, container.end)
    }
    return list(dict.fromkeys(match.label for match in matches if (match.start, match.end) not in inner_spans))
