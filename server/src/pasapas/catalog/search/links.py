"""Recognises web and email addresses, and tells which of them the catalog gives."""

import re
from functools import cache

from pydantic_core import to_json

from pasapas.catalog.loader import load_catalog
from pasapas.language import Language

_LINK_TAIL = r"""[^\s<>"«»“”]*[^\s<>"«»“”.,;:!?')\]]"""
_DOMAIN = r"(?:[\w-]+\.)+(?:[a-z]{2,}|[A-Z]{2,})\b"
LINK_PATTERN = re.compile(
    rf"\b[A-Za-z]+://{_LINK_TAIL}|(?<![\w-])(?<!\w\.)(?:[\w.+-]+@)?{_DOMAIN}(?:[/?#:]{_LINK_TAIL})?"
)


def is_catalog_link(link: str) -> bool:
    return _normalize_link(link) in build_link_index()


@cache
def build_link_index() -> frozenset[str]:
    """Return every address in the catalog, and the home page of each."""
    text = " ".join(to_json(load_catalog(language)).decode().replace("\\n", " ") for language in Language)
    links = {_normalize_link(link) for link in LINK_PATTERN.findall(text)}
    return frozenset(links | {link.partition("/")[0] for link in links})


def _normalize_link(link: str) -> str:
    return link.lower().removeprefix("https://").removeprefix("www.").rstrip("/")
