import pytest

from tests.scans.api_calls import find_box, save_box, scan_known_form, scan_letter, scan_unknown_form
from tests.scans.pages import TAX_LETTER
from tests.support.api_calls import create_case, save_entry, send_message

SPLIT_IBAN_LINES = ["IBAN FR76 3000 6000", "0112 3456 7890 189"]


@pytest.mark.parametrize("create_scan", [scan_letter, scan_unknown_form])
async def test_iban_split_over_two_lines_does_not_reach_the_model(client, assistant_model, create_scan):
    await create_scan(client, SPLIT_IBAN_LINES)

    user_data = str(assistant_model.get_last_input()["userData"])
    assert "3000" not in user_data
    assert "7890" not in user_data


@pytest.mark.parametrize("create_scan", [scan_letter, scan_unknown_form])
async def test_sensitive_value_cut_by_the_line_limit_does_not_reach_the_model(client, assistant_model, create_scan):
    await save_entry(client, "identity.passport_number", "ZK4471 QW902", sensitive=True)

    await create_scan(client, ["Rubrique"] * 499 + ["Passeport ZK4471", "QW902"])

    assert "Passeport [redacted]" in assistant_model.get_sent_text()


async def test_sensitive_date_does_not_reach_the_model_as_a_fact(client, assistant_model):
    await save_entry(client, "identity.arrival_date", "04/01/2027", sensitive=True)

    await scan_letter(client)

    assert assistant_model.get_last_input()["userData"]["facts"]["letterDate"] == "[redacted]"


async def test_value_typed_in_a_sensitive_box_does_not_reach_the_model(client, assistant_model):
    scan = await scan_known_form(client, "long_stay_visa")
    await save_box(client, scan, find_box(scan, "identity.passport_number")["n"], "ZK4471902")

    await send_message(client, await create_case(client), "Is zk 4471902 valid?")

    assert assistant_model.get_last_input()["userData"]["message"] == "Is [redacted] valid?"


@pytest.mark.parametrize(("sensitive", "expected"), [(True, "I live in [redacted]"), (False, "I live in 69003")])
async def test_box_value_follows_the_sensitivity_of_its_dossier_entry(client, assistant_model, sensitive, expected):
    await save_box(client, await scan_unknown_form(client), 1, "69003")
    await save_entry(client, "address.postcode", "75011", sensitive=sensitive)

    await send_message(client, await create_case(client), "I live in 69003")

    assert assistant_model.get_last_input()["userData"]["message"] == expected


async def test_saved_letter_is_redacted_in_the_conversation(client, assistant_model):
    case = await create_case(client)
    await scan_letter(client, [*TAX_LETTER, *SPLIT_IBAN_LINES], caseId=case["id"])

    await send_message(client, case)

    [letter] = assistant_model.get_last_input()["userData"]["letters"]
    assert letter["text"].endswith("IBAN [redacted]")
