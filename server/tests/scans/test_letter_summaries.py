import pytest

from tests.scans.api_calls import scan_letter, update_scan
from tests.scans.pages import DOCUMENT_REQUEST_LETTER, REMOVAL_ORDER_LETTER, TAX_LETTER

OPENING = "This letter is important."


@pytest.fixture
def scan_with_sentence(client, assistant_model):
    async def scan_with_sentence(sentence, lines=TAX_LETTER):
        assistant_model.set_json_output({"summary": f"{OPENING} {sentence}"})
        return await scan_letter(client, lines)

    return scan_with_sentence


@pytest.mark.parametrize(
    "sentence",
    [
        "Pay €1,412.50 by 15/02/2027.",
        "Pay EUR 1412.5 by February 15th.",
        "Payez 1\u202f412,50\u00a0€ avant le 15 févr. 2027.",
        "Payez 1.412,50 euros avant le 15/02/27.",
        "It was written on 4 January 2027 about form 2042.",
        "You can pay once a month.",
        "Le guichet ouvre à 10 heures.",
    ],
)
async def test_supported_sentence_is_kept(scan_with_sentence, sentence):
    assert (await scan_with_sentence(sentence))["summary"] == f"{OPENING} {sentence}"


@pytest.mark.parametrize(
    "sentence",
    [
        "Pay by 16/02/2027.",
        "Pay by 15/02/2028.",
        "Pay by 16/02/27.",
        "Pay by 2027-03-01.",
        "Pay by March 1st.",
        "Payez avant le 1er mars 2027.",
        "Pay €412.50.",
        "Pay € 15.",
        "Payez 1 412,05 €.",
        "A 141-euro penalty applies.",
    ],
)
async def test_unsupported_sentence_is_dropped(scan_with_sentence, sentence):
    assert (await scan_with_sentence(sentence))["summary"] == OPENING


async def test_printed_date_is_supported_without_being_a_fact(scan_with_sentence):
    scan = await scan_with_sentence("You wrote on 02/12/2026.", [*TAX_LETTER, "Votre courrier du 2", "décembre 2026"])

    assert scan["summary"] == f"{OPENING} You wrote on 02/12/2026."


async def test_calculated_deadline_is_supported_without_being_printed(scan_with_sentence):
    scan = await scan_with_sentence("Reply by 19/01/2027.", DOCUMENT_REQUEST_LETTER)

    assert scan["summary"] == f"{OPENING} Reply by 19/01/2027."


@pytest.mark.parametrize(
    ("printed_period", "sentence"),
    [
        ("dans un délai de 30 jours", "Reply within 30 days."),
        ("dans un délai de trente (30) jours", "A 30-day limit applies."),
        ("dans un délai de quarante-cinq jours", "You have forty-five days."),
        ("dans un délai de deux mois", "Répondez sous 2 mois."),
        ("dans un délai d'un mois", "Reply within a month."),
        ("sous quinzaine", "Reply within 15 days."),
        ("sous 48h", "Reply within 48 hours."),
    ],
)
async def test_printed_period_is_kept(scan_with_sentence, printed_period, sentence):
    scan = await scan_with_sentence(sentence, [*TAX_LETTER, f"Vous pouvez contester {printed_period}."])

    assert scan["summary"] == f"{OPENING} {sentence}"


@pytest.mark.parametrize(
    "sentence",
    [
        "Reply within 30 days.",
        "Reply within 10 working days.",
        "Reply within 15 weeks.",
        "You have two months to appeal.",
        "You have a month.",
        "A 48-hour limit applies.",
        "Répondez dans un délai de trente jours.",
        "Répondez sous huitaine.",
    ],
)
async def test_period_that_is_not_printed_is_dropped(scan_with_sentence, sentence):
    assert (await scan_with_sentence(sentence, DOCUMENT_REQUEST_LETTER))["summary"] == OPENING


@pytest.mark.parametrize(
    "sentence", ["Appeal by 03/02/2027.", "Appeal by 3 February.", "Contestez avant le 8 février."]
)
async def test_removal_order_summary_has_no_calculated_date(scan_with_sentence, sentence):
    scan = await scan_with_sentence(sentence, REMOVAL_ORDER_LETTER)

    assert (scan["summary"], scan["deadline"]) == (OPENING, None)


async def test_correction_removes_the_previous_deadline_from_the_summary(client, scan_with_sentence):
    scan = await scan_with_sentence("Pay by 15/02/2027.")

    assert (await update_scan(client, scan, deadline="2027-02-10"))["summary"] == OPENING


async def test_receipt_date_removes_the_previous_deadline_from_the_summary(client, scan_with_sentence):
    scan = await scan_with_sentence("Reply by 19/01/2027.", DOCUMENT_REQUEST_LETTER)

    assert (await update_scan(client, scan, receivedOn="2027-01-08"))["summary"] == OPENING


async def test_summary_loses_links_from_outside_the_catalog(scan_with_sentence):
    assert (await scan_with_sentence("See\x00 https://example.com/pay"))["summary"] == f"{OPENING} See […]"


async def test_summary_without_a_supported_sentence_can_be_retried(client, assistant_model):
    assistant_model.set_json_output({"summary": "Pay €99 by 01/03/2027."})

    scan = await scan_letter(client)

    assert (scan["summary"], scan["isAssistantUnavailable"]) == (None, True)
