import pytest

from tests.assistant.contexts import build_context, build_started_case, generate_reply_from_output


@pytest.mark.parametrize(
    ("message", "expected_reason", "expected_service"),
    [
        ("I received an OQTF", "urgent", "lawyer"),
        ("My landlord won't return my deposit", "legal_dispute", "adil"),
        ("La préfecture a refusé mon titre de séjour", "legal_dispute", "defender_of_rights"),
        ("I want to contest a tax audit", "legal_dispute", "tax_office"),
    ],
)
async def test_refers_a_dispute_that_the_model_did_not_flag(message, expected_reason, expected_service):
    reply = await generate_reply_from_output(build_context(message))

    assert reply.referral.reason == expected_reason
    assert expected_service in reply.referral.help_service_codes


async def test_refers_a_dispute_that_only_the_model_flagged():
    reply = await generate_reply_from_output(referral="legal_dispute")

    assert reply.referral.help_service_codes == ["point_justice", "legal_aid"]


@pytest.mark.parametrize("output", [{"referral": "uncertain"}, {"text": "I’m not sure that this counts."}])
async def test_refers_an_uncertain_answer_to_the_office_of_the_procedure(output):
    context = build_context("Is my bonus included?", case=build_started_case())

    reply = await generate_reply_from_output(context, procedureCode="first_tax_return", **output)

    assert reply.referral.model_dump() == {"reason": "uncertain", "helpServiceCodes": ["tax_office", "france_services"]}


async def test_refers_an_answer_that_the_catalog_does_not_back():
    reply = await generate_reply_from_output(build_context("How do I apply for citizenship?"))

    assert reply.referral.reason == "uncertain"


@pytest.mark.parametrize("message", ["Hello", "Thanks!", "I just arrived and need to declare income"])
async def test_does_not_refer_an_ordinary_message(message):
    reply = await generate_reply_from_output(build_context(message))

    assert reply.referral is None
