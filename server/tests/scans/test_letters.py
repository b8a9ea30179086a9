import pytest

from tests.scans.api_calls import get_scan, patch_scan, scan_letter, update_scan
from tests.scans.pages import DOCUMENT_REQUEST_LETTER, FINE_LETTER, REMOVAL_ORDER_LETTER, TAX_LETTER
from tests.support.api_calls import create_case, read_error, send_message


async def test_letter_shows_its_sender_and_dates(client):
    scan = await scan_letter(client)

    assert (scan["senderType"], scan["letterDate"], scan["deadline"]) == ("tax_office", "2027-01-04", "2027-02-15")


async def test_deadline_quotes_its_sentence(client):
    scan = await scan_letter(client)

    assert "au plus tard le 15 février 2027" in scan["deadlineSource"]["evidence"]["quote"]


@pytest.mark.parametrize(("language", "expected_label"), [("en", "Reduced fine"), ("fr", "Amende minorée")])
async def test_amount_is_a_number_with_a_label_in_the_current_language(client, language, expected_label):
    scan = await scan_letter(client, FINE_LETTER)

    await client.patch("/me", json={"language": language})

    [amount] = (await get_scan(client, scan))["amounts"]
    assert (amount["eur"], amount["paymentDirection"], amount["label"]) == (45, "due", expected_label)


async def test_fine_warns_that_paying_ends_the_appeal(client):
    assert (await scan_letter(client, FINE_LETTER))["cautions"] == ["payment_ends_appeal"]


async def test_terms_are_found_without_the_model(client, assistant_model):
    assistant_model.set_refusal()

    assert "caf" in (await scan_letter(client, DOCUMENT_REQUEST_LETTER))["termRefs"]


async def test_serious_letter_gets_an_urgent_referral_without_the_model(client, assistant_model):
    assistant_model.set_refusal()

    scan = await scan_letter(client, REMOVAL_ORDER_LETTER)

    assert scan["seriousKind"] == "removal_order"
    assert scan["referral"] == {"reason": "urgent", "helpServiceCodes": ["lawyer", "point_justice", "legal_aid"]}


async def test_ordinary_letter_has_no_referral_or_warning(client):
    scan = await scan_letter(client)

    assert (scan["referral"], scan["scamWarning"]) == (None, None)


async def test_model_receives_the_text_the_facts_and_the_language(client, assistant_model):
    await client.patch("/me", json={"language": "fr"})

    await scan_letter(client)

    model_input = assistant_model.get_last_input()
    assert model_input["reference"]["language"] == "fr"
    assert model_input["userData"]["lines"] == TAX_LETTER
    assert model_input["userData"]["facts"]["deadline"] == "15/02/2027"


@pytest.mark.parametrize("deadline", ["2027-02-10", None])
async def test_corrected_deadline_replaces_the_extracted_one(client, deadline):
    scan = await update_scan(client, await scan_letter(client), deadline=deadline)

    assert (scan["deadline"], scan["isDeadlineCorrected"]) == (deadline, True)
    assert scan["deadlineSource"]["date"] == "2027-02-15"


@pytest.mark.parametrize(("received_on", "expected_deadline"), [("2027-01-08", "2027-01-23"), (None, "2027-01-19")])
async def test_period_counts_from_receipt_or_else_from_the_letter_date(client, received_on, expected_deadline):
    scan = await update_scan(client, await scan_letter(client, DOCUMENT_REQUEST_LETTER), receivedOn="2027-01-06")

    scan = await update_scan(client, scan, receivedOn=received_on)

    assert (scan["receivedOn"], scan["deadline"]) == (received_on, expected_deadline)


@pytest.mark.parametrize("received_on", ["2027-01-10", "9999-12-31", "0001-01-01"])
async def test_impossible_receipt_date_is_refused(client, received_on):
    response = await patch_scan(client, await scan_letter(client, DOCUMENT_REQUEST_LETTER), receivedOn=received_on)

    assert read_error(response) == (422, "invalid_request")


async def test_conversation_receives_only_the_letters_of_its_case(client, assistant_model):
    case = await create_case(client)
    await scan_letter(client, caseId=case["id"])
    await scan_letter(client, FINE_LETTER, caseId=(await create_case(client))["id"])

    await send_message(client, case, "What does this letter mean?")

    assert assistant_model.get_last_input()["userData"]["letters"] == [
        {
            "text": "\n".join(TAX_LETTER),
            "summary": "You owe income tax.",
            "deadline": "2027-02-15",
            "seriousKind": None,
            "actions": [],
        }
    ]
