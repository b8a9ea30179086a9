"""Points and axis-aligned boxes, with the origin at the top left."""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

Points = NDArray[np.float64]
"""An array of shape (count, 2)."""
Homography = NDArray[np.floating]
"""A perspective transform of shape (3, 3)."""


class Box(NamedTuple):
    x: float
    y: float
    w: float
    h: float

    @property
    def center(self) -> tuple[float, float]:
        return self.x + self.w / 2, self.y + self.h / 2

    @property
    def corners(self) -> Points:
        right, bottom = self.x + self.w, self.y + self.h
        return np.array([(self.x, self.y), (right, self.y), (right, bottom), (self.x, bottom)], dtype=float)

    def contains(self, points: Points) -> NDArray[np.bool_]:
        x, y = points[:, 0], points[:, 1]
        return (x >= self.x) & (x <= self.x + self.w) & (y >= self.y) & (y <= self.y + self.h)


def get_bounding_box(points: Points) -> Box:
    (left, top), (right, bottom) = points.min(axis=0).tolist(), points.max(axis=0).tolist()
    return Box(left, top, right - left, bottom - top)


def transform_points(homography: Homography, points: Points) -> Points:
    homogeneous = points @ homography[:, :2].T + homography[:, 2]
    return homogeneous[:, :2] / homogeneous[:, 2:]


def compute_distances(first: Points, second: Points) -> NDArray[np.float64]:
    """Return the distance from each point of `first` (rows) to each point of `second` (columns)."""
    return np.sqrt((first[:, :1] - second[:, 0]) ** 2 + (first[:, 1:] - second[:, 1]) ** 2)
