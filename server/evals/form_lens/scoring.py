"""Compares the match of one photo with its ground truth."""

import time
from dataclasses import dataclass

from evals.form_lens.photo_simulation import CameraView
from evals.form_lens.samples import Sample
from pasapas.forms.geometry import Box, get_bounding_box
from pasapas.forms.matching import FormMatch, match_form_template
from pasapas.forms.templates import FieldPlacement, load_form_templates
from pasapas.recognized_text import RecognizedPage, Rectangle


@dataclass(frozen=True)
class Outcome:
    sample: Sample
    match: FormMatch | None
    is_identified: bool
    """The form, the page and the rotation are all right."""
    box_ious: list[float]
    """One value for each box or option that is wholly in the frame. A box that was not returned scores 0."""
    elapsed_milliseconds: float

    @property
    def is_wrong_template(self) -> bool:
        if self.match is None:
            return False
        return not self.is_identified or (self.sample.year_offset != 0 and self.match.is_year_confirmed)


def score_sample(sample: Sample, page: RecognizedPage, view: CameraView) -> Outcome:
    start_time = time.perf_counter()
    match = match_form_template(page)
    elapsed_milliseconds = 1000 * (time.perf_counter() - start_time)

    expected_identity = (sample.form_code, sample.page_number, view.quarter_turns)
    is_identified = match is not None and (match.form_code, match.page_number, match.quarter_turns) == expected_identity
    matched_boxes = {box.field_id: box for box in match.boxes} if match and is_identified else {}
    box_ious = []
    for placement in _list_visible_placements(sample, view):
        matched_box = matched_boxes.get(placement.field_id)
        if matched_box is None:
            box_ious += [0.0] * max(len(placement.option_boxes), 1)
        elif placement.option_boxes:
            for value, box in placement.option_boxes.items():
                box_ious.append(_compute_iou(_project_box(box, view), matched_box.option_rectangles[value]))
        else:
            box_ious.append(_compute_iou(_project_box(placement.box, view), matched_box.rectangle))
    return Outcome(sample, match, is_identified, box_ious, elapsed_milliseconds)


def _list_visible_placements(sample: Sample, view: CameraView) -> list[FieldPlacement]:
    return [
        placement
        for template in load_form_templates()
        if (template.form_code, template.page_number) == (sample.form_code, sample.page_number)
        for placement in template.placements
        if all(0 <= coordinate <= 1 for coordinate in _project_box(placement.box, view).corners.flat)
    ]


def _project_box(box: Box, view: CameraView) -> Box:
    return get_bounding_box(view.project_points(box.corners) / (view.width, view.height))


def _compute_iou(expected: Box, actual: Rectangle) -> float:
    overlap_width = min(expected.x + expected.w, actual.x + actual.w) - max(expected.x, actual.x)
    overlap_height = min(expected.y + expected.h, actual.y + actual.h) - max(expected.y, actual.y)
    intersection = max(overlap_width, 0) * max(overlap_height, 0)
    return intersection / (expected.w * expected.h + actual.w * actual.h - intersection)
