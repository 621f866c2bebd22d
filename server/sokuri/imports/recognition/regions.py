"""Finds lines of text in an ink image, in which text is bright and everything else is black."""

from dataclasses import dataclass
from functools import reduce
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

GrayImage = NDArray[Any]

MIN_GLYPH_PIXELS = 6
# These are multiples of the glyph size.
MAX_GLYPH_HEIGHT = 5
MAX_WORD_GAP = 1.1
MAX_STROKE_GAP = 0.14
MIN_LINE_HEIGHT = 0.5
# Tesseract is most accurate near this line height, in pixels.
LINE_HEIGHT = 40
LINE_MARGIN = 12
MAX_LINE_WIDTH = 4000
# A multiple of the text height.
MAX_BLOB_GAP = 0.6
# A shorter line has too few glyphs to show its slope.
MIN_SLOPED_ASPECT = 8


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
    def slices(self) -> tuple[slice, slice]:
        return slice(self.top, self.bottom), slice(self.left, self.right)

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


@dataclass(frozen=True)
class TextRegion:
    """A run of words without a wide gap. A row of a table or of a two-column page has several."""

    box: Box
    # Of the text. It is less than the box's if the line slopes.
    line_height: float
    # Level, black on white, and scaled to LINE_HEIGHT.
    image: GrayImage


def label_components(mask: GrayImage) -> tuple[GrayImage, GrayImage]:
    """Return the label of each pixel, and for each label its left, top, width, height and area. 0 is the background."""
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    return labels, statistics


def create_box(statistics: GrayImage) -> Box:
    left, top, width, height = map(int, statistics[:4])
    return Box(left, top, left + width, top + height)


def measure_glyph_size(mask: GrayImage) -> float:
    """Return the median extent of the glyph-shaped components, weighted by extent so that specks do not count."""
    _, statistics = label_components(mask)
    sides = np.sort(statistics[1:, 2:4], axis=1)
    is_glyph = (sides[:, 1] >= MIN_GLYPH_PIXELS) & (sides[:, 1] < 3 * sides[:, 0]) & (sides[:, 1] < max(mask.shape) / 8)
    extents = sides[is_glyph, 1]
    return float(np.median(np.repeat(extents, extents))) if len(extents) else MIN_GLYPH_PIXELS


def remove_non_glyphs(mask: GrayImage, glyph_size: float) -> GrayImage:
    """Remove specks, frames, rules and pictures."""
    labels, statistics = label_components(mask)
    _, _, widths, heights, areas = statistics.T
    is_rule = (widths > MAX_GLYPH_HEIGHT * glyph_size) & (areas < widths * glyph_size / 4)
    is_glyph = (areas >= max(3, (glyph_size / 12) ** 2)) & (heights < MAX_GLYPH_HEIGHT * glyph_size) & ~is_rule
    is_glyph[0] = False
    return is_glyph[labels]


def find_regions(ink: GrayImage, mask: GrayImage, glyph_size: float) -> list[TextRegion]:
    """`mask` marks the pixels of `ink` that belong to glyphs."""
    kernel = np.ones((int(glyph_size * MAX_STROKE_GAP) | 1, int(glyph_size * MAX_WORD_GAP) | 1), np.uint8)
    labels, statistics = label_components(cv2.dilate(mask.astype(np.uint8), kernel))
    regions = []
    for run in group_blobs(statistics, glyph_size):
        box = reduce(Box.join, (create_box(statistics[label]) for label in run))
        is_own_pixel = np.isin(labels[box.slices], run)
        region = crop_region(box, ink[box.slices] * is_own_pixel, mask[box.slices] & is_own_pixel)
        if MIN_LINE_HEIGHT <= region.line_height / glyph_size <= MAX_GLYPH_HEIGHT:
            regions.append(region)
    return regions


def group_blobs(statistics: GrayImage, glyph_size: float) -> list[list[int]]:
    """Return the labels of each region. Large or monospaced text has wider spaces than the dilation bridges."""
    runs: list[list[int]] = []
    boxes = {label: create_box(row) for label, row in enumerate(statistics) if label and row[3] > glyph_size / 3}
    thickness = statistics[:, 4] / statistics[:, 2]

    def is_adjacent(previous: int, label: int) -> bool:
        thinner, thicker = sorted(thickness[[previous, label]])
        return (
            -glyph_size < boxes[previous].measure_gap(boxes[label]) < thinner * MAX_BLOB_GAP
            and thicker < 2 * thinner
            and boxes[previous].is_in_row_of(boxes[label])
        )

    for label in sorted(boxes, key=lambda label: boxes[label].left):
        run = next(
            (run for run in runs if boxes[run[-1]].is_in_row_of(boxes[label]) and is_adjacent(run[-1], label)), None
        )
        if run is None:
            runs.append([label])
        else:
            run.append(label)
    return runs


def crop_region(box: Box, ink: GrayImage, mask: GrayImage) -> TextRegion:
    """Level each line separately, since perspective and curled paper give each its own slope."""
    rows, columns = np.nonzero(mask)
    slope = np.polyfit(columns, rows, 1)[0] if box.width > MIN_SLOPED_ASPECT * box.height else 0
    level_rows = rows - slope * columns
    top, line_height = level_rows.min(), np.ptp(level_rows) + 1
    scale = LINE_HEIGHT / line_height
    transform = np.array([[scale, 0, LINE_MARGIN], [-slope * scale, scale, LINE_MARGIN - top * scale]])
    size = (min(int(box.width * scale), MAX_LINE_WIDTH) + 2 * LINE_MARGIN, LINE_HEIGHT + 2 * LINE_MARGIN)
    smooth_ink = cv2.GaussianBlur(ink, (0, 0), 0.4 / scale) if scale < 0.7 else ink
    image = cv2.warpAffine(smooth_ink, transform, size, flags=cv2.INTER_CUBIC)
    return TextRegion(box, line_height, 255 - cv2.convertScaleAbs(image, alpha=255 / np.percentile(ink[mask], 90)))
