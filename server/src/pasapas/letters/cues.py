"""Loads the cue phrases of `data/`.

A phrase is a regular expression over whole words, in lower case and without accents, with these shorthands:
`*` is any word ending, ` ... ` is a gap of up to 60 characters, and hyphens and apostrophes are optional.
"""

import re
from collections.abc import Mapping
from functools import cache, cached_property
from importlib.resources import files

import yaml

from pasapas.letters.normalization import compile_pattern

MAX_SUFFIX_LENGTH = 110

_SHORTHANDS = {"-": "[ -]?", "'": "[' ]{0,2}", "*": r"\w{0,12}", " ... ": r"\b.{1,60}?\b"}
# Character classes are matched first, so that their content is not expanded.
_SHORTHAND_PATTERN = re.compile(r"\[[^]]+\]|" + "|".join(map(re.escape, _SHORTHANDS)))


class Cue:
    """A set of phrases with one meaning."""

    def __init__(self, phrases: list[str]) -> None:
        alternatives = _SHORTHAND_PATTERN.sub(lambda match: _SHORTHANDS.get(match[0], match[0]), "|".join(phrases))
        self.pattern = compile_pattern(rf"(?<!\w)(?:{alternatives})(?!\w)")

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
    source = (files("pasapas.letters") / "data" / f"{file_stem}.yaml").read_text(encoding="utf-8")
    return {name: Cue(phrases) for name, phrases in yaml.safe_load(source).items()}


def find_last_cue(cues: Mapping[str, Cue], text: str) -> str | None:
    """Return the name of the cue that ends last in `text`. The longer match wins a tie."""
    matches = [(match, name) for name, cue in cues.items() for match in cue.pattern.finditer(text)]
    return max(matches, key=lambda item: (item[0].end(), -item[0].start()))[1] if matches else None


def find_first_cue(cues: Mapping[str, Cue], text: str) -> str | None:
    """Return the name of the cue that starts first in `text`. The longer match wins a tie."""
    matches = [(match, name) for name, cue in cues.items() if (match := cue.pattern.search(text))]
    return min(matches, key=lambda item: (item[0].start(), -item[0].end()))[1] if matches else None
