"""The checks on outbound requests, against a stub resolver and transport."""

from datetime import timedelta

import pytest
from django.utils import timezone

from dev.samples.platforms import THUMBNAIL_URL, Post, build_youtube_routes
from sokuri.imports.errors import ImportFailedError
from sokuri.imports.sources.client import MAX_REDIRECT_COUNT, HttpClient
from sokuri.imports.sources.transport import OutboundRequest
from tests.imports.posts import NAVER_PAGE_URL, NAVER_URL, RECIPE, YOUTUBE_URL
from tests.imports.transport import build_redirect

PRIVATE_ADDRESSES = ["127.0.0.1", "10.0.0.5", "192.168.0.5", "169.254.0.5", "100.64.0.5", "::1", "::ffff:10.0.0.5"]


def fetch_url(url, *, remaining_seconds=120):
    return HttpClient(url, timezone.now() + timedelta(seconds=remaining_seconds)).fetch(OutboundRequest(url))


@pytest.mark.parametrize("address", PRIVATE_ADDRESSES)
def test_a_page_on_a_private_address_is_not_requested(import_source, naver_post, network, address):
    network.address_by_host["m.blog.naver.com"] = address

    assert import_source(url=NAVER_URL)["error"] == "source_unreachable"
    assert network.requests == []


def test_the_address_check_covers_yt_dlp(import_source, network):
    network.routes.update(build_youtube_routes(Post(description=RECIPE)))
    network.address_by_host["www.youtube.com"] = "10.0.0.5"

    assert import_source(url=YOUTUBE_URL)["error"] == "source_unreachable"
    assert network.requests == []


def test_a_page_redirect_to_a_private_address_is_not_followed(import_source, network):
    network.routes[NAVER_PAGE_URL] = build_redirect("https://cook.tistory.com/1")
    network.address_by_host["cook.tistory.com"] = "10.0.0.5"

    assert import_source(url=NAVER_URL)["error"] == "source_unreachable"
    assert len(network.requests) == 1


def test_a_thumbnail_on_a_private_address_is_not_requested(import_recipe, naver_post, network):
    network.address_by_host["cdn.sokuri.example"] = "10.0.0.5"

    assert import_recipe(url=NAVER_URL).thumbnail is None
    assert THUMBNAIL_URL not in network.requested_urls


def test_a_thumbnail_redirect_to_a_private_address_is_not_followed(import_recipe, naver_post, network):
    network.routes[THUMBNAIL_URL] = build_redirect("https://internal.example/image.jpg")
    network.address_by_host["internal.example"] = "10.0.0.5"

    assert import_recipe(url=NAVER_URL).thumbnail is None
    assert network.requested_urls[-1] == THUMBNAIL_URL


@pytest.mark.parametrize(
    "url",
    [
        "ftp://cdn.example/a",
        "https://10.0.0.5/a",
        "https://[::1]/a",
        "https://localhost/a",
        "https://cdn.example:8443/a",
        "https://user@cdn.example/a",
        "https://cdn.example\\@other.example/a",
    ],
)
def test_only_domain_names_on_the_default_port_are_requested(network, url):
    with pytest.raises(ImportFailedError):
        fetch_url(url)

    assert network.requests == []


def test_an_http_url_is_requested_over_https(network):
    fetch_url("http://cdn.example/두부.jpg")

    assert network.requested_urls == ["https://cdn.example/%EB%91%90%EB%B6%80.jpg"]


def test_a_redirect_loop_ends(network):
    network.routes["https://cdn.example/"] = build_redirect("/again")

    with pytest.raises(ImportFailedError, match="source_unreachable"):
        fetch_url("https://cdn.example/")

    assert len(network.requests) == MAX_REDIRECT_COUNT + 1


def test_a_malformed_redirect_is_a_failure_of_the_source(import_source, network):
    network.routes[NAVER_PAGE_URL] = build_redirect("https://[broken/")

    assert import_source(url=NAVER_URL)["error"] == "source_unreachable"


def test_a_request_cannot_outlast_the_deadline(network):
    fetch_url("https://cdn.example/", remaining_seconds=5)

    assert network.requests[0].timeout_seconds <= 5


def test_nothing_is_requested_after_the_deadline(network):
    with pytest.raises(ImportFailedError, match="timeout"):
        fetch_url("https://cdn.example/", remaining_seconds=0)

    assert network.requests == []
