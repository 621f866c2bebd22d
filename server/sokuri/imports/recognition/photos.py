"""Reads the text of a photo or screenshot, in any orientation."""

import numpy as np
from PIL import Image

from sokuri.imports.recognition.components import GrayImage
from sokuri.imports.recognition.ink import extract_ink, measure_text_angle, rotate_image, threshold_ink
from sokuri.imports.recognition.layout import Phrase, arrange_text
from sokuri.imports.recognition.passes import RecognizedText, list_doubtful_phrases, read_lines, run_in_parallel
from sokuri.imports.recognition.regions import (
    TextRegion,
    find_regions,
    find_glyph_pixels,
    remove_non_glyphs,
)
from sokuri.imports.checks import KOREAN_LANGUAGE

MAX_REGION_COUNT = 200
# Orientation is decided on the start of the longest lines.
PROBE_LINE_COUNT = 8
PROBE_WIDTH = 360
# Tesseract is about this confident of anything that it reads.
NOISE_CONFIDENCE = 55


def read_photo_text(photo: Image.Image) -> RecognizedText:
    ink = extract_ink(np.asarray(photo.convert("L")))
    glyph_mask, glyph_size = find_glyph_pixels(threshold_ink(ink))
    ink = rotate_image(ink, measure_text_angle(glyph_mask, glyph_size))
    regions = find_longest_regions(ink, glyph_size)
    if is_upside_down(regions):
        regions = find_longest_regions(rotate_image(ink, 180), glyph_size)
    readings = read_lines([region.image for region in regions])
    phrases = [
        Phrase(region.box, reading.text) for region, reading in zip(regions, readings, strict=True) if reading.text
    ]
    return RecognizedText(arrange_text(phrases), list_doubtful_phrases(readings))


def find_longest_regions(ink: GrayImage, glyph_size: float) -> list[TextRegion]:
    """The texture of a picture or a table top yields many short regions, which the limit drops first."""
    regions = find_regions(ink, remove_non_glyphs(threshold_ink(ink), glyph_size), glyph_size)
    return sorted(regions, key=lambda region: -region.image.shape[1])[:MAX_REGION_COUNT]


def is_upside_down(regions: list[TextRegion]) -> bool:
    upright_images = [region.image[:, :PROBE_WIDTH] for region in regions[:PROBE_LINE_COUNT]]
    flipped_images = [np.rot90(image, 2) for image in upright_images]
    readings = run_in_parallel(upright_images + flipped_images, KOREAN_LANGUAGE)
    scores = [max(reading.confidence - NOISE_CONFIDENCE, 0) * len(reading.text) for reading in readings]
    return sum(scores[len(upright_images) :]) > sum(scores[: len(upright_images)])
