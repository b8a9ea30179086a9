"""Today is 2027-01-09, and the default letter's deadline is 2027-02-15."""

import asyncio

import pytest

from tests.scans.api_calls import patch_scan, scan_letter, update_scan
from tests.scans.pages import DOCUMENT_REQUEST_LETTER, OVERPAYMENT_LETTER
from tests.support.api_calls import create_case, get_case, put_submission


@pytest.fixture
async def case(client):
    return await create_case(client)


async def set_case_deadline(client, case, deadline):
    await client.patch(f"/cases/{case['id']}", json={"deadline": deadline})


async def get_case_deadline(client, case):
    return (await get_case(client, case))["deadline"]


async def test_letter_scanned_into_a_case_sets_its_deadline(client, case):
    await scan_letter(client, caseId=case["id"])

    assert await get_case_deadline(client, case) == "2027-02-15"


@pytest.mark.parametrize(
    ("case_deadline", "letter_deadline", "expected"),
    [
        pytest.param(None, "2027-01-11", "2027-01-11", id="case has none"),
        pytest.param("2027-03-01", "2027-02-15", "2027-02-15", id="case is later"),
        pytest.param("2027-01-20", "2027-02-15", "2027-01-20", id="case is earlier"),
        pytest.param("2027-01-09", "2027-02-15", "2027-01-09", id="case is today"),
        pytest.param("2027-01-08", "2027-02-15", "2027-02-15", id="case is past"),
        pytest.param("2027-03-01", "2027-01-09", "2027-01-09", id="letter is today"),
        pytest.param("2027-03-01", "2027-01-08", "2027-03-01", id="letter is past"),
        pytest.param(None, "2027-01-08", "2027-01-08", id="letter is past and case has none"),
        pytest.param("2027-03-01", None, "2027-03-01", id="letter has none"),
    ],
)
async def test_saving_keeps_the_earliest_pending_deadline(client, case, case_deadline, letter_deadline, expected):
    await set_case_deadline(client, case, case_deadline)
    scan = await update_scan(client, await scan_letter(client), deadline=letter_deadline)

    await update_scan(client, scan, caseId=case["id"])

    assert await get_case_deadline(client, case) == expected


@pytest.mark.parametrize("deadline", ["2027-02-01", "2027-03-01", "2027-01-05", None])
async def test_correction_follows_through_to_the_case(client, case, deadline):
    scan = await scan_letter(client, caseId=case["id"])

    await update_scan(client, scan, deadline=deadline)

    assert await get_case_deadline(client, case) == deadline


async def test_receipt_date_follows_through_to_the_case(client, case):
    scan = await scan_letter(client, DOCUMENT_REQUEST_LETTER, caseId=case["id"])

    await update_scan(client, scan, receivedOn="2027-01-08")

    assert await get_case_deadline(client, case) == "2027-01-23"


@pytest.mark.parametrize("deadline", ["2027-03-01", None])
async def test_correction_keeps_an_earlier_deadline_that_the_user_set(client, case, deadline):
    scan = await scan_letter(client, caseId=case["id"])
    await set_case_deadline(client, case, "2027-01-20")

    await update_scan(client, scan, deadline=deadline)

    assert await get_case_deadline(client, case) == "2027-01-20"


async def test_postponed_deadline_falls_back_to_an_earlier_letter(client, case):
    await scan_letter(client, caseId=case["id"])
    earlier_scan = await scan_letter(client, DOCUMENT_REQUEST_LETTER, caseId=case["id"])

    await update_scan(client, earlier_scan, deadline="2027-03-01")

    assert await get_case_deadline(client, case) == "2027-02-15"


async def test_letter_replaces_an_earlier_deadline_that_a_submission_met(client, case):
    await set_case_deadline(client, case, "2027-01-20")
    await put_submission(client, case)

    await scan_letter(client, caseId=case["id"])

    case = await get_case(client, case)
    assert (case["deadline"], case["isDeadlineMet"]) == ("2027-02-15", False)


async def test_cleared_deadline_falls_back_to_a_pending_letter_and_skips_a_met_one(client, case):
    await scan_letter(client, DOCUMENT_REQUEST_LETTER, caseId=case["id"])
    await put_submission(client, case)
    await scan_letter(client, OVERPAYMENT_LETTER, caseId=case["id"])
    scan = await scan_letter(client, caseId=case["id"])

    await update_scan(client, scan, deadline=None)

    assert await get_case_deadline(client, case) == "2027-03-04"


async def test_repeated_save_does_not_restore_a_deadline_that_the_user_cleared(client, case):
    scan = await scan_letter(client, caseId=case["id"])
    await set_case_deadline(client, case, None)

    await update_scan(client, scan, caseId=case["id"], attachmentIds=[])

    assert await get_case_deadline(client, case) is None


async def test_deadline_moves_with_its_letter(client, case):
    scan = await scan_letter(client, caseId=case["id"])
    other_case = await create_case(client)

    await update_scan(client, scan, caseId=other_case["id"])

    assert await get_case_deadline(client, case) is None
    assert await get_case_deadline(client, other_case) == "2027-02-15"


async def test_deleting_a_letter_keeps_the_case_deadline(client, case):
    scan = await scan_letter(client, caseId=case["id"])

    await client.delete(f"/scans/{scan['id']}")

    assert await get_case_deadline(client, case) == "2027-02-15"


async def test_correction_and_case_deletion_do_not_deadlock(client, case):
    scan = await scan_letter(client, caseId=case["id"])

    correction, deletion = await asyncio.gather(
        patch_scan(client, scan, deadline="2027-03-01"), client.delete(f"/cases/{case['id']}")
    )

    assert correction.status_code in (200, 404)
    assert deletion.status_code == 204


@pytest.mark.parametrize(
    ("own_deadline", "corrected_deadline"),
    [("2027-03-30", "2027-04-15"), ("2027-03-30", None), ("2027-02-15", "2027-04-15"), ("2027-01-05", None)],
)
async def test_correction_restores_the_own_deadline_of_the_case(client, case, own_deadline, corrected_deadline):
    await set_case_deadline(client, case, own_deadline)
    scan = await scan_letter(client, caseId=case["id"])

    await update_scan(client, scan, deadline=corrected_deadline)

    assert await get_case_deadline(client, case) == own_deadline


async def test_correction_restores_a_met_deadline_as_met(client, case):
    await set_case_deadline(client, case, "2027-01-20")
    await put_submission(client, case)
    scan = await scan_letter(client, caseId=case["id"])

    await update_scan(client, scan, deadline=None)

    case = await get_case(client, case)
    assert (case["deadline"], case["isDeadlineMet"]) == ("2027-01-20", True)


@pytest.mark.parametrize("case_deadline", ["2027-01-20", None])
async def test_past_letter_does_not_make_a_submitted_case_overdue(client, case, case_deadline):
    await set_case_deadline(client, case, case_deadline)
    await put_submission(client, case)
    scan = await update_scan(client, await scan_letter(client), deadline="2027-01-08")

    await update_scan(client, scan, caseId=case["id"])

    case = await get_case(client, case)
    assert (case["deadline"], case["isDeadlineMet"]) == (case_deadline, True)


async def test_receipt_date_replaces_an_earlier_correction(client, case):
    scan = await scan_letter(client, DOCUMENT_REQUEST_LETTER, caseId=case["id"])
    await update_scan(client, scan, deadline="2027-03-01")

    await update_scan(client, scan, receivedOn="2027-01-08")

    assert await get_case_deadline(client, case) == "2027-01-23"


async def test_receipt_date_keeps_the_correction_of_a_printed_deadline(client, case):
    scan = await scan_letter(client, caseId=case["id"])
    await update_scan(client, scan, deadline="2027-02-05")

    await update_scan(client, scan, receivedOn="2027-01-08")

    assert await get_case_deadline(client, case) == "2027-02-05"
