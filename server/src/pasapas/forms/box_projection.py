"""Projects a template's boxes onto the photo. Distances are in PDF points."""

from dataclasses import dataclass

import cv2
import numpy as np

from pasapas.forms.alignment import Alignment
from pasapas.forms.geometry import Box, get_bounding_box, transform_points
from pasapas.forms.outline import Outline, Point
from pasapas.recognized_text import RecognizedPage

MAX_EXTRAPOLATION = 80.0
MIN_VISIBLE_RATIO = 0.6


@dataclass(frozen=True)
class MatchedBox:
    field_id: str
    rectangle: Outline
    """On the photo as it was recognised, whatever its rotation. It encloses the options, if there are any."""
    option_rectangles: dict[str, Outline]
    """The box to tick for each value. A lone tick box has the single value yes. Empty for a field to write in."""


def project_boxes(alignment: Alignment, page: RecognizedPage) -> list[MatchedBox]:
    """Return the fields that are in the frame, with all their options, and close to the matched anchors."""
    anchor_hull = cv2.convexHull(alignment.matched_anchor_centers.astype(np.float32))
    boxes = []
    for placement in alignment.template.placements:
        hull_distance = min(-cv2.pointPolygonTest(anchor_hull, corner, True) for corner in placement.box.corners)
        rectangle = _project_box(placement.box, alignment, page)
        if hull_distance > MAX_EXTRAPOLATION or rectangle is None:
            continue
        option_rectangles = {
            value: option_rectangle
            for value, box in placement.option_boxes.items()
            if (option_rectangle := _project_box(box, alignment, page))
        }
        if len(option_rectangles) == len(placement.option_boxes):
            boxes.append(MatchedBox(placement.field_id, rectangle, option_rectangles))
    return boxes


def _project_box(box: Box, alignment: Alignment, page: RecognizedPage) -> Outline | None:
    offset = alignment.residuals.estimate_offsets(np.array([box.center]))
    corners = transform_points(alignment.template_to_photo, box.corners + offset) / (page.width, page.height)
    full, visible = get_bounding_box(corners), get_bounding_box(corners.clip(0, 1))
    if visible.w * visible.h < MIN_VISIBLE_RATIO * full.w * full.h:
        return None
    return Outline(x=visible.x, y=visible.y, w=visible.w, h=visible.h, corners=[Point(x=x, y=y) for x, y in corners])
