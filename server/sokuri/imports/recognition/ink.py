"""Separates the text of a photo from its paper, shadows and colours, and levels it."""

import cv2
import numpy as np
from PIL import Image

from sokuri.imports.recognition.components import GrayImage

# The background is estimated on a copy with this long side, over a window that is wider than any stroke.
BACKGROUND_SIDE = 512
BACKGROUND_WINDOW = 21
# Keeps sensor noise on a nearly black or white background from counting as contrast.
MIN_CONTRAST_RANGE = 90
MIN_INK = 45
MIN_NEARBY_INK_RATIO = 0.45
MIN_PAGE_INK_RATIO = 0.42
MIN_RIVAL_ANGLE_RATIO = 0.3
MAX_SAMPLED_PIXELS = 20_000


def extract_ink(gray: GrayImage) -> GrayImage:
    """Return each pixel's contrast with its surroundings. Light text on a dark area counts like dark text on paper."""
    size = gray.shape[::-1]
    scale = BACKGROUND_SIDE / max(size)
    small_size = (max(1, round(size[0] * scale)), max(1, round(size[1] * scale)))
    small_gray = cv2.resize(gray, small_size, interpolation=cv2.INTER_AREA)
    background = cv2.resize(cv2.medianBlur(small_gray, BACKGROUND_WINDOW), size).astype(np.float32)
    difference = background - gray
    # Text pulls the mean of its neighbourhood to its own side of the median.
    skew = cv2.resize(difference * np.abs(difference), small_size, interpolation=cv2.INTER_AREA)
    is_dark_text = cv2.resize(cv2.blur(skew, (BACKGROUND_WINDOW, BACKGROUND_WINDOW // 2)), size) >= 0
    contrast_range = np.maximum(np.where(is_dark_text, background, 255 - background), MIN_CONTRAST_RANGE)
    ink: GrayImage = np.clip(np.where(is_dark_text, difference, -difference) * 255 / contrast_range, 0, 255)
    return ink.astype(np.uint8)


def threshold_ink(ink: GrayImage) -> GrayImage:
    """Keep what is about half as strong as the ink near it, so that grey text survives beside black text."""
    nearby_peak = cv2.dilate(ink, np.ones((15, 15), np.uint8))
    # The edge of a shadow leaves faint ink too.
    floor = max(MIN_INK, np.percentile(np.append(ink[ink > MIN_INK], 0), 90) * MIN_PAGE_INK_RATIO)
    mask: GrayImage = (ink > MIN_INK) & (nearby_peak > floor) & (ink > nearby_peak * MIN_NEARBY_INK_RATIO)
    return mask


def find_text_angles(mask: GrayImage, glyph_size: float) -> list[float]:
    """Return the counterclockwise rotation, in degrees, that levels the lines, perhaps upside down.

    The columns of a table look like lines too, so a second rotation follows if it fits nearly as well.
    """
    rows, columns = np.nonzero(mask)
    if len(rows) == 0:
        return [0]
    step = len(rows) // MAX_SAMPLED_PIXELS + 1
    rows, columns = rows[::step], columns[::step]

    def measure_row_contrast(angle: float) -> float:
        offsets = rows * np.cos(np.radians(angle)) - columns * np.sin(np.radians(angle))
        profile = np.bincount(((offsets - offsets.min()) * 4 / glyph_size).astype(int))
        return float(np.square(np.diff(profile, prepend=0, append=0)).sum())

    angles = [float(max(np.arange(start, start + 90, 0.5), key=measure_row_contrast)) for start in (-45, 45)]
    best_contrast = max(map(measure_row_contrast, angles))
    return [angle for angle in angles if measure_row_contrast(angle) >= best_contrast * MIN_RIVAL_ANGLE_RATIO]


def rotate_image(image: GrayImage, angle: float) -> GrayImage:
    return np.asarray(Image.fromarray(image).rotate(angle, Image.Resampling.BICUBIC, expand=True))
