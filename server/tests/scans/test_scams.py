import pytest

from tests.scans.api_calls import scan_letter, update_scan
from tests.scans.pages import SCAM_LETTER
from tests.support.api_calls import create_case, get_case, get_json, send_message

HIDDEN_FIELDS = {
    "senderType": "other",
    "deadline": None,
    "deadlineSource": None,
    "keyDates": [],
    "amounts": [],
    "actions": [],
}
WARNING_OPENING = "This letter shows signs of a scam."


@pytest.fixture
async def case(client):
    return await create_case(client)


@pytest.fixture
async def scan(client, assistant_model, case):
    action = {"type": "start_procedure", "procedureCode": "carte_vitale"}
    assistant_model.set_json_output({"text": "Reply", "summary": "Pay €29.90.", "actions": [action]})
    return await scan_letter(client, SCAM_LETTER, caseId=case["id"])


async def test_warning_gives_its_reasons(scan):
    assert "card_details_request" in [finding["reason"] for finding in scan["scamWarning"]["reasons"]]


async def test_demand_is_hidden(scan):
    assert {name: scan[name] for name in HIDDEN_FIELDS} == HIDDEN_FIELDS


async def test_summary_is_a_warning_that_the_model_did_not_write(scan, assistant_model):
    assert scan["summary"].startswith(WARNING_OPENING)
    assert (assistant_model.requests, scan["isAssistantUnavailable"]) == ([], False)


async def test_case_and_its_list_show_no_deadline(client, scan, case):
    [summary] = (await get_json(client, "/scans", caseId=case["id"]))["items"]

    assert (summary["deadline"], (await get_case(client, case))["deadline"]) == (None, None)


async def test_conversation_receives_the_warning_and_no_deadline(client, scan, case, assistant_model):
    await send_message(client, case, "Should I pay?")

    [letter] = assistant_model.get_last_input()["userData"]["letters"]
    assert (letter["summary"], letter["deadline"]) == (scan["summary"], None)


async def test_genuine_letter_shows_its_demand(client, scan):
    scan = await update_scan(client, scan, isMarkedGenuine=True)

    assert (scan["deadline"], scan["amounts"][0]["eur"], scan["summary"]) == ("2027-01-20", 29.9, "Pay €29.90.")


async def test_genuine_letter_gives_its_deadline_to_its_case(client, scan, case):
    await update_scan(client, scan, isMarkedGenuine=True)

    assert (await get_case(client, case))["deadline"] == "2027-01-20"


async def test_removing_the_genuine_mark_hides_the_demand_again(client, scan, case):
    await update_scan(client, scan, isMarkedGenuine=True)

    assert await update_scan(client, scan, isMarkedGenuine=False) == scan
    assert (await get_case(client, case))["deadline"] is None
