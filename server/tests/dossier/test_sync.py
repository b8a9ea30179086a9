"""The later edit wins, in whatever order the edits arrive."""

import asyncio
import random
from itertools import permutations
from uuid import uuid4

import pytest

from tests.support.api_calls import delete_entry, get_json, save_entry

KEY = "address.city"
DELETION = None


async def apply_edit(client, minute, value, key=KEY):
    updated_at = f"2027-01-09T11:{minute:02}:00Z"
    if value is DELETION:
        return await delete_entry(client, key, updated_at)
    return await save_entry(client, key, value, updated_at)


async def get_values(client):
    return {entry["key"]: entry["value"] for entry in (await get_json(client, "/dossier"))["items"]}


@pytest.mark.parametrize("edits", list(permutations([(1, "Paris"), (2, DELETION), (3, "Lyon")])), ids=str)
async def test_latest_edit_of_several_devices_wins_in_any_order(client, sign_in, edits):
    for minute, value in edits:
        await apply_edit(await sign_in(), minute, value)

    assert await get_values(client) == {KEY: "Lyon"}


@pytest.mark.parametrize("seed", range(5))
async def test_concurrent_and_repeated_edits_converge(client, seed):
    generator = random.Random(seed)
    keys = ["address.city", "bank.name", "tax.office"]
    edits = [(minute, generator.choice([DELETION, f"v{minute}"]), generator.choice(keys)) for minute in range(12)]
    latest_values = {key: value for _, value, key in edits}

    await asyncio.gather(*(apply_edit(client, *edit) for edit in generator.sample(edits * 2, 24)))

    assert await get_values(client) == {key: value for key, value in latest_values.items() if value is not DELETION}


async def test_stale_edit_is_answered_with_the_stored_entry(client):
    stored_entry = await apply_edit(client, 2, "Lyon")

    assert await apply_edit(client, 1, "Paris") == stored_entry


async def test_edit_that_arrives_after_a_later_delete_stays_deleted(client):
    await apply_edit(client, 2, DELETION)

    entry = await apply_edit(client, 1, "Paris")

    assert (entry["deleted"], entry["value"]) == (True, "")


async def test_replay_after_a_lost_response_changes_nothing(client, clock):
    stored_entry = await apply_edit(client, 1, "Paris")
    clock.advance_time(minutes=5)

    assert await apply_edit(client, 1, "Paris") == stored_entry


async def test_phone_clock_a_day_ahead_does_not_block_later_edits(client, clock):
    await save_entry(client, KEY, "Paris", updated_at="2027-01-10T12:00:00Z")
    clock.advance_time(minutes=1)

    entry = await save_entry(client, KEY, "Lyon", updated_at="2027-01-09T13:01:00+01:00")

    assert (entry["value"], entry["updatedAt"]) == ("Lyon", "2027-01-09T12:01:00Z")


async def test_stale_edit_that_names_a_swept_photo_is_not_an_error(client):
    stored_entry = await save_entry(client, "document.passport", "")

    entry = await save_entry(client, "document.passport", "", "2027-01-01T00:00:00Z", attachmentId=str(uuid4()))

    assert entry == stored_entry
