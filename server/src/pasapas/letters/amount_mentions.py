"""Finds sums of money."""

import re
from dataclasses import dataclass
from decimal import Decimal
from itertools import islice

from pasapas.letters.letter_text import MAX_MENTION_COUNT, LetterText, Span
from pasapas.letters.normalization import DIGITS_BY_LOOKALIKE, compile_pattern

_AMOUNT_PATTERN = compile_pattern(
    r"(?<![\w/])(?<!\d[.,])(?P<euros>(?:\d{1,3}|l)(?:[ .]\d{3}){1,3}|\d{1,7})(?:(?:[.,€]|, | ,)(?P<cents>\d\d?))?"
    r"(?: ?(?P<currency>€|euros?\b|eur\b|(?:(?<= )|(?<=,\d\d))e\b(?![-']))|(?![\w/%]|[.,]\d| ?%))"
)
_CURRENCY_LABEL_PATTERN = compile_pattern(r"\b(?:montant|somme|total|solde|a payer|a regler|euros|eur)\b|€")
_UNIT_LABEL_PATTERN = compile_pattern(r"(?:en euros|en €|\(€|\(eur|a payer|a regler)\)?[ :]{1,3}$")
_CAPTION_PATTERN = compile_pattern(r"(?:montant|somme|total|solde|reste|net)[a-z' ]{1,45}")


@dataclass(frozen=True, slots=True)
class AmountMention:
    eur: Decimal
    label: str
    """The part of `span.before` that follows the previous amount, or all of it with any caption above."""
    span: Span


def find_amount_mentions(letter: LetterText) -> list[AmountMention]:
    matches = (_trim_to_cell(letter, match) for match in _AMOUNT_PATTERN.finditer(letter.text))
    mentions = []
    for match in islice((match for match in matches if _may_be_amount(letter, match)), MAX_MENTION_COUNT):
        span = letter.get_span(*match.span())
        if match["currency"] or "€" in match[0] or _is_table_amount(letter, span):
            euros = re.sub(r"\D", "", match["euros"].translate(DIGITS_BY_LOOKALIKE))
            mentions.append(AmountMention(Decimal(f"{euros}.{match['cents'] or '00'}"), _get_label(letter, span), span))
    return mentions


def _may_be_amount(letter: LetterText, match: re.Match[str]) -> bool:
    unit_label = _UNIT_LABEL_PATTERN.search(letter.text, max(0, match.start() - 20), match.start())
    return bool(match["currency"] or match["cents"] or unit_label)


def _trim_to_cell(letter: LetterText, match: re.Match[str]) -> re.Match[str]:
    """Exclude a number in the previous table cell, which looks like the thousands of the amount."""
    cell_start, _ = letter.get_bounds(letter.cell_starts, match.end("euros") - 1)
    row_start, _ = letter.get_bounds(letter.row_starts, cell_start)
    if match.start() < cell_start != row_start:
        return _AMOUNT_PATTERN.match(letter.text, cell_start) or match
    return match


def _is_table_amount(letter: LetterText, span: Span) -> bool:
    _, cell_end = letter.get_bounds(letter.cell_starts, span.end - 1)
    return cell_end - span.end <= 2 and _CURRENCY_LABEL_PATTERN.search(span.before) is not None


def _get_label(letter: LetterText, span: Span) -> str:
    amount_ends = [match.end() for match in _AMOUNT_PATTERN.finditer(span.before) if match["currency"]]
    return span.before[max(amount_ends) :] if amount_ends else _get_caption(letter, span) + span.before


def _get_caption(letter: LetterText, span: Span) -> str:
    """Return the row above the amount's sentence if it is a label without a value, such as "Montant à payer"."""
    sentence_start, _ = letter.get_bounds(letter.sentence_starts, span.start)
    row_start, _ = letter.get_bounds(letter.row_starts, max(0, sentence_start - 1))
    row = letter.text[row_start:sentence_start]
    return row if _CAPTION_PATTERN.fullmatch(row) else ""
