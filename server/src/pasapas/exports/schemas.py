from datetime import datetime
from uuid import UUID

from pasapas.api_model import ApiModel
from pasapas.dossier.schemas import DossierEntryResponse
from pasapas.exports.models import ArchiveStatus


class DossierExportResponse(ApiModel):
    exported_at: datetime
    entries: list[DossierEntryResponse]


class CreateArchiveRequest(ApiModel):
    id: UUID


class ArchiveResponse(ApiModel, from_attributes=True):
    id: UUID
    status: ArchiveStatus
    created_at: datetime
    expires_at: datetime
