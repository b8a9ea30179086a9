"""Recognises labels that most French forms share, for forms that have no template."""

import re
from dataclasses import dataclass
from functools import cache

import yaml
from rapidfuzz import fuzz, process
from rapidfuzz.distance import Levenshtein

from pasapas.catalog.loader import DATA_DIRECTORY
from pasapas.catalog.records.base import CatalogRecord, Code
from pasapas.language import Language
from pasapas.recognized_text import RecognizedBlock, RecognizedPage
from pasapas.text_folding import fold_text

MAX_LABEL_LENGTH = 60
MAX_HEADING_WORD_COUNT = 6
MIN_FUZZY_LENGTH = 9
"""A shorter label is one edit away from another French word: nom and non, prénom and pronom."""
MIN_PARTY_SIMILARITY = 85

_REMARK_PATTERN = re.compile(r"\([^()]*\)")
_NUMBERING_PATTERN = re.compile(r"^\W*\d{1,2}(\.\d{1,2})?[\s.)-]+")
_WORD_PATTERN = re.compile(r"[a-z0-9]+")
_LOOKALIKE_CHARACTERS = str.maketrans("01l58", "oiisb")


class CommonLabel(CatalogRecord):
    dossier_key: Code
    wordings: list[str]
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
    for block_index, block in sorted(enumerate(page.blocks), key=lambda item: (item[1].y, item[1].x)):
        text = fold_text(block.text)
        label = _find_label(text)
        if label is not None:
            wording_names_party = _has_any_word(fold_text(label.wordings[0]), label_file.third_party_words)
            is_about_third_party = is_third_party_section or _has_any_word(text, label_file.third_party_words)
            if wording_names_party or not is_about_third_party:
                _keep_first_match(matches, LabelMatch(block_index, label.dossier_key, label.explanation), page)
        elif _is_heading(block):
            if _has_any_word(text, label_file.third_party_words):
                is_third_party_section = True
            elif _has_any_word(text, label_file.user_words):
                is_third_party_section = False
    return list(matches.values())


def _keep_first_match(matches: dict[str, LabelMatch], match: LabelMatch, page: RecognizedPage) -> None:
    """Keep the highest match of each dossier key, or the leftmost of a row: a tilt can raise the second column."""
    previous = matches.setdefault(match.dossier_key, match)
    block, previous_block = page.blocks[match.block_index], page.blocks[previous.block_index]
    if block.x + block.w < previous_block.x and block.y < previous_block.y + 2 * previous_block.h:
        matches[match.dossier_key] = match


def _find_label(folded_text: str) -> CommonLabel | None:
    wording = _normalize_wording(folded_text)
    if len(wording) > MAX_LABEL_LENGTH:
        return None
    labels = _index_labels()
    max_edit_count = 1 if len(wording) >= MIN_FUZZY_LENGTH else 0
    closest = process.extractOne(wording, labels.keys(), scorer=Levenshtein.distance, score_cutoff=max_edit_count)
    return labels[closest[0]] if closest else None


def _normalize_wording(folded_text: str) -> str:
    """Drop numbering, remarks in parentheses, punctuation and spaces, and merge characters that look alike."""
    label_text = _REMARK_PATTERN.sub("", _NUMBERING_PATTERN.sub("", folded_text))
    return "".join(_WORD_PATTERN.findall(label_text)).translate(_LOOKALIKE_CHARACTERS).replace("rn", "m")


def _is_heading(block: RecognizedBlock) -> bool:
    return len(block.text.split()) <= MAX_HEADING_WORD_COUNT


def _has_any_word(folded_text: str, vocabulary: list[str]) -> bool:
    return any(
        process.extractOne(word, vocabulary, scorer=fuzz.ratio, score_cutoff=MIN_PARTY_SIMILARITY)
        for word in _WORD_PATTERN.findall(folded_text)
    )


@cache
def _index_labels() -> dict[str, CommonLabel]:
    labels = load_common_labels().labels
    return {_normalize_wording(fold_text(wording)): label for label in labels for wording in label.wordings}
