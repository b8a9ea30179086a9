from datetime import datetime
from uuid import UUID

from fastapi import UploadFile

from pasapas.api_model import ApiModel
from pasapas.attachments.models import AttachmentKind


class CreateAttachmentRequest(ApiModel):
    id: UUID
    kind: AttachmentKind
    file: UploadFile


class AttachmentResponse(ApiModel, from_attributes=True):
    id: UUID
    user_id: UUID
    kind: AttachmentKind
    storage_path: str
    width: int
    height: int
    created_at: datetime
