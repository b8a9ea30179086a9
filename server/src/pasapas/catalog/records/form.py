from enum import StrEnum

from pasapas.catalog.records.base import CatalogRecord, ChoiceOption, Code, Conditions, LocalizedText, Source
from pasapas.catalog.records.dossier_key import ValueType


class FieldAuthor(StrEnum):
    USER = "user"
    DOCTOR = "doctor"
    LANDLORD = "landlord"
    OFFICE = "office"


class FieldDefinition(CatalogRecord):
    """One question of a paper or online form, shared by the Field Guide and Form Lens."""

    id: Code
    """`<form or procedure code>.<name>`. Stored answers refer to it, so it never changes."""
    official_label: str
    meaning: LocalizedText
    tip: LocalizedText | None = None
    page: int | None = None
    section: str | None = None
    box_code: str | None = None
    value_type: ValueType = ValueType.TEXT
    options: list[ChoiceOption] = []
    dossier_key: Code | None = None
    default_value: str | None = None
    """Suggested when the dossier has no value, because it holds for nearly every newcomer."""
    filled_by: FieldAuthor = FieldAuthor.USER
    is_about_spouse: bool = False
    is_signature: bool = False
    required: bool = True
    when: Conditions = {}
    term_keys: list[Code] = []


class Form(CatalogRecord):
    code: Code
    title: LocalizedText
    short_title: LocalizedText
    edition: str
    income_year: int | None = None
    """Set on tax forms whose boxes change meaning between years."""
    fields: list[FieldDefinition]
    sources: list[Source]
