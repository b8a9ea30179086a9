"""Reads and validates the YAML files under data/search/."""

from dataclasses import dataclass
from functools import cache
from typing import Annotated, TypeVar

import yaml
from pydantic import BeforeValidator, TypeAdapter

from pasapas.catalog.loader import DATA_DIRECTORY
from pasapas.catalog.records.base import CatalogRecord, Code
from pasapas.language import Language

ContentT = TypeVar("ContentT")


def _parse_cue(cue: str) -> list[list[str]]:
    return [group.strip().split("|") for group in cue.split("+")]


Cue = Annotated[tuple[frozenset[Code], ...], BeforeValidator(_parse_cue)]
"""Groups of concepts, written `a|b + c`. A text matches when it holds one concept of each group."""

WordSet = Annotated[frozenset[str], BeforeValidator(lambda words: words.split())]


class StopWords(CatalogRecord):
    common: WordSet
    homographs: WordSet


class ProcedurePhrasings(CatalogRecord):
    code: Code
    cues: dict[Cue, float]
    examples: list[str]


class ReferralRule(CatalogRecord):
    is_urgent: bool = False
    help_service_codes: list[Code]
    cues: list[Cue]
    weak_cues: list[Cue] = []
    examples: list[str] = []


@dataclass(frozen=True)
class SearchData:
    stop_words: dict[Language, StopWords]
    synonyms: dict[str, list[str]]
    """Phrases by concept."""
    phrasings: dict[str, ProcedurePhrasings]
    """By procedure code. A procedure without phrasings is found by its catalog text alone."""
    referral_rules: list[ReferralRule]


@cache
def load_search_data() -> SearchData:
    synonym_files = _read_files("synonyms/*.yaml", dict[str, str])
    phrasing_files = _read_files("procedures/*.yaml", list[ProcedurePhrasings])
    return SearchData(
        stop_words=_read_files("stop_words.yaml", dict[Language, StopWords])[0],
        synonyms={concept: phrases.split(",") for file in synonym_files for concept, phrases in file.items()},
        phrasings={phrasings.code: phrasings for file in phrasing_files for phrasings in file},
        referral_rules=_read_files("referrals.yaml", list[ReferralRule])[0],
    )


def _read_files(pattern: str, content_type: type[ContentT]) -> list[ContentT]:
    adapter = TypeAdapter(content_type)
    paths = sorted((DATA_DIRECTORY / "search").glob(pattern))
    return [adapter.validate_python(yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)) for path in paths]
