"""Neither model knows the glyphs ½, ¼ or ⅓, so each is redrawn as full-size digits around a slash."""

from itertools import product

import cv2
import numpy as np

from sokuri.imports.recognition.regions import LINE_HEIGHT, Box, GrayImage, create_box, label_components

DARK_LEVEL = 110
MIN_HEIGHT = LINE_HEIGHT * 0.55
# Horizontal pixels per vertical pixel.
SLASH_SLANTS = np.arange(0.45, 1.0, 0.05)
MIN_SLASH_COVERAGE = 0.85
# These are multiples of the fraction's height.
SLASH_HALF_WIDTH = 0.1
MIN_DIGIT_HEIGHT = 0.4
MAX_DIGIT_HEIGHT = 0.72


def expand_fractions(line_image: GrayImage) -> GrayImage:
    is_dark = line_image < DARK_LEVEL
    for box in reversed(find_compound_glyphs(is_dark)):
        if digits := split_fraction(line_image[box.slices]):
            replacement = draw_fraction(digits, box, len(line_image))
            line_image = np.hstack([line_image[:, : max(box.left - 1, 0)], replacement, line_image[:, box.right + 1 :]])
    return line_image


def find_compound_glyphs(is_dark: GrayImage) -> list[Box]:
    """Return, from left to right, each roughly square group of components that overlap horizontally."""
    components = sorted(map(create_box, label_components(is_dark)[1][1:]), key=lambda box: box.left)
    glyphs: list[tuple[Box, bool]] = []
    for component in components:
        if glyphs and component.left <= glyphs[-1][0].right:
            glyphs[-1] = (glyphs[-1][0].join(component), True)
        else:
            glyphs.append((component, False))
    return [
        box
        for box, is_compound in glyphs
        if is_compound and box.height > MIN_HEIGHT and 0.6 < box.width / box.height < 1.6
    ]


def split_fraction(glyph: GrayImage) -> list[GrayImage] | None:
    """Return the numerator and the denominator, if `glyph` is a slash with a small figure above and below it."""
    height, width = glyph.shape
    is_dark = glyph < DARK_LEVEL
    rows = np.arange(height)
    slashes = [center + slant * (height / 2 - rows) for center, slant in product(range(width), SLASH_SLANTS)]
    darkness = np.pad(255.0 - glyph, ((0, 0), (1, 1)))
    strokes = darkness[rows, np.clip(np.round(slashes).astype(int) + 1, 0, width + 1)]
    best_index = strokes.sum(axis=1).argmax()
    if (strokes[best_index] > DARK_LEVEL).mean() < MIN_SLASH_COVERAGE:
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


def draw_fraction(digits: list[GrayImage], box: Box, image_height: int) -> GrayImage:
    """A leading space separates the fraction from a whole number: 1½ becomes 1 1/2."""
    numerator, denominator = (
        cv2.resize(digit, (digit.shape[1] * box.height // len(digit), box.height), interpolation=cv2.INTER_CUBIC)
        for digit in digits
    )
    space = np.full((box.height, box.height // 2), 255, np.uint8)
    slash = cv2.line(space.copy(), (2, box.height), (space.shape[1] - 3, 0), (0,), 2, cv2.LINE_AA)
    fraction = np.hstack([space, numerator, slash, denominator, space[:, :3]])
    return np.pad(fraction, ((box.top, image_height - box.bottom), (0, 0)), constant_values=255)
