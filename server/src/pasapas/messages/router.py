from uuid import UUID

from fastapi import APIRouter

from pasapas.auth.dependencies import CurrentUser
from pasapas.cases.service import get_case
from pasapas.dependencies import AppResources, CurrentTime, DatabaseSession
from pasapas.events.dependencies import PublishEvent
from pasapas.events.schemas import EventType
from pasapas.messages import sending, service
from pasapas.messages.responses import build_message_response
from pasapas.messages.schemas import MessagePageResponse, MessageResponse, SendMessageRequest, SendMessageResponse
from pasapas.pagination import DEFAULT_PAGE_SIZE, PageLimit

router = APIRouter(tags=["messages"])


@router.get("/cases/{case_id}/messages")
async def list_messages(
    case_id: UUID,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    cursor: str | None = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
) -> MessagePageResponse:
    """Newest first."""
    case = await get_case(session, user, case_id)
    messages, next_cursor = await service.list_messages(session, case, cursor, limit)
    items = [build_message_response(message, now) for message in messages]
    return MessagePageResponse(items=items, next_cursor=next_cursor)


@router.post("/cases/{case_id}/messages")
async def send_message(
    case_id: UUID,
    body: SendMessageRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
    resources: AppResources,
) -> SendMessageResponse:
    """Repeating an id returns its stored reply, retries it if it failed, or gives `message_in_progress`."""
    user_message, assistant_message = await sending.send_message(session, user, case_id, body, resources)
    publish_event(EventType.MESSAGES_CHANGED, case_id)
    publish_event(EventType.CASE_CHANGED, case_id)
    return SendMessageResponse(
        user_message=build_message_response(user_message, now),
        assistant_message=build_message_response(assistant_message, now),
    )


@router.put("/messages/{message_id}/actions/{action_index}/done")
async def mark_action_done(
    message_id: UUID,
    action_index: int,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
) -> MessageResponse:
    message = await service.mark_action_done(session, user, message_id, action_index)
    await session.commit()
    publish_event(EventType.MESSAGES_CHANGED, message.case_id)
    return build_message_response(message, now)
