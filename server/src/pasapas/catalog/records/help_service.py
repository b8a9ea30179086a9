from pasapas.catalog.records.base import CatalogRecord, Code, HttpsUrl, LocalizedText, Source


class HelpService(CatalogRecord):
    """An office or a free adviser that a reply or a letter refers the user to."""

    code: Code
    name: LocalizedText
    description: LocalizedText
    url: HttpsUrl
    phone: str | None = None
    sources: list[Source]
