"""Recognises labels that most French forms share, for forms that have no template."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from functools import cache

import yaml
from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from pasapas.catalog.loader import DATA_DIRECTORY
from pasapas.catalog.records.base import CatalogRecord, Code
from pasapas.language import Language
from pasapas.recognized_text import RecognizedBlock, RecognizedPage
from pasapas.text_folding import fold_text

MAX_WORD_COUNT = 10
"""A longer line is prose, neither a label nor a heading."""
MIN_FUZZY_LENGTH = 9
"""Shorter text is one edit away from another French word: nom and non, prénom and pronom."""

_REMARK_PATTERN = re.compile(r"\([^()]*\)")
_NUMBERING_PATTERN = re.compile(r"^\W*\d{1,2}(\.\d{1,2})?[\s.)-]+")
_WORD_PATTERN = re.compile(r"[a-z0-9]+")
_LOOKALIKE_CHARACTERS = str.maketrans("01l58", "oiisb")


class CommonLabel(CatalogRecord):
    dossier_key: Code
    wordings: list[str]
    names_third_party: bool = False
    """The dossier key is itself about a third party, so the label holds in any section."""
    explanation: dict[Language, str]


class CommonLabelFile(CatalogRecord):
    user_words: list[str]
    third_party_words: list[str]
    labels: list[CommonLabel]


@dataclass(frozen=True)
class LabelMatch:
    block_index: int
    dossier_key: str
    explanation: dict[Language, str]


@cache
def load_common_labels() -> CommonLabelFile:
    content = yaml.load((DATA_DIRECTORY / "common_labels.yaml").read_bytes(), Loader=yaml.CSafeLoader)
    return CommonLabelFile.model_validate(content)


def find_common_labels(page: RecognizedPage) -> list[LabelMatch]:
    """Return the blocks that consist of one common label, from the top of the page down.

    Labels under a heading about a third party are left out. So are repeats of a label, which ask about someone else.
    """
    label_file = load_common_labels()
    matches: dict[str, LabelMatch] = {}
    is_third_party_section = False
    for block_index, block in _sort_blocks(page):
        words = _WORD_PATTERN.findall(fold_text(block.text))
        if len(words) > MAX_WORD_COUNT or _is_sentence_fragment(block.text):
            continue
        label = _find_label(block.text)
        if _has_any_word(words, label_file.third_party_words):
            is_third_party_section = True
        elif _has_any_word(words, label_file.user_words):
            is_third_party_section = False
        if label is not None and (label.names_third_party or not is_third_party_section):
            _keep_first_match(matches, LabelMatch(block_index, label.dossier_key, label.explanation), page)
    return list(matches.values())


def _sort_blocks(page: RecognizedPage) -> list[tuple[int, RecognizedBlock]]:
    """Keep the recogniser's order for a sideways photo, whose boxes do not show which side is the top."""
    indexed_blocks = list(enumerate(page.blocks))
    is_sideways = sum(block.h * page.height - block.w * page.width for block in page.blocks) > 0
    return indexed_blocks if is_sideways else sorted(indexed_blocks, key=lambda item: (item[1].y, item[1].x))


def _keep_first_match(matches: dict[str, LabelMatch], match: LabelMatch, page: RecognizedPage) -> None:
    """Keep the highest match of each dossier key, or the leftmost of a row: a tilt can raise the second column."""
    previous = matches.setdefault(match.dossier_key, match)
    block, previous_block = page.blocks[match.block_index], page.blocks[previous.block_index]
    if block.x + block.w < previous_block.x and block.y < previous_block.y + 2 * previous_block.h:
        matches[match.dossier_key] = match


def _find_label(text: str) -> CommonLabel | None:
    labels = _index_labels()
    wording = _find_closest(_normalize_wording(text), labels.keys())
    return labels[wording] if wording else None


def _normalize_wording(text: str) -> str:
    """Drop numbering, remarks, punctuation and the answer after a colon, and merge characters that look alike."""
    label_text, _, _ = _REMARK_PATTERN.sub("", _NUMBERING_PATTERN.sub("", fold_text(text))).partition(":")
    return "".join(_WORD_PATTERN.findall(label_text)).translate(_LOOKALIKE_CHARACTERS).replace("rn", "m")


def _is_sentence_fragment(text: str) -> bool:
    return text.islower() and ":" not in text and not text.startswith("n°")


def _has_any_word(words: list[str], vocabulary: list[str]) -> bool:
    return any(word in vocabulary or _find_closest(word.removesuffix("s"), vocabulary) for word in words)


def _find_closest(text: str, choices: Collection[str]) -> str | None:
    max_edit_count = 1 if len(text) >= MIN_FUZZY_LENGTH else 0
    closest = process.extractOne(text, choices, scorer=Levenshtein.distance, score_cutoff=max_edit_count)
    return closest[0] if closest else None


@cache
def _index_labels() -> dict[str, CommonLabel]:
    labels = load_common_labels().labels
    return {_normalize_wording(wording): label for label in labels for wording in label.wordings}
