"""Finds IBANs, tax numbers and social security numbers by shape.

Checksums are ignored: a mistyped number is private too.
"""

import re
from collections.abc import Iterator
from functools import cache

from stdnum import numdb

Span = tuple[int, int]

TEXT_BOUNDARY = "\x00"
"""Joins separate texts. An IBAN may cross it; a digit run may not, or unrelated numbers would add up to one."""

DIGITS_BY_LOOKALIKE = str.maketrans("oilsb", "01158")
"""The letters that text recognition confuses with digits."""

_SEPARATOR_CHARACTERS = r"\s._/|\-\u00ad\u00b7\u200b-\u2015\u2060\u2212\ufeff"
_SEPARATOR = rf"[{_SEPARATOR_CHARACTERS}]*+"
_IBAN_SEPARATOR = rf"[{_SEPARATOR_CHARACTERS}{TEXT_BOUNDARY}]*+"
_THIRTEEN_DIGITS_OR_MORE = re.compile(rf"\d(?:{_SEPARATOR}\d){{12,}}")
_CORSICAN_SOCIAL_SECURITY_NUMBER = re.compile(rf"(?:\d{_SEPARATOR}){{5}}2{_SEPARATOR}[ab](?:{_SEPARATOR}\d){{6,8}}")
_DATE_OR_AMOUNT = re.compile(
    r"(?<![\d./])[0-3]?\d[/.][01]?\d[/.](?:19|20)\d\d(?![./]?\d)|(?<![\d.])\d{1,3},\d\d(?![.,]?\d)"
)
_IBAN_PREFIX = re.compile(_IBAN_SEPARATOR.join(["([a-z])", "([a-z])", r"\d", r"\d"]))
_IBAN_CHARACTER_CLASSES = {"n": r"\d", "a": "[a-z]", "c": "[a-z0-9]"}
_LOOKALIKES_BESIDE_DIGIT = re.compile(r"(?<=\d)[oil]++(?![a-z])|(?<![a-z])[oil]++(?=\d)")


def find_identifier_spans(folded_text: str) -> Iterator[Span]:
    """Yield possibly overlapping spans of `folded_text`, which is the output of `fold_text`."""
    yield from _find_exact_spans(folded_text)
    repaired_text = _LOOKALIKES_BESIDE_DIGIT.sub(lambda match: match[0].translate(DIGITS_BY_LOOKALIKE), folded_text)
    if repaired_text != folded_text:
        yield from _find_exact_spans(repaired_text)


def _find_exact_spans(folded_text: str) -> Iterator[Span]:
    # Without this mask, the dates and amounts of a payment schedule would read as one long number.
    masked_text = _DATE_OR_AMOUNT.sub(lambda match: "#" * len(match[0]), folded_text)
    for match in _THIRTEEN_DIGITS_OR_MORE.finditer(masked_text):
        yield match.span()
    for match in _CORSICAN_SOCIAL_SECURITY_NUMBER.finditer(folded_text):
        yield match.span()
    for prefix in _IBAN_PREFIX.finditer(folded_text):
        pattern = _build_account_pattern(prefix[1] + prefix[2])
        account = pattern.match(folded_text, prefix.end()) if pattern else None
        if account and _is_mostly_digits(account[0]):
            yield prefix.start(), account.end()


def _is_mostly_digits(text: str) -> bool:
    """Some countries allow letters anywhere in an account number, so their structure alone also matches prose."""
    return sum(map(str.isdigit, text)) > sum(map(str.isalpha, text))


@cache
def _build_account_pattern(country_code: str) -> re.Pattern[str] | None:
    """Translate the country's structure in the IBAN registry, such as "5!n5!n11!c2!n", to a pattern."""
    _, properties = numdb.get("iban").info(country_code.upper())[0]
    groups = re.findall(r"(\d+)!([nac])", properties.get("bban", ""))
    parts = [f"(?:{_IBAN_SEPARATOR}{_IBAN_CHARACTER_CLASSES[kind]}){{{length}}}" for length, kind in groups]
    return re.compile("".join(parts)) if parts else None
