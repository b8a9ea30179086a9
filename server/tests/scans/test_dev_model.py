import pytest

from dev.catalog_model import CatalogModel
from tests.scans.api_calls import scan_letter, scan_unknown_form
from tests.scans.pages import DOCUMENT_REQUEST_LETTER, FINE_LETTER, OVERPAYMENT_LETTER, REMOVAL_ORDER_LETTER, TAX_LETTER


@pytest.fixture
def assistant_model():
    return CatalogModel()


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "The CAF asks you to repay an overpayment of €640. You have until 04/03/2027 to respond."),
        (
            "fr",
            "La CAF vous demande de rembourser un trop-perçu de 640\u00a0€. "
            "Vous avez jusqu’au 04/03/2027 pour répondre.",
        ),
    ],
)
async def test_summary_is_composed_from_the_facts(client, language, expected):
    await client.patch("/me", json={"language": language})

    assert (await scan_letter(client, OVERPAYMENT_LETTER))["summary"] == expected


@pytest.mark.parametrize(
    ("lines", "expected_codes"),
    [
        (DOCUMENT_REQUEST_LETTER, ["housing_aid", "cover_letter"]),
        (OVERPAYMENT_LETTER, ["caf_overpayment_dispute", "caf_overpayment_waiver"]),
        (TAX_LETTER, ["tax_payment_plan"]),
        (FINE_LETTER, ["traffic_fine"]),
        (REMOVAL_ORDER_LETTER, []),
    ],
)
async def test_actions_fit_the_letter(client, lines, expected_codes):
    payloads = [action["payload"] for action in (await scan_letter(client, lines))["actions"]]

    assert [payload.get("procedureCode") or payload["letterTemplateCode"] for payload in payloads] == expected_codes


async def test_parking_charge_gets_no_traffic_fine_advice(client):
    lines = [
        FINE_LETTER[0],
        "Avis de paiement du forfait de post-stationnement",
        "Vous devez payer 50 € avant le 28/02/2027.",
    ]

    scan = await scan_letter(client, lines)

    assert scan["summary"] == "You have received a fine of €50. Payment is due by 28/02/2027."
    assert scan["actions"] == []


async def test_lines_that_look_like_labels_become_boxes(client):
    scan = await scan_unknown_form(client)

    assert [box["fieldLabel"] for box in scan["boxes"]] == ["Activité choisie", "Code postal", "Signature"]
