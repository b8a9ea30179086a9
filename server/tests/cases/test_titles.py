import pytest

from pasapas.cases.titles import extract_opening_words
from tests.support.api_calls import (
    create_case,
    create_started_case,
    get_case,
    post_message,
    post_procedure,
    send_message,
)

TAX_RETURN_OUTPUT = {
    "text": "You need a first tax return.",
    "actions": [{"type": "start_procedure", "procedureCode": "first_tax_return"}],
    "termRefs": [],
}


async def test_first_message_gives_the_title_of_its_procedure(client, assistant_model):
    assistant_model.set_json_output(TAX_RETURN_OUTPUT)
    case = await create_case(client)

    await send_message(client, case, "I just arrived and need to declare income")

    assert (await get_case(client, case))["title"] == "First tax return"


async def test_first_message_without_a_reply_gives_its_opening_words(client, assistant_model):
    assistant_model.set_refusal()
    case = await create_case(client)

    await post_message(client, case, "My cat needs a passport")
    await post_message(client, case, "Hello?")

    assert (await get_case(client, case))["title"] == "My cat needs a passport"


async def test_title_that_the_user_set_stays(client, assistant_model):
    assistant_model.set_json_output(TAX_RETURN_OUTPUT)
    case = await create_case(client, title="Our taxes")

    await send_message(client, case, "I just arrived and need to declare income")
    await post_procedure(client, case, procedureCode="first_tax_return")

    assert (await get_case(client, case))["title"] == "Our taxes"


async def test_automatic_title_follows_the_language(client):
    case = await create_started_case(client)

    await client.patch("/me", json={"language": "fr"})

    assert (await get_case(client, case))["title"] == "Première déclaration de revenus"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("My cat\n needs a passport", "My cat needs a passport"),
        (
            "My neighbour plays the trumpet every night and I cannot sleep",
            "My neighbour plays the trumpet every night and I…",
        ),
        ("税" * 60, "税" * 49 + "…"),
    ],
)
def test_extract_opening_words(text, expected):
    assert extract_opening_words(text) == expected


async def test_opening_words_mask_a_sensitive_value(client, assistant_model):
    assistant_model.set_refusal()
    case = await create_case(client)

    await post_message(client, case, "My IBAN is FR76 3000 6000 0112 3456 7890 189, is it right?")

    assert (await get_case(client, case))["title"] == "My IBAN is ••••, is it right?"
