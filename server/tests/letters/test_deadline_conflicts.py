from datetime import date

import pytest

from tests.letters.letter_builder import extract_from_body, extract_from_text

LATER_REQUEST = "Réglez 40 € avant le 30 juin 2027."


@pytest.mark.parametrize("printed_date", ["31 avril 2027", "1#/03/2027", "6 mai 2077", "6 jui 2027"])
def test_unreadable_date_withholds_later_deadline(printed_date):
    request = f"Merci de répondre avant le {printed_date}."

    facts = extract_from_body(f"{request} {LATER_REQUEST}")

    assert (facts.deadline, facts.unresolved_period.quote) == (None, request)


def test_unexplained_earlier_date_withholds_deadline():
    facts = extract_from_body(f"Dépôt des pièces le 15 mars 2027. {LATER_REQUEST}")

    assert (facts.deadline, facts.unresolved_period.quote) == (None, "Dépôt des pièces le 15 mars 2027.")


def test_earlier_date_that_asks_nothing_keeps_deadline():
    facts = extract_from_body(f"Dératisation des caves le 15 mars 2027. {LATER_REQUEST}")

    assert facts.deadline.date == date(2027, 6, 30)


@pytest.mark.parametrize(
    "body",
    [
        "Retournez le bail dans les 15 jours de sa signature.",
        "À compter de votre emménagement, vous avez 15 jours pour nous envoyer l'attestation.",
        "Dès réception de votre carte, activez-la sous 15 jours.",
    ],
)
def test_period_from_another_event_is_unresolved(body):
    facts = extract_from_body(body)

    assert (facts.deadline, facts.unresolved_period.quote) == (None, body)


def test_period_from_another_event_withholds_appeal_date():
    request = "Restituez la carte dans les 8 jours suivant votre départ."

    facts = extract_from_body(f"Votre demande est refusée. {request} Vous pouvez contester dans les deux mois.")

    assert (facts.deadline, facts.unresolved_period.quote) == (None, request)


def test_date_older_than_reported_event_is_not_letter_date():
    facts = extract_from_text(
        "Avis du 4 janvier 2027\nMadame,\nSuite à votre courrier du 9 février 2027, répondez sous 15 jours."
    )

    assert (facts.letter_date, facts.deadline) == (None, None)


def test_past_and_upcoming_limits_without_letter_date_give_no_deadline():
    facts = extract_from_text(f"Date limite de paiement : 15/02/2027\n{LATER_REQUEST}")

    assert (facts.deadline, facts.unresolved_period.quote) == (None, LATER_REQUEST)


def test_unexplained_date_without_other_limit_is_unresolved():
    facts = extract_from_body("Dépôt des pièces le 15 mars 2027.")

    assert (facts.deadline, facts.unresolved_period.quote) == (None, "Dépôt des pièces le 15 mars 2027.")


def test_withheld_deadline_is_not_among_key_dates():
    facts = extract_from_body(f"Dépôt des pièces le 15 mars 2027. {LATER_REQUEST} Votre carte expire le 9 août 2027.")

    assert [(key_date.date, key_date.role) for key_date in facts.key_dates] == [(date(2027, 8, 9), "validity")]
