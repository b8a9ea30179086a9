from pasapas.catalog.records.base import CatalogRecord, Code, LocalizedText


class Term(CatalogRecord):
    key: Code
    term: str
    aliases: list[str] = []
    """Other French spellings and acronyms that name exactly this term."""
    explanation: LocalizedText
    example: str
    """A French sentence, as an office would write it."""
    example_meaning: LocalizedText
