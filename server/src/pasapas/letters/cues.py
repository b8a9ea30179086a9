"""Loads the cue phrases of `data/`.

Each list there holds the phrases that have one meaning. A phrase matches whole words, and is written in lower case
without accents. Hyphens and apostrophes are optional in the letter. Plain words are enough, and these marks help:

    (le|la)                  either word
    pieces?                  an optional letter, or an optional (group)?
    convoqu*                 any word ending
    demande ... rejetee      a gap of up to 60 characters within one sentence
    <amount>                 any phrase of that list in placeholders.yaml, word_lists.yaml or verb_lists.yaml
    <not_after vous|nous>    the preceding text ends with none of these
    <not_before a la source> the following text starts with none of these

A phrase is compiled as a regular expression, so the rest of that syntax works too.
"""

import re
from collections.abc import Mapping
from functools import cache, cached_property
from importlib.resources import files

import yaml

from pasapas.letters.normalization import compile_pattern

MAX_SUFFIX_LENGTH = 110

# A full stop after a shorter word may belong to an abbreviation.
_SENTENCE_END = r"(?<=\w{4})\. "
_SHORTHANDS = {"-": "[ -]?", "'": "[' ]{0,2}", "*": r"\w{0,12}", " ... ": rf"\b(?:(?!{_SENTENCE_END}).){{1,60}}?\b"}
# Character classes are matched first, so that their content is not expanded.
_SHORTHAND_PATTERN = re.compile(r"\[[^]]+\]|" + "|".join(map(re.escape, _SHORTHANDS)))
_PLACEHOLDER_PATTERN = re.compile(r"<(\w+)>")
_NOT_AFTER_PATTERN = re.compile(r"<not_after ([^>]+)>")
_NOT_BEFORE_PATTERN = re.compile(r"<not_before ([^>]+)>")


class Cue:
    """A set of phrases with one meaning."""

    def __init__(self, phrases: list[str]) -> None:
        source = _SHORTHAND_PATTERN.sub(lambda match: _SHORTHANDS.get(match[0], match[0]), _join_phrases(phrases))
        self.pattern = compile_pattern(rf"(?<!\w){source}(?!\w)")

    @cached_property
    def _suffix_pattern(self) -> re.Pattern[str]:
        return re.compile(rf"{self.pattern.pattern}\W{{0,6}}$")

    def occurs_in(self, text: str) -> bool:
        return self.pattern.search(text) is not None

    def is_prefix_of(self, text: str) -> bool:
        return self.pattern.match(text.lstrip(" ,:()-")) is not None

    def is_suffix_of(self, text: str) -> bool:
        return self._suffix_pattern.search(text, max(0, len(text) - MAX_SUFFIX_LENGTH)) is not None


@cache
def load_cues(file_stem: str) -> dict[str, Cue]:
    return {name: Cue(phrases) for name, phrases in _load_phrases(file_stem).items()}


def find_last_cue(cues: Mapping[str, Cue], text: str) -> str | None:
    """Return the name of the cue that ends last in `text`. The longer match wins a tie."""
    matches = [(match, name) for name, cue in cues.items() for match in cue.pattern.finditer(text)]
    return max(matches, key=lambda item: (item[0].end(), -item[0].start()))[1] if matches else None


def find_first_cue(cues: Mapping[str, Cue], text: str) -> str | None:
    """Return the name of the cue that starts first in `text`. The longer match wins a tie."""
    matches = [(match, name) for name, cue in cues.items() if (match := cue.pattern.search(text))]
    return min(matches, key=lambda item: (item[0].start(), -item[0].end()))[1] if matches else None


@cache
def _load_phrases(file_stem: str) -> dict[str, list[str]]:
    source = (files("pasapas.letters") / "data" / f"{file_stem}.yaml").read_text(encoding="utf-8")
    return dict(yaml.safe_load(source))


def _join_phrases(phrases: list[str]) -> str:
    """Return one group that matches any of `phrases`, with the marks in angle brackets expanded."""
    placeholders = _load_phrases("placeholders") | _load_phrases("word_lists") | _load_phrases("verb_lists")
    source = _PLACEHOLDER_PATTERN.sub(lambda match: _join_phrases(placeholders[match[1]]), "|".join(phrases))
    source = _NOT_AFTER_PATTERN.sub(lambda match: "".join(map(_build_lookbehind, match[1].split("|"))), source)
    source = _NOT_BEFORE_PATTERN.sub(r"(?! ?(?:\1))", source)
    return f"(?:{source})"


def _build_lookbehind(words: str) -> str:
    # A lookbehind needs a fixed width, so a final apostrophe or hyphen is not optional.
    return f"(?<!{words[:-1]}[{words[-1]}])" if words.endswith(("'", "-")) else f"(?<!{words} )"
