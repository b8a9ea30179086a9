from datetime import date
from uuid import uuid4

import pytest

from dev.catalog_model import CatalogModel
from pasapas.assistant.actions import WriteLetterAction, WriteLetterPayload
from pasapas.assistant.context import SavedLetter
from pasapas.assistant.conversation import generate_reply
from pasapas.catalog.loader import load_catalog
from pasapas.language import Language
from tests.assistant.contexts import IBAN, build_context, build_started_case

CATALOG = load_catalog(Language.EN)


async def send_message(message, **overrides):
    return await generate_reply(CatalogModel(), build_context(message, **overrides))


async def test_introduces_the_first_tax_return():
    reply = await send_message("I just arrived and need to declare income")

    assert len(reply.text.split("\n\n")) == 2
    assert len(reply.term_refs) == 3
    assert [(action.type, action.label) for action in reply.actions] == [
        ("start_procedure", "First tax return"),
        ("open_form_lens", "Form 2042"),
    ]


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("code", CATALOG.procedures)
async def test_offers_a_procedure_that_is_asked_for_by_title(code, language):
    procedure = load_catalog(language).procedures[code]

    reply = await send_message(procedure.title, language=language)

    assert procedure.summary in reply.text
    assert reply.actions[0].payload.procedure_code == code


@pytest.mark.parametrize(
    ("message", "attribute"),
    [
        ("How much does it cost?", "cost"),
        ("c'est quand la date limite", "deadline_rule"),
        ("What happens after I send it?", "after_submission"),
        ("I still have no answer", "without_response"),
    ],
)
@pytest.mark.parametrize("code", CATALOG.procedures)
async def test_answers_a_follow_up_from_the_procedure_of_the_case(code, message, attribute):
    reply = await send_message(message, case=build_started_case(code))

    assert reply.text.startswith(getattr(CATALOG.procedures[code], attribute))


@pytest.mark.parametrize("code", CATALOG.procedures)
async def test_explains_every_field_that_the_user_does_not_know(code):
    case = build_started_case(code)
    fields = [CATALOG.fields[field_id] for step in CATALOG.procedures[code].steps for field_id in step.field_ids]

    for field in fields:
        box = f" (box {field.box_code})" if field.box_code else ""
        reply = await send_message(f"I don't know what to write for “{field.official_label}”{box}", case=case)

        assert field.meaning in reply.text, field.id
        assert reply.referral is None, field.id


@pytest.mark.parametrize(
    ("message", "expected_word"), [("Can I do it online?", "online"), ("Do I include my children?", "children")]
)
async def test_answers_a_free_question_from_the_procedure_of_the_case(message, expected_word):
    reply = await send_message(message, case=build_started_case())

    assert reply.procedure_code == "first_tax_return"
    assert expected_word in reply.text


async def test_lists_the_documents():
    reply = await send_message("Which documents do I need?", case=build_started_case())

    assert "• Identity document" in reply.text


async def test_gives_the_first_step_that_is_not_done():
    reply = await send_message("What's next?", case=build_started_case(done_count=1))

    assert reply.text.startswith("Your next step: Choose paper or online.")


async def test_defines_a_term():
    reply = await send_message("What does foyer fiscal mean?", case=build_started_case())

    assert CATALOG.terms["foyer_fiscal"].explanation in reply.text


async def test_asks_one_question_about_a_vague_message():
    reply = await send_message("I need help with my papers")

    assert (reply.text.count("?"), reply.actions, reply.referral) == (1, [], None)


async def test_says_that_an_open_procedure_can_be_resumed():
    reply = await send_message("I need to declare income", open_case_ids={"first_tax_return": uuid4()})

    assert "already started" in reply.text


@pytest.mark.parametrize("message", ["I've done it", "Done!", "c'est fait"])
async def test_offers_to_mark_the_next_step_done(message):
    case = build_started_case(done_count=1)

    reply = await send_message(message, case=case)

    assert [action.payload.step_id for action in reply.actions] == [case.steps[1].id]


async def test_does_not_offer_to_mark_a_step_that_the_user_has_not_done():
    reply = await send_message("I haven't done it", case=build_started_case())

    assert reply.actions == []


@pytest.mark.parametrize(
    ("message", "expected_payload"),
    [
        ("my postcode is 75011", {"dossierKey": "address.postcode", "value": "75011"}),
        (f"My IBAN is {IBAN}.", {"dossierKey": "bank.iban", "value": None}),
        ("my deadline is 20/05/2027", {"deadline": date(2027, 5, 20)}),
        ("Can you write a follow up letter?", {"letterTemplateCode": "follow_up"}),
        ("Write a letter to ask for time to pay", {"letterTemplateCode": "payment_plan_request"}),
    ],
)
async def test_offers_the_action_that_a_message_calls_for(message, expected_payload):
    reply = await send_message(message, case=build_started_case())

    assert [action.payload.model_dump() for action in reply.actions] == [expected_payload]


async def test_explains_the_letter_saved_on_the_case():
    letter = SavedLetter(text="Avis", summary="The CAF asks for your lease.", deadline=date(2027, 2, 1))

    reply = await send_message("What does this letter mean?", letters=[letter])

    assert reply.text == "The CAF asks for your lease.\n\nThe deadline in your letter is 01/02/2027."


async def test_does_not_repeat_the_deadline_of_a_letter_summary():
    letter = SavedLetter(text="Avis", summary="Pay by 11/01/2027.", deadline=date(2027, 1, 11))

    assert (await send_message("What should I do about this letter?", letters=[letter])).text == "Pay by 11/01/2027."


async def test_offers_the_action_cards_of_the_saved_letter():
    payload = WriteLetterPayload(letter_template_code="cover_letter")
    letter = SavedLetter(
        text="Avis", summary="Send your lease.", actions=[WriteLetterAction(label="", payload=payload)]
    )

    reply = await send_message("What should I do about this letter?", letters=[letter])

    assert [action.payload for action in reply.actions] == [payload]
