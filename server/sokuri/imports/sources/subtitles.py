"""Chooses a subtitle track and reduces it to its spoken lines."""

import html
import json
import re
from collections.abc import Mapping
from itertools import groupby
from typing import Any

from sokuri.extraction.normalization import has_hangul

# In order of preference. YouTube's automatic VTT repeats each line across rolling cues; its json3 does not.
SUBTITLE_FORMATS = ["json3", "vtt", "srt"]
# Marks a machine translation, which is less accurate and often rate-limited.
TRANSLATION_PARAMETER = "tlang="
# "<c>", "<00:00:01.200>" and sound labels such as "[음악]"
MARKUP_PATTERN = re.compile(r"<[^<>]*>|\[[^\[\]]{1,20}\]|♪|>>")


def choose_track(info: Mapping[str, Any]) -> dict[str, Any] | None:
    """Prefer the language of the post's text, and within it the creator's track over the automatic one."""
    is_korean = has_hangul(f"{info.get('title')} {info.get('description')}")
    tracks_by_language = [*(info.get("subtitles") or {}).items(), *(info.get("automatic_captions") or {}).items()]
    candidates = (
        track
        for language_prefix in (("ko", "en") if is_korean else ("en", "ko"))
        for language, tracks in tracks_by_language
        if language.startswith(language_prefix)
        for subtitle_format in SUBTITLE_FORMATS
        for track in tracks
        if track.get("ext") == subtitle_format and TRANSLATION_PARAMETER not in track.get("url", "")
    )
    return next(candidates, None)


def parse_subtitles(content: str, subtitle_format: str) -> str:
    """Return one line of text per line of each cue, without repeats. Malformed json3 raises ValueError."""
    lines = parse_json3_lines(content) if subtitle_format == "json3" else parse_cue_lines(content)
    plain_lines = (" ".join(MARKUP_PATTERN.sub("", html.unescape(line)).split()) for line in lines)
    return "\n".join(line for line, _ in groupby(filter(None, plain_lines)))


def parse_json3_lines(content: str) -> list[str]:
    events = json.loads(content).get("events", [])
    cues = ("".join(segment.get("utf8", "") for segment in event.get("segs", [])) for event in events)
    return [line for cue in cues for line in cue.splitlines()]


def parse_cue_lines(content: str) -> list[str]:
    """In both WebVTT and SRT, a cue's text runs from its timing line to the next empty line."""
    lines = []
    is_in_cue = False
    for line in content.splitlines():
        if "-->" in line or not line:
            is_in_cue = bool(line)
        elif is_in_cue:
            lines.append(line)
    return lines
