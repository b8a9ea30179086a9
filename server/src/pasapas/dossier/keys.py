"""The three kinds of dossier key: registry keys, `custom.<32 hex>` and `document.<code>[.<page number>]`."""

import re

from pasapas.catalog.catalog import Catalog
from pasapas.catalog.records.dossier_key import DossierKey, ValueType
from pasapas.errors import ApiError, ErrorCode

KEY_PATTERN = r"^[a-z]{1,20}\.[a-z0-9_]{1,60}(\.[1-9][0-9]?)?$"
CUSTOM_KEY_PREFIX = "custom."

_CUSTOM_KEY_PATTERN = re.compile(r"custom\.[0-9a-f]{32}")


def find_key_definition(key: str, catalog: Catalog) -> DossierKey | None:
    """Return the catalog's group, label and value type for `key`. A document's value is its issue date."""
    prefix, name = key.split(".")[:2]
    if prefix == "document" and (document_type := catalog.document_types.get(name)):
        return DossierKey.model_construct(
            key=key, group=document_type.group, label=document_type.name, value_type=ValueType.DATE
        )
    return catalog.dossier_keys.get(key)


def check_key_is_storable(key: str, catalog: Catalog) -> None:
    definition = find_key_definition(key, catalog)
    if definition is None and not _CUSTOM_KEY_PATTERN.fullmatch(key):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"key {key} is not a registry, custom or document key")
    if definition and definition.parts:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"key {key} is derived from {definition.parts} and cannot be stored")
