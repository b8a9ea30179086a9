import math
import random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pasapas.forms.matching import match_form_template
from pasapas.forms.templates import Anchor, load_form_templates
from pasapas.recognized_text import RecognizedBlock, RecognizedPage
from tests.forms.pages import build_page, build_page_without_words, build_rotation, get_template, list_anchors

ALL_PAGES = [(template.form_code, template.page_number) for template in load_form_templates()]


def identify_page(page):
    match = match_form_template(page)
    return match and (match.form_code, match.page_number)


@pytest.mark.parametrize(("form_code", "page_number"), ALL_PAGES)
def test_each_page_is_identified(form_code, page_number):
    assert identify_page(build_page(list_anchors(form_code, page_number))) == (form_code, page_number)


@pytest.mark.parametrize("page_builder", [build_page, build_page_without_words])
@pytest.mark.parametrize(("clockwise_degrees", "expected"), [(-5, 0), (93, 1), (180, 2), (262, 3)])
def test_rotation_is_reported_in_clockwise_quarter_turns(page_builder, clockwise_degrees, expected):
    page = page_builder(list_anchors("2042", 2), build_rotation(clockwise_degrees))

    assert match_form_template(page).quarter_turns == expected


def test_page_with_half_of_its_words_misread_is_identified():
    anchors = list_anchors("s3704", 1)
    anchors[::2] = [anchor._replace(token=f"q{anchor.token[1:]}") for anchor in anchors[::2]]

    assert identify_page(build_page(anchors)) == ("s3704", 1)


def test_case_accents_and_punctuation_are_ignored():
    anchors = [Anchor(f"({token.upper().replace('E', 'É')}):", x, y) for token, x, y in list_anchors("s3704", 1)]

    assert identify_page(build_page(anchors)) == ("s3704", 1)


def test_words_stretched_over_dotted_lines_are_tolerated():
    anchors = list_anchors("2042", 3)
    anchors[::4] = [Anchor(token + "." * 10, x + 20, y) for token, x, y in anchors[::4]]

    assert identify_page(build_page(anchors)) == ("2042", 3)


def test_filled_in_page_is_identified():
    answers = [
        Anchor(token, placement.box.x + placement.box.w * (index + 1) / 7, placement.box.center[1])
        for placement in get_template("long_stay_visa", 2).placements
        for index, token in enumerate(["résidence", "rue", "des", "finances", "publiques", "France"])
    ]

    assert identify_page(build_page(list_anchors("long_stay_visa", 2) + answers)) == ("long_stay_visa", 2)


def test_page_is_identified_beside_part_of_its_facing_page():
    facing_page = [Anchor(token, x + 595, y) for token, x, y in list_anchors("2042", 3)]

    assert identify_page(build_page(list_anchors("2042", 2) + facing_page)) == ("2042", 2)


def test_curved_page_is_identified():
    anchors = [Anchor(token, x, y + 6 * math.sin(y / 90)) for token, x, y in list_anchors("2042", 3)]

    assert identify_page(build_page(anchors)) == ("2042", 3)


def test_same_words_in_another_layout_are_refused():
    anchors = list_anchors("2042", 1)
    tokens = random.Random(0).sample([anchor.token for anchor in anchors], len(anchors))
    shuffled = [anchor._replace(token=token) for anchor, token in zip(anchors, tokens, strict=True)]

    assert identify_page(build_page(shuffled)) is None


@pytest.mark.parametrize("row_height", [11, 22])
@pytest.mark.parametrize("row_y", [112, 225, 400, 650])
def test_layout_with_an_inserted_row_is_refused(row_y, row_height):
    anchors = [Anchor(token, x, y + row_height if y > row_y else y) for token, x, y in list_anchors("2042", 3)]

    assert identify_page(build_page(anchors)) is None


def test_edition_that_moves_rows_around_unchanged_legal_text_is_refused():
    bottom_half = [anchor for anchor in list_anchors("caf_rent_certificate", 1) if anchor.y > 505]
    anchors = [Anchor(token, x / 2, y - 30) if y < 520 else Anchor(token, x, y) for token, x, y in bottom_half]

    assert identify_page(build_page(anchors)) is None


def test_form_that_only_shares_a_section_is_refused():
    top = [anchor for anchor in list_anchors("2042", 3) if anchor.y < 400]
    bottom = [anchor for anchor in list_anchors("13750", 1) if anchor.y >= 400]

    assert identify_page(build_page(top + bottom)) is None


@pytest.mark.parametrize(
    "degrade_anchors",
    [
        pytest.param(lambda anchors: [], id="no text"),
        pytest.param(lambda anchors: anchors[:5], id="five words"),
        pytest.param(lambda anchors: [anchor for anchor in anchors if 780 < anchor.y < 792], id="one line"),
        pytest.param(lambda anchors: [Anchor(token, 500, 500) for token, _, _ in anchors], id="one point"),
        pytest.param(lambda anchors: [Anchor(token, x, 500) for token, x, _ in anchors], id="collinear"),
        pytest.param(lambda anchors: [Anchor(token, 700 - x, y) for token, x, y in anchors], id="mirrored"),
        pytest.param(lambda anchors: [Anchor("…", x, y) for _, x, y in anchors], id="no letters"),
        pytest.param(lambda anchors: anchors + [Anchor("zzz", 800, 500)] * 4000, id="too many words"),
    ],
)
def test_degenerate_page_is_refused(degrade_anchors):
    assert identify_page(build_page(degrade_anchors(list_anchors("2042", 3)))) is None


TEXTS = st.text(max_size=10) | st.sampled_from(get_template("2042", 1).anchors.tokens)
BLOCKS = st.builds(
    RecognizedBlock, text=st.lists(TEXTS, max_size=6).map(" ".join), **dict.fromkeys("xywh", st.floats(0, 1))
)


@pytest.mark.filterwarnings("error::RuntimeWarning")
@settings(max_examples=8)
@given(blocks=st.lists(BLOCKS, min_size=10, max_size=30), width=st.integers(1, 20_000))
def test_arbitrary_blocks_are_refused(blocks, width):
    assert match_form_template(RecognizedPage(width=width, height=1000, blocks=blocks)) is None
