import asyncio

import pytest

from tests.support.api_calls import create_started_case, get_case, get_json, put_submission, update_step


@pytest.fixture
async def case(client):
    return await create_started_case(client)


async def test_next_step_is_the_first_one_not_done(client, case):
    await update_step(client, case["steps"][0])
    await update_step(client, case["steps"][2])

    [listed_case] = (await get_json(client, "/cases"))["items"]

    assert (listed_case["nextStepIndex"], listed_case["doneStepCount"]) == (1, 2)
    assert listed_case["nextStepTitle"] == case["steps"][1]["title"]


async def test_case_is_ready_when_all_steps_are_done_concurrently(client, case):
    await asyncio.gather(*(update_step(client, step) for step in case["steps"]))

    case = await get_case(client, case)

    assert (case["status"], case["nextStepTitle"], case["nextStepIndex"]) == ("ready", None, case["stepCount"])


async def test_unticking_returns_a_ready_case_to_in_progress(client, case):
    for step in case["steps"]:
        await update_step(client, step)

    await update_step(client, case["steps"][1], done=False)

    assert (await get_case(client, case))["status"] == "in_progress"


async def test_step_edit_leaves_a_submitted_case_submitted(client, case):
    await put_submission(client, case)

    await update_step(client, case["steps"][0])

    assert (await get_case(client, case))["status"] == "submitted"


async def test_update_step_ignores_stale_updated_at(client, case, clock):
    clock.advance_time(hours=1)
    await update_step(client, case["steps"][0], done=True, updated_at="2027-01-09T12:20:00Z")

    step = await update_step(client, case["steps"][0], done=False, updated_at="2027-01-09T12:10:00Z")

    assert (step["done"], step["updatedAt"]) == (True, "2027-01-09T12:20:00Z")


async def test_update_step_clamps_future_updated_at(client, case):
    step = await update_step(client, case["steps"][0], updated_at="2027-01-10T12:00:00Z")

    assert step["updatedAt"] == "2027-01-09T12:00:00Z"
