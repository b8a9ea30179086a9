from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.cases.models import Case
from pasapas.errors import NotFoundError
from pasapas.messages.models import Message
from pasapas.pagination import decode_cursor, split_page
from pasapas.users.models import User

_SORT_KEY_ADAPTER: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)])


async def list_messages(
    session: AsyncSession, case: Case, cursor: str | None, limit: int
) -> tuple[Sequence[Message], str | None]:
    query = select(Message).where(Message.case_id == case.id).order_by(Message.sequence_number.desc()).limit(limit + 1)
    if cursor:
        query = query.where(Message.sequence_number < decode_cursor(cursor, _SORT_KEY_ADAPTER))
    return split_page((await session.scalars(query)).all(), limit, lambda message: message.sequence_number)


async def get_message(session: AsyncSession, user: User, message_id: UUID, *, lock: bool = False) -> Message:
    query = select(Message).join(Case).where(Message.id == message_id, Case.user_id == user.id)
    if lock:
        query = query.with_for_update(of=Message).execution_options(populate_existing=True)
    message = await session.scalar(query)
    if message is None:
        raise NotFoundError("message", message_id)
    return message


async def mark_action_done(session: AsyncSession, user: User, message_id: UUID, action_index: int) -> Message:
    message = await get_message(session, user, message_id, lock=True)
    if message.reply is None or not 0 <= action_index < len(message.reply.actions):
        raise NotFoundError("action", action_index)
    reply = message.reply.model_copy(deep=True)
    reply.actions[action_index].done = True
    message.reply = reply
    return message
