from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from pasapas.api_model import ApiModel
from pasapas.assistant.actions import Action
from pasapas.assistant.reply import Referral
from pasapas.catalog.records.base import Source
from pasapas.messages.models import MessageRole, MessageStatus
from pasapas.pagination import Page
from pasapas.request_text import WITHOUT_NUL

MAX_MESSAGE_LENGTH = 2000


class SendMessageRequest(ApiModel):
    id: UUID
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH), WITHOUT_NUL
    ]


class MessageResponse(ApiModel):
    id: UUID
    case_id: UUID
    role: MessageRole
    text: str
    actions: list[Action]
    term_refs: list[str]
    sources: list[Source]
    referral: Referral | None
    status: MessageStatus
    created_at: datetime


class SendMessageResponse(ApiModel):
    user_message: MessageResponse
    assistant_message: MessageResponse


class MessagePageResponse(Page[MessageResponse]):
    pass
