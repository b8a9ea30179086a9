"""Recognises labels that most French forms share, for forms that have no template."""

import re
from collections import Counter, defaultdict
from collections.abc import Collection, Iterator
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

MAX_WORD_COUNT = 16
"""A longer line is prose, neither a label nor a heading."""
MAX_OCCURRENCE_COUNT = 2
"""A label that is printed more often belongs to a list of other people."""
MIN_FUZZY_LENGTH = 9
"""Shorter text is one edit away from another French word: nom and non, prénom and pronom."""

_REMARK_PATTERN = re.compile(r"\([^()]*\)")
_PREFIX_PATTERN = re.compile(r"^\W*(\d{1,2}(\.\d{1,2})?[\s.)-]+)?(votre |vos )?")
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

    Labels that ask about someone else are left out: those under a heading about a third party, and repeats.
    """
    occurrence_counts = Counter[str]()
    matches_by_key = defaultdict(list)
    for match, is_about_user in _scan_labels(page):
        occurrence_counts[match.dossier_key] += 1
        if is_about_user:
            matches_by_key[match.dossier_key].append(match)
    return [
        _select_first_match(matches, page)
        for dossier_key, matches in matches_by_key.items()
        if occurrence_counts[dossier_key] <= MAX_OCCURRENCE_COUNT
    ]


def _scan_labels(page: RecognizedPage) -> Iterator[tuple[LabelMatch, bool]]:
    """Yield each label, and whether the headings above it show that it asks about the user."""
    label_file = load_common_labels()
    is_user_section = True
    for block_index, block in _sort_blocks(page):
        words = _WORD_PATTERN.findall(fold_text(block.text))
        if len(words) > MAX_WORD_COUNT or _is_sentence_fragment(block.text):
            continue
        if _has_any_word(words, label_file.third_party_words):
            is_user_section = False
        elif _has_any_word(words, label_file.user_words):
            is_user_section = True
        if label := _find_label(block.text):
            match = LabelMatch(block_index, label.dossier_key, label.explanation)
            yield match, is_user_section or label.names_third_party


def _sort_blocks(page: RecognizedPage) -> list[tuple[int, RecognizedBlock]]:
    """Keep the recogniser's order for a sideways photo, whose boxes do not show which side is the top."""
    indexed_blocks = list(enumerate(page.blocks))
    is_sideways = sum(block.h * page.height - block.w * page.width for block in page.blocks) > 0
    return indexed_blocks if is_sideways else sorted(indexed_blocks, key=lambda item: (item[1].y, item[1].x))


def _select_first_match(matches: list[LabelMatch], page: RecognizedPage) -> LabelMatch:
    """Return the higher match, or the left one of a row: a tilt can raise the second column."""
    higher, lower = page.blocks[matches[0].block_index], page.blocks[matches[-1].block_index]
    is_same_row = lower.y < higher.y + 2 * higher.h
    return matches[-1] if is_same_row and lower.x + lower.w < higher.x else matches[0]


def _find_label(text: str) -> CommonLabel | None:
    labels = _index_labels()
    wording = _find_closest(_normalize_wording(text), labels.keys())
    return labels[wording] if wording else None


def _normalize_wording(text: str) -> str:
    """Drop numbering, possessives, remarks, punctuation and the answer after a colon. Merge lookalike characters."""
    label_text, _, _ = _REMARK_PATTERN.sub("", _PREFIX_PATTERN.sub("", fold_text(text))).partition(":")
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
