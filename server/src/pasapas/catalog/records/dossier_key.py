from enum import StrEnum

from pasapas.catalog.records.base import CatalogRecord, ChoiceOption, Code, LocalizedText


class DossierGroup(StrEnum):
    IDENTITY = "identity"
    ADDRESS = "address"
    TAX = "tax"
    EMPLOYMENT = "employment"
    HOUSING = "housing"
    FAMILY = "family"
    BANK = "bank"


class ValueType(StrEnum):
    TEXT = "text"
    LONG_TEXT = "long_text"
    DATE = "date"
    POSTCODE = "postcode"
    TAX_NUMBER = "tax_number"
    SOCIAL_SECURITY_NUMBER = "social_security_number"
    IBAN = "iban"
    BIC = "bic"
    EMAIL = "email"
    PHONE = "phone"
    AMOUNT = "amount"
    INTEGER = "integer"
    BOOLEAN = "boolean"
    """Stored as "yes" or "no"."""
    CHOICE = "choice"


class DossierKey(CatalogRecord):
    key: Code
    group: DossierGroup
    label: LocalizedText
    value_type: ValueType = ValueType.TEXT
    options: list[ChoiceOption] = []
    sensitive: bool = False
    is_expiry_date: bool = False
    """The value is listed under Deadlines."""
    parts: list[Code] = []
    """Keys whose values, joined with spaces, give this key's value. Such a key is derived, never stored."""
