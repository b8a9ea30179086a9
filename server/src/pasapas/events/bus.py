"""Delivers events to the WebSockets of every API process, through one Redis subscription per process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from itertools import chain
from uuid import UUID

from pydantic import BaseModel
from redis import RedisError
from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from pasapas.events.schemas import EventType, ServerEvent
from pasapas.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2
MAX_REDIS_CONNECTIONS = 10
RESUBSCRIBE_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15
CANCELLATION_TIMEOUT_SECONDS = 0.1

EventQueue = asyncio.Queue[ServerEvent]


class _UserEvent(BaseModel):
    user_id: UUID
    event: ServerEvent


class EventBus:
    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._queues_by_user_id: defaultdict[UUID, set[EventQueue]] = defaultdict(set)
        self._is_subscribed = False

    async def publish_event(self, user_id: UUID, event: ServerEvent) -> None:
        """Publish `event`, or drop it when Redis is down: the write that it announces has succeeded."""
        try:
            await self._redis.publish(self._channel, _UserEvent(user_id=user_id, event=event).model_dump_json())
        except RedisError as error:
            logger.warning("event %s was dropped: %s", event.type, error)

    @asynccontextmanager
    async def open_queue(self, user_id: UUID) -> AsyncIterator[EventQueue]:
        """Yield a queue of the user's events. `connected` comes first, and again after each Redis outage."""
        queue = EventQueue()
        if self._is_subscribed:
            queue.put_nowait(ServerEvent(type=EventType.CONNECTED))
        self._queues_by_user_id[user_id].add(queue)
        try:
            yield queue
        finally:
            self._queues_by_user_id[user_id].remove(queue)
            if not self._queues_by_user_id[user_id]:
                del self._queues_by_user_id[user_id]

    @asynccontextmanager
    async def open_subscription(self) -> AsyncIterator[None]:
        """Feed this process's queues for the duration of the block."""
        task = asyncio.create_task(self._run_subscription())
        try:
            yield
        finally:
            # Repeated because Python 3.11's `wait_for`, which redis-py calls, can swallow a cancellation.
            while task.cancel():
                await asyncio.wait([task], timeout=CANCELLATION_TIMEOUT_SECONDS)

    async def _run_subscription(self) -> None:
        while True:
            try:
                await self._receive_events()
            except RedisError as error:
                self._is_subscribed = False
                logger.warning("subscription to %s failed: %s", self._channel, error)
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _receive_events(self) -> None:
        async with self._redis.pubsub() as subscription:
            await subscription.subscribe(self._channel)
            while True:
                # Each call runs redis-py's health check, which detects a silently dropped connection.
                match await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    case {"type": "subscribe"}:
                        self._is_subscribed = True
                        for queue in chain.from_iterable(self._queues_by_user_id.values()):
                            queue.put_nowait(ServerEvent(type=EventType.CONNECTED))
                    case {"type": "message", "data": data}:
                        user_event = _UserEvent.model_validate_json(data)
                        for queue in self._queues_by_user_id.get(user_event.user_id, ()):
                            queue.put_nowait(user_event.event)


@asynccontextmanager
async def open_event_bus(settings: Settings) -> AsyncIterator[EventBus]:
    pool = BlockingConnectionPool.from_url(
        settings.redis_url,
        max_connections=MAX_REDIS_CONNECTIONS,
        timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        # One retry replaces a pooled connection that a Redis restart closed.
        retry=Retry(NoBackoff(), retries=1),
    )
    async with Redis.from_pool(pool) as redis:
        yield EventBus(redis, f"{settings.redis_key_prefix}events")
