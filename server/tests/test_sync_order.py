"""For every kind of synchronised record, the latest edit wins whatever the order, repetition and concurrency."""

import asyncio
from datetime import timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.api_calls import read_body
from tests.support.operations import build_json_body, build_method_and_url

FLAG_NAMES = {
    "update_step": "done",
    "save_field_answer": "confirmed",
    "save_dossier_entry": "sensitive",
    "save_scan_box": "done",
}
EDITS = st.lists(st.booleans(), min_size=2, max_size=3).map(lambda flags: list(enumerate(flags, 1)))
DELIVERIES = EDITS.flatmap(lambda edits: st.permutations(edits * 2))


@pytest.mark.parametrize(("operation", "flag_name"), FLAG_NAMES.items())
@settings(max_examples=10)
@given(deliveries=DELIVERIES)
async def test_latest_edit_wins(client, path_parameters, clock, operation, flag_name, deliveries):
    # The examples share one record, so each starts later than the last one's edits.
    start_time = clock.get_current_time()
    clock.advance_time(hours=1)

    async def send_edit(minute, flag):
        fields = {flag_name: flag, "updatedAt": (start_time + timedelta(minutes=minute)).isoformat()}
        method, url = build_method_and_url(operation, path_parameters)
        record = read_body(await client.request(method, url, json=build_json_body(operation) | fields))
        return record["boxes"][0] if operation == "save_scan_box" else record

    await asyncio.gather(*(send_edit(*edit) for edit in deliveries))

    _, expected_flag = max(deliveries)
    stored_record = await send_edit(minute=0, flag=not expected_flag)
    assert stored_record[flag_name] == expected_flag
