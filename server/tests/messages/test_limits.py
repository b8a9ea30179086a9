import asyncio
from collections import Counter

import pytest
from sqlalchemy import update

from pasapas.messages import exchange
from pasapas.quota.models import ModelUsage
from tests.fakes.assistant_model import DEFAULT_OUTPUT
from tests.support.api_calls import create_case, list_messages, post_message, read_error, send_message


@pytest.fixture
def message_limit(monkeypatch):
    """Lower the daily limit, for the tests that are not about its value."""
    monkeypatch.setattr(exchange, "MAX_MESSAGES_PER_CASE_PER_DAY", 2)
    return 2


async def post_concurrent_messages(client, case, message_count):
    responses = await asyncio.gather(*(post_message(client, case) for _ in range(message_count)))
    return Counter(read_error(response) for response in responses)


async def use_model_calls(client, database_engine, call_count):
    await send_message(client, await create_case(client))
    with database_engine.begin() as connection:
        connection.execute(update(ModelUsage).values(call_count=call_count))


async def test_concurrent_requests_cannot_exceed_50_messages(client, case):
    outcomes = await post_concurrent_messages(client, case, 55)

    assert outcomes == {(200, None): 50, (429, "message_limit_reached"): 5}


async def test_message_limit_is_per_case(client, case, message_limit):
    await post_concurrent_messages(client, case, message_limit)

    assert (await post_message(client, await create_case(client))).status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(659, 429), (660, 200)], ids=["23:59", "00:00"])
async def test_message_limit_resets_at_midnight_in_paris(
    client, case, clock, message_limit, elapsed_minutes, expected_status
):
    await post_concurrent_messages(client, case, message_limit)

    clock.advance_time(minutes=elapsed_minutes)

    assert (await post_message(client, case)).status_code == expected_status


async def test_failed_messages_do_not_use_up_the_limit(client, case, assistant_model, message_limit):
    assistant_model.set_refusal()
    await post_concurrent_messages(client, case, message_limit)
    assistant_model.set_json_output(DEFAULT_OUTPUT)

    assert (await post_message(client, case)).status_code == 200


async def test_message_past_300_model_calls_is_refused_and_not_stored(client, case, database_engine):
    await use_model_calls(client, database_engine, 299)

    outcomes = await post_concurrent_messages(client, case, 2)

    assert outcomes == {(200, None): 1, (429, "assistant_limit_reached"): 1}
    assert len(await list_messages(client, case)) == 2


async def test_model_call_quota_resets_at_midnight_in_paris(client, case, clock, database_engine):
    await use_model_calls(client, database_engine, 300)

    clock.advance_time(hours=11)

    assert (await post_message(client, case)).status_code == 200
