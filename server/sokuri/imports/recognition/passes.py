"""Reads each line with the Korean model, and again with the English model where that may read it better."""

import re
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace
from functools import partial

from sokuri.extraction.normalization import has_hangul
from sokuri.imports.checks import ENGLISH_LANGUAGE, KOREAN_LANGUAGE
from sokuri.imports.recognition.components import GrayImage
from sokuri.imports.recognition.corrections import correct_text
from sokuri.imports.recognition.fractions import expand_fractions
from sokuri.imports.recognition.regions import split_last_word
from sokuri.imports.recognition.spelling import correct_english_words
from sokuri.imports.recognition.tesseract import Reading, run_tesseract

PROCESS_COUNT = 2
MIN_NUMBER_CONFIDENCE = 70
CERTAIN_CONFIDENCE = 88
MIN_CONFIDENCE = 40
# A stain or a piece of a picture often reads as a few characters.
MIN_FRAGMENT_CONFIDENCE = 70
MIN_KOREAN_LINE_RATIO = 0.2
WORD_PATTERN = re.compile(r"[가-힣]{2}|[가-힣] ?\d|[A-Za-z]{5}|\d ?[A-Za-z가-힣]")
FRAGMENT_PATTERN = re.compile(r"[가-힣\d]|[A-Za-z]{3}")
# A number that is neither a step number nor followed by a Korean unit: "2009", "5001"
BARE_NUMBER_PATTERN = re.compile(r"\d(?![\d/~.가-힣])")
# "간장 1T", "양파 1개", or a sentence
COMPLETE_LINE_PATTERN = re.compile(r".*[가-힣].*\d ?[A-Za-z가-힣].*|.{18,}")
# 200g, 1/2 T, 500ml
LATIN_QUANTITY_PATTERN = re.compile(
    r"(?<![\d./])(?P<number>\d+([./]\d+)?) ?(?P<unit>kg|g|m[lL]|cc|cm|L|[Tt](bsp|sp|s)?)(?![a-z])"
)


@dataclass(frozen=True)
class RecognizedText:
    text: str
    # The lines or phrases in which a number may be misread.
    doubtful_phrases: Sequence[str]


def list_doubtful_phrases(readings: Sequence[Reading]) -> list[str]:
    """Where most numbers are uncertain the print is worn, and Tesseract is also confident of wrong ones: list all."""
    confidence_by_text = {
        reading.text: reading.number_confidence for reading in readings if reading.number_confidence is not None
    }
    doubtful_texts = [text for text, confidence in confidence_by_text.items() if confidence < MIN_NUMBER_CONFIDENCE]
    return list(confidence_by_text) if 2 * len(doubtful_texts) > len(confidence_by_text) else doubtful_texts


def read_lines(line_images: Sequence[GrayImage]) -> list[Reading]:
    """Return a reading for each image. It is empty where the image is not legible text."""
    line_images = expand_fractions(line_images)
    readings = run_in_parallel(line_images, KOREAN_LANGUAGE)
    certain_texts = [reading.text for reading in readings if reading.confidence > MIN_FRAGMENT_CONFIDENCE]
    is_korean = sum(map(has_hangul, certain_texts)) > len(certain_texts) * MIN_KOREAN_LINE_RATIO
    indexes = [index for index, reading in enumerate(readings) if needs_second_pass(reading)]
    english_readings = run_in_parallel([line_images[index] for index in indexes], ENGLISH_LANGUAGE)
    for index, english_reading in zip(indexes, english_readings, strict=True):
        readings[index] = merge_readings(readings[index], english_reading, is_korean=is_korean)
    if is_korean:
        readings = reread_last_words(line_images, readings)
    return [reading if is_legible(reading) else Reading() for reading in readings]


def run_in_parallel(line_images: Sequence[GrayImage], language: str) -> list[Reading]:
    batches = [line_images[index::PROCESS_COUNT] for index in range(PROCESS_COUNT)]
    with ThreadPoolExecutor() as executor:
        results = list(executor.map(partial(run_tesseract, language=language), batches))
    readings = (results[index % PROCESS_COUNT][index // PROCESS_COUNT] for index in range(len(line_images)))
    return [replace(reading, text=correct_text(reading.text)) for reading in readings]


def needs_second_pass(reading: Reading) -> bool:
    is_doubtful_english = reading.confidence < CERTAIN_CONFIDENCE and not has_hangul(reading.text)
    return is_doubtful_english or BARE_NUMBER_PATTERN.search(reading.text) is not None


def merge_readings(korean: Reading, english: Reading, *, is_korean: bool) -> Reading:
    """The English model is as confident about its garbling of a short Korean word, so the page's language decides."""
    if is_korean and has_hangul(korean.text):
        text = restore_latin_units(korean.text, english.text)
        is_confirmed = any(quantity[0] in text for quantity in LATIN_QUANTITY_PATTERN.finditer(english.text))
        number_confidence = None if is_confirmed else korean.number_confidence
        return Reading(text, max(korean.confidence, english.confidence), number_confidence)
    if english.confidence < MIN_CONFIDENCE < korean.confidence:
        return korean
    is_doubtful = english.confidence < CERTAIN_CONFIDENCE
    return replace(english, text=correct_english_words(english.text)) if is_doubtful else english


def restore_latin_units(korean_text: str, english_text: str) -> str:
    """The Korean model confidently reads a Latin unit as digits: 200g as 2009, 1T as 17, 500ml as 5001."""
    start = 0
    for quantity in LATIN_QUANTITY_PATTERN.finditer(english_text):
        misread_unit = rf"[^\s가-힣(),]{{0,{len(quantity['unit']) + 1}}}"
        pattern = re.compile(rf"(?<![\d./]){re.escape(quantity['number'])}{misread_unit}(?![^\s(),]| [A-Za-z])")
        if match := pattern.search(korean_text, start):
            korean_text = korean_text[: match.start()] + quantity[0] + korean_text[match.end() :]
            start = match.start() + len(quantity[0])
    return korean_text


def reread_last_words(line_images: Sequence[GrayImage], readings: list[Reading]) -> list[Reading]:
    """Where a short line yielded no quantity, read its name in Korean and its last word in English, separately.

    The Korean model drops a narrow "1t" after Hangul, and loses the Hangul before "50ml".
    """
    parts_by_index = {
        index: parts
        for index, reading in enumerate(readings)
        if not COMPLETE_LINE_PATTERN.fullmatch(reading.text) or not is_legible(reading)
        if (parts := split_last_word(line_images[index]))
    }
    with ThreadPoolExecutor() as executor:
        names = executor.submit(run_tesseract, [name for name, _ in parts_by_index.values()], KOREAN_LANGUAGE)
        quantities = run_tesseract([quantity for _, quantity in parts_by_index.values()], ENGLISH_LANGUAGE)
    readings = list(readings)
    for index, name, quantity in zip(parts_by_index, names.result(), quantities, strict=True):
        quantity_text = correct_text(quantity.text)
        if has_hangul(name.text) and LATIN_QUANTITY_PATTERN.fullmatch(quantity_text):
            readings[index] = Reading(
                f"{correct_text(name.text)} {quantity_text}", name.confidence, quantity.confidence
            )
    return readings


def is_legible(reading: Reading) -> bool:
    if WORD_PATTERN.search(reading.text):
        return reading.confidence >= MIN_CONFIDENCE
    return FRAGMENT_PATTERN.search(reading.text) is not None and reading.confidence >= MIN_FRAGMENT_CONFIDENCE
