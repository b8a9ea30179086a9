import pytest

from pasapas.assistant.conversation import generate_reply
from pasapas.assistant.model import AssistantUnavailableError
from tests.assistant.contexts import build_context, generate_reply_from_output
from tests.fakes.assistant_model import FakeAssistantModel


async def generate_reply_from_raw_output(raw_output, message="Hello"):
    model = FakeAssistantModel()
    model.set_malformed_output(raw_output)
    return await generate_reply(model, build_context(message))


@pytest.mark.parametrize(
    "raw_output",
    [
        "File on paper.",
        '{"text": "File on paper.", "actions": [{"type": "open_form_lens"}, {"ty',
        '{"text": "File on paper.", "actions": [{"type": "open_form_lens"}], "termRefs": 3}',
        '{"text": "File on\\u0000 paper.\\ud800"}',
    ],
)
async def test_shows_malformed_output_as_text_without_actions(raw_output):
    reply = await generate_reply_from_raw_output(raw_output)

    assert (reply.text, reply.actions) == ("File on paper.", [])


@pytest.mark.parametrize("raw_output", ["", "null", "[1]", '{"answer": "Hi"}', '{"text": " "}', '{"text": "Pay €2'])
async def test_raises_unavailable_when_no_complete_text_is_left(raw_output):
    with pytest.raises(AssistantUnavailableError):
        await generate_reply_from_raw_output(raw_output)


async def test_reads_json_inside_a_code_fence():
    reply = await generate_reply_from_raw_output('```json\n{"text": "Hi", "termRefs": ["rib"]}\n```')

    assert reply.term_refs == ["rib"]


async def test_malformed_output_takes_its_procedure_from_retrieval():
    reply = await generate_reply_from_raw_output("File on paper.", "I just arrived and need to declare income")

    assert reply.procedure_code == "first_tax_return"


@pytest.mark.parametrize(
    "link",
    [
        "https://refund.example/pay?id=1",
        "www.refund.example",
        "impots.gouv.fr.refund.example/login",
        "https://www.impots.gouv.fr@refund.example",
        "https://www.impots.gouv.fr/invented-page",
        "refund\u200b.example",
        "agent@refund.example",
    ],
)
async def test_removes_a_link_from_outside_the_catalog(link):
    reply = await generate_reply_from_output(text=f"Go to {link}.")

    assert reply.text == "Go to […]."


@pytest.mark.parametrize(
    "text",
    ["See https://www.impots.gouv.fr/portail/contacts.", "Use impots.gouv.fr (e.g. for €1.50).", "Sign.Then post"],
)
async def test_keeps_catalog_links_and_prose(text):
    reply = await generate_reply_from_output(text=text)

    assert reply.text == text


async def test_drops_unknown_and_repeated_terms():
    reply = await generate_reply_from_output(termRefs=["rib", "invented", "rib"])

    assert reply.term_refs == ["rib"]


async def test_cites_only_sources_of_the_procedure():
    reply = await generate_reply_from_output(procedureCode="visa_validation", sourceIds=["F2231", "F0"])

    assert [source.id for source in reply.sources] == ["F2231"]
