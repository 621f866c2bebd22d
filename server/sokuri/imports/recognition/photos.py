"""Reads the text of a photo or screenshot, in any orientation."""

import numpy as np
from PIL import Image

from sokuri.imports.checks import KOREAN_LANGUAGE
from sokuri.imports.recognition.components import GrayImage
from sokuri.imports.recognition.corrections import restore_step_numbers
from sokuri.imports.recognition.ink import extract_ink, find_text_angles, rotate_image, threshold_ink
from sokuri.imports.recognition.layout import Phrase, arrange_text
from sokuri.imports.recognition.passes import RecognizedText, list_doubtful_phrases, read_lines, run_in_parallel
from sokuri.imports.recognition.regions import (
    TextRegion,
    find_glyph_pixels,
    find_regions,
    remove_non_glyphs,
)

MAX_REGION_COUNT = 200
# Orientation is decided on the start of the longest lines.
PROBE_LINE_COUNT = 8
PROBE_WIDTH = 360
# Tesseract is about this confident of anything that it reads.
NOISE_CONFIDENCE = 55


def read_photo_text(photo: Image.Image) -> RecognizedText:
    regions = find_upright_regions(extract_ink(np.asarray(photo.convert("L"))))
    readings = read_lines([region.image for region in regions])
    phrases = [
        Phrase(region.box, reading.text) for region, reading in zip(regions, readings, strict=True) if reading.text
    ]
    return RecognizedText(restore_step_numbers(arrange_text(phrases)), list_doubtful_phrases(readings))


def find_upright_regions(ink: GrayImage) -> list[TextRegion]:
    glyph_mask, glyph_size = find_glyph_pixels(threshold_ink(ink))
    regions_by_angle, score_by_angle = {}, {}
    for angle in find_text_angles(glyph_mask, glyph_size):
        regions_by_angle[angle] = find_longest_regions(rotate_image(ink, angle), glyph_size)
        score_by_angle[angle], score_by_angle[angle + 180] = measure_legibility(regions_by_angle[angle])
    best_angle = max(score_by_angle, key=lambda angle: score_by_angle[angle])
    return regions_by_angle.get(best_angle) or find_longest_regions(rotate_image(ink, best_angle), glyph_size)


def find_longest_regions(ink: GrayImage, glyph_size: float) -> list[TextRegion]:
    """The texture of a picture or a table top yields many short regions, which the limit drops first."""
    regions = find_regions(ink, remove_non_glyphs(threshold_ink(ink), glyph_size), glyph_size)
    return sorted(regions, key=lambda region: -region.image.shape[1])[:MAX_REGION_COUNT]


def measure_legibility(regions: list[TextRegion]) -> tuple[float, float]:
    """Return a score for the regions as they are, and one for them upside down."""
    images = [region.image[:, :PROBE_WIDTH] for region in regions[:PROBE_LINE_COUNT]]
    readings = run_in_parallel([*images, *(np.rot90(image, 2) for image in images)], KOREAN_LANGUAGE)
    scores = [max(reading.confidence - NOISE_CONFIDENCE, 0) * len(reading.text) for reading in readings]
    return sum(scores[: len(images)]), sum(scores[len(images) :])
