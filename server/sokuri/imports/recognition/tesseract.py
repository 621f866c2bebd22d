"""Runs Tesseract on images of single text lines."""

import os
import subprocess
from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from statistics import fmean

from PIL import Image

from sokuri.imports.errors import ImportFailedError
from sokuri.imports.models import ImportErrorCode
from sokuri.imports.recognition.components import GrayImage

TIMEOUT_SECONDS = 40


@dataclass(frozen=True)
class Reading:
    text: str = ""
    # 0 to 100: the mean over characters.
    confidence: float = 0
    # Of the least certain word that has a digit, if there is one.
    number_confidence: float | None = None


@dataclass(frozen=True)
class Word:
    text: str
    confidence: float


def run_tesseract(line_images: Sequence[GrayImage], language: str) -> list[Reading]:
    """Read each image as a page of one TIFF file, so that the language model loads once."""
    if not line_images:
        return []
    first_page, *other_pages = map(Image.fromarray, line_images)
    tiff = BytesIO()
    first_page.save(tiff, "TIFF", save_all=True, append_images=other_pages, dpi=(300, 300))
    # Only txt has the spaces of Korean text, and only tsv has confidences.
    options = ["-l", language, "--psm", "7", "-c", "preserve_interword_spaces=1", "-c", "tessedit_do_invert=0"]
    try:
        process = subprocess.run(
            ["tesseract", "stdin", "stdout", *options, "txt", "tsv"],
            input=tiff.getvalue(),
            capture_output=True,
            check=True,
            # OpenMP threads make concurrent runs slower.
            env={**os.environ, "OMP_THREAD_LIMIT": "1"},
            timeout=TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise ImportFailedError(ImportErrorCode.TIMEOUT) from error
    return parse_output(process.stdout.decode(), len(line_images))


def parse_output(output: str, page_count: int) -> list[Reading]:
    """`output` has a tsv header, and then for each page its tsv rows followed by its text."""
    texts: list[list[str]] = [[] for _ in range(page_count)]
    words: list[list[Word]] = [[] for _ in range(page_count)]
    page_index = 0
    for line in output.splitlines()[1:]:
        match line.split("\t"):
            case [_, page_number, *_, confidence, text]:
                page_index = int(page_number) - 1
                words[page_index].append(Word(text.strip(), float(confidence)))
            case _:
                texts[page_index] += line.split()
    return list(map(create_reading, map(" ".join, texts), words))


def create_reading(text: str, words: list[Word]) -> Reading:
    character_confidences = [word.confidence for word in words for _ in word.text]
    number_confidences = [word.confidence for word in words if any(map(str.isdigit, word.text))]
    return Reading(text, fmean(character_confidences or [0]), min(number_confidences, default=None))
