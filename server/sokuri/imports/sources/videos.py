"""YouTube, Instagram and TikTok posts, through yt-dlp's extractors."""

from dataclasses import dataclass
from http import HTTPStatus
from io import BytesIO
from typing import Any, cast

from yt_dlp.extractor import get_info_extractor
from yt_dlp.networking import Request
from yt_dlp.networking.impersonate import ImpersonateTarget
from yt_dlp.utils import YoutubeDLError

from sokuri.extraction.document import Origin, SourceDocument, TextBlock
from sokuri.imports.errors import ImportFailedError
from sokuri.imports.links import Link
from sokuri.imports.models import ImportErrorCode
from sokuri.imports.recognition.containers import MAX_VIDEO_SECONDS
from sokuri.imports.sources.client import HttpClient, check_status
from sokuri.imports.sources.downloader import Downloader
from sokuri.imports.sources.subtitles import choose_track, parse_subtitles
from sokuri.imports.sources.transport import OutboundRequest
from sokuri.recipes.models import Platform

EXTRACTOR_BY_PLATFORM: dict[Platform, Any] = {
    Platform.YOUTUBE: get_info_extractor("Youtube"),
    Platform.INSTAGRAM: get_info_extractor("Instagram"),
    Platform.TIKTOK: get_info_extractor("TikTok"),
}
SKIPPED_YOUTUBE_DATA = ["dash", "hls", "translated_subs"]
TEXT_OPTIONS = {
    "getcomments": True,
    "writesubtitles": True,
    "extractor_args": {
        "youtube": {
            "comment_sort": ["top"],
            "max_comments": ["20", "20", "0"],
            # The player script takes seconds to solve, and only the video file needs it.
            "player_skip": ["js"],
            "skip": SKIPPED_YOUTUBE_DATA,
        }
    },
}
FILE_OPTIONS = {
    "check_formats": False,
    "extractor_args": {"youtube": {"skip": SKIPPED_YOUTUBE_DATA}},
    # One file with sound if the best picture has it, else two files. 720p is enough for on-screen text.
    "format": "bv*[protocol=https]+ba[protocol=https]/bv*[protocol=https]",
    "format_sort": ["res:720", "+fps", "vcodec:h264"],
}
MAX_FILE_BYTES = 100_000_000
# YouTube throttles a request for a larger range.
RANGE_BYTES = 10 * 2**20
RANGE_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class VideoFiles:
    """Held in memory, so that a killed worker leaves no file behind. Both may be the same container."""

    video_file: bytes
    audio_file: bytes


class VideoPost:
    """The text of a post. Comments and subtitles cost further requests, so each is fetched on demand."""

    def __init__(self, link: Link, client: HttpClient) -> None:
        self.platform = link.platform
        # An Instagram photo post has a caption but no format. On YouTube the option would hide a private video.
        options = {**TEXT_OPTIONS, "ignore_no_formats_error": link.platform == Platform.INSTAGRAM}
        self.downloader = Downloader(client, options)
        self.info = extract_info(self.downloader, link)

    @property
    def has_video(self) -> bool:
        formats = self.info.get("formats") or []
        return self.platform == Platform.YOUTUBE or any(entry.get("vcodec") != "none" for entry in formats)

    def get_document(self) -> SourceDocument:
        # Only YouTube has titles: Instagram's is "Video by <user>" and TikTok's is the truncated caption.
        title = self.info.get("title") if self.platform == Platform.YOUTUBE else None
        thumbnails = sorted(self.info.get("thumbnails") or [], key=lambda thumbnail: thumbnail.get("preference", 0))
        thumbnail_url = self.info.get("thumbnail") or (thumbnails[-1]["url"] if thumbnails else None)
        return SourceDocument(
            title or "", [TextBlock(Origin.DESCRIPTION, self.info.get("description") or "")], thumbnail_url
        )

    def fetch_creator_comments(self) -> str:
        """Return the comments that the creator wrote or pinned, or "" if they are unavailable."""
        try:
            self.downloader.post_extract(cast(Any, self.info))
        except YoutubeDLError:
            return ""
        comments = self.info.get("comments") or []
        return "\n\n".join(comment.get("text") or "" for comment in comments if self.is_creator_comment(comment))

    def is_creator_comment(self, comment: dict[str, Any]) -> bool:
        if self.platform == Platform.INSTAGRAM:
            return bool(comment.get("author")) and comment["author"] == self.info.get("channel")
        return bool(comment.get("author_is_uploader") or comment.get("is_pinned"))

    def fetch_subtitles(self) -> str:
        """Return the spoken lines, or "" if no track is available."""
        track = choose_track(self.info)
        if track is None:
            return ""
        try:
            return parse_subtitles(track.get("data") or self.fetch_track(track["url"]), track["ext"])
        except (YoutubeDLError, ValueError):
            return ""

    def fetch_track(self, url: str) -> str:
        request = Request(url, headers=self.info.get("http_headers"), extensions={"impersonate": ImpersonateTarget()})
        return self.downloader.urlopen(cast(Any, request)).read().decode(errors="replace")

    def check_duration(self) -> None:
        if (self.info.get("duration") or 0) > MAX_VIDEO_SECONDS or self.info.get("live_status") == "is_live":
            raise ImportFailedError(ImportErrorCode.SOURCE_TOO_LARGE)


def extract_info(downloader: Downloader, link: Link) -> dict[str, Any]:
    downloader.add_info_extractor(EXTRACTOR_BY_PLATFORM[link.platform]())
    with downloader.translate_errors():
        info = cast(dict[str, Any], downloader.extract_info(link.url, download=False, process=False))
    # An Instagram carousel is a playlist, which its first video represents, or else its first photo.
    entries = list(info.pop("entries", []))
    if entries:
        info.update(next((entry for entry in entries if entry.get("formats")), entries[0]), _type="video")
    return info


def download_video(link: Link, client: HttpClient) -> VideoFiles:
    """Extracts the post again, because file URLs are bound to the address and cookies that requested them."""
    downloader = Downloader(client, FILE_OPTIONS)
    info = extract_info(downloader, link)
    with downloader.translate_errors():
        selection = cast(dict[str, Any], downloader.process_ie_result(cast(Any, info), download=False))
    files = [download_file(entry, downloader) for entry in selection.get("requested_formats") or [selection]]
    return VideoFiles(video_file=files[0], audio_file=files[-1])


def download_file(video_format: dict[str, Any], downloader: Downloader) -> bytes:
    file = BytesIO()
    while True:
        request = OutboundRequest(
            video_format["url"],
            headers={**video_format["http_headers"], "Range": f"bytes={file.tell()}-{file.tell() + RANGE_BYTES - 1}"},
            cookie_jar=downloader.cookiejar,
            is_impersonated=bool(video_format.get("impersonate")),
            max_bytes=MAX_FILE_BYTES - file.tell(),
            timeout_seconds=RANGE_TIMEOUT_SECONDS,
        )
        response = downloader.client.fetch(request)
        if response.status == HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE:
            return file.getvalue()
        file.write(check_status(response).body)
        if response.status != HTTPStatus.PARTIAL_CONTENT or len(response.body) < RANGE_BYTES:
            return file.getvalue()
