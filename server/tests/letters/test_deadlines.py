from datetime import date

import pytest

from tests.letters.letter_builder import extract_from_body, extract_from_text

APPEAL = "Vous pouvez contester cette décision dans un délai de deux mois."


@pytest.mark.parametrize(
    ("printed_date", "expected"),
    [
        ("6 mai 2027", date(2027, 5, 6)),
        ("jeudi 6 mai", date(2027, 5, 6)),
        ("06/05/2027", date(2027, 5, 6)),
        ("6.5.27", date(2027, 5, 6)),
        ("06/05", date(2027, 5, 6)),
        ("O6/O5/2O27", date(2027, 5, 6)),
        ("6\nmai\n2027", date(2027, 5, 6)),
        ("ler avri1 2027", date(2027, 4, 1)),
        ("l5 AOUT 2027", date(2027, 8, 15)),
        ("3 sept. 2027", date(2027, 9, 3)),
        ("3 sep-\ntembre 2027", date(2027, 9, 3)),
        ("3 septenbre 2027", date(2027, 9, 3)),
        ("trente et un mai deux mille vingt-sept", date(2027, 5, 31)),
    ],
)
def test_reads_date_spelling(printed_date, expected):
    assert extract_from_body(f"Merci de répondre avant le {printed_date}.").deadline.date == expected


@pytest.mark.parametrize("printed_date", ["31 avril 2027", "12/13/2027", "6 mai 2077", "6 jui 2027"])
def test_gives_no_deadline_for_unreadable_date(printed_date):
    assert extract_from_body(f"Merci de répondre avant le {printed_date}.").deadline is None


def test_date_without_year_can_fall_in_next_year():
    facts = extract_from_text("Lyon, le 18 décembre 2026\nMadame,\nMerci de répondre avant le 15 janvier.")

    assert facts.deadline.date == date(2027, 1, 15)


@pytest.mark.parametrize(
    ("body", "expected_role"),
    [
        ("Date limite de paiement : 31/03/2027", "payment"),
        ("Le paiement devra intervenir entre le 15 mars et le 31 mars 2027.", "payment"),
        ("Retournez le mandat de prélèvement avant le 31 mars 2027.", "reply"),
        ("Vos droits seront suspendus si vous ne répondez pas avant le 31 mars 2027.", "reply"),
        ("Tout dossier reçu après le 31 mars 2027 sera rejeté.", "reply"),
        ("Merci de répondre avant la fin du mois.", "reply"),
        ("Votre titre expire le 31 mars 2027. Renouvelez-le avant cette date.", "reply"),
        ("Votre entretien du 9 mars 2027 à 10h est reporté au 31 mars 2027.", "appointment"),
        ("Voici votre échéancier :\n31/03/2027   100 €\n30/04/2027   100 €", "instalment"),
    ],
)
def test_finds_deadline_and_role(body, expected_role):
    deadline = extract_from_body(body).deadline

    assert (deadline.date, deadline.role) == (date(2027, 3, 31), expected_role)


@pytest.mark.parametrize(
    "body",
    [
        "Nous vous enverrons votre attestation de paiement avant le 31 mars 2027.",
        "Les demandes sont traitées sous 30 jours.",
        "Votre employeur a jusqu'au 31 mars 2027 pour nous transmettre l'attestation.",
        "Votre récépissé est valable jusqu'au 31 mars 2027.",
        "Date de mise en recouvrement : 31/03/2027",
        "Vous deviez répondre dans un délai de 30 jours.",
        "Signalez tout changement dans un délai d'un mois.",
        "Il est inutile de nous contacter avant le 31 mars 2027.",
        f"Votre demande est acceptée. {APPEAL}",
    ],
)
def test_gives_no_deadline_when_reader_need_not_act(body):
    assert extract_from_body(body).deadline is None


def test_ignores_notice_below_signature():
    facts = extract_from_body("Votre dossier est complet.", footer="Inscrivez-vous à la course avant le 20 mars 2027.")

    assert facts.deadline is None


def test_automatic_debit_is_key_date_but_no_deadline():
    facts = extract_from_body("Date limite de paiement : 15/03/2027\nLa somme sera prélevée le 25 mars 2027.")

    assert facts.deadline is None
    assert [(key_date.date, key_date.role) for key_date in facts.key_dates] == [(date(2027, 3, 25), "debit")]


@pytest.mark.parametrize(
    ("period", "expected"),
    [
        ("sous huitaine", date(2027, 3, 9)),
        ("sous 48 heures", date(2027, 3, 3)),
        ("dans les 5 jours", date(2027, 3, 6)),
        ("dans un délai de quarante-cinq (45) jours", date(2027, 4, 15)),
        ("dans les quatre-vingt-dix jours", date(2027, 5, 30)),
        ("sous trois semaines", date(2027, 3, 22)),
        ("dans un délai d'un mois", date(2027, 4, 1)),
        ("dans les 15 jours à compter du 10/03/2027", date(2027, 3, 25)),
    ],
)
def test_calculates_period_in_calendar_units(period, expected):
    deadline = extract_from_body(f"Merci de répondre {period}.").deadline

    assert (deadline.date, deadline.is_calculated) == (expected, True)


@pytest.mark.parametrize(
    ("origin", "received_on", "expected"),
    [
        ("la réception", None, (date(2027, 3, 16), True)),
        ("la réception", date(2027, 3, 4), (date(2027, 3, 19), True)),
        ("la date", date(2027, 3, 4), (date(2027, 3, 16), False)),
    ],
)
def test_received_on_moves_only_period_from_receipt(origin, received_on, expected):
    body = f"Répondez dans les 15 jours à compter de {origin} de ce courrier."

    deadline = extract_from_body(body, received_on=received_on).deadline

    assert (deadline.date, deadline.counts_from_receipt) == expected


def test_appeal_period_is_deadline_of_refusal():
    deadline = extract_from_body(f"Votre demande est rejetée. {APPEAL}").deadline

    assert (deadline.date, deadline.role) == (date(2027, 5, 1), "appeal")


def test_period_without_letter_date_is_unresolved():
    facts = extract_from_text("Merci de répondre dans un délai de quinze jours.")

    assert facts.deadline is None
    assert facts.unresolved_period.quote == "Merci de répondre dans un délai de quinze jours."


def test_removal_order_quotes_appeal_period_without_date():
    body = f"Vous êtes obligée de quitter le territoire français avant le 31 mars 2027. {APPEAL}"

    facts = extract_from_body(body, letterhead="Préfecture du Rhône", received_on=date(2027, 3, 3))

    assert (facts.serious_kind, facts.deadline, facts.key_dates) == ("removal_order", None, [])
    assert facts.unresolved_period.quote == APPEAL


def test_requested_payment_is_deadline_beside_automatic_debit():
    facts = extract_from_body("Il vous reste à verser 300 € avant le 31 mars. Les mensualités seront prélevées.")

    assert facts.deadline.date == date(2027, 3, 31)
