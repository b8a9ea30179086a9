from datetime import datetime
from typing import Literal
from uuid import UUID

from pasapas.api_model import ApiModel
from pasapas.language import Language


class UserResponse(ApiModel, from_attributes=True):
    id: UUID
    email: str
    language: Language
    created_at: datetime


class UpdateUserRequest(ApiModel):
    language: Language


class DeletionRequest(ApiModel):
    confirmation: Literal["DELETE"]
