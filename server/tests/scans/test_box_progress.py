import asyncio

import pytest

from tests.scans.api_calls import get_scan, put_box, retry_analysis, save_box, scan_known_form, scan_unknown_form
from tests.support.api_calls import read_error

EARLIER_TIME = "2027-01-09T11:00:00Z"


@pytest.fixture
async def scan(client):
    return await scan_known_form(client)


def list_progress(scan):
    return [(box["value"], box["done"]) for box in scan["boxes"][:2]]


async def test_scan_reopens_with_its_progress(client, scan):
    await save_box(client, scan, 2, "Okafor")

    assert list_progress(await get_scan(client, scan)) == [(None, False), ("Okafor", True)]


async def test_stale_edit_is_ignored(client, scan):
    await save_box(client, scan, 1, "New")

    assert (await save_box(client, scan, 1, "Old", EARLIER_TIME))["boxes"][0]["value"] == "New"


async def test_earlier_edit_of_another_box_is_applied(client, scan):
    await save_box(client, scan, 1, "New")

    assert list_progress(await save_box(client, scan, 2, "Old", EARLIER_TIME)) == [("New", True), ("Old", True)]


async def test_future_timestamp_does_not_block_later_edits(client, scan, clock):
    await save_box(client, scan, 1, "Future", "2030-01-01T00:00:00Z")
    clock.advance_time(minutes=1)

    assert (await save_box(client, scan, 1, "Later", "2027-01-09T12:01:00Z"))["boxes"][0]["value"] == "Later"


async def test_latest_of_concurrent_edits_wins(client, scan):
    await asyncio.gather(*(save_box(client, scan, 1, str(hour), f"2027-01-09T0{hour}:00:00Z") for hour in (3, 9, 5, 1)))

    assert (await get_scan(client, scan))["boxes"][0]["value"] == "9"


@pytest.mark.parametrize("box_number", [0, -1, 1000])
async def test_unknown_box_is_not_found(client, scan, box_number):
    assert read_error(await put_box(client, scan, box_number)) == (404, "not_found")


async def test_progress_follows_a_box_that_a_retry_renumbers(client, assistant_model):
    assistant_model.set_refusal()
    scan = await save_box(client, await scan_unknown_form(client), 1, "75011")
    assistant_model.set_json_output({"fields": [{"lineNumber": 2, "explanation": "The activity."}]})

    assert list_progress(await retry_analysis(client, scan)) == [(None, False), ("75011", True)]


@pytest.mark.parametrize(("value", "expected"), [("", ""), ("  ", ""), (None, None)])
async def test_emptied_box_differs_from_an_unanswered_one(client, scan, value, expected):
    await save_box(client, scan, 1, value)

    assert (await get_scan(client, scan))["boxes"][0]["value"] == expected
