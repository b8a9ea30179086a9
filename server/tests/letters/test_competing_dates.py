from datetime import date

import pytest

from tests.letters.letter_builder import extract_from_body, extract_from_text


@pytest.mark.parametrize(
    "body",
    [
        "Votre formation se déroulera les 22, 23 et 30 mars 2027 à 9 h.",
        "Venez le retirer sans rendez-vous entre le 08/03/2027 et le 22/03/2027.",
        "Ouverture Exigibilité\n08/03/2027 22/03/2027",
        "Joignez le contrat qui commence le 15 mars 2027. Répondez avant le 22 mars.",
        "Votre rendez-vous n'aura pas lieu le 10 mars mais le 22 mars 2027.",
        "Vous êtes convoquée le 22 mars à 10 h. Si cette date ne vous convient pas, appelez-nous sous 8 jours.",
        "Vous êtes convoquée le 29 mars à 10 h. Envoyez vos pièces 7 jours avant le rendez-vous.",
        "Conservez ce courrier et présentez-vous le 22 mars 2027 à 10 h.",
        "À défaut de paiement, j'engagerai des poursuites dans un délai de trois semaines.",
        "Votre paiement doit nous parvenir le 22 courant.",
        "Ancien rendez-vous : 10/03/2027 à 9 h\nNouveau rendez-vous : 22/03/2027 à 9 h",
        "Vous êtes convoquée le 22 mars à 9 h. Un SMS vous sera envoyé le 20 mars à 18 h.",
        "Ouverture des inscriptions : 8 mars 2027\nClôture des inscriptions : 22 mars 2027",
        "Nous garderons votre dossier jusqu'au 22 mars 2027. Au-delà, il sera classé.",
        "Vous avez 21 jours à compter de la réception pour vous acquitter de votre dette.",
    ],
)
def test_selects_first_date_by_which_reader_must_act(body):
    assert extract_from_body(body).deadline.date == date(2027, 3, 22)


@pytest.mark.parametrize(
    "body",
    [
        "Des escrocs écrivent : « Confirmez votre carte sous 48 heures ».",
        "Vous avez contesté le 20 février, dans le délai de 45 jours, ce refus.",
        "Il n'est pas nécessaire de renvoyer le formulaire avant le 31 mars 2027.",
        "Votre recours sera examiné lors de la séance du 31 mars 2027.",
        "Votre aide est accordée.\nPremier versement : 05/04/2027",
        "Votre carte est prête. Vous la recevrez dans un délai de trois semaines.",
        "Des courriels frauduleux promettent 80 € si vous répondez sous 48 heures.",
    ],
)
def test_ignores_time_limit_that_is_not_a_request(body):
    assert extract_from_body(body).deadline is None


def test_fine_table_needs_no_verb():
    body = "90 € jusqu'au 16/03/2027\n135 € jusqu'au 15/04/2027"

    assert extract_from_body(body, letterhead="AVIS DE CONTRAVENTION").deadline.date == date(2027, 3, 16)


@pytest.mark.parametrize(
    "header",
    [
        "Facture du 12/01/2027\nRappel du 01/03/2027",
        "N° de l'avis Date de l'avis\n3718820456 01/03/2027\nLe 20/02/2027 à 17h52, Melun",
        "Né le 03/04/1990\nle 1er mars 2027",
    ],
)
def test_selects_letter_date_among_earlier_dates(header):
    assert extract_from_text(f"{header}\nMadame,\nMerci de répondre.").letter_date == date(2027, 3, 1)


def test_imminent_appointment_is_not_letter_date():
    facts = extract_from_body("Vous êtes convoquée.\nÀ Bron, le 8 mars 2027")

    assert facts.letter_date == date(2027, 3, 1)
