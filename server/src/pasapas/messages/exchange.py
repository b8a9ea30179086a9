"""Stores a user's message and its reply. The caller holds the case's lock."""

from datetime import datetime

from sqlalchemy import func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.assistant.reply import AssistantReply
from pasapas.cases.models import Case, CaseStatus
from pasapas.clock import get_paris_day_start
from pasapas.errors import ApiError, ErrorCode, NotFoundError
from pasapas.messages.models import Message, MessageRole, MessageStatus
from pasapas.messages.schemas import SendMessageRequest

MAX_MESSAGES_PER_CASE_PER_DAY = 50


async def store_user_message(
    session: AsyncSession, case: Case, request: SendMessageRequest, now: datetime, reply_due_at: datetime
) -> Message:
    """Store the message as `sending`, or return it unchanged if it was already answered."""
    if stored_message := await session.get(Message, request.id):
        if stored_message.case_id != case.id or stored_message.role is not MessageRole.USER:
            raise NotFoundError("message", request.id)
        match stored_message.get_status(now):
            case MessageStatus.SENT:
                return stored_message
            case MessageStatus.SENDING:
                raise ApiError(ErrorCode.MESSAGE_IN_PROGRESS, f"message {request.id} is still waiting for its reply")
            case MessageStatus.FAILED:
                # Inserted again below, so that a retried message moves to the end of the thread.
                await session.delete(stored_message)
                await session.flush()

    await _check_daily_limit(session, case, now)
    message = Message(
        id=request.id,
        case_id=case.id,
        role=MessageRole.USER,
        text=request.text,
        created_at=now,
        reply_due_at=reply_due_at,
    )
    session.add(message)
    case.updated_at = now
    return message


async def _check_daily_limit(session: AsyncSession, case: Case, now: datetime) -> None:
    query = select(func.count()).where(
        Message.case_id == case.id,
        Message.role == MessageRole.USER,
        Message.created_at >= get_paris_day_start(now),
        # Failed messages do not count.
        or_(Message.reply_due_at.is_(None), Message.reply_due_at > now),
    )
    if (await session.scalars(query)).one() >= MAX_MESSAGES_PER_CASE_PER_DAY:
        raise ApiError(
            ErrorCode.MESSAGE_LIMIT_REACHED,
            f"limit of {MAX_MESSAGES_PER_CASE_PER_DAY} messages a day reached in case {case.id}",
        )


async def get_assistant_message(session: AsyncSession, user_message: Message) -> Message:
    return (await session.scalars(select(Message).where(Message.reply_to_id == user_message.id))).one()


async def store_reply(
    session: AsyncSession, case: Case, user_message: Message, reply: AssistantReply, now: datetime
) -> Message:
    """Store `reply`, unless another attempt has answered `user_message` first, and return the stored one."""
    if user_message.get_status(now) is MessageStatus.SENT:
        return await get_assistant_message(session, user_message)

    assistant_message = Message(
        case_id=case.id,
        role=MessageRole.ASSISTANT,
        text=reply.text,
        created_at=now,
        reply_to_id=user_message.id,
        reply=reply,
    )
    session.add(assistant_message)
    user_message.reply_due_at = None
    if case.status is CaseStatus.DRAFT and case.suggested_procedure_code is None:
        case.suggested_procedure_code = reply.procedure_code
    case.updated_at = now
    return assistant_message


async def mark_attempt_failed(session: AsyncSession, user_message: Message) -> None:
    """Fail `user_message` at once. Its row has another `reply_due_at` if it has since been retried or answered."""
    is_same_attempt = (Message.id == user_message.id) & (Message.reply_due_at == user_message.reply_due_at)
    await session.execute(update(Message).where(is_same_attempt).values(reply_due_at=user_message.created_at))
