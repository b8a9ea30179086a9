"""Maps printed words to a form in which common recognition errors make no difference."""

import re

from pasapas.text_folding import fold_text

DIGITS_BY_LOOKALIKE = str.maketrans("oilsb", "01158")
_LETTERS_BY_LOOKALIKE = str.maketrans("015", "ols")
_PUNCTUATION = str.maketrans("–—‑−`´", "----''")

_NUMBER_PATTERN = re.compile(r"(?<![a-z\d])[\doilsb]{1,12}(?:[/.,h-][\doilsb]{1,12}){0,4}(?![a-z\d'])")
_DIGIT_IN_WORD_PATTERN = re.compile(r"(?<=[a-z])(?:[015](?!\d)|11(?=[a-z]))|(?<!\d)[015](?=[a-z'])")
_DOTTED_ACRONYM_PATTERN = re.compile(r"\b[a-z](?:\.[a-z]){2,6}\b")
_JOINED_DATE_PATTERN = re.compile(r"^(le|du|au)(?=\d\d)")
_GROUP_NAME_PATTERN = re.compile(r"(\(\?P<\w+>)")


def merge_lookalike_letters(text: str) -> str:
    """Replace "l" with "i" and "rn" with "m", since recognition confuses them in both directions."""
    return text.replace("l", "i").replace("rn", "m")


def normalize_word(printed_word: str) -> str:
    word = fold_text(printed_word.translate(_PUNCTUATION))
    if not word.isalpha():
        word = _DOTTED_ACRONYM_PATTERN.sub(lambda match: match[0].replace(".", ""), word)
        word = _NUMBER_PATTERN.sub(_repair_number, _JOINED_DATE_PATTERN.sub(r"\1 ", word))
        word = _DIGIT_IN_WORD_PATTERN.sub(lambda match: match[0].translate(_LETTERS_BY_LOOKALIKE), word)
    return merge_lookalike_letters(word)


def compile_pattern(pattern: str) -> re.Pattern[str]:
    """Compile `pattern`, written in lower case without accents, so that it matches normalised text."""
    parts = _GROUP_NAME_PATTERN.split(pattern)
    parts[::2] = [merge_lookalike_letters(part) for part in parts[::2]]
    return re.compile("".join(parts))


def _repair_number(match: re.Match[str]) -> str:
    has_digit = any(character.isdigit() for character in match[0])
    return match[0].translate(DIGITS_BY_LOOKALIKE) if has_digit else match[0]
