import shutil
import subprocess
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core import checks

SPEECH_MODEL_FILE_NAME = "model.int8.onnx"
SPEECH_TOKENS_FILE_NAME = "tokens.txt"
KOREAN_LANGUAGE = "Hangul"
ENGLISH_LANGUAGE = "eng"
HINT = "See docs/importing.md."


def check_speech_model(**kwargs: Any) -> list[checks.CheckMessage]:
    if not settings.SPEECH_MODEL_DIRECTORY:
        message = "SPEECH_MODEL_DIRECTORY is not set, so videos are imported without speech recognition."
        return [checks.Info(message, HINT, id="imports.I001")]
    paths = [Path(settings.SPEECH_MODEL_DIRECTORY, name) for name in (SPEECH_MODEL_FILE_NAME, SPEECH_TOKENS_FILE_NAME)]
    return [checks.Error(f"{path} does not exist.", HINT, id="imports.E001") for path in paths if not path.is_file()]


def check_tesseract(**kwargs: Any) -> list[checks.CheckMessage]:
    if {KOREAN_LANGUAGE, ENGLISH_LANGUAGE} <= list_tesseract_languages():
        return []
    message = f"Tesseract with {KOREAN_LANGUAGE} and {ENGLISH_LANGUAGE} is not installed, so photo imports fail."
    return [checks.Warning(message, HINT, id="imports.W001")]


def list_tesseract_languages() -> set[str]:
    if shutil.which("tesseract") is None:
        return set()
    return set(subprocess.run(["tesseract", "--list-langs"], capture_output=True, text=True, timeout=10).stdout.split())
