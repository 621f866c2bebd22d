from datetime import timedelta

import pytest
from django.utils import timezone

from dev.samples.drawing import encode_video
from sokuri.imports.recognition.frames import read_on_screen_text


def read_video(file, *, remaining_seconds=100):
    return read_on_screen_text(file, timezone.now() + timedelta(seconds=remaining_seconds)).text


@pytest.mark.parametrize(
    "style", [{"color": "white"}, {"color": "yellow"}, {"color": "black", "box_color": "white"}], ids=str
)
def test_captions_are_read_in_order(style):
    captions = ["돼지고기 200g", "팬에 기름을 두르고\n고기를 볶아 주세요"]

    assert read_video(encode_video(captions, **style)) == "\n".join(captions)


def test_a_caption_that_changes_by_one_digit_is_new():
    assert read_video(encode_video(["간장 1큰술", "간장 2큰술"])) == "간장 1큰술\n간장 2큰술"


def test_a_repeated_caption_is_read_once():
    assert read_video(encode_video(["간장 1큰술", "", "간장 1큰술"])) == "간장 1큰술"


def test_reading_stops_at_the_deadline():
    assert read_video(encode_video(["간장 1큰술"]), remaining_seconds=0) == ""


@pytest.mark.parametrize("file", [b"", b"<html>Access denied</html>"])
def test_a_file_that_is_not_a_video_has_no_text(file):
    assert read_video(file) == ""


def test_a_playlist_cannot_name_another_file(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    (tmp_path / "other.mp4").write_bytes(encode_video(["간장 1큰술"]))

    assert read_video(b"ffconcat version 1.0\nfile other.mp4\n") == ""
