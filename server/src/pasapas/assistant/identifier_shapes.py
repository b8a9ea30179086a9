"""Finds IBANs, tax numbers and social security numbers by shape. Checksums are ignored: a mistyped one is private too."""

import re
from collections.abc import Iterator
from functools import cache

from stdnum import numdb

Span = tuple[int, int]

_SEPARATOR = r"[\s._/|\-\u00ad\u00b7\u200b-\u2015\u2060\u2212\ufeff]*+"
_THIRTEEN_DIGITS_OR_MORE = re.compile(rf"\d(?:{_SEPARATOR}\d){{12,}}")
_CORSICAN_SOCIAL_SECURITY_NUMBER = re.compile(rf"(?:\d{_SEPARATOR}){{5}}2{_SEPARATOR}[ab](?:{_SEPARATOR}\d){{6,8}}")
_DATE_SEQUENCE = re.compile(rf"(?:[0-3]?\d[/.][01]?\d[/.](?:19|20)\d\d{_SEPARATOR})+")
_IBAN_PREFIX = re.compile(rf"([a-z]){_SEPARATOR}([a-z]){_SEPARATOR}\d{_SEPARATOR}\d")
_IBAN_CHARACTER_CLASSES = {"n": r"\d", "a": "[a-z]", "c": "[a-z0-9]"}
_MIN_IBAN_DIGIT_COUNT = 10


def find_identifier_spans(folded_text: str) -> Iterator[Span]:
    """Yield possibly overlapping spans of `folded_text`, which is the output of `fold_text`."""
    for match in _THIRTEEN_DIGITS_OR_MORE.finditer(folded_text):
        if not _DATE_SEQUENCE.fullmatch(match[0]):
            yield match.span()
    for match in _CORSICAN_SOCIAL_SECURITY_NUMBER.finditer(folded_text):
        yield match.span()
    for prefix in _IBAN_PREFIX.finditer(folded_text):
        pattern = _build_account_pattern(prefix[1] + prefix[2])
        account = pattern.match(folded_text, prefix.end()) if pattern else None
        if account and sum(map(str.isdigit, account[0])) >= _MIN_IBAN_DIGIT_COUNT:
            yield prefix.start(), account.end()


@cache
def _build_account_pattern(country_code: str) -> re.Pattern[str] | None:
    """Translate the country's structure in the IBAN registry, such as "5!n5!n11!c2!n", to a pattern."""
    _, properties = numdb.get("iban").info(country_code.upper())[0]
    groups = re.findall(r"(\d+)!([nac])", properties.get("bban", ""))
    parts = [f"(?:{_SEPARATOR}{_IBAN_CHARACTER_CLASSES[kind]}){{{length}}}" for length, kind in groups]
    return re.compile("".join(parts)) if parts else None
