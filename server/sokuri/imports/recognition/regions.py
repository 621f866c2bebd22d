"""Finds lines of text in an ink image, in which text is bright and everything else is black."""

from dataclasses import dataclass

import cv2
import numpy as np

from sokuri.imports.recognition.components import Box, GrayImage, create_box, label_components
from sokuri.imports.recognition.grouping import group_into_lines

MIN_GLYPH_PIXELS = 6
# These are multiples of the glyph size.
MIN_RULE_LENGTH = 4
MAX_GLYPH_HEIGHT = 5
# Tesseract is most accurate near this line height, in pixels.
LINE_HEIGHT = 40
LINE_MARGIN = 12
MIN_SPACE_WIDTH = 10
MAX_LINE_WIDTH = 4000
# A shorter line has too few glyphs to show its slope.
MIN_SLOPED_ASPECT = 6


@dataclass(frozen=True)
class TextRegion:
    """A run of words without a wide gap. A row of a table or of a two-column page has several."""

    box: Box
    # Level, black on white, and scaled to LINE_HEIGHT.
    image: GrayImage


def find_glyph_pixels(mask: GrayImage) -> tuple[GrayImage, float]:
    """Return the mask of the components that are shaped and sized like a typical glyph, and that typical size."""
    labels, statistics = label_components(mask)
    shorter_sides, extents = np.sort(statistics[:, 2:4], axis=1).T
    is_glyph = (extents >= MIN_GLYPH_PIXELS) & (extents < 3 * shorter_sides) & (extents < max(mask.shape) / 8)
    # Weighting the median by extent keeps specks from deciding it.
    glyph_size = float(np.median(np.append(np.repeat(extents[is_glyph], extents[is_glyph]), MIN_GLYPH_PIXELS)))
    return (is_glyph & (extents > glyph_size / 3) & (extents < glyph_size * 2))[labels], glyph_size


def find_rules(mask: GrayImage, glyph_size: float) -> GrayImage:
    """Mark underlines and the lines of a grid, which would take the glyphs that touch them away with them."""
    along = np.ones((1, int(glyph_size * MIN_RULE_LENGTH)), np.uint8)
    # Thickening a rule keeps it unbroken where it slopes.
    across = np.ones((5, 1), np.uint8)
    horizontal = cv2.morphologyEx(cv2.dilate(mask.astype(np.uint8), across), cv2.MORPH_OPEN, along)
    vertical = cv2.morphologyEx(cv2.dilate(mask.astype(np.uint8), across.T), cv2.MORPH_OPEN, along.T)
    return np.asarray(np.logical_or(horizontal, vertical))


def remove_non_glyphs(mask: GrayImage, glyph_size: float) -> GrayImage:
    """Remove specks, frames, rules and pictures."""
    labels, statistics = label_components(mask & ~find_rules(mask, glyph_size))
    _, _, widths, heights, areas = statistics.T
    is_rule = (widths > MAX_GLYPH_HEIGHT * glyph_size) & (areas < widths * glyph_size / 4)
    is_glyph = (areas >= max(3, (glyph_size / 12) ** 2)) & (heights < MAX_GLYPH_HEIGHT * glyph_size) & ~is_rule
    is_glyph[0] = False
    return np.asarray(is_glyph[labels])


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


def split_last_word(line_image: GrayImage) -> tuple[GrayImage, GrayImage] | None:
    """Return the images before and after the last space of a TextRegion's image, if it has a space."""
    inked_columns = np.flatnonzero(line_image.min(axis=0) < 128)
    space_indexes = np.flatnonzero(np.diff(inked_columns) > MIN_SPACE_WIDTH)
    if len(space_indexes) == 0:
        return None
    middle = int(inked_columns[space_indexes[-1] :][:2].mean())
    head, tail = (
        np.pad(part, ((0, 0), (LINE_MARGIN, LINE_MARGIN)), constant_values=255)
        for part in np.hsplit(line_image, [middle])
    )
    return head, tail
