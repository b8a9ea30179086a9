import pytest

from pasapas.forms.matching import match_form_template
from pasapas.forms.templates import Anchor
from tests.forms.pages import build_page, list_anchors, replace_tokens

UNREADABLE_YEARS = {"2025": "zozs", "2026": "zoze"}
NEXT_EDITION_YEARS = {"2024": "2025", "2025": "2026", "2026": "2027"}
PREVIOUS_EDITION_YEARS = {"2024": "2023", "2025": "2024", "2026": "2025"}


@pytest.mark.parametrize(
    ("form_code", "page_number", "expected"),
    [("2042", 1, True), ("2042", 3, False), ("2047", 1, True), ("2047", 2, False), ("s3704", 1, True)],
)
def test_year_is_unconfirmed_only_on_a_tax_page_that_prints_none(form_code, page_number, expected):
    match = match_form_template(build_page(list_anchors(form_code, page_number)))

    assert match.is_year_confirmed is expected


def test_unreadable_years_leave_the_year_unconfirmed():
    anchors = replace_tokens(list_anchors("2042", 1), UNREADABLE_YEARS)

    assert match_form_template(build_page(anchors)).is_year_confirmed is False


def test_year_written_in_a_box_does_not_confirm_the_edition():
    anchors = [*replace_tokens(list_anchors("2042", 1), UNREADABLE_YEARS), Anchor("2025", 200, 772)]

    assert match_form_template(build_page(anchors)).is_year_confirmed is False


def test_year_written_in_a_box_does_not_contradict_the_edition():
    anchors = [*list_anchors("2042", 1), Anchor("2027", 200, 772)]

    assert match_form_template(build_page(anchors)).is_year_confirmed is True


@pytest.mark.parametrize("years", [NEXT_EDITION_YEARS, PREVIOUS_EDITION_YEARS])
@pytest.mark.parametrize(
    ("form_code", "page_number"), [("2042", 1), ("2042", 2), ("2042", 4), ("2047", 1), ("2042_c_pro", 8)]
)
def test_another_year_with_the_same_layout_is_refused(form_code, page_number, years):
    anchors = replace_tokens(list_anchors(form_code, page_number), years)

    assert match_form_template(build_page(anchors)) is None


def test_next_edition_is_refused_when_only_the_shared_year_is_read():
    anchors = replace_tokens(list_anchors("2042", 1), {"2025": "2026", "2026": "zozt"})

    assert match_form_template(build_page(anchors)) is None


@pytest.mark.parametrize("printed", ["10842*06", "10842*08", "N° 10842 * 06", '10842"06', "10842#06", "1084206"])
def test_another_cerfa_edition_with_the_same_layout_is_refused(printed):
    anchors = replace_tokens(list_anchors("caf_rent_certificate", 1), {"1084207": printed})

    assert match_form_template(build_page(anchors)) is None


@pytest.mark.parametrize("printed", ["10842*07", "N° 10842 * 07", "1O842*O7", "51041#02"])
def test_same_unreadable_or_unrelated_cerfa_number_is_accepted(printed):
    anchors = replace_tokens(list_anchors("caf_rent_certificate", 1), {"1084207": printed})

    assert match_form_template(build_page(anchors)).form_code == "caf_rent_certificate"
