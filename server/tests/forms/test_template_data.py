import itertools

import numpy as np
import pytest

from pasapas.catalog.loader import load_catalog
from pasapas.catalog.records.dossier_key import ValueType
from pasapas.forms.geometry import Box
from pasapas.forms.templates import load_form_templates
from pasapas.language import Language
from tests.forms.pages import get_template

CATALOG = load_catalog(Language.EN)

each_template = pytest.mark.parametrize(
    "template",
    [template for template in load_form_templates() if template.placements],
    ids=lambda template: f"{template.form_code}-{template.page_number}",
)


@pytest.mark.parametrize("form_code", CATALOG.forms)
def test_every_field_has_one_box_on_its_page(form_code):
    placed_fields = [
        (template.page_number, placement.field_id)
        for template in load_form_templates()
        if template.form_code == form_code
        for placement in template.placements
    ]

    assert sorted(placed_fields) == sorted((field.page, field.id) for field in CATALOG.forms[form_code].fields)


@each_template
def test_every_option_has_a_box(template):
    for placement in template.placements:
        field = CATALOG.fields[placement.field_id]
        if field.value_type is ValueType.BOOLEAN:
            assert set(placement.option_boxes) in ({"yes"}, {"yes", "no"}), field.id
        else:
            assert set(placement.option_boxes) == {option.value for option in field.options}, field.id


@each_template
def test_boxes_are_on_the_page(template):
    page = Box(0, 0, template.width, template.height)

    for placement in template.placements:
        assert page.contains(placement.box.corners).all(), placement.field_id


@each_template
def test_no_box_covers_the_center_of_another(template):
    boxes = [box for placement in template.placements for box in placement.option_boxes.values() or [placement.box]]

    for first, second in itertools.permutations(boxes, 2):
        assert not first.contains(np.array([second.center])).any()


@pytest.mark.parametrize(
    ("form_code", "page_number"),
    [("2042", 3), ("2042", 4), ("2042_c_pro", 1), ("2042_c_pro", 3), ("2042_c_pro", 6), ("2042_c_pro", 8)],
)
def test_tax_box_is_right_of_its_printed_code(form_code, page_number):
    template = get_template(form_code, page_number)

    for placement in template.placements:
        if box_code := CATALOG.fields[placement.field_id].box_code:
            code_region = placement.box._replace(x=placement.box.x - 60, w=60)
            code_centers = template.anchors.centers[template.anchor_indices[box_code.lower()]]
            assert code_region.contains(code_centers).any(), box_code
