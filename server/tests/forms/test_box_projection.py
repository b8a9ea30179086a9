import math

import numpy as np
import pytest

from pasapas.forms.matching import match_form_template
from pasapas.forms.templates import Anchor
from tests.forms.pages import PHOTO_SIDE, build_page, build_page_without_words, build_rotation, list_anchors


def match_boxes(page):
    return {box.field_id: box for box in match_form_template(page).boxes}


def convert_to_pixels(rectangle):
    return [value * PHOTO_SIDE for value in (rectangle.x, rectangle.y, rectangle.w, rectangle.h)]


@pytest.mark.parametrize(
    ("homography", "expected"),
    [
        pytest.param(np.eye(3), [239, 55.5, 56.5, 10.5], id="flat"),
        pytest.param(build_rotation(90), [934, 239, 10.5, 56.5], id="sideways"),
        pytest.param(np.array([(1, 0, 0), (0, 1, 0), (0.0004, 0, 1)]), [218, 49.5, 46, 10.5], id="perspective"),
    ],
)
def test_box_follows_the_photo_geometry(homography, expected):
    boxes = match_boxes(build_page(list_anchors("2042", 3), homography))

    assert convert_to_pixels(boxes["2042.salary"].rectangle) == pytest.approx(expected, abs=1)


def test_box_is_located_from_blocks_without_words():
    boxes = match_boxes(build_page_without_words(list_anchors("2042", 3)))

    assert convert_to_pixels(boxes["2042.salary"].rectangle) == pytest.approx([239, 55.5, 56.5, 10.5], abs=2)


def test_box_follows_the_curve_of_the_paper():
    anchors = [Anchor(token, x, y + 5 * math.cos((y - 60) / 90)) for token, x, y in list_anchors("2042", 3)]

    boxes = match_boxes(build_page(anchors))

    assert convert_to_pixels(boxes["2042.salary"].rectangle) == pytest.approx([239, 60.5, 56.5, 10.5], abs=1)


def test_choice_field_has_a_rectangle_for_each_option():
    options = match_boxes(build_page(list_anchors("2042", 1)))["2042.title"].option_rectangles

    assert {value: convert_to_pixels(rectangle) for value, rectangle in options.items()} == {
        "male": pytest.approx([173.5, 256, 11, 11], abs=1),
        "female": pytest.approx([235.5, 256, 11, 11], abs=1),
    }


def test_filer_column_comes_before_spouse_column():
    boxes = match_boxes(build_page(list_anchors("2042_c_pro", 3), build_rotation(180)))

    assert list(boxes) == [
        "2042_c_pro.sales_turnover",
        "2042_c_pro.services_turnover",
        "2042_c_pro.spouse_sales_turnover",
        "2042_c_pro.spouse_services_turnover",
    ]


def test_half_page_returns_only_the_boxes_in_the_frame():
    bottom_half = np.array([(1.5, 0, 0), (0, 1.5, -600), (0, 0, 1)])

    boxes = match_boxes(build_page(list_anchors("2042", 3), bottom_half))

    assert list(boxes) == ["2042.dividends", "2042.interest", "2042.opts_for_progressive_scale"]


def test_box_that_crosses_the_frame_is_clipped():
    shifted_right = np.array([(1, 0, 500), (0, 1, 0), (0, 0, 1)])

    rectangle = match_boxes(build_page(list_anchors("2042", 1), shifted_right))["2042.street_name"].rectangle

    assert rectangle.x + rectangle.w == pytest.approx(1)


def test_boxes_far_from_the_recognised_text_are_left_out():
    anchors = [anchor for anchor in list_anchors("2042", 3) if anchor.y > 500]

    assert list(match_boxes(build_page(anchors))) == [
        "2042.dividends",
        "2042.interest",
        "2042.opts_for_progressive_scale",
    ]


def test_page_of_instructions_has_no_boxes():
    assert match_boxes(build_page(list_anchors("s3704", 2))) == {}


def test_corners_start_at_the_printed_top_left_of_a_sideways_page():
    outline = match_boxes(build_page(list_anchors("2042", 3), build_rotation(90)))["2042.salary"].rectangle

    coordinates = [value * PHOTO_SIDE for corner in outline.corners for value in (corner.x, corner.y)]

    assert coordinates == pytest.approx([944.5, 239, 944.5, 295.5, 934, 295.5, 934, 239], abs=1)
