"""Finds the glossary terms that a text names."""

from functools import cache

from pasapas.catalog.loader import load_catalog
from pasapas.catalog.search.phrases import PhraseIndex, split_words, strip_plural
from pasapas.language import Language


def find_term_keys(text: str) -> list[str]:
    """Return the keys of the terms in `text`, in order of first mention, ignoring case, accents and plurals."""
    return build_term_index().find_labels(_split_singular_words(text))


@cache
def build_term_index() -> PhraseIndex:
    terms = load_catalog(Language.FR).terms.values()
    return PhraseIndex((_split_singular_words(name), term.key) for term in terms for name in (term.term, *term.aliases))


def _split_singular_words(text: str) -> list[str]:
    return [strip_plural(word) for word in split_words(text)]
