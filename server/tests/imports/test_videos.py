"""The three video platforms, through yt-dlp's own extractors."""

from functools import partial

import pytest

from dev.samples.drawing import encode_video
from dev.samples.platforms import (
    SUBTITLES_URL,
    THUMBNAIL_URL,
    VIDEO_URL,
    Comment,
    Post,
    build_instagram_routes,
    build_tiktok_routes,
    build_youtube_player,
    build_youtube_routes,
)
from dev.samples.routes import build_json_response, build_response
from sokuri.imports.sources.transport import OutboundResponse
from sokuri.imports.sources.videos import RANGE_BYTES
from sokuri.imports.tasks import run_import
from tests.imports.factories import ImportJobFactory
from tests.imports.posts import INGREDIENTS, INSTAGRAM_URL, RECIPE, SPOKEN_STEPS, TIKTOK_URL, YOUTUBE_URL, create_jpeg
from tests.imports.transport import build_redirect

YOUTUBE = pytest.param(YOUTUBE_URL, build_youtube_routes, id="youtube")
INSTAGRAM = pytest.param(INSTAGRAM_URL, build_instagram_routes, id="instagram")
TIKTOK = pytest.param(TIKTOK_URL, build_tiktok_routes, id="tiktok")
INSTAGRAM_QUERY_URL = "https://www.instagram.com/api/graphql"
INSTAGRAM_RULING_URL = "https://www.instagram.com/api/v1/web/get_ruling_for_content/"


@pytest.mark.parametrize(("url", "build_routes"), [YOUTUBE, INSTAGRAM, TIKTOK])
def test_a_complete_caption_needs_no_other_origin(import_recipe, network, url, build_routes):
    post = Post(description=RECIPE, subtitle_lines=SPOKEN_STEPS, create_thumbnail=create_jpeg)
    network.routes.update(build_routes(post))

    recipe = import_recipe(url=url)

    assert (recipe.title, recipe.source_url, len(recipe.steps)) == ("두부조림", url, 2)
    assert recipe.thumbnail is not None
    assert network.requested_urls[-1] == THUMBNAIL_URL


@pytest.mark.parametrize(("url", "build_routes"), [YOUTUBE, INSTAGRAM])
def test_only_the_creators_comments_are_read(import_recipe, network, url, build_routes):
    comments = [Comment("재료\n설탕 9큰술\n우유 1컵", is_by_creator=False), Comment(RECIPE)]
    network.routes.update(build_routes(Post(description="레시피는 댓글에!", comments=comments)))

    assert [ingredient["name"] for ingredient in import_recipe(url=url).ingredients] == ["두부", "간장"]


@pytest.mark.parametrize(("url", "build_routes"), [YOUTUBE, TIKTOK])
def test_subtitles_supply_the_steps_that_the_caption_lacks(import_recipe, network, url, build_routes):
    network.routes.update(build_routes(Post(description=INGREDIENTS, subtitle_lines=SPOKEN_STEPS)))

    assert "조려" in import_recipe(url=url).steps[-1]
    assert VIDEO_URL not in network.requested_urls


@pytest.mark.parametrize(("url", "build_routes"), [YOUTUBE, INSTAGRAM, TIKTOK])
def test_on_screen_text_supplies_the_steps_last(import_recipe, network, url, build_routes):
    network.routes.update(build_routes(Post(description=INGREDIENTS, create_video=partial(encode_video, SPOKEN_STEPS))))

    assert "조려" in import_recipe(url=url).steps[-1]


def test_rate_limited_subtitles_fall_through_to_the_video_file(import_source, network):
    network.routes.update(build_youtube_routes(Post(description=INGREDIENTS, subtitle_lines=SPOKEN_STEPS)))
    network.routes[SUBTITLES_URL] = build_response(status=429)

    assert import_source(url=YOUTUBE_URL)["error"] == "no_recipe"
    assert VIDEO_URL in network.requested_urls


def test_the_video_file_is_analyzed_on_the_media_queue(db, network, enqueued_tasks):
    network.routes.update(build_youtube_routes(Post(description=INGREDIENTS)))
    job = ImportJobFactory(platform="shortVideoA", source_url=YOUTUBE_URL)

    run_import(str(job.id), 1)

    job.refresh_from_db()
    assert (job.status, enqueued_tasks) == ("transcribing", [("analyze_video", "media")])


def test_a_long_video_is_not_downloaded(import_source, network):
    network.routes.update(build_youtube_routes(Post(description=INGREDIENTS, duration_seconds=601)))

    job = import_source(url=YOUTUBE_URL)

    assert (job["error"], len(job["draft"]["ingredients"])) == ("source_too_large", 2)
    assert VIDEO_URL not in network.requested_urls


def test_a_long_video_with_a_written_recipe_is_imported(import_recipe, network):
    network.routes.update(build_youtube_routes(Post(description=RECIPE, duration_seconds=3600)))

    assert import_recipe(url=YOUTUBE_URL).title == "두부조림"


def test_separate_picture_and_sound_files_are_chosen_for_analysis(import_source, network):
    post = Post(description=INGREDIENTS)
    picture = {"mimeType": 'video/mp4; codecs="avc1.64001F"', "fps": 30}
    formats = [
        {**picture, "itag": 137, "url": f"{VIDEO_URL}?1080", "width": 1080, "height": 1920, "qualityLabel": "1080p"},
        {**picture, "itag": 136, "url": f"{VIDEO_URL}?720", "width": 720, "height": 1280, "qualityLabel": "720p"},
        {"itag": 140, "url": f"{VIDEO_URL}?sound", "mimeType": 'audio/mp4; codecs="mp4a.40.2"'},
    ]
    player = {**build_youtube_player(post, "abcdefghijk"), "streamingData": {"adaptiveFormats": formats}}
    network.routes.update(build_youtube_routes(post))
    network.routes["https://www.youtube.com/youtubei/v1/player"] = build_json_response(player)

    import_source(url=YOUTUBE_URL)

    assert network.requested_urls[-2:] == [f"{VIDEO_URL}?720", f"{VIDEO_URL}?sound"]


def test_a_file_is_downloaded_in_ranges_under_one_size_limit(import_source, network):
    responses = iter([OutboundResponse("", 206, body=bytes(RANGE_BYTES)), OutboundResponse("", 416)])
    network.routes.update(build_tiktok_routes(Post(description=INGREDIENTS)))
    network.routes[VIDEO_URL] = lambda request: next(responses)

    import_source(url=TIKTOK_URL)

    first_request, second_request = network.requests[-2:]
    assert second_request.headers["Range"].startswith(f"bytes={RANGE_BYTES}-")
    assert second_request.max_bytes == first_request.max_bytes - RANGE_BYTES


@pytest.mark.parametrize("carousel_media", [None, [{"pk": "1"}, {"pk": "2"}]], ids=["photo", "carousel"])
def test_an_instagram_post_without_a_video_is_read_from_its_caption(import_recipe, network, carousel_media):
    post = Post(description=RECIPE)
    network.routes.update(build_instagram_routes(post, video_versions=[], carousel_media=carousel_media))

    assert import_recipe(url=INSTAGRAM_URL).title == "두부조림"


def test_a_tiktok_short_link_is_resolved(import_recipe, network):
    network.routes.update(build_tiktok_routes(Post(description=RECIPE)))
    network.routes["https://vt.tiktok.com/"] = build_redirect(
        "https://www.tiktok.com/@a/video/7000000000000000002?_r=1"
    )

    assert import_recipe(url="https://vt.tiktok.com/ZSabc/").source_url == TIKTOK_URL


@pytest.mark.parametrize(
    ("reason", "expected_code"),
    [
        ("Sign in to confirm you’re not a bot", "source_blocked"),
        ("This content isn't available, try again later.", "source_blocked"),
        ("Private video", "source_private"),
        ("Sign in to confirm your age", "source_private"),
        ("Video unavailable", "source_removed"),
        ("This video has been removed by the uploader", "source_removed"),
    ],
)
def test_youtube_refusals_are_classified(import_source, network, reason, expected_code):
    network.routes.update(build_youtube_routes(Post(), refusal_reason=reason))

    assert import_source(url=YOUTUBE_URL)["error"] == expected_code


@pytest.mark.parametrize(
    ("status_code", "expected_code"), [(10216, "source_private"), (10204, "source_blocked"), (10217, "source_removed")]
)
def test_tiktok_refusals_are_classified(import_source, network, status_code, expected_code):
    network.routes.update(build_tiktok_routes(Post(), status_code=status_code))

    assert import_source(url=TIKTOK_URL)["error"] == expected_code


@pytest.mark.parametrize(
    ("routes", "expected_code"),
    [
        ({}, "source_removed"),
        ({INSTAGRAM_RULING_URL: build_json_response({"title": "Restricted Video"})}, "source_private"),
        ({"https://www.instagram.com/p/": build_redirect("/accounts/login/")}, "source_blocked"),
    ],
)
def test_instagram_refusals_are_classified(import_source, network, routes, expected_code):
    network.routes.update({**build_instagram_routes(Post()), INSTAGRAM_QUERY_URL: build_json_response({}), **routes})

    assert import_source(url=INSTAGRAM_URL)["error"] == expected_code


@pytest.mark.parametrize("url", [YOUTUBE_URL, INSTAGRAM_URL, TIKTOK_URL])
@pytest.mark.parametrize(("status", "expected_code"), [(429, "source_blocked"), (503, "source_unreachable")])
def test_an_error_status_is_classified(import_source, network, url, status, expected_code):
    network.routes["https://"] = build_response(status=status)

    assert import_source(url=url)["error"] == expected_code


def test_a_blocked_youtube_video_keeps_the_title_of_its_preview(import_source, network):
    network.routes.update(build_youtube_routes(Post(title="두부조림"), refusal_reason="you’re not a bot"))

    job = import_source(url=YOUTUBE_URL)

    assert (job["error"], job["title"]) == ("source_blocked", "두부조림")


def test_a_blocked_tiktok_video_is_imported_from_its_preview(import_recipe, network):
    network.routes.update(build_tiktok_routes(Post(), status_code=10204))
    network.routes["https://www.tiktok.com/oembed"] = build_json_response({"title": RECIPE})

    assert import_recipe(url=TIKTOK_URL).title == "두부조림"


def test_a_blocked_instagram_post_is_imported_from_its_preview(import_recipe, network):
    network.routes["https://www.instagram.com/"] = build_response(status=429)
    network.routes[INSTAGRAM_URL] = build_response(
        f'<meta property="og:description" content="3 likes - cook on January 3, 2027: &quot;{RECIPE}&quot;. ">'
    )

    assert import_recipe(url=INSTAGRAM_URL).title == "두부조림"
