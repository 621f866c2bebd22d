import json

import pytest

from sokuri.imports.sources.subtitles import choose_track, parse_subtitles

ROLLING_VTT = """WEBVTT
Kind: captions

00:00.000 --> 00:01.000 align:start
\x20
두부를<00:00:00.500><c> 썰고</c>

00:01.000 --> 00:02.000
두부를 썰고
[음악] 소금 &amp; 후추
"""
SRT = "1\r\n00:00:00,000 --> 00:00:01,000\r\n두부를 썰고\r\n\r\n2\r\n00:00:01,000 --> 00:00:02,000\r\n소금 & 후추\r\n"
JSON3 = json.dumps(
    {"events": [{}, {"segs": [{"utf8": "두부를"}, {"utf8": " 썰고\n"}]}, {"segs": [{"utf8": "소금 & 후추"}]}]}
)


def build_tracks(*languages):
    return {language: [{"ext": ext, "url": f"{language}.{ext}"} for ext in ("vtt", "json3")] for language in languages}


@pytest.mark.parametrize(("content", "subtitle_format"), [(ROLLING_VTT, "vtt"), (SRT, "srt"), (JSON3, "json3")])
def test_each_format_yields_only_the_spoken_lines(content, subtitle_format):
    assert parse_subtitles(content, subtitle_format) == "두부를 썰고\n소금 & 후추"


@pytest.mark.parametrize(
    ("title", "manual_languages", "automatic_languages", "expected_url"),
    [
        ("두부조림", ["en", "ko"], ["ko-orig"], "ko.json3"),
        ("두부조림", ["en"], ["ko-orig"], "ko-orig.json3"),
        ("Braised tofu", ["kor-KR", "eng-US"], [], "eng-US.json3"),
        ("Braised tofu", [], ["ko"], "ko.json3"),
    ],
)
def test_the_track_in_the_posts_language_is_chosen(title, manual_languages, automatic_languages, expected_url):
    info = {
        "title": title,
        "subtitles": build_tracks(*manual_languages),
        "automatic_captions": build_tracks(*automatic_languages),
    }

    assert choose_track(info)["url"] == expected_url


def test_live_chat_and_machine_translations_are_not_subtitles():
    translations = {"ko": [{"ext": "json3", "url": "https://www.youtube.com/api/timedtext?lang=ja&tlang=ko"}]}

    assert choose_track({"subtitles": build_tracks("live_chat"), "automatic_captions": translations}) is None
