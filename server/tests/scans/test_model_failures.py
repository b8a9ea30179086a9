from uuid import uuid4

import pytest
from sqlalchemy import update

from pasapas.quota.models import ModelUsage
from tests.scans.api_calls import get_scan, post_scan, retry_analysis, scan_letter, scan_unknown_form, update_scan
from tests.scans.pages import TAX_LETTER, build_text_page
from tests.support.api_calls import read_error

SCAN = {"id": str(uuid4())}
UNAVAILABLE_STATE = ("done", True)


def get_state(scan):
    return scan["status"], scan["isAssistantUnavailable"]


async def test_refusal_leaves_the_facts_without_a_summary(client, assistant_model):
    assistant_model.set_refusal()

    scan = await scan_letter(client)

    assert get_state(scan) == UNAVAILABLE_STATE
    assert (scan["summary"], scan["deadline"]) == (None, "2027-02-15")


@pytest.mark.parametrize("create_scan", [scan_letter, scan_unknown_form])
@pytest.mark.parametrize("output", ["", "Sorry, no.", "{}", '{"summary": "You ow', '{"summary": "\ud800"}'], ids=ascii)
async def test_malformed_output_counts_as_unavailable(client, assistant_model, create_scan, output):
    assistant_model.set_malformed_output(output)

    assert get_state(await create_scan(client)) == UNAVAILABLE_STATE


async def test_timeout_counts_as_unavailable(start_app, sign_in, assistant_model):
    client = await sign_in(app=await start_app(assistant_timeout_seconds=0.01))
    assistant_model.set_delay(60)

    assert get_state(await scan_letter(client)) == UNAVAILABLE_STATE


async def test_scan_past_300_model_calls_is_stored_without_one(client, assistant_model, database_engine):
    await scan_letter(client)
    with database_engine.begin() as connection:
        connection.execute(update(ModelUsage).values(call_count=300))

    scan = await scan_letter(client)

    assert get_state(await get_scan(client, scan)) == UNAVAILABLE_STATE
    assert len(assistant_model.requests) == 1


async def test_retry_past_300_model_calls_is_refused(client, assistant_model, database_engine):
    assistant_model.set_refusal()
    scan = await scan_letter(client)
    with database_engine.begin() as connection:
        connection.execute(update(ModelUsage).values(call_count=300))

    assert read_error(await client.post(f"/scans/{scan['id']}/analysis")) == (429, "assistant_limit_reached")


async def test_retry_adds_the_summary(client, assistant_model):
    assistant_model.set_refusal()
    scan = await scan_letter(client)
    assistant_model.set_json_output({"summary": "You owe tax."})

    assert await retry_analysis(client, scan) == scan | {"summary": "You owe tax.", "isAssistantUnavailable": False}


async def test_retry_of_a_complete_scan_makes_no_model_call(client, assistant_model):
    await retry_analysis(client, await scan_letter(client))

    assert len(assistant_model.requests) == 1


async def test_update_does_not_retry_a_failed_model_call(client, assistant_model):
    assistant_model.set_refusal()

    await update_scan(client, await scan_letter(client), attachmentIds=[])

    assert len(assistant_model.requests) == 1


async def test_retry_during_the_model_call_starts_no_second_call(client, model_gate, assistant_model):
    async with model_gate.block_requests(scan_letter(client, **SCAN)):
        scan = await retry_analysis(client, SCAN)

    assert get_state(scan) == ("processing", False)
    assert len(assistant_model.requests) == 1


async def test_scan_whose_request_never_ends_is_done_after_the_timeout(client, model_gate, clock):
    async with model_gate.block_requests(scan_letter(client, **SCAN)):
        clock.advance_time(seconds=32)
        scan = await get_scan(client, SCAN)

    assert get_state(scan) == UNAVAILABLE_STATE


async def test_no_database_connection_is_held_during_the_model_call(app, client, model_gate):
    pool = app.state.resources.session_factory.kw["bind"].pool

    async with model_gate.block_requests(scan_letter(client), scan_unknown_form(client)):
        connection_count = pool.checkedout()

    assert connection_count == 0


async def test_correction_during_the_model_call_is_kept(client, model_gate):
    async with model_gate.block_requests(scan_letter(client, **SCAN)) as [request_task]:
        await update_scan(client, SCAN, deadline="2027-03-01")

    scan = request_task.result()
    assert (scan["deadline"], scan["summary"]) == ("2027-03-01", "You owe income tax.")


async def test_scan_deleted_during_the_model_call_is_not_found(client, model_gate):
    request = post_scan(client, "letter", [build_text_page(TAX_LETTER)], **SCAN)

    async with model_gate.block_requests(request) as [request_task]:
        await client.delete(f"/scans/{SCAN['id']}")

    assert read_error(request_task.result()) == (404, "not_found")
