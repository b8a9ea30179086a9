"""Finds the glossary terms that a text names."""

from functools import cache

from pasapas.catalog.loader import load_catalog
from pasapas.catalog.search.phrases import PhraseIndex, list_labels_outside, split_words
from pasapas.language import Language


def find_term_keys(text: str) -> list[str]:
    """Return the keys of the terms in `text`, in order of first mention, ignoring case, accents and plurals."""
    matches = build_term_index().find_matches(split_words(text))
    return list_labels_outside(matches, containers=matches)


@cache
def build_term_index() -> PhraseIndex:
    terms = load_catalog(Language.FR).terms.values()
    return PhraseIndex((name, term.key) for term in terms for name in (term.term, *term.aliases))
