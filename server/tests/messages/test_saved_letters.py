"""What the letters of a case contribute to its conversation."""

from tests.scans.api_calls import scan_letter
from tests.scans.pages import REMOVAL_ORDER_LETTER
from tests.support.api_calls import send_message

QUESTION = "What should I do about this letter?"
REMOVAL_ORDER_REFERRAL = {"reason": "urgent", "helpServiceCodes": ["lawyer", "point_justice", "legal_aid"]}


async def test_removal_order_forces_an_urgent_referral(client, case):
    await scan_letter(client, REMOVAL_ORDER_LETTER, caseId=case["id"])

    assert (await send_message(client, case, QUESTION))["referral"] == REMOVAL_ORDER_REFERRAL


async def test_ordinary_letter_forces_no_referral(client, case):
    await scan_letter(client, caseId=case["id"])

    assert (await send_message(client, case, QUESTION))["referral"] is None


async def test_later_letters_do_not_displace_a_serious_one(client, case, assistant_model, clock):
    await scan_letter(client, REMOVAL_ORDER_LETTER, caseId=case["id"])
    clock.advance_time(minutes=1)
    for _ in range(3):
        await scan_letter(client, caseId=case["id"])

    await send_message(client, case, QUESTION)

    letters = assistant_model.get_last_input()["userData"]["letters"]
    assert [letter["seriousKind"] for letter in letters] == ["removal_order", None, None]
