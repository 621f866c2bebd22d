"""Groups the components of glyphs into lines."""

from collections import defaultdict
from dataclasses import dataclass
from functools import reduce

import numpy as np

from sokuri.imports.recognition.components import Box, label_components

# These are multiples of a glyph's size.
MIN_LINE_HEIGHT = 0.6
WORD_REACH = 0.85
BAND_REACH = 0.28
# A line of Hangul is about as high as its larger strokes are long.
MAX_SYLLABLE_HEIGHT = 1.45
# The glyphs of one line differ in size by less than this.
MAX_SIZE_RATIO = 2.1
MAX_GROUP_COUNT = 500


@dataclass(frozen=True)
class Group:
    labels: list[int]
    box: Box
    # The longer side of its larger components.
    glyph_extent: int


def group_into_lines(boxes: dict[int, Box], shape: tuple[int, ...], glyph_size: float) -> list[Group]:
    """`boxes` maps each component's label to its box in an image of `shape`."""
    # A stain or a corner of the page would join every line that it is next to, so it belongs to none.
    outliers = {
        label
        for group in group_by_bands(boxes, shape, glyph_size)
        for label in group.labels
        if boxes[label].height > MAX_SIZE_RATIO * max(group.glyph_extent, glyph_size * 0.8)
    }
    groups = group_by_bands({label: box for label, box in boxes.items() if label not in outliers}, shape, glyph_size)
    widest_groups = sorted(groups, key=lambda group: -group.box.width)[:MAX_GROUP_COUNT]
    return [group for group in join_stacked_groups(widest_groups) if group.box.height > MIN_LINE_HEIGHT * glyph_size]


def group_by_bands(boxes: dict[int, Box], shape: tuple[int, ...], glyph_size: float) -> list[Group]:
    """Each component paints a band through its centre, in proportion to its size.

    Neighbouring glyphs' bands overlap, while those of two lines stay apart even where a descender meets an ascender.
    """
    bands = np.zeros(shape, np.uint8)
    for box in boxes.values():
        # Touching letters form one wide component.
        size = min(box.extent, max(box.height, 1.3 * glyph_size))
        reach = max(size, glyph_size) * WORD_REACH if size > glyph_size / 3 else 0
        row, _ = box.center
        bands[Box(box.left, row, box.right, row + 1).expand(reach, size * BAND_REACH).slices] = 1
    band_labels, _ = label_components(bands)
    labels_by_band = defaultdict(list)
    for label, box in boxes.items():
        labels_by_band[band_labels[box.center]].append(label)
    return [create_group(labels, boxes) for labels in labels_by_band.values()]


def create_group(labels: list[int], boxes: dict[int, Box]) -> Group:
    extents = sorted(boxes[label].extent for label in labels)
    return Group(labels, reduce(Box.join, (boxes[label] for label in labels)), extents[(len(extents) - 1) * 4 // 5])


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
    return (
        extent < MAX_SIZE_RATIO * min(line.glyph_extent, group.glyph_extent)
        and (min(line.box.height, group.box.height) < 0.8 * extent or line.box.is_in_row_of(group.box))
        and line.box.measure_gap(group.box) < extent
        and line.box.join(group.box).height <= max(MAX_SYLLABLE_HEIGHT * extent, line.box.height * 1.1)
    )
