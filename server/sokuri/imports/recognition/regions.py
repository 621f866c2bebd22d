"""Finds lines of text in an ink image, in which text is bright and everything else is black."""

from collections import defaultdict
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
MIN_LINE_HEIGHT = 0.6
WORD_REACH = 0.85
BAND_REACH = 0.28
# A line of Hangul is about as high as its larger strokes are long.
MAX_SYLLABLE_HEIGHT = 1.45
MAX_GROUP_COUNT = 500
# Tesseract is most accurate near this line height, in pixels.
LINE_HEIGHT = 40
LINE_MARGIN = 12
MAX_LINE_WIDTH = 4000
# A shorter line has too few glyphs to show its slope.
MIN_SLOPED_ASPECT = 6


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


@dataclass(frozen=True)
class TextRegion:
    """A run of words without a wide gap. A row of a table or of a two-column page has several."""

    box: Box
    # Level, black on white, and scaled to LINE_HEIGHT.
    image: GrayImage


@dataclass(frozen=True)
class Group:
    labels: list[int]
    box: Box
    # The longer side of its larger components.
    glyph_extent: int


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
    labels, statistics = label_components(mask)
    boxes = {label: create_box(row) for label, row in enumerate(statistics) if label}
    groups = group_into_lines(boxes, mask.shape, glyph_size)
    is_in_line = np.zeros(len(statistics), bool)
    is_in_line[[label for group in groups for label in group.labels]] = True
    regions = []
    for group in groups:
        box = group.box.expand(glyph_size * 0.4, glyph_size * 0.2)
        nearby_labels = labels[box.slices]
        is_own = np.isin(nearby_labels, group.labels)
        # Dots and commas belong to no group, and stay in the image of the line that they are near.
        is_visible = is_own | (mask[box.slices] & ~is_in_line[nearby_labels])
        visible_ink = ink[box.slices] * cv2.dilate(is_visible.astype(np.uint8), np.ones((5, 5), np.uint8))
        regions.append(crop_region(box, visible_ink, is_own))
    return regions


def group_into_lines(boxes: dict[int, Box], shape: tuple[int, ...], glyph_size: float) -> list[Group]:
    """Return the components of each region.

    Each component paints a band through its centre, in proportion to its size. Neighbouring glyphs' bands overlap,
    while the bands of two lines stay apart even where a descender meets an ascender.
    """
    bands = np.zeros(shape, np.uint8)
    for box in boxes.values():
        extent = min(max(box.width, box.height), max(box.height, 1.3 * glyph_size))
        row, column = box.center
        reach = max(extent, glyph_size) if extent > glyph_size / 3 else 0
        bands[Box(box.left, row, box.right, row + 1).expand(reach * WORD_REACH, extent * BAND_REACH).slices] = 1
    band_labels, _ = label_components(bands)
    labels_by_band = defaultdict(list)
    for label, box in boxes.items():
        labels_by_band[band_labels[box.center]].append(label)
    groups = [create_group(labels, boxes) for labels in labels_by_band.values()]
    widest_groups = sorted(groups, key=lambda group: -group.box.width)[:MAX_GROUP_COUNT]
    return [group for group in join_stacked_groups(widest_groups) if group.box.height > MIN_LINE_HEIGHT * glyph_size]


def create_group(labels: list[int], boxes: dict[int, Box]) -> Group:
    extents = sorted(max(boxes[label].width, boxes[label].height) for label in labels)
    return Group(labels, reduce(Box.join, (boxes[label] for label in labels)), extents[len(extents) * 4 // 5])


def join_stacked_groups(groups: list[Group]) -> list[Group]:
    """The letters of syllables such as 우 and 드 are stacked, so their bands may miss each other."""
    lines: list[Group] = []
    for group in groups:
        index = next((index for index, line in enumerate(lines) if are_one_line(line, group)), None)
        if index is None:
            lines.append(group)
        else:
            line = lines[index]
            extent = max(line.glyph_extent, group.glyph_extent)
            lines[index] = Group(line.labels + group.labels, line.box.join(group.box), extent)
    return lines


def are_one_line(line: Group, group: Group) -> bool:
    extent = max(line.glyph_extent, group.glyph_extent)
    if group.box.top > line.box.bottom + extent / 2 or line.box.top > group.box.bottom + extent / 2:
        return False
    is_part = min(line.box.height, group.box.height) < 0.8 * extent or line.box.is_in_row_of(group.box)
    max_height = max(MAX_SYLLABLE_HEIGHT * extent, line.box.height * 1.1)
    return is_part and line.box.measure_gap(group.box) < extent and line.box.join(group.box).height <= max_height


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
    return TextRegion(box, 255 - cv2.convertScaleAbs(image, alpha=255 / np.percentile(ink[mask], 90)))
