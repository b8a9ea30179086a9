from uuid import uuid4

from tests.fakes.assistant_model import DEFAULT_OUTPUT
from tests.support.api_calls import list_messages, post_message, read_body, read_error, send_message

MESSAGE_ID = uuid4()
ANSWERED_THREAD = [("assistant", "sent"), ("user", "sent")]


async def list_statuses(client, case):
    return [(message["role"], message["status"]) for message in await list_messages(client, case)]


async def test_refusal_keeps_the_message_as_failed(client, case, assistant_model):
    assistant_model.set_refusal()

    response = await post_message(client, case)

    assert read_error(response) == (503, "assistant_unavailable")
    assert await list_statuses(client, case) == [("user", "failed")]


async def test_timeout_keeps_the_message_as_failed(start_app, sign_in, case, assistant_model):
    client = await sign_in(app=await start_app(assistant_timeout_seconds=0.01))
    assistant_model.set_delay(60)

    response = await post_message(client, case)

    assert read_error(response) == (503, "assistant_unavailable")
    assert await list_statuses(client, case) == [("user", "failed")]


async def test_retry_moves_a_failed_message_next_to_its_reply(client, case, assistant_model):
    assistant_model.set_refusal()
    await post_message(client, case, "First", MESSAGE_ID)
    assistant_model.set_json_output(DEFAULT_OUTPUT | {"text": "Reply"})
    await send_message(client, case, "Second")

    await post_message(client, case, "First", MESSAGE_ID)

    assert [message["text"] for message in await list_messages(client, case)] == ["Reply", "First", "Reply", "Second"]


async def test_retry_after_a_lost_response_returns_the_stored_reply(client, case, assistant_model):
    lost_response = await post_message(client, case, message_id=MESSAGE_ID)

    response = await post_message(client, case, message_id=MESSAGE_ID)

    assert read_body(response) == read_body(lost_response)
    assert len(assistant_model.requests) == 1


async def test_retry_during_the_model_call_starts_no_second_call(client, case, model_gate):
    async with model_gate.block_requests(post_message(client, case, message_id=MESSAGE_ID)):
        response = await post_message(client, case, message_id=MESSAGE_ID)

    assert read_error(response) == (409, "message_in_progress")
    assert await list_statuses(client, case) == ANSWERED_THREAD


async def test_message_of_a_killed_request_fails_after_the_timeout(client, case, model_gate, clock):
    async with model_gate.block_requests(post_message(client, case)) as [request_task]:
        request_task.cancel()

    clock.advance_time(seconds=32)

    assert await list_statuses(client, case) == [("user", "failed")]


async def test_overdue_attempt_and_its_retry_store_one_reply(client, case, model_gate, clock):
    async with model_gate.block_requests(post_message(client, case, message_id=MESSAGE_ID)) as [overdue_task]:
        clock.advance_time(seconds=32)
        async with model_gate.block_requests(post_message(client, case, message_id=MESSAGE_ID)) as [retry_task]:
            pass

    assert read_body(overdue_task.result()) == read_body(retry_task.result())
    assert await list_statuses(client, case) == ANSWERED_THREAD
