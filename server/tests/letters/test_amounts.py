from datetime import date
from decimal import Decimal

import pytest

from tests.letters.letter_builder import extract_from_body

FINE = "Amende forfaitaire : 135 €\nAmende minorée : 90 € si vous payez dans les 15 jours\nAmende majorée : 375 €"


@pytest.mark.parametrize(
    "printed_amount", ["1 204,50 €", "1.204,50 euros", "1204.50 EUR", "l 2O4,5O €", "1204€50", "1\u202f204,50"]
)
def test_reads_amount_spelling(printed_amount):
    assert extract_from_body(f"Montant à payer : {printed_amount}").amounts[0].eur == Decimal("1204.50")


@pytest.mark.parametrize(
    ("body", "expected_direction"),
    [
        ("Vous êtes redevable de 300 €, dont 50 € de majorations.", "due"),
        ("Sur les 450 € réclamés, vous avez versé 150 €. Il reste 300 € à régler.", "due"),
        ("Vous paierez trois mensualités de 100 € pour solder votre dette de 300 €.", "due"),
        ("Apportez des timbres d'un montant de 300 € (taxe de 250 € et droit de timbre de 50 €).", "due"),
        ("Sur votre dette de 412 €, nous accordons une remise de 112 €. Réglez les 300 € restants.", "due"),
        ("La somme de 300 € sera prélevée le 25 mars 2027.", "due"),
        ("Nous vous avons versé à tort 300 €.", "due"),
        ("Vos acomptes (1 000 €) dépassent l'impôt dû (700 €). Vous serez remboursé de 300 €.", "refund"),
        ("Le montant mensuel de votre prime d'activité est de 300 €.", "refund"),
        ("Nous accusons réception de votre règlement de 300 €.", "info"),
    ],
)
def test_main_amount_comes_first_with_direction(body, expected_direction):
    amount = extract_from_body(body).amounts[0]

    assert (amount.eur, amount.payment_direction) == (300, expected_direction)


def test_ignores_figures_in_footer():
    facts = extract_from_body("Votre dossier est complet.", footer="SA au capital de 50 000 €\nService 0,06 €/min")

    assert facts.amounts == []


def test_ignores_incidental_figure():
    assert extract_from_body("Vous avez déduit 4 800 € de frais de garde.").amounts == []


def test_number_in_previous_cell_is_not_thousands():
    assert extract_from_body("Total à payer, lot 12    450,00 €").amounts[0].eur == 450


def test_fine_rate_goes_with_deadline():
    facts = extract_from_body(FINE, letterhead="AVIS DE CONTRAVENTION")

    assert (facts.deadline.date, facts.deadline.role) == (date(2027, 3, 16), "reduced_fine")
    assert (facts.amounts[0].eur, facts.amounts[0].kind) == (90, "reduced_fine")


def test_fine_warns_that_payment_ends_appeal():
    assert extract_from_body(FINE, letterhead="AVIS DE CONTRAVENTION").cautions == ["payment_ends_appeal"]


@pytest.mark.parametrize(
    "aside",
    [
        "Tout badge manquant est facturé 25 €.",
        "Si vous êtes absente, un second passage vous sera facturé 45 €.",
        "Joignez le bail mentionnant votre loyer de 690 €.",
        "Nous vérifions votre aide de 281 €.",
        "Le coût de 3 150 € est financé par la Région.",
        "Vous avez acquitté la taxe de 200 €.",
    ],
)
def test_request_that_mentions_money_in_passing_has_no_amount(aside):
    assert extract_from_body(f"Merci de répondre avant le 20 mars 2027. {aside}").amounts == []


@pytest.mark.parametrize(
    ("title", "body"),
    [
        ("Récapitulatif annuel de frais", "Carte 200 €\nVirements 100 €\nTotal facturé 300 €"),
        ("Attestation fiscale", "Le montant imposable de vos allocations est de 300 €."),
        ("Quittance de loyer", "J'ai reçu 300 €.\nLoyer : 250 €\nCharges : 50 €"),
        ("Avis de situation déclarative", "Revenu fiscal de référence : 300 €"),
    ],
)
def test_figure_of_statement_is_information(title, body):
    amount = extract_from_body(body, letterhead=title).amounts[0]

    assert (amount.eur, amount.payment_direction) == (300, "info")


@pytest.mark.parametrize(
    "body",
    [
        "Restent à votre charge :\nParticipations 200 €\nFranchises 100 €\nTotal 300 €\nÀ régler avant le 20/03/2027",
        "Apportez un timbre fiscal de 300 € :\ntaxe 250 €\ndroit de timbre 50 €",
        "Vous devez 300 €.\nRéglez 150 € avant le 12 mars 2027.\nRéglez 150 € avant le 12 avril 2027.",
    ],
)
def test_total_precedes_its_parts(body):
    assert extract_from_body(body).amounts[0].eur == 300


@pytest.mark.parametrize(
    "body",
    [
        "Confirmez avant le 20 mars 2027 en joignant un chèque de 300 €.",
        "Votre facture de 300 € est en attente. Merci de faire le nécessaire avant le 20 mars 2027.",
        "Validez votre visa avant le 20 mars 2027. La taxe est de 300 €.",
    ],
)
def test_amount_is_due_without_verb_of_payment(body):
    amount = extract_from_body(body).amounts[0]

    assert (amount.eur, amount.payment_direction) == (300, "due")
