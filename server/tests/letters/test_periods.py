from datetime import date

import pytest

from tests.letters.letter_builder import extract_from_body


@pytest.mark.parametrize(
    ("ordinal", "expected"),
    [
        ("neuvième", date(2027, 3, 10)),
        ("quinzième", date(2027, 3, 16)),
        ("vingt et unième", date(2027, 3, 22)),
        ("quarante-cinquième", date(2027, 4, 15)),
        ("5e", date(2027, 3, 6)),
        ("30ème", date(2027, 3, 31)),
    ],
)
def test_calculates_ordinal_day(ordinal, expected):
    facts = extract_from_body(f"Répondez au plus tard le {ordinal} jour suivant la réception de ce courrier.")

    assert facts.deadline.date == expected


@pytest.mark.parametrize(
    "body",
    [
        "Au-delà de 15 jours, votre dossier sera classé.",
        "Sans réponse au-delà de 15 jours, vos droits seront suspendus.",
        "Votre dossier reste ouvert pendant 15 jours. Envoyez les pièces dans ce délai.",
        "Votre titre sera conservé quinze jours. Passé ce délai, il sera détruit.",
    ],
)
def test_calculates_indirectly_stated_period(body):
    assert extract_from_body(body).deadline.date == date(2027, 3, 16)


@pytest.mark.parametrize(
    "body",
    [
        "Tout séjour à l'étranger au-delà de 3 mois entraîne la perte de vos droits.",
        "Nous vous répondrons sous deux mois. Passé ce délai, votre demande sera rejetée.",
        "L'instruction dure quatre mois. Sans réponse dans ce délai, votre demande est réputée rejetée.",
    ],
)
def test_period_that_asks_nothing_gives_neither_date_nor_quote(body):
    facts = extract_from_body(body)

    assert (facts.deadline, facts.unresolved_period) == (None, None)


@pytest.mark.parametrize(
    "body", ["Envoyez les pièces dans ce délai.", "Déclarez au plus tard le quinzième jour du mois suivant."]
)
def test_period_without_length_or_start_is_unresolved(body):
    facts = extract_from_body(body)

    assert (facts.deadline, facts.unresolved_period.quote) == (None, body)
