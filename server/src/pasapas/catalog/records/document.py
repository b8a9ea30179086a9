from pasapas.catalog.records.base import CatalogRecord, Code, Conditions, LocalizedText
from pasapas.catalog.records.dossier_key import DossierGroup


class DocumentType(CatalogRecord):
    """A supporting document that is photographed once and reused by every case."""

    code: Code
    group: DossierGroup
    name: LocalizedText
    official_name: str
    """The French name, as listed among a letter's enclosures."""
    description: LocalizedText
    accepted: LocalizedText
    """What counts as this document."""
    expiry_key: Code | None = None


class DocumentRequirement(CatalogRecord):
    code: Code
    note: LocalizedText | None = None
    required: bool = True
    max_age_months: int | None = None
    needs_sworn_translation: bool = False
    needs_apostille: bool = False
    when: Conditions = {}
