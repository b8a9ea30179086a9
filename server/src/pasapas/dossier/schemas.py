from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, StringConstraints

from pasapas.api_model import ApiModel
from pasapas.catalog.records.dossier_key import DossierGroup
from pasapas.dossier.keys import KEY_PATTERN
from pasapas.pagination import Page
from pasapas.request_text import WITHOUT_NUL, ValueText

EntryKey = Annotated[str, StringConstraints(pattern=KEY_PATTERN)]


class SaveDossierEntryRequest(ApiModel):
    group: DossierGroup
    label: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200), WITHOUT_NUL]
    value: ValueText
    sensitive: bool
    attachment_id: UUID | None = None
    updated_at: AwareDatetime


class DossierEntryResponse(ApiModel):
    id: UUID
    user_id: UUID
    key: str
    group: DossierGroup
    label: str
    value: str
    sensitive: bool
    attachment_id: UUID | None
    deleted: bool
    updated_at: datetime


class DossierPageResponse(Page[DossierEntryResponse]):
    pass
