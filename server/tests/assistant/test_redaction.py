import pytest
from hypothesis import given
from hypothesis import strategies as st

from pasapas.assistant.redaction import redact_sensitive_values, redact_texts


@st.composite
def retype_value(draw, value):
    """Vary the case of `value` and put separators between its characters."""
    characters = [draw(st.sampled_from([character.lower(), character.upper()])) for character in value]
    separators = st.sampled_from(["", "", " ", "  ", "-", ".", "\u00a0", "\u202f", "\n", "\u200b"])
    return characters[0] + "".join(draw(separators) + character for character in characters[1:])


def generate_digits(count):
    return st.text("0123456789", min_size=count, max_size=count)


@pytest.mark.parametrize(
    "identifier",
    [
        "FR76 3000 6000 0112 3456 7890 189",
        "fr1420041010050500013m02606",
        "GB29 NWBK 6016 1331 9268 19",
        "NL91 ABNA 0417 1643 00",
        "BE68539007547034",
        "12 34 567 890 123",
        "１２３４５６７８９０１２３",
        "2 85 05 78 006 084 36",
        "1 85 05 2A 006 084 36",
    ],
)
def test_redacts_an_identifier_by_its_shape(identifier):
    assert redact_sensitive_values(f"Voilà: {identifier}, merci", []) == "Voilà: [redacted], merci"


def test_redacts_the_digits_of_an_iban_that_lacks_one():
    assert redact_sensitive_values("FR76 3000 6000 0112 3456 7890 18", []) == "FR[redacted]"


@pytest.mark.parametrize(
    "text",
    [
        "Call 0809 401 401 or +33 6 12 34 56 78 about box 1AJ",
        "Période : 01/01/2026 - 31/12/2026",
        "À payer le 15/09/2027 12 345,00 €",
        "Échéances\n15/09/2027\n1 250,00\n15/10/2027\n1 250,00",
        "Il y a plus de 15 jours, so 20 people are waiting at the prefecture today",
    ],
)
def test_keeps_ordinary_numbers_and_prose(text):
    assert redact_sensitive_values(text, []) == text


def test_redacts_a_tax_number_that_follows_a_date():
    assert redact_sensitive_values("15/09/2027 1234567890123", []) == "15/09/2027 [redacted]"


def test_redacts_a_tax_number_that_is_grouped_like_a_date():
    assert redact_sensitive_values("12.03.2019.456.78", []) == "[redacted]"


def test_redacts_a_value_typed_without_accents():
    assert redact_sensitive_values("Née à SAINT ETIENNE.", ["Saint-Étienne"]) == "Née à [redacted]."


@pytest.mark.parametrize("notation", ["3/5/1990", "1990-05-03", "3 mai 1990", "May 3rd, 1990"])
def test_redacts_a_sensitive_date_in_another_notation(notation):
    assert redact_sensitive_values(f"Born {notation}", ["03/05/1990"]) == "Born [redacted]"


def test_redacts_a_short_value_only_as_a_whole_word():
    assert redact_sensitive_values("Ali lives in Mali", ["Ali"]) == "[redacted] lives in Mali"


def test_ignores_values_without_a_letter_or_digit():
    assert redact_sensitive_values("a - b", ["", " ", "-"]) == "a - b"


def test_redacts_an_iban_split_over_consecutive_texts():
    texts = ["IBAN FR76 3000 6000", "0112 3456", "7890 189 BIC"]

    assert redact_texts(texts, []) == ["IBAN [redacted]", "[redacted]", "[redacted] BIC"]


def test_keeps_unrelated_numbers_in_consecutive_texts():
    assert redact_texts(["75011", "06 12 34 56 78"], []) == ["75011", "06 12 34 56 78"]


@given(st.data(), st.text("ABCDEFGH0123456789", min_size=3, max_size=20))
def test_redacts_a_sensitive_value_in_any_spacing_and_case(data, value):
    typed_value = data.draw(retype_value(value))

    assert redact_sensitive_values(f"Œ n°: {typed_value}, merci", [value]) == "Œ n°: [redacted], merci"


@given(
    st.one_of(generate_digits(13), generate_digits(15), generate_digits(25).map("FR{}".format)).flatmap(retype_value)
)
def test_redacts_an_unknown_identifier_in_any_spacing_and_case(identifier):
    assert redact_sensitive_values(f"n°: {identifier}, merci", []) == "n°: [redacted], merci"


@given(st.lists(st.text(), min_size=1), st.lists(st.text(max_size=8)))
def test_returns_one_text_for_each_input(texts, values):
    assert len(redact_texts(texts, values + texts[:1])) == len(texts)
