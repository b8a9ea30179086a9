"""Each socket connects to an API process of its own, so every event has passed through Redis."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from websockets import ConnectionClosed, connect

from pasapas.jobs.queue import Job
from tests.support.api_calls import (
    create_archive,
    create_case,
    create_started_case,
    post_deletion,
    post_message,
    save_entry,
    update_step,
)
from tests.support.redis_proxy import RedisProxy
from tests.support.servers import LOOPBACK_ADDRESS, serve_app

RECEIVE_TIMEOUT_SECONDS = 20
CONNECTED = {"type": "connected", "caseId": None}
DOSSIER_CHANGED = {"type": "dossier_changed", "caseId": None}


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_frame(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_event(websocket)
    return websocket.close_code, websocket.close_reason


@pytest.fixture
async def open_socket(start_app):
    async with AsyncExitStack() as cleanup:

        async def open_socket(**changed_settings):
            port = await cleanup.enter_async_context(serve_app(await start_app(**changed_settings)))
            return await cleanup.enter_async_context(connect(f"ws://{LOOPBACK_ADDRESS}:{port}/events", proxy=None))

        yield open_socket


@pytest.fixture
def subscribe_client(open_socket):
    async def subscribe_client(client, **changed_settings):
        websocket = await open_socket(**changed_settings)
        await websocket.send(json.dumps({"sessionToken": client.headers["Authorization"].removeprefix("Bearer ")}))
        assert await receive_event(websocket) == CONNECTED
        return websocket

    return subscribe_client


async def test_reply_is_announced_once(client, subscribe_client):
    case = await create_case(client)
    websocket = await subscribe_client(client)

    await post_message(client, case)
    await save_entry(client, "address.city", "Paris")

    assert [await receive_event(websocket) for _ in range(3)] == [
        {"type": "messages_changed", "caseId": case["id"]},
        {"type": "case_changed", "caseId": case["id"]},
        DOSSIER_CHANGED,
    ]


async def test_failed_message_is_announced(client, subscribe_client, assistant_model):
    assistant_model.set_refusal()
    case = await create_case(client)
    websocket = await subscribe_client(client)

    await post_message(client, case)

    assert await receive_event(websocket) == {"type": "messages_changed", "caseId": case["id"]}


async def test_step_edit_reaches_another_device(client, sign_in, subscribe_client):
    case = await create_started_case(client)
    websocket = await subscribe_client(await sign_in())

    await update_step(client, case["steps"][0])

    assert await receive_event(websocket) == {"type": "case_changed", "caseId": case["id"]}


async def test_built_archive_is_announced(client, subscribe_client, run_job):
    await create_archive(client)
    websocket = await subscribe_client(client)

    await run_job(Job.BUILD_PENDING_ARCHIVES)

    assert await receive_event(websocket) == {"type": "archive_changed", "caseId": None}


async def test_event_of_another_user_is_not_delivered(client, other_user_client, subscribe_client):
    websocket = await subscribe_client(client)

    await create_case(other_user_client)
    await save_entry(client, "address.city", "Paris")

    assert await receive_event(websocket) == DOSSIER_CHANGED


@pytest.mark.parametrize(
    ("frame", "expected_reason"),
    [("hello", "not_authenticated"), (b"\x00", "not_authenticated"), ('{"sessionToken": "é"}', "session_expired")],
)
async def test_socket_without_a_valid_token_is_closed(open_socket, frame, expected_reason):
    websocket = await open_socket()

    await websocket.send(frame)

    assert await receive_close_frame(websocket) == (4401, expected_reason)


async def test_socket_that_sends_nothing_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr("pasapas.events.router.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_frame(await open_socket()) == (4401, "not_authenticated")


async def test_sign_out_closes_the_socket(client, subscribe_client):
    websocket = await subscribe_client(client)

    await client.delete("/auth/session")

    assert await receive_close_frame(websocket) == (4401, "session_expired")


async def test_deletion_closes_the_socket_of_another_device(client, sign_in, subscribe_client):
    websocket = await subscribe_client(await sign_in())

    await post_deletion(client)

    assert await receive_close_frame(websocket) == (4401, "account_deleted")


async def test_socket_resumes_with_connected_after_a_redis_outage(client, subscribe_client, settings):
    proxy = RedisProxy(settings.redis_url)
    async with proxy.accept_connections():
        websocket = await subscribe_client(client, redis_url=proxy.url)

    async with proxy.accept_connections():
        first_event = await receive_event(websocket)
        await save_entry(client, "address.city", "Paris")

        assert [first_event, await receive_event(websocket)] == [CONNECTED, DOSSIER_CHANGED]
