import json
from datetime import date
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pasapas.catalog.loader import load_catalog
from pasapas.catalog.records.dossier_key import ValueType
from pasapas.dossier.validation import validate_value
from pasapas.language import Language

VECTORS = json.loads(Path(__file__).with_name("validation_vectors.json").read_bytes())
TYPED_TEXT = st.text() | st.text(alphabet="0123456789 .,/-+€FRab@")


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: f"{vector['valueType']}:{vector['input']}")
def test_validate_value_matches_shared_vector(vector):
    result = validate_value(ValueType(vector["valueType"]), vector["input"])

    assert (result.status, result.value, result.issue) == (vector["status"], vector["value"], vector["issue"])


def test_vectors_cover_every_value_type():
    assert {vector["valueType"] for vector in VECTORS} == set(ValueType)


@pytest.mark.parametrize(("text", "expected_status"), [("tenant", "valid"), ("castle", "invalid")])
def test_choice_must_be_one_of_its_options(text, expected_status):
    options = load_catalog(Language.EN).dossier_keys["housing.status"].options

    assert validate_value(ValueType.CHOICE, text, options).status == expected_status


@settings(max_examples=300)
@given(st.sampled_from(ValueType), TYPED_TEXT)
def test_validate_value_is_idempotent(value_type, text):
    result = validate_value(value_type, text)

    assert validate_value(value_type, result.value) == result


@given(st.dates(date(1900, 1, 1), date(2100, 12, 31)), st.sampled_from("/.- "))
def test_date_is_read_day_first_with_any_separator(day, separator):
    text = separator.join(str(part) for part in (day.day, day.month, day.year))

    assert validate_value(ValueType.DATE, text).value == day.strftime("%d/%m/%Y")


@given(st.integers(0, 10**9), st.integers(1, 99), st.sampled_from([(" ", ","), (".", ","), (",", "."), ("", ".")]))
def test_amount_is_the_same_in_every_notation(euros, cents, separators):
    thousands_separator, decimal_separator = separators
    text = f"{euros:,}".replace(",", thousands_separator) + f"{decimal_separator}{cents:02}"

    assert validate_value(ValueType.AMOUNT, text).value == f"{euros},{cents:02}"
