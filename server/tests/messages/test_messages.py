import asyncio

import pytest

from pasapas.database.engine import POOL_SIZE
from tests.support.api_calls import (
    create_started_case,
    list_all_pages,
    list_messages,
    post_message,
    read_body,
    read_error,
    send_message,
)

TWO_ACTIONS_OUTPUT = {
    "text": "Start here.",
    "actions": [{"type": "start_procedure", "procedureCode": "first_tax_return"}, {"type": "open_form_lens"}],
    "termRefs": [],
}


async def test_message_and_reply_are_returned_and_stored(client, case):
    exchange = read_body(await post_message(client, case, " Bonjour 👋 "))

    assert await list_messages(client, case) == [exchange["assistantMessage"], exchange["userMessage"]]
    assert [(message["role"], message["text"], message["status"]) for message in exchange.values()] == [
        ("user", "Bonjour 👋", "sent"),
        ("assistant", "Here is what to do.", "sent"),
    ]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (2000, 200), (2001, 422)])
async def test_message_length_is_limited(client, case, length, expected_status):
    assert (await post_message(client, case, "é" * length)).status_code == expected_status


async def test_malformed_reply_is_text_without_actions(client, case, assistant_model):
    assistant_model.set_malformed_output()

    message = await send_message(client, case)

    assert (message["text"], message["actions"]) == ("Here is what to do.", [])


async def test_messages_are_paged_newest_first(client, case):
    for text in ("One", "Two", "Three"):
        await send_message(client, case, text)

    pages = await list_all_pages(client, f"/cases/{case['id']}/messages", limit=2)

    assert [user_message["text"] for _reply, user_message in pages] == ["Three", "Two", "One"]


async def test_only_the_named_action_is_marked_done(client, case, assistant_model):
    assistant_model.set_json_output(TWO_ACTIONS_OUTPUT)
    message = await send_message(client, case)

    message = read_body(await client.put(f"/messages/{message['id']}/actions/1/done"))

    assert [action["done"] for action in message["actions"]] == [False, True]


async def test_actions_marked_done_concurrently_are_both_stored(client, case, assistant_model):
    assistant_model.set_json_output(TWO_ACTIONS_OUTPUT)
    message = await send_message(client, case)

    await asyncio.gather(*(client.put(f"/messages/{message['id']}/actions/{index}/done") for index in (0, 1)))

    assert [action["done"] for action in (await list_messages(client, case))[0]["actions"]] == [True, True]


@pytest.mark.parametrize("index", [-1, 2])
async def test_unknown_action_index_is_refused(client, case, assistant_model, index):
    assistant_model.set_json_output(TWO_ACTIONS_OUTPUT)
    message = await send_message(client, case)

    assert read_error(await client.put(f"/messages/{message['id']}/actions/{index}/done")) == (404, "not_found")


async def test_open_case_of_the_same_procedure_is_offered_for_resuming(client, case, assistant_model):
    assistant_model.set_json_output(TWO_ACTIONS_OUTPUT)
    open_case = await create_started_case(client)

    message = await send_message(client, case)

    assert message["actions"][0]["payload"]["existingCaseId"] == open_case["id"]


async def test_model_calls_hold_no_database_connection(client, case, model_gate):
    requests = [post_message(client, case) for _ in range(2 * POOL_SIZE)]

    async with model_gate.block_requests(*requests):
        messages = await list_messages(client, case)

    assert [message["status"] for message in messages] == ["sending"] * 2 * POOL_SIZE


async def test_reply_to_a_case_deleted_during_the_call_is_dropped(client, case, model_gate):
    async with model_gate.block_requests(post_message(client, case)) as [request_task]:
        await client.delete(f"/cases/{case['id']}")

    assert read_error(request_task.result()) == (404, "not_found")
