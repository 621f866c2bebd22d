"""Neither model knows the glyphs ½, ¼ or ⅓, so each is found by its shape and replaced with full-size figures."""

import re
from collections.abc import Sequence
from itertools import product

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from sokuri.imports.checks import ENGLISH_LANGUAGE
from sokuri.imports.recognition.components import Box, GrayImage, create_box, label_components
from sokuri.imports.recognition.regions import LINE_HEIGHT, LINE_MARGIN
from sokuri.imports.recognition.tesseract import run_tesseract

DARK_LEVEL = 130
# The slash is a hairline, which is lighter than the figures.
HAIRLINE_LEVEL = 175
MIN_HEIGHT = LINE_HEIGHT * 0.55
# Horizontal pixels per vertical pixel.
SLASH_SLANTS = np.arange(0.45, 1.0, 0.05)
MIN_SLASH_COVERAGE = 0.85
# These are multiples of the fraction's height.
SLASH_HALF_WIDTH = 0.09
MIN_DIGIT_HEIGHT = 0.4
MAX_DIGIT_HEIGHT = 0.72
# Wider than this, a numerator is not a 1, which Tesseract misreads when it stands alone.
MAX_ONE_ASPECT = 0.55
FRACTION_PATTERN = re.compile(r"1/[2348]|2/3|3/[48]")


def expand_fractions(line_images: Sequence[GrayImage]) -> list[GrayImage]:
    candidates = [
        (index, box, digits)
        for index, image in enumerate(line_images)
        for box in find_candidate_boxes(image)
        if (digits := split_fraction(image[box.slices]))
    ]
    readings = run_tesseract([draw_digits(digits) for _, _, digits in candidates], ENGLISH_LANGUAGE)
    expanded_images = list(line_images)
    # From right to left, so that a replacement does not move the next one.
    for (index, box, digits), reading in reversed(list(zip(candidates, readings, strict=True))):
        if fraction := parse_fraction(reading.text, numerator_image=digits[0]):
            image = expanded_images[index]
            # The space separates it from a whole number: 1½ becomes 1 1/2.
            replacement = draw_text(f" {fraction}", box, len(image))
            expanded_images[index] = np.hstack(
                [image[:, : max(box.left - 1, 0)], replacement, image[:, box.right + 1 :]]
            )
    return expanded_images


def find_candidate_boxes(line_image: GrayImage) -> list[Box]:
    """A dark threshold breaks the slash, and a light one joins blurred neighbours, so both are tried."""
    boxes = find_square_glyphs(line_image < HAIRLINE_LEVEL)
    dark_boxes = find_square_glyphs(line_image < DARK_LEVEL)
    boxes += [box for box in dark_boxes if all(box.measure_gap(other) >= 0 for other in boxes)]
    return sorted(boxes, key=lambda box: box.left)


def find_square_glyphs(is_dark: GrayImage) -> list[Box]:
    """Return, from left to right, each roughly square group of components that overlap horizontally."""
    glyphs: list[Box] = []
    for component in sorted(map(create_box, label_components(is_dark)[1][1:]), key=lambda box: box.left):
        is_small = glyphs and min(glyphs[-1].height, component.height) < MIN_HEIGHT
        if glyphs and component.left < glyphs[-1].right + (1 if is_small else -1):
            glyphs[-1] = glyphs[-1].join(component)
        else:
            glyphs.append(component)
    return [box for box in glyphs if box.height > MIN_HEIGHT and 0.6 < box.width / box.height < 1.6]


def split_fraction(glyph: GrayImage) -> list[GrayImage] | None:
    """Return the numerator and the denominator, if `glyph` is a slash with a small figure above and below it."""
    height, width = glyph.shape
    is_dark = glyph < HAIRLINE_LEVEL
    rows = np.arange(height)
    slashes = [center + slant * (height / 2 - rows) for center, slant in product(range(width), SLASH_SLANTS)]
    darkness = np.pad(255.0 - glyph, ((0, 0), (1, 1)))
    strokes = darkness[rows, np.clip(np.round(slashes).astype(int) + 1, 0, width + 1)]
    best_index = strokes.sum(axis=1).argmax()
    if (strokes[best_index] > 255 - HAIRLINE_LEVEL).mean() < MIN_SLASH_COVERAGE:
        return None
    offsets = (np.arange(width) - slashes[best_index][:, np.newaxis]) / height
    digits = []
    for is_on_side, outer_edge in ((offsets < -SLASH_HALF_WIDTH, 0), (offsets > SLASH_HALF_WIDTH, height)):
        _, statistics = label_components(is_dark & is_on_side)
        if len(statistics) < 2:
            return None
        box = create_box(statistics[1 + statistics[1:, 4].argmax()])
        is_at_edge = min(abs(box.top - outer_edge), abs(box.bottom - outer_edge)) < height / 6
        if not (is_at_edge and MIN_DIGIT_HEIGHT <= box.height / height <= MAX_DIGIT_HEIGHT):
            return None
        digits.append(np.where(is_on_side, glyph, 255)[box.expand(1, 0).slices])
    return digits


def draw_digits(digits: list[GrayImage]) -> GrayImage:
    """Return the numerator, a slash and the denominator side by side, at the size of a line."""
    height = LINE_HEIGHT * 3 // 4
    numerator, denominator = (
        cv2.resize(digit, (digit.shape[1] * height // len(digit), height), interpolation=cv2.INTER_CUBIC)
        for digit in digits
    )
    slash = cv2.line(np.full((height, 22), 255, np.uint8), (4, height), (17, 0), (0,), 2, cv2.LINE_AA)
    return np.pad(np.hstack([numerator, slash, denominator]), LINE_MARGIN, constant_values=255)


def parse_fraction(text: str, *, numerator_image: GrayImage) -> str | None:
    figures = re.sub(r"\D", "", text)
    is_one = numerator_image.shape[1] - 2 < MAX_ONE_ASPECT * len(numerator_image) and len(figures) < 2
    fraction = f"{'1' if is_one else figures[:-1]}/{figures[-1:]}"
    return fraction if FRACTION_PATTERN.fullmatch(fraction) else None


def draw_text(text: str, box: Box, image_height: int) -> GrayImage:
    font = ImageFont.load_default(box.height * 1.3)
    image = Image.new("L", (int(font.getlength(text)) + 3, image_height), 255)
    ImageDraw.Draw(image).text((0, box.bottom - 1), text, 0, font, anchor="ls")
    return np.asarray(image)
