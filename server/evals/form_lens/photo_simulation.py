"""Turns a rendered page into a simulated phone photo whose geometry is known."""

from dataclasses import dataclass
from enum import StrEnum

import cv2
import numpy as np
from PIL import Image

from pasapas.forms.geometry import Box, Homography, Points, transform_points

PIXELS_PER_POINT = 3.5
"""An A4 page is 2,950 pixels tall, as when it fills three quarters of a 12-megapixel photo."""
MARGIN_RATIO = 0.05
BACKGROUND_LEVEL = 170
NOISE_SIGMA = 3
CURVE_AMPLITUDE = 3
"""In PDF points. Two waves add up to 2 mm either way, more than half a row of form 2042."""
CURVE_WAVELENGTHS = (800, 560)


class Condition(StrEnum):
    SKEW = "skew"
    SHADOW = "shadow"
    BLUR = "blur"
    HALF_PAGE = "half_page"
    SIDEWAYS = "sideways"
    CURVED = "curved"


@dataclass(frozen=True)
class CameraView:
    page_to_photo: Homography
    """From PDF points to pixels."""
    width: int
    height: int
    quarter_turns: int
    curve_phases: list[float]
    """Empty for a flat page."""

    def project_points(self, points: Points) -> Points:
        """Return the pixels at which `points` of the page appear."""
        curved_points = points
        if self.curve_phases:
            # Two fixed-point iterations invert the remapping of _curve_page to within 0.01 point.
            for _ in range(2):
                curved_points = points + _compute_curve_offsets(curved_points, self.curve_phases)
        return transform_points(self.page_to_photo, curved_points)


def choose_camera_view(page_size: tuple[float, float], condition: Condition, random: np.random.Generator) -> CameraView:
    """Every condition has a slight rotation and perspective; Condition.SKEW has more."""
    region = Box(0, 0, *page_size)
    margin = MARGIN_RATIO * region.h
    if condition is Condition.HALF_PAGE:
        region = Box(0, random.choice([0, region.h / 2 + margin]), region.w, region.h / 2 - margin)
    width, height = (round((side + 2 * margin) * PIXELS_PER_POINT) for side in (region.w, region.h))

    max_degrees, max_corner_shift = (6, 0.035) if condition is Condition.SKEW else (2, 0.012)
    corner_shifts = random.uniform(-max_corner_shift, max_corner_shift, (4, 2)) * (region.w, region.h)
    corners = (region.corners - (0, region.y) + margin + corner_shifts) * PIXELS_PER_POINT
    perspective = cv2.getPerspectiveTransform(region.corners.astype(np.float32), corners.astype(np.float32))
    rotation = cv2.getRotationMatrix2D((width / 2, height / 2), random.uniform(-max_degrees, max_degrees), 1)
    page_to_photo = np.vstack([rotation, (0, 0, 1)]) @ perspective

    quarter_turns = int(random.choice([1, 3])) if condition is Condition.SIDEWAYS else 0
    for _ in range(quarter_turns):
        page_to_photo = np.array([(0, -1, height), (1, 0, 0), (0, 0, 1)]) @ page_to_photo
        width, height = height, width
    curve_phases = random.uniform(0, 2 * np.pi, 3).tolist() if condition is Condition.CURVED else []
    return CameraView(page_to_photo, width, height, quarter_turns, curve_phases)


def simulate_photo(
    page_image: Image.Image, view: CameraView, condition: Condition, random: np.random.Generator
) -> Image.Image:
    """`page_image` is a greyscale rendering at PIXELS_PER_POINT."""
    image_to_photo = view.page_to_photo @ np.diag([1 / PIXELS_PER_POINT, 1 / PIXELS_PER_POINT, 1])
    if view.curve_phases:
        page_image = _curve_page(page_image, view.curve_phases)
    page_pixels = np.asarray(page_image, dtype=np.float32)
    size = (view.width, view.height)
    pixels = cv2.warpPerspective(page_pixels, image_to_photo, size, borderValue=(BACKGROUND_LEVEL,))
    pixels = cv2.GaussianBlur(pixels, (0, 0), random.uniform(1.2, 1.7) if condition is Condition.BLUR else 0.6)
    if condition is Condition.SHADOW:
        angle, darkness = random.uniform(0, 2 * np.pi), random.uniform(0.35, 0.55)
        x, y = np.linspace(-1, 1, view.width)[None, :], np.linspace(-1, 1, view.height)[:, None]
        edge_distance = x * np.cos(angle) + y * np.sin(angle) + random.uniform(-0.3, 0.3)
        pixels = pixels * (1 - darkness / (1 + np.exp(-15 * edge_distance)))
    noise = NOISE_SIGMA * random.standard_normal(pixels.shape, dtype=np.float32)
    return Image.fromarray(np.clip(pixels + noise, 0, 255).astype(np.uint8))


def _curve_page(page_image: Image.Image, phases: list[float]) -> Image.Image:
    """Distort the page as a sheet that was folded in three and does not lie flat."""
    pixel_grid = np.dstack(np.meshgrid(np.arange(page_image.width), np.arange(page_image.height)))
    source_grid = pixel_grid - _compute_curve_offsets(pixel_grid / PIXELS_PER_POINT, phases) * PIXELS_PER_POINT
    source_x, source_y = cv2.split(source_grid.astype(np.float32))
    return Image.fromarray(
        cv2.remap(np.asarray(page_image), source_x, source_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    )


def _compute_curve_offsets(points: Points, phases: list[float]) -> Points:
    x_angle, y_angle = np.moveaxis(2 * np.pi * points / CURVE_WAVELENGTHS, -1, 0)
    offsets = [np.sin(y_angle + phases[0]), np.sin(y_angle + phases[1]) + np.sin(x_angle + phases[2])]
    return CURVE_AMPLITUDE * np.stack(offsets, axis=-1, dtype=np.float64)
