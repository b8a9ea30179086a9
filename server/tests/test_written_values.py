"""A date or an amount is read the same in every notation, in a message and in a letter."""

from datetime import date
from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from pasapas.assistant.redaction import redact_sensitive_values
from pasapas.assistant.written_dates import parse_written_date
from tests.letters.letter_builder import TODAY, extract_from_body

FRENCH_MONTHS = "janvier février mars avril mai juin juillet août septembre octobre novembre décembre"
FRENCH_NOTATIONS = ["{day:%d/%m/%Y}", "{day:%d.%m.%Y}", "{day:%d-%m-%Y}", "{day.day} {french_month} {day.year}"]
NOTATIONS = st.sampled_from([*FRENCH_NOTATIONS, "{day:%Y-%m-%d}", "{day.day} {day:%B %Y}", "{day:%b %d, %Y}"])
DATES = st.dates(date(1900, 1, 1), date(2099, 12, 31))


def format_date(day, notation):
    return notation.format(day=day, french_month=FRENCH_MONTHS.split()[day.month - 1])


@given(DATES, NOTATIONS)
def test_date_is_parsed_in_any_notation(day, notation):
    assert parse_written_date(format_date(day, notation)) == day


@given(DATES, NOTATIONS, NOTATIONS)
def test_sensitive_date_is_redacted_in_any_notation(day, stored_notation, typed_notation):
    text = f"Born on {format_date(day, typed_notation)} in Lagos"

    assert redact_sensitive_values(text, [format_date(day, stored_notation)]) == "Born on [redacted] in Lagos"


@given(st.dates(TODAY, date(2028, 2, 29)), st.sampled_from(FRENCH_NOTATIONS))
def test_letter_deadline_is_read_in_any_notation(day, notation):
    facts = extract_from_body(f"Vous devez payer 300 € au plus tard le {format_date(day, notation)}.")

    assert facts.deadline.date == day


@given(st.integers(1, 999_999), st.integers(0, 99), st.sampled_from(["", " ", ".", "\u00a0", "\u202f"]))
def test_letter_amount_is_read_with_any_thousands_separator(euros, cents, separator):
    printed_amount = f"{euros:,}".replace(",", separator) + f",{cents:02}"

    facts = extract_from_body(f"Vous devez payer la somme de {printed_amount} €.")

    assert [amount.eur for amount in facts.amounts] == [Decimal(f"{euros}.{cents:02}")]
