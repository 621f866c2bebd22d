"""The real sherpa-onnx engine on a generated model that hears the same words in any sound."""

from datetime import timedelta
from functools import partial

import numpy as np
import pytest
from django.utils import timezone
from onnx import TensorProto, helper, numpy_helper, save

from dev.samples.drawing import encode_video
from dev.samples.platforms import Post, build_instagram_routes
from sokuri.imports.checks import SPEECH_MODEL_FILE_NAME, SPEECH_TOKENS_FILE_NAME, check_speech_model
from sokuri.imports.recognition.speech import SAMPLE_RATE, split_at_pauses, transcribe_speech
from tests.imports.posts import INGREDIENTS, INSTAGRAM_URL, SPOKEN_STEPS

TRANSCRIPT = " ".join(SPOKEN_STEPS)
OUTPUT_TOKENS = ["<|ko|>", "<|NEUTRAL|>", "<|Speech|>", "<|withitn|>", *(f"▁{word}" for word in TRANSCRIPT.split())]
TOKENS = ["<blank>", *dict.fromkeys(OUTPUT_TOKENS)]
FEATURE_COUNT = 560
METADATA = {
    "model_type": "sense_voice_ctc",
    "lfr_window_size": 7,
    "lfr_window_shift": 6,
    "normalize_samples": 0,
    "neg_mean": ",".join(["0"] * FEATURE_COUNT),
    "inv_stddev": ",".join(["1"] * FEATURE_COUNT),
    "vocab_size": len(TOKENS),
    "with_itn": 14,
    "without_itn": 15,
    **{f"lang_{language}": index for index, language in enumerate(["auto", "zh", "en", "ja", "ko", "yue"])},
}


def build_model():
    """The output is OUTPUT_TOKENS, followed by enough blanks for the longest segment."""
    logits = np.eye(len(TOKENS), dtype=np.float32)[[*map(TOKENS.index, OUTPUT_TOKENS), *[0] * 600]][np.newaxis]
    inputs = [
        helper.make_tensor_value_info("x", TensorProto.FLOAT, ["N", "T", FEATURE_COUNT]),
        *(
            helper.make_tensor_value_info(name, TensorProto.INT32, ["N"])
            for name in ("x_length", "language", "text_norm")
        ),
    ]
    output = helper.make_tensor_value_info("logits", TensorProto.FLOAT, logits.shape)
    node = helper.make_node("Constant", [], ["logits"], value=numpy_helper.from_array(logits))
    graph = helper.make_graph([node], "constant", inputs, [output])
    model = helper.make_model(graph, ir_version=8, opset_imports=[helper.make_opsetid("", 13)])
    helper.set_model_props(model, {name: str(value) for name, value in METADATA.items()})
    return model


@pytest.fixture
def speech_model(settings, tmp_path):
    save(build_model(), tmp_path / SPEECH_MODEL_FILE_NAME)
    token_lines = "".join(f"{token} {index}\n" for index, token in enumerate(TOKENS))
    (tmp_path / SPEECH_TOKENS_FILE_NAME).write_text(token_lines, encoding="utf-8")
    settings.SPEECH_MODEL_DIRECTORY = str(tmp_path)


def transcribe_video(*, has_sound=True, remaining_seconds=100):
    video = encode_video([""], has_sound=has_sound)
    return transcribe_speech(video, timezone.now() + timedelta(seconds=remaining_seconds))


def test_speech_supplies_the_steps(import_recipe, network, speech_model):
    post = Post(description=INGREDIENTS, create_video=partial(encode_video, [""], has_sound=True))
    network.routes.update(build_instagram_routes(post))

    assert "조려" in import_recipe(url=INSTAGRAM_URL).steps[-1]


def test_the_audio_track_is_transcribed(speech_model):
    assert transcribe_video() == TRANSCRIPT


def test_a_video_without_sound_has_no_transcript(speech_model):
    assert transcribe_video(has_sound=False) == ""


def test_transcription_stops_at_the_deadline(speech_model):
    assert transcribe_video(remaining_seconds=0) == ""


def test_speech_is_skipped_without_a_model(settings):
    settings.SPEECH_MODEL_DIRECTORY = ""

    assert transcribe_video() == ""


def test_long_audio_is_cut_at_its_pauses():
    samples = np.ones(50 * SAMPLE_RATE, np.float32)
    for pause_second in (18, 37):
        samples[pause_second * SAMPLE_RATE :][: SAMPLE_RATE // 2] = 0

    assert [round(len(segment) / SAMPLE_RATE) for segment in split_at_pauses(samples)] == [18, 19, 13]


@pytest.mark.parametrize(("directory", "expected_id"), [("", "imports.I001"), ("missing", "imports.E001")])
def test_the_system_check_reports_an_absent_model(settings, directory, expected_id):
    settings.SPEECH_MODEL_DIRECTORY = directory

    assert {message.id for message in check_speech_model()} == {expected_id}


def test_the_system_check_accepts_a_model(speech_model):
    assert check_speech_model() == []
