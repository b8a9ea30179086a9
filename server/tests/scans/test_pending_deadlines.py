"""Today is 2027-01-09, and the default letter's deadline is 2027-02-15."""

import pytest

from tests.scans.api_calls import scan_letter, scan_unknown_form, update_scan
from tests.scans.pages import OVERPAYMENT_LETTER, SCAM_LETTER
from tests.support.api_calls import create_case, put_submission, read_body


async def get_pending_page(client, **params):
    return read_body(await client.get("/scans", params={"hasPendingDeadline": True, **params}))


async def list_pending_deadlines(client, **params):
    return [scan["deadline"] for scan in (await get_pending_page(client, **params))["items"]]


async def test_saved_and_unsaved_letters_are_listed(client):
    case = await create_case(client)
    await client.patch(f"/cases/{case['id']}", json={"deadline": "2027-02-01"})
    await scan_letter(client, caseId=case["id"])
    await scan_letter(client, OVERPAYMENT_LETTER)

    assert sorted(await list_pending_deadlines(client)) == ["2027-02-15", "2027-03-04"]


@pytest.mark.parametrize(("deadline", "expected"), [("2027-01-09", ["2027-01-09"]), ("2027-01-08", []), (None, [])])
async def test_deadline_must_be_today_or_later(client, deadline, expected):
    await update_scan(client, await scan_letter(client), deadline=deadline)

    assert await list_pending_deadlines(client) == expected


async def test_forms_and_suspected_scams_are_omitted(client):
    await scan_unknown_form(client)
    await scan_letter(client, SCAM_LETTER)

    assert await list_pending_deadlines(client) == []


async def test_letter_of_another_user_is_omitted(client, other_user_client):
    await scan_letter(other_user_client)

    assert await list_pending_deadlines(client) == []


async def test_letter_of_a_closed_case_is_omitted(client):
    case = await create_case(client)
    await scan_letter(client, caseId=case["id"])

    read_body(await client.post(f"/cases/{case['id']}/closure"))

    assert await list_pending_deadlines(client) == []


async def test_submission_omits_only_the_letter_whose_deadline_it_met(client):
    case = await create_case(client)
    await scan_letter(client, caseId=case["id"])
    await scan_letter(client, OVERPAYMENT_LETTER, caseId=case["id"])

    await put_submission(client, case)

    assert await list_pending_deadlines(client) == ["2027-03-04"]


async def test_case_id_restricts_the_list(client):
    case = await create_case(client)
    await scan_letter(client, caseId=case["id"])
    await scan_letter(client, OVERPAYMENT_LETTER)

    assert await list_pending_deadlines(client, caseId=case["id"]) == ["2027-02-15"]


async def test_cursor_continues_the_list(client, clock):
    await scan_letter(client)
    clock.advance_time(minutes=1)
    await scan_letter(client, OVERPAYMENT_LETTER)

    first_page = await get_pending_page(client, limit=1)

    assert await list_pending_deadlines(client, cursor=first_page["nextCursor"]) == ["2027-02-15"]
