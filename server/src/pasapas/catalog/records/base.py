"""Types that every catalog record is built from."""

import re
from datetime import date
from typing import Annotated

from pydantic import BeforeValidator, ConfigDict, StringConstraints, ValidationInfo

from pasapas.api_model import ApiModel
from pasapas.language import Language

_UNBREAKABLE_SPACE_PATTERN = re.compile(r" (?=[:;?!»%]|€(?!\d))|(?<=«) |(?<=\d) (?=\d{3}\b)")


def _select_translation(translations: object, info: ValidationInfo) -> str:
    if not isinstance(translations, dict) or set(translations) != set(Language):
        raise ValueError(f"expected a mapping with exactly the keys en and fr, got {translations!r}")
    return _UNBREAKABLE_SPACE_PATTERN.sub("\u00a0", str(translations[info.context]).strip())


LocalizedText = Annotated[str, StringConstraints(min_length=1), BeforeValidator(_select_translation)]
"""`{en: ..., fr: ...}` in YAML. Validation keeps the language that is passed as its context."""

Code = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_]+(\.[a-z0-9_]+)?$")]
HttpsUrl = Annotated[str, StringConstraints(pattern=r"^https://\S+$")]

Conditions = dict[str, list[str]]
"""Accepted values by dossier key. Every key must match."""


class CatalogRecord(ApiModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Source(CatalogRecord):
    id: str
    publisher: str
    title: str
    url: HttpsUrl
    updated_on: date


class ChoiceOption(CatalogRecord):
    value: str
    label: LocalizedText
    official_label: str | None = None
    """The French wording to tick or write on a form."""
    box_code: str | None = None
