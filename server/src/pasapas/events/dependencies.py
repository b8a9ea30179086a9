from typing import Annotated, Protocol
from uuid import UUID

from fastapi import BackgroundTasks, Depends

from pasapas.auth.dependencies import CurrentUser
from pasapas.dependencies import AppResources
from pasapas.events.schemas import EventType, ServerEvent


class EventPublisher(Protocol):
    def __call__(self, event_type: EventType, case_id: UUID | None = None) -> None: ...


async def _create_event_publisher(
    user: CurrentUser, resources: AppResources, background_tasks: BackgroundTasks
) -> EventPublisher:
    def publish_event(event_type: EventType, case_id: UUID | None = None) -> None:
        event = ServerEvent(type=event_type, case_id=case_id)
        background_tasks.add_task(resources.event_bus.publish_event, user.id, event)

    return publish_event


PublishEvent = Annotated[EventPublisher, Depends(_create_event_publisher)]
"""Sends an event to the caller's devices after the response, unless the route raises an error."""
