from pasapas.api_model import ApiModel
from pasapas.recognized_text import Rectangle


class Point(ApiModel):
    """Normalised like a `Rectangle`, but it may lie outside the photo."""

    x: float
    y: float


class Outline(Rectangle):
    """A box on a photo. On a tilted page, the rectangle that encloses it also covers its neighbours."""

    corners: list[Point] = []
    """Clockwise from the printed top left. Empty on an unknown form, where only the rectangle is known."""
