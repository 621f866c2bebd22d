"""Connected components of a mask, and their bounding boxes."""

from dataclasses import dataclass
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

GrayImage = NDArray[Any]


@dataclass(frozen=True)
class Box:
    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top

    @property
    def extent(self) -> int:
        return max(self.width, self.height)

    @property
    def slices(self) -> tuple[slice, slice]:
        return slice(self.top, self.bottom), slice(self.left, self.right)

    @property
    def center(self) -> tuple[int, int]:
        """The row and the column."""
        return (self.top + self.bottom) // 2, (self.left + self.right) // 2

    def expand(self, horizontal_margin: float, vertical_margin: float) -> "Box":
        x, y = round(horizontal_margin), round(vertical_margin)
        return Box(max(self.left - x, 0), max(self.top - y, 0), self.right + x, self.bottom + y)

    def is_in_row_of(self, other: "Box") -> bool:
        return min(self.bottom, other.bottom) - max(self.top, other.top) > min(self.height, other.height) / 2

    def measure_gap(self, other: "Box") -> int:
        """Return the horizontal distance to `other`, which is negative if they overlap."""
        return max(self.left, other.left) - min(self.right, other.right)

    def join(self, other: "Box") -> "Box":
        return Box(
            min(self.left, other.left),
            min(self.top, other.top),
            max(self.right, other.right),
            max(self.bottom, other.bottom),
        )


def label_components(mask: GrayImage) -> tuple[GrayImage, GrayImage]:
    """Return the label of each pixel, and for each label its left, top, width, height and area. 0 is the background."""
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    return labels, statistics


def create_box(statistics: GrayImage) -> Box:
    left, top, width, height = map(int, statistics[:4])
    return Box(left, top, left + width, top + height)
