"""What a route can ask for. Providers are `async`, since FastAPI would run a plain function in a thread."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from celery import Celery
from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.database.engine import SessionFactory
from pasapas.events.bus import EventBus
from pasapas.file_storage import FileStorage
from pasapas.services import Services
from pasapas.settings import Settings


@dataclass(frozen=True)
class Resources:
    """The objects that live as long as the API process."""

    settings: Settings
    services: Services
    session_factory: SessionFactory
    read_session_factory: SessionFactory
    """A second pool, so that a read never queues behind writes. Autocommit saves it two round trips."""
    storage: FileStorage
    event_bus: EventBus
    celery: Celery
    message_semaphore: asyncio.Semaphore
    """Bounds the message transactions in progress, so that a burst of messages does not delay other requests."""


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def _open_database_session(request: Request) -> AsyncIterator[AsyncSession]:
    resources = await get_resources(request)
    session_factory = resources.read_session_factory if request.method == "GET" else resources.session_factory
    async with session_factory() as session:
        yield session


async def _get_current_time(connection: HTTPConnection) -> datetime:
    resources = await get_resources(connection)
    return resources.services.get_current_time()


AppResources = Annotated[Resources, Depends(get_resources)]
CurrentTime = Annotated[datetime, Depends(_get_current_time)]
DatabaseSession = Annotated[AsyncSession, Depends(_open_database_session, scope="function")]
"""A route that writes commits this session itself, so a failed commit is never answered with success."""
