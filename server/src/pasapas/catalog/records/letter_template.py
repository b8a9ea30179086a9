from enum import StrEnum

from pasapas.catalog.records.base import CatalogRecord, Code, LocalizedText, Source
from pasapas.catalog.records.dossier_key import ValueType


class ScanFact(StrEnum):
    LETTER_DATE = "letter_date"
    AMOUNT_DUE = "amount_due"
    REFERENCE = "reference"


class LetterPassage(CatalogRecord):
    """French text and its meaning in English. `{name}` is replaced with the input of that name."""

    french: str
    english: str


class LetterInput(CatalogRecord):
    name: Code
    label: LocalizedText
    hint: LocalizedText | None = None
    value_type: ValueType = ValueType.TEXT
    dossier_key: Code | None = None
    scan_fact: ScanFact | None = None
    suggestions: list[LetterPassage] = []
    """Ready-made French wordings, for a user who cannot write the value in French."""
    required: bool = True
    """A paragraph that uses an empty optional input is left out."""


class LetterTemplate(CatalogRecord):
    """The subject and body of a letter. The app adds sender, recipient, place, date, signature and enclosures."""

    code: Code
    title: LocalizedText
    purpose: LocalizedText
    sending_instructions: LocalizedText
    warning: LocalizedText | None = None
    is_statement: bool = False
    """A statement has a centred title and no sender or recipient block."""
    inputs: list[LetterInput]
    subject: LetterPassage
    paragraphs: list[LetterPassage]
    sources: list[Source]
