"""The smallest responses from which yt-dlp's extractors read a post."""

import json
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from html import escape
from typing import Any

from dev.samples.routes import Route, Routes, build_json_response, build_response
from sokuri.imports.sources.transport import OutboundRequest, OutboundResponse

CREATOR_NAME = "sokuri.kitchen"
THUMBNAIL_URL = "https://cdn.sokuri.example/thumbnail.jpg"
VIDEO_URL = "https://cdn.sokuri.example/video.mp4"
SUBTITLES_URL = "https://cdn.sokuri.example/subtitles"


@dataclass(frozen=True)
class Comment:
    text: str
    is_by_creator: bool = True


@dataclass(frozen=True)
class Post:
    title: str = ""
    description: str = ""
    comments: Sequence[Comment] = ()
    subtitle_lines: Sequence[str] = ()
    duration_seconds: int = 45
    create_thumbnail: Callable[[], bytes] = bytes
    create_video: Callable[[], bytes] = bytes


def build_file_routes(post: Post) -> dict[str, Route]:
    return {
        THUMBNAIL_URL: lambda request: build_response(post.create_thumbnail(), content_type="image/jpeg"),
        VIDEO_URL: lambda request: build_response(post.create_video(), content_type="video/mp4"),
    }


def build_youtube_routes(post: Post, *, refusal_reason: str | None = None) -> Routes:
    def answer_player(request: OutboundRequest) -> OutboundResponse:
        if refusal_reason is not None:
            return build_json_response({"playabilityStatus": {"status": "LOGIN_REQUIRED", "reason": refusal_reason}})
        return build_json_response(build_youtube_player(post, json.loads(request.body or "")["videoId"]))

    def answer_next(request: OutboundRequest) -> OutboundResponse:
        return build_json_response(build_youtube_comments(post, json.loads(request.body or "").get("continuation")))

    return {
        **build_file_routes(post),
        "https://www.youtube.com/watch": build_response("<html></html>"),
        "https://www.youtube.com/embed/": build_response('ytcfg.set({"INNERTUBE_CONTEXT": {"client": {}}});'),
        "https://www.youtube.com/oembed": build_json_response({"title": post.title, "thumbnail_url": THUMBNAIL_URL}),
        "https://www.youtube.com/youtubei/v1/player": answer_player,
        "https://www.youtube.com/youtubei/v1/next": answer_next,
        SUBTITLES_URL: build_json_response({"events": [{"segs": [{"utf8": line}]} for line in post.subtitle_lines]}),
    }


def build_youtube_player(post: Post, video_id: str) -> dict[str, Any]:
    track = {"baseUrl": f"{SUBTITLES_URL}?lang=ko", "vssId": "a.ko", "languageCode": "ko", "kind": "asr"}
    video_format = {"itag": 22, "url": VIDEO_URL, "mimeType": 'video/mp4; codecs="avc1.64001F, mp4a.40.2"'}
    return {
        "playabilityStatus": {"status": "OK"},
        "videoDetails": {
            "videoId": video_id,
            "title": post.title,
            "shortDescription": post.description,
            "lengthSeconds": str(post.duration_seconds),
            "author": CREATOR_NAME,
            "thumbnail": {"thumbnails": [{"url": THUMBNAIL_URL, "width": 1280, "height": 720}]},
        },
        "streamingData": {"formats": [{**video_format, "width": 720, "height": 1280, "quality": "hd720"}]},
        "captions": {"playerCaptionsTracklistRenderer": {"captionTracks": [track] if post.subtitle_lines else []}},
    }


def build_youtube_comments(post: Post, continuation: str | None) -> dict[str, Any]:
    """YouTube answers first with the page, then with the sort menu, then with the comments of the chosen order."""
    if continuation is None:
        return {"contents": {"twoColumnWatchNextResults": {}}}
    if continuation == "top":
        items = [build_youtube_comment(comment, index) for index, comment in enumerate(post.comments)]
    else:
        menu = {"subMenuItems": [{"serviceEndpoint": {"continuationCommand": {"token": "top"}}}]}
        count = {"simpleText": str(len(post.comments))}
        items = [{"commentsHeaderRenderer": {"countText": count, "sortMenu": {"sortFilterSubMenuRenderer": menu}}}]
    return {"onResponseReceivedEndpoints": [{"reloadContinuationItemsCommand": {"continuationItems": items}}]}


def build_youtube_comment(comment: Comment, index: int) -> dict[str, Any]:
    renderer = {
        "commentId": f"comment{index}",
        "contentText": {"simpleText": comment.text},
        "authorIsChannelOwner": comment.is_by_creator,
    }
    return {"commentThreadRenderer": {"comment": {"commentRenderer": renderer}}}


def build_instagram_routes(post: Post, **product_overrides: Any) -> Routes:
    product = {
        "pk": "3500000000000000001",
        "user": {"username": CREATOR_NAME},
        "caption": {"text": post.description},
        "video_duration": post.duration_seconds,
        "video_versions": [{"url": VIDEO_URL, "width": 720, "height": 1280, "type": 101}],
        "image_versions2": {"candidates": [{"url": THUMBNAIL_URL, "width": 1080, "height": 1080}]},
        **product_overrides,
    }
    comments = [
        {"node": {"text": comment.text, "user": {"username": CREATOR_NAME if comment.is_by_creator else "viewer"}}}
        for comment in post.comments
    ]
    media = {"if_not_gated_logged_out": product, "comments_connection": {"edges": comments}}
    return {
        **build_file_routes(post),
        "https://www.instagram.com/": build_response('<script>["LSD",[],{"token":"sample"}]</script>'),
        "https://www.instagram.com/api/v1/web/get_ruling_for_content/": build_json_response({"status": "ok"}),
        "https://www.instagram.com/api/graphql": build_json_response({"data": {"xig_polaris_media": media}}),
    }


def build_tiktok_routes(post: Post, *, status_code: int = 0) -> Routes:
    track = {"Url": SUBTITLES_URL, "LanguageCodeName": "kor-KR", "Format": "webvtt"}
    video = {
        "duration": post.duration_seconds,
        "width": 720,
        "height": 1280,
        "cover": THUMBNAIL_URL,
        "playAddr": VIDEO_URL,
        "subtitleInfos": [track] if post.subtitle_lines else [],
    }
    item = {"desc": post.description, "author": {"uniqueId": CREATOR_NAME}, "video": video}
    detail = {"statusCode": status_code, "itemInfo": {"itemStruct": item}}
    data = json.dumps({"__DEFAULT_SCOPE__": {"webapp.video-detail": detail}})
    cues = [f"00:{index:02}.000 --> 00:{index:02}.900\n{line}" for index, line in enumerate(post.subtitle_lines)]
    return {
        **build_file_routes(post),
        "https://www.tiktok.com/@": build_response(f'<script id="__UNIVERSAL_DATA_FOR_REHYDRATION__">{data}</script>'),
        SUBTITLES_URL: build_response("\n\n".join(["WEBVTT", *cues]), content_type="text/vtt"),
    }


def build_naver_routes(post: Post) -> Routes:
    """A SmartEditor ONE page, with a component for each paragraph of the description."""
    components = "".join(
        '<div class="se-component se-text"><div class="se-module se-module-text">'
        + "".join(f'<p class="se-text-paragraph"><span>{escape(line)}</span></p>' for line in paragraph.splitlines())
        + "</div></div>"
        for paragraph in post.description.split("\n\n")
    )
    page = (
        f'<html><head><meta property="og:title" content="{escape(post.title)}">'
        f'<meta property="og:image" content="{THUMBNAIL_URL}"></head>'
        f'<body><div id="viewTypeSelector"><div class="se-main-container">{components}</div></div></body></html>'
    )
    return {**build_file_routes(post), "https://m.blog.naver.com/PostView.naver": build_response(page)}
