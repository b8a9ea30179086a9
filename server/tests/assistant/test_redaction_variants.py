"""Sensitive values that are misread, printed in part or too short to remove."""

import pytest

from pasapas.assistant.redaction import redact_sensitive_values, redact_texts

IBAN = "FR14 2004 1010 0505 0001 3M02 606"
RIB_LINES = ["Code banque", "20041", "Code guichet", "01005", "N° de compte", "0500013M026", "Clé RIB", "06"]


def test_redacts_the_account_number_of_a_stored_iban():
    assert redact_texts(RIB_LINES, [IBAN])[4:6] == ["N° de compte", "[redacted]"]


def test_redacts_the_account_number_of_an_iban_in_the_same_document():
    assert redact_texts([*RIB_LINES, f"IBAN {IBAN}"], [])[4:6] == ["N° de compte", "[redacted]"]


@pytest.mark.parametrize(
    ("value", "misread_value"),
    [
        ("3023217600053", "30 23 217 6O0 053"),
        ("3023217600053", "30 23 2l7 600 0S3"),
        ("19AB01234", "19AB O1234"),
        ("19AB01234", "I9A8 01234"),
        ("FR76 3000 6000 0112 3456 7890 189", "FR76 3OOO 6000 0112 3456 789O 189"),
    ],
)
def test_redacts_a_value_with_lookalike_characters(value, misread_value):
    assert redact_sensitive_values(f"Voilà: {misread_value}, merci", [value]) == "Voilà: [redacted], merci"


@pytest.mark.parametrize(
    "identifier",
    ["30 23 217 6O0 053", "l85 O5 78 006 084 36", "FR76 3OOO 6000 0112 3456 789O 189", "NL91 ABNA O417 1643 00"],
)
def test_redacts_an_unknown_identifier_with_lookalike_characters(identifier):
    assert redact_sensitive_values(f"Voilà: {identifier}, merci", []) == "Voilà: [redacted], merci"


@pytest.mark.parametrize(
    ("value", "text", "expected"),
    [
        ("06 12 34 56 78", "+33 6 12 34 56 78", "+33 [redacted]"),
        ("+447700900123", "07700 900123", "07[redacted]"),
    ],
)
def test_redacts_a_phone_number_with_another_prefix(value, text, expected):
    assert redact_sensitive_values(text, [value]) == expected


@pytest.mark.parametrize("notation", ["03/05/90", "03.05.90", "03-05-90"])
def test_redacts_a_date_without_its_century(notation):
    assert redact_sensitive_values(f"Born {notation}.", ["03/05/1990"]) == "Born [redacted]."


@pytest.mark.parametrize(
    ("text", "values"),
    [
        ("avant le 15/03/2027, dans un délai de 2 mois, 2 150,00 €", ["2", "15"]),
        ("Yes, I have no visa", ["yes", "no"]),
        ("Oui, je suis non imposable", ["Oui", "Non"]),
    ],
)
def test_keeps_booleans_and_values_under_three_characters(text, values):
    assert redact_sensitive_values(text, values) == text


def test_redacts_a_three_character_value_only_as_a_whole_word():
    assert redact_sensitive_values("Code 204 on form 2042", ["204"]) == "Code [redacted] on form 2042"


def test_redacts_a_two_character_name_in_another_script():
    assert redact_sensitive_values("我叫李明", ["李明"]) == "我叫[redacted]"
