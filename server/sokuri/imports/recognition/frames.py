"""Reads the captions that are burned into a video."""

from collections.abc import Iterator
from datetime import datetime

import cv2
import numpy as np
from django.utils import timezone

from sokuri.imports.recognition.components import GrayImage, create_box, label_components
from sokuri.imports.recognition.containers import decode_frames
from sokuri.imports.recognition.passes import RecognizedText, list_doubtful_phrases, read_lines
from sokuri.imports.recognition.regions import TextRegion, find_regions

SAMPLE_INTERVAL_SECONDS = 0.45
SHORT_SIDE = 720
MAX_ASPECT_RATIO = 3
# In pixels of the scaled frame.
GLYPH_SIZE = 30
MAX_GLYPH_SIZE = 110
MAX_STROKE_WIDTH = 21
MIN_STROKE_AREA = 8
MIN_NEW_PIXEL_COUNT = 200
MIN_BRIGHTNESS = 170
MIN_EDGE_CONTRAST = 90
MIN_LINE_ASPECT = 1.8
# The share of a line's pixels that two samples have in common if both show that line.
MIN_SHARED_RATIO = 0.85
MAX_LINE_COUNT = 300
MIN_CONFIDENCE = 60


def read_on_screen_text(file: bytes, stop_at: datetime) -> RecognizedText:
    """Return each distinct caption line that appears before `stop_at`, in order."""
    trackers = [CaptionTracker(), CaptionTracker()]
    line_images: list[GrayImage] = []
    for frame in sample_frames(file):
        if timezone.now() >= stop_at or len(line_images) >= MAX_LINE_COUNT:
            break
        # The second tracker follows dark text on a light box.
        regions = [*trackers[0].find_new_lines(frame), *trackers[1].find_new_lines(255 - frame)]
        line_images += [region.image for region in sorted(regions, key=lambda region: region.box.top)]
    readings = [reading for reading in read_lines(line_images) if reading.confidence >= MIN_CONFIDENCE]
    distinct_lines = {reading.text.replace(" ", ""): reading.text for reading in readings}.values()
    return RecognizedText("\n".join(distinct_lines), list_doubtful_phrases(readings))


def sample_frames(file: bytes) -> Iterator[GrayImage]:
    next_time = 0.0
    for frame in decode_frames(file, "video"):
        if (frame.time or 0) >= next_time:
            next_time = (frame.time or 0) + SAMPLE_INTERVAL_SECONDS
            scale = SHORT_SIDE / max(min(frame.width, frame.height), max(frame.width, frame.height) / MAX_ASPECT_RATIO)
            yield frame.to_ndarray(width=round(frame.width * scale), height=round(frame.height * scale), format="gray")


class CaptionTracker:
    """Reports each line of light text once: at the second consecutive sample that shows it."""

    def __init__(self) -> None:
        self.previous_mask: GrayImage = np.zeros(0, bool)
        self.previous_steady_mask: GrayImage = np.zeros(0, bool)

    def find_new_lines(self, frame: GrayImage) -> list[TextRegion]:
        if self.previous_mask.shape != frame.shape:
            self.previous_mask = self.previous_steady_mask = np.zeros(frame.shape, bool)
        mask, steady_mask = mask_light_strokes(frame, self.previous_mask)
        known_mask = self.previous_steady_mask
        self.previous_mask, self.previous_steady_mask = mask, steady_mask
        if np.count_nonzero(steady_mask & ~known_mask) < MIN_NEW_PIXEL_COUNT:
            return []
        ink = frame * cv2.dilate(steady_mask.astype(np.uint8), np.ones((3, 3), np.uint8))
        return [
            region
            for region in find_regions(ink, steady_mask, GLYPH_SIZE)
            if region.box.width > MIN_LINE_ASPECT * region.box.height
            and is_same_line(steady_mask[region.box.slices], mask[region.box.slices])
            and not is_same_line(steady_mask[region.box.slices], known_mask[region.box.slices])
        ]


def mask_light_strokes(frame: GrayImage, previous_mask: GrayImage) -> tuple[GrayImage, GrayImage]:
    """Mark the glyph-sized components that are much lighter than their surroundings, and those of them that are steady.

    Highlights in the picture move between samples, and captions do not.
    """
    labels, statistics = label_components(frame > MIN_BRIGHTNESS)
    _, _, widths, heights, areas = statistics.T
    is_glyph_sized = (areas > MIN_STROKE_AREA) & (heights < MAX_GLYPH_SIZE) & (widths < 3 * MAX_GLYPH_SIZE)
    mask, steady_mask = np.zeros((2, *frame.shape), bool)
    prominence = cv2.morphologyEx(frame, cv2.MORPH_TOPHAT, np.ones((MAX_STROKE_WIDTH, MAX_STROKE_WIDTH), np.uint8))
    for label in np.flatnonzero(is_glyph_sized):
        slices = create_box(statistics[label]).slices
        is_own = labels[slices] == label
        if prominence[slices][is_own].mean() > MIN_EDGE_CONTRAST:
            mask[slices] |= is_own
            if previous_mask[slices][is_own].mean() > MIN_SHARED_RATIO:
                steady_mask[slices] |= is_own
    return mask, steady_mask


def is_same_line(first_mask: GrayImage, second_mask: GrayImage) -> bool:
    return bool(
        np.count_nonzero(first_mask & second_mask) > np.count_nonzero(first_mask | second_mask) * MIN_SHARED_RATIO
    )
