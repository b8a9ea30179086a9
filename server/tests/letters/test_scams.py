from datetime import date

import pytest

from tests.letters.letter_builder import extract_from_body


@pytest.mark.parametrize(
    ("letterhead", "body", "expected_reason"),
    [
        ("Assurance Maladie", "Connectez-vous sur ameli-dossier.com.", "lookalike_address"),
        ("Finances publiques", "Allez sur impots.gouv.fr.dossier.net.", "lookalike_address"),
        ("CAF", "Réglez 19 € de frais de dossier.", "fee_for_free_service"),
        ("Info Pro", "L'inscription de votre entreprise à notre annuaire coûte 200 €.", "private_register"),
        ("Démarches Plus", "Réglez 90 €. Société non affiliée à l'administration.", "commercial_small_print"),
        ("Finances publiques", "Indiquez le numéro de votre carte bancaire.", "card_details_request"),
        ("Gendarmerie", "Écrivez à brigade.convocation@gmail.com.", "lookalike_address"),
        ("Foncia", "Changement de RIB : virez 690 € sur ES91 2100 0418 4502 0005 1332.", "unusual_payment_method"),
        ("Préfecture", "Payez par coupon Transcash.", "unusual_payment_method"),
        ("Urssaf", "Virez 300 € sur ES91 2100 0418 4502 0005 1332.", "unusual_payment_method"),
        ("CAF", "Appelez le 0899 23 45 67.", "premium_rate_number"),
    ],
)
def test_reports_scam_reason(letterhead, body, expected_reason):
    findings = extract_from_body(body, letterhead).scam_reasons

    assert [finding.reason for finding in findings] == [expected_reason]


@pytest.mark.parametrize(
    ("letterhead", "body"),
    [
        ("Finances publiques", "Payez 300 € par carte bancaire sur www.impots.gouv.fr."),
        ("Finances publiques", "Payez 300 € sur irnpots.qouv.fr."),
        ("Finances publiques", "Montant à payer : 900 €, dont frais de gestion 38 €."),
        ("Finances publiques", "Les 300 € seront prélevés sur votre compte DE89 3704 0044 0532 0130 00."),
        ("Assurance Maladie", "Méfiez-vous du site ameli-dossier.com, qui réclame 2 € de frais d'envoi."),
        ("Assurance Maladie", "Nous ne vous demanderons jamais d'indiquer le numéro de votre carte bancaire."),
        ("Urssaf", "Des sociétés réclament 200 €. Ces offres n'ont aucun lien avec l'administration."),
        ("Finances publiques", "Pour payer 300 €, saisissez le cryptogramme sur payfip.gouv.fr."),
        ("Assurance Maladie", "Montant remboursé : 20 €. Ce document n'est pas une facture."),
        ("Préfecture", "N'acceptez pas de payer 50 € de frais de dossier."),
        ("Banque du Centre", "Pour faire opposition, appelez le 0 892 705 705."),
        ("CAF", "Inutile de renvoyer vos pièces. Votre mot de passe reste le même."),
        ("CAF", "Nous vous envoyons votre mot de passe par courrier séparé."),
        ("Banque du Centre", "Pour vous connecter, saisissez le code reçu par SMS."),
        ("Préfecture", "Frais de dossier : 55 € en timbre fiscal."),
        ("Mutuelle Verte", "Frais de dossier 15 €. Joignez une copie de votre carte Vitale."),
        ("Mairie de Lurcy", "Réglez 40 € de cantine ou écrivez à mairie.lurcy@gmail.com."),
    ],
)
def test_genuine_letter_has_no_scam_reason(letterhead, body):
    assert extract_from_body(body, letterhead).scam_reasons == []


def test_suspected_scam_keeps_deadline_and_amount():
    facts = extract_from_body("Réglez 19 € de frais de dossier avant le 10 mars 2027.")

    assert (facts.deadline.date, facts.amounts[0].eur) == (date(2027, 3, 10), 19)


@pytest.mark.parametrize(
    "address", ["www.service-public.fr", "timbres.impots.gouv.fr", "www.info.gouv.fr", "autoentrepreneur.urssaf.fr"]
)
@pytest.mark.parametrize("line_break", ["\n", "-\n"])
def test_official_address_split_across_lines_has_no_scam_reason(address, line_break):
    splits = [address[:index] + line_break + address[index:] for index in range(1, len(address))]

    assert [split for split in splits if extract_from_body(f"Payez 300 € sur {split}.").scam_reasons] == []


@pytest.mark.parametrize("addresses", ["ameli-dossier.com\nimpots.gouv.fr", "ameli.fr\nameli-dossier.com"])
def test_adjacent_official_address_does_not_hide_lookalike(addresses):
    findings = extract_from_body(f"Connectez-vous sur {addresses}.").scam_reasons

    assert [finding.reason for finding in findings] == ["lookalike_address"]
