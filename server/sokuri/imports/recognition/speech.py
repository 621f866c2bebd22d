"""Speech to text with SenseVoice on sherpa-onnx."""

from collections.abc import Iterator
from datetime import datetime
from functools import cache
from pathlib import Path

import av
import numpy as np
from django.conf import settings
from django.utils import timezone
from numpy.typing import NDArray
from sherpa_onnx import OfflineRecognizer

from sokuri.imports.checks import SPEECH_MODEL_FILE_NAME, SPEECH_TOKENS_FILE_NAME
from sokuri.imports.recognition.containers import decode_frames

SAMPLE_RATE = 16_000
# The model accepts at most 30 s at a time.
MIN_SEGMENT_SAMPLES = 10 * SAMPLE_RATE
MAX_SEGMENT_SAMPLES = 25 * SAMPLE_RATE
PAUSE_SAMPLES = SAMPLE_RATE // 5
# The model invents words for silence.
SILENCE_AMPLITUDE = 0.003

Samples = NDArray[np.float32]


def transcribe_speech(file: bytes, stop_at: datetime) -> str:
    """Return one line per segment that is recognized before `stop_at`, or "" if no model is configured."""
    if not settings.SPEECH_MODEL_DIRECTORY:
        return ""
    recognizer = load_recognizer(settings.SPEECH_MODEL_DIRECTORY)
    lines = []
    for segment in split_at_pauses(decode_audio(file)):
        if timezone.now() >= stop_at:
            break
        if len(segment) >= PAUSE_SAMPLES and np.abs(segment).max() > SILENCE_AMPLITUDE:
            stream = recognizer.create_stream()
            stream.accept_waveform(SAMPLE_RATE, segment)
            recognizer.decode_stream(stream)
            lines.append(stream.result.text.strip())
    return "\n".join(filter(None, lines))


@cache
def load_recognizer(model_directory: str) -> OfflineRecognizer:
    return OfflineRecognizer.from_sense_voice(
        model=str(Path(model_directory, SPEECH_MODEL_FILE_NAME)),
        tokens=str(Path(model_directory, SPEECH_TOKENS_FILE_NAME)),
        num_threads=2,
        use_itn=True,
    )


def decode_audio(file: bytes) -> Samples:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    chunks = [chunk.to_ndarray()[0] for frame in decode_frames(file, "audio") for chunk in resampler.resample(frame)]
    return np.concatenate([np.zeros(0), *chunks], dtype=np.float32)


def split_at_pauses(samples: Samples) -> Iterator[Samples]:
    """Cut each segment at its quietest moment, so that no word is split."""
    while len(samples) > MAX_SEGMENT_SAMPLES:
        windows = samples[MIN_SEGMENT_SAMPLES:MAX_SEGMENT_SAMPLES].reshape(-1, PAUSE_SAMPLES)
        quietest_index = int(np.square(windows).sum(axis=1).argmin())
        end = MIN_SEGMENT_SAMPLES + quietest_index * PAUSE_SAMPLES + PAUSE_SAMPLES // 2
        yield samples[:end]
        samples = samples[end:]
    yield samples
