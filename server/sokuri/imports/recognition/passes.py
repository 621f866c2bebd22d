"""Reads each line with the Korean and the English model, and merges the two readings."""

import re
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import partial

from sokuri.imports.checks import OCR_LANGUAGES
from sokuri.imports.recognition.regions import GrayImage
from sokuri.imports.recognition.tesseract import Reading, run_tesseract

MIN_CONFIDENCE = 50
HANGUL_PATTERN = re.compile("[가-힣]")
# 200g, 1/2 T, 500ml
LATIN_QUANTITY_PATTERN = re.compile(
    r"(?<![\d./])(?P<number>\d+([./]\d+)?) ?(?P<unit>kg|g|m[lL]|cc|cm|L|[Tt](bsp|sp|s)?)(?![a-z])"
)


def read_lines(line_images: Sequence[GrayImage]) -> list[Reading]:
    """Return a reading for each image. It is empty where the image is not legible text."""
    with ThreadPoolExecutor() as executor:
        korean_readings, english_readings = executor.map(partial(run_tesseract, line_images), OCR_LANGUAGES)
    readings = map(merge_readings, korean_readings, english_readings)
    return [reading if reading.confidence >= MIN_CONFIDENCE else Reading() for reading in readings]


def merge_readings(korean: Reading, english: Reading) -> Reading:
    if HANGUL_PATTERN.search(korean.text) and korean.confidence > english.confidence - 10:
        return replace(korean, text=restore_latin_units(korean.text, english.text))
    return english


def restore_latin_units(korean_text: str, english_text: str) -> str:
    """The Korean model confidently reads a Latin unit as digits: 200g as 2009, 1T as 17, 500ml as 5001."""
    start = 0
    for quantity in LATIN_QUANTITY_PATTERN.finditer(english_text):
        misread_unit = rf"[^\s가-힣(),]{{1,{len(quantity['unit']) + 1}}}"
        pattern = re.compile(rf"(?<![\d./]){re.escape(quantity['number'])} ?{misread_unit}(?![^\s(),])")
        if match := pattern.search(korean_text, start):
            korean_text = korean_text[: match.start()] + quantity[0] + korean_text[match.end() :]
            start = match.start() + len(quantity[0])
    return korean_text
