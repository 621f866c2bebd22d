"""Decodes untrusted video files."""

import logging
from collections.abc import Iterator
from io import BytesIO
from typing import Any, Literal

import av

logger = logging.getLogger(__name__)

MAX_VIDEO_SECONDS = 600
# FFmpeg would otherwise accept a playlist, and open the files or URLs that it names.
CONTAINER_OPTIONS = {"format_whitelist": "mp4,webm", "protocol_whitelist": "none"}


def decode_frames(file: bytes, stream_type: Literal["audio", "video"]) -> Iterator[Any]:
    """Yield the frames of the first such stream, up to MAX_VIDEO_SECONDS or to the first corrupt packet."""
    try:
        with av.open(BytesIO(file), "r", options=CONTAINER_OPTIONS) as container:
            streams = getattr(container.streams, stream_type)
            if not streams:
                return
            for frame in container.decode(streams[0]):
                if (frame.time or 0) > MAX_VIDEO_SECONDS:
                    return
                yield frame
    except av.FFmpegError as error:
        logger.info("Decoding stream_type=%s stopped with %s", stream_type, type(error).__name__)
