from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, status
from fastapi.responses import StreamingResponse

from pasapas.attachments import service
from pasapas.attachments.schemas import AttachmentResponse, CreateAttachmentRequest
from pasapas.auth.dependencies import CurrentUser
from pasapas.dependencies import AppResources, CurrentTime, DatabaseSession
from pasapas.events.dependencies import PublishEvent
from pasapas.events.schemas import EventType

router = APIRouter(tags=["attachments"])


@router.post("/attachments", status_code=status.HTTP_201_CREATED)
async def create_attachment(
    body: Annotated[CreateAttachmentRequest, File()],
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    resources: AppResources,
) -> AttachmentResponse:
    attachment = await service.create_attachment(session, user, body, resources.storage, now)
    await session.commit()
    return AttachmentResponse.model_validate(attachment)


@router.get(
    "/attachments/{attachment_id}",
    response_class=StreamingResponse,
    responses={200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}},
)
async def get_attachment(
    attachment_id: UUID, session: DatabaseSession, user: CurrentUser, resources: AppResources
) -> StreamingResponse:
    attachment = await service.get_readable_attachment(session, user, attachment_id)
    return StreamingResponse(
        resources.storage.read_chunks(attachment.storage_path),
        media_type="image/jpeg",
        headers={"Content-Length": str(attachment.byte_count)},
    )


@router.delete("/attachments/{attachment_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_attachment(
    attachment_id: UUID,
    session: DatabaseSession,
    user: CurrentUser,
    publish_event: PublishEvent,
    resources: AppResources,
) -> None:
    await service.delete_attachment(session, user, attachment_id, resources.storage)
    await session.commit()
    for event_type in (EventType.DOSSIER_CHANGED, EventType.CASE_CHANGED, EventType.SCANS_CHANGED):
        publish_event(event_type)
