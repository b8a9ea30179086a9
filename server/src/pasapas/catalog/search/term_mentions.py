"""Finds the glossary terms that a text names."""

import re
from functools import cache

from pasapas.catalog.loader import load_catalog
from pasapas.language import Language
from pasapas.text_folding import fold_text

_WORD_PATTERN = re.compile(r"[a-z0-9]+")


def find_term_keys(text: str) -> list[str]:
    """Return the keys of the terms in `text`, in order of first mention, ignoring case, accents and plurals.

    Where terms overlap the longest wins: "revenu fiscal de référence" is one term.
    """
    words = _split_words(text)
    spellings = build_term_spellings()
    keys = []
    next_index = 0
    for index, word in enumerate(words):
        for spelling, key in spellings.get(word, []):
            if index >= next_index and words[index : index + len(spelling)] == spelling:
                keys.append(key)
                next_index = index + len(spelling)
    return list(dict.fromkeys(keys))


@cache
def build_term_spellings() -> dict[str, list[tuple[list[str], str]]]:
    """Return each spelling's words and term key, grouped by first word, longest first."""
    terms = load_catalog(Language.FR).terms.values()
    spellings = [(_split_words(spelling), term.key) for term in terms for spelling in (term.term, *term.aliases)]
    groups: dict[str, list[tuple[list[str], str]]] = {}
    for words, key in sorted(spellings, key=lambda spelling: -len(spelling[0])):
        groups.setdefault(words[0], []).append((words, key))
    return groups


def _split_words(text: str) -> list[str]:
    return [word.rstrip("sx") if len(word) > 3 else word for word in _WORD_PATTERN.findall(fold_text(text))]
