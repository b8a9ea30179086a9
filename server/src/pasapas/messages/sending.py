"""Sends a message in two transactions, so that no database connection is held during the model call."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.assistant.conversation import generate_reply
from pasapas.assistant.redaction import redact_sensitive_values
from pasapas.cases.service import get_case
from pasapas.cases.titles import extract_opening_words
from pasapas.dependencies import Resources
from pasapas.events.schemas import EventType, ServerEvent
from pasapas.messages import exchange
from pasapas.messages.context import load_conversation_context
from pasapas.messages.models import Message, MessageStatus
from pasapas.messages.schemas import SendMessageRequest
from pasapas.messages.service import get_message
from pasapas.quota.service import reserve_model_call
from pasapas.users.models import User

# The time that the two transactions may take, on top of the model's timeout.
STORAGE_MARGIN_SECONDS = 2


async def send_message(
    session: AsyncSession, user: User, case_id: UUID, request: SendMessageRequest, resources: Resources
) -> tuple[Message, Message]:
    """Return the user's message and its reply, both committed."""
    timeout_seconds = resources.settings.assistant_timeout_seconds
    # Returns the connection that authentication took, which must not be held while waiting for the semaphore.
    await session.commit()

    async with resources.message_semaphore, session.begin():
        now = resources.services.get_current_time()
        reply_due_at = now + timedelta(seconds=timeout_seconds + STORAGE_MARGIN_SECONDS)
        case = await get_case(session, user, case_id, lock=True)
        user_message = await exchange.store_user_message(session, case, request, now, reply_due_at)
        if user_message.get_status(now) is MessageStatus.SENT:
            return user_message, await exchange.get_assistant_message(session, user_message)
        # The message is inserted once, with its redacted text.
        with session.no_autoflush:
            context = await load_conversation_context(session, user, case, request.text, now)
        user_message.redacted_text = redact_sensitive_values(request.text, context.sensitive_values)
        case.opening_words = case.opening_words or extract_opening_words(user_message.redacted_text)
        await reserve_model_call(session, user, now)

    try:
        reply = await generate_reply(resources.services.assistant_model, context, timeout_seconds)
    except Exception:
        # Whatever the cause, the user can retry without waiting for `reply_due_at`.
        await exchange.mark_attempt_failed(session, user_message)
        await session.commit()
        await resources.event_bus.publish_event(user.id, ServerEvent(type=EventType.MESSAGES_CHANGED, case_id=case_id))
        raise

    async with resources.message_semaphore, session.begin():
        # Both rows are read again, since they may have changed or been deleted during the call.
        case = await get_case(session, user, case_id, lock=True)
        user_message = await get_message(session, user, request.id, lock=True)
        replied_at = resources.services.get_current_time()
        return user_message, await exchange.store_reply(session, case, user_message, reply, replied_at)
