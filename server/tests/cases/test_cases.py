import pytest

from tests.support.api_calls import (
    create_attachment,
    create_case,
    create_started_case,
    get_case,
    get_json,
    list_all_pages,
    put_submission,
    read_body,
    read_error,
    send_message,
    update_step,
)
from tests.support.user_data import list_non_empty_tables


async def test_new_case_is_an_empty_draft(client):
    case = await get_case(client, await create_case(client))

    assert (case["status"], case["steps"], case["nextStepTitle"]) == ("draft", [], None)


async def test_repeated_create_returns_the_stored_case(client):
    case = await create_case(client, title="First")

    repeated_case = await create_case(client, id=case["id"], title="Second")

    assert (await get_json(client, "/cases"))["items"] == [repeated_case] == [case]


async def test_list_is_sorted_by_last_update(client, clock):
    older_case = await create_started_case(client)
    clock.advance_time(minutes=1)
    newer_case = await create_case(client)
    clock.advance_time(minutes=1)
    await update_step(client, older_case["steps"][0])

    cases = (await get_json(client, "/cases"))["items"]

    assert [case["id"] for case in cases] == [older_case["id"], newer_case["id"]]


async def test_pages_hold_each_case_once_when_timestamps_are_equal(client):
    case_ids = {(await create_case(client))["id"] for _ in range(5)}

    pages = await list_all_pages(client, "/cases", limit=2)

    assert [len(page) for page in pages] == [2, 2, 1]
    assert {case["id"] for page in pages for case in page} == case_ids


@pytest.mark.parametrize("limit", [0, 101])
async def test_limit_out_of_range_is_refused(client, limit):
    assert read_error(await client.get("/cases", params={"limit": limit})) == (422, "invalid_request")


async def test_open_only_leaves_out_closed_cases(client):
    await put_submission(client, await create_case(client))
    await client.post(f"/cases/{(await create_case(client))['id']}/closure")

    cases = (await get_json(client, "/cases", openOnly=True))["items"]

    assert [case["status"] for case in cases] == ["submitted"]


@pytest.mark.parametrize(("body", "expected_deadline"), [({"title": "Tax"}, "2027-05-20"), ({"deadline": None}, None)])
async def test_update_changes_only_the_given_fields(client, body, expected_deadline):
    url = f"/cases/{(await create_case(client))['id']}"
    await client.patch(url, json={"deadline": "2027-05-20", "followUpOn": "2027-07-01"})

    case = read_body(await client.patch(url, json=body))

    assert (case["deadline"], case["followUpOn"]) == (expected_deadline, "2027-07-01")


async def test_repeated_submission_replaces_the_record(client):
    case = await create_started_case(client)
    proof = await create_attachment(client)
    await put_submission(client, case, reference="Typo")

    case = read_body(await put_submission(client, case, reference=" AB-12 ", proofAttachmentId=proof["id"]))

    assert (case["status"], case["submittedOn"]) == ("submitted", "2027-01-09")
    assert (case["submissionReference"], case["proofAttachmentId"]) == ("AB-12", proof["id"])


@pytest.mark.parametrize(("later_deadline", "expected"), [("2027-01-20", True), ("2027-03-01", False)])
async def test_submission_meets_only_the_deadline_that_the_case_had(client, later_deadline, expected):
    case = await create_case(client)
    await client.patch(f"/cases/{case['id']}", json={"deadline": "2027-01-20"})
    await put_submission(client, case)

    case = read_body(await client.patch(f"/cases/{case['id']}", json={"deadline": later_deadline}))

    assert case["isDeadlineMet"] is expected


@pytest.mark.parametrize(
    ("changes", "expected"), [({"reference": "AB-12"}, False), ({"submittedOn": "2027-02-01"}, True)]
)
async def test_later_deadline_is_met_only_by_a_submission_on_a_new_date(client, changes, expected):
    case = read_body(await put_submission(client, await create_case(client)))
    await client.patch(f"/cases/{case['id']}", json={"deadline": "2027-03-01"})

    assert read_body(await put_submission(client, case, **changes))["isDeadlineMet"] is expected


async def test_closed_case_cannot_be_submitted(client):
    case = await create_case(client)
    await client.post(f"/cases/{case['id']}/closure")

    assert read_error(await put_submission(client, case)) == (409, "case_closed")


async def test_reopening_a_closed_case_restores_the_status_of_its_steps(client):
    case = await create_started_case(client)
    await client.post(f"/cases/{case['id']}/closure")

    assert read_body(await client.post(f"/cases/{case['id']}/reopening"))["status"] == "in_progress"


async def test_reopening_a_closed_case_keeps_its_submission(client):
    case = read_body(await put_submission(client, await create_started_case(client)))
    await client.post(f"/cases/{case['id']}/closure")

    assert read_body(await client.post(f"/cases/{case['id']}/reopening")) == case


async def test_reopening_a_submitted_case_undoes_the_submission(client):
    case = await create_started_case(client)
    await put_submission(client, case, followUpOn="2027-03-01")

    case = read_body(await client.post(f"/cases/{case['id']}/reopening"))

    assert (case["status"], case["submittedOn"], case["followUpOn"]) == ("in_progress", None, None)


async def test_delete_removes_the_steps_answers_and_messages(client, database_engine):
    case = await create_started_case(client)
    await send_message(client, case)

    await client.delete(f"/cases/{case['id']}")

    assert set(list_non_empty_tables(database_engine)) == {"users", "auth_sessions", "model_usages"}
