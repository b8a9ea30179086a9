"""Numbers below 200, in digits or in French words."""

from pasapas.letters.normalization import DIGITS_BY_LOOKALIKE, compile_pattern

_UNITS = "un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize"
_TENS = "vingt trente quarante cinquante soixante"
_VALUES_BY_WORD = {
    **{word: value for value, word in enumerate(_UNITS.split(), start=1)},
    **{word: value * 10 for value, word in enumerate(_TENS.split(), start=2)},
    "cent": 100,
}
_WORD = "|".join(_VALUES_BY_WORD)
_WORD_PATTERN = compile_pattern(_WORD)
_ORDINAL_SUFFIX_PATTERN = compile_pattern(r" ?(?:ieme|eme|e)$")

NUMBER_IN_WORDS = rf"(?:{_WORD})(?:[ -]?(?:et[ -])?(?:{_WORD})){{0,3}}[es]?"
_ORDINAL_STEM = "|".join([*(word.removesuffix("e") for word in _VALUES_BY_WORD), "cinqu", "neuv"])
ORDINAL = rf"(?:(?:{_WORD})[ -](?:et[ -])?){{0,2}}(?:{_ORDINAL_STEM})ieme|(?:\d{{1,3}}|s) ?(?:e|eme|ieme)"


def parse_number(text: str) -> int:
    """Parse digits, their lookalike letters, or a match of `NUMBER_IN_WORDS`."""
    values = [_VALUES_BY_WORD[word] for word in _WORD_PATTERN.findall(text)]
    if not values:
        return int(text.translate(DIGITS_BY_LOOKALIKE))
    total = 0
    for value in values:
        is_quatre_vingt = value == 20 and total % 100 == 4
        total += 76 if is_quatre_vingt else value
    return total


def parse_ordinal(text: str) -> int:
    """Parse a match of `ORDINAL`."""
    stem = _ORDINAL_SUFFIX_PATTERN.sub("", text).replace("neuv", "neuf")
    return parse_number(f"{stem}e" if _WORD_PATTERN.search(f"{stem}e") else stem)
