from datetime import datetime

from pasapas.assistant.reply import AssistantReply
from pasapas.messages.models import Message
from pasapas.messages.schemas import MessageResponse

_EMPTY_REPLY = AssistantReply(text="")


def build_message_response(message: Message, now: datetime) -> MessageResponse:
    reply = message.reply or _EMPTY_REPLY
    return MessageResponse(
        id=message.id,
        case_id=message.case_id,
        role=message.role,
        text=message.text,
        actions=reply.actions,
        term_refs=reply.term_refs,
        sources=reply.sources,
        referral=reply.referral,
        status=message.get_status(now),
        created_at=message.created_at,
    )
