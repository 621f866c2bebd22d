"""The allowlist of sources, and the canonical URL of each post."""

import re
from dataclasses import dataclass
from urllib.parse import SplitResult, parse_qsl, urlencode, urlsplit

from django.core.exceptions import ValidationError
from django.core.validators import URLValidator
from django.utils.encoding import uri_to_iri

from sokuri.core.errors import ApiError, ErrorCode
from sokuri.foods.text import normalize_characters
from sokuri.recipes.models import MAX_URL_LENGTH, Platform


@dataclass(frozen=True)
class Link:
    platform: Platform
    url: str
    # A short link only redirects to a post.
    is_short: bool = False


@dataclass(frozen=True)
class LinkForm:
    """`host` matches the whole host and `target` the start of the path and query. Named groups fill `template`."""

    platform: Platform
    host: str
    target: str
    template: str
    is_short: bool = False

    def build_link(self, host: str, target: str) -> Link | None:
        host_match = re.fullmatch(self.host, host, re.ASCII)
        target_match = re.match(self.target, target, re.ASCII)
        if host_match is None or target_match is None:
            return None
        url = self.template.format(**host_match.groupdict(), **target_match.groupdict())
        return Link(self.platform, url, self.is_short)


YOUTUBE_HOST = r"([a-z]+\.)?youtube(-nocookie)?\.com"
YOUTUBE_ID = r"(?P<id>[\w-]{11})(?![\w-])"
YOUTUBE_URL = "https://www.youtube.com/watch?v={id}"
INSTAGRAM_HOST = r"((www|m)\.)?(instagram\.com|instagr\.am)"
TIKTOK_HOST = r"((www|m|lite)\.)?tiktok\.com"
# TikTok ignores the user name in a post's URL, and users can change theirs.
TIKTOK_URL = "https://www.tiktok.com/@/video/{id}"
NAVER_HOST = r"(m\.)?blog\.naver\.com"
NAVER_POST_QUERY = r"(?=(.*&)?logNo=(?P<id>\d+))"
NAVER_URL = "https://blog.naver.com/{user}/{id}"

# The first match wins.
LINK_FORMS = [
    LinkForm(Platform.YOUTUBE, YOUTUBE_HOST, rf"/(shorts|embed|live)/{YOUTUBE_ID}", YOUTUBE_URL),
    LinkForm(Platform.YOUTUBE, YOUTUBE_HOST, rf"/watch/?\?(.*&)?v={YOUTUBE_ID}", YOUTUBE_URL),
    LinkForm(Platform.YOUTUBE, r"(www\.)?youtu\.be", rf"/{YOUTUBE_ID}", YOUTUBE_URL),
    LinkForm(
        Platform.INSTAGRAM,
        INSTAGRAM_HOST,
        r"/share/(?P<code>((reel|p)/)?[\w-]+)",
        "https://www.instagram.com/share/{code}/",
        is_short=True,
    ),
    LinkForm(
        Platform.INSTAGRAM,
        INSTAGRAM_HOST,
        r"(/[\w.]+)?/(reels?|p|tv)/(?!audio/)(?P<id>[\w-]+)",
        "https://www.instagram.com/p/{id}/",
    ),
    LinkForm(Platform.TIKTOK, TIKTOK_HOST, r"/(@[\w.-]*/(video|photo)|v|embed(/v2)?)/(?P<id>\d+)", TIKTOK_URL),
    LinkForm(
        Platform.TIKTOK,
        r"(?P<prefix>vm|vt)\.tiktok\.com",
        r"/(?P<code>\w+)",
        "https://{prefix}.tiktok.com/{code}/",
        is_short=True,
    ),
    LinkForm(Platform.TIKTOK, TIKTOK_HOST, r"/t/(?P<code>\w+)", "https://www.tiktok.com/t/{code}/", is_short=True),
    LinkForm(Platform.BLOG, NAVER_HOST, r"/(?P<user>[\w-]+)/(?P<id>\d+)", NAVER_URL),
    LinkForm(Platform.BLOG, NAVER_HOST, rf"/(?P<user>[\w-]+)/?\?{NAVER_POST_QUERY}", NAVER_URL),
    LinkForm(
        Platform.BLOG,
        NAVER_HOST,
        rf"/PostView\.(naver|nhn)\?{NAVER_POST_QUERY}(.*&)?blogId=(?P<user>[\w-]+)",
        NAVER_URL,
    ),
    LinkForm(Platform.BLOG, r"naver\.me", r"/(?P<code>\w+)", "https://naver.me/{code}", is_short=True),
    LinkForm(
        Platform.BLOG,
        r"(?P<user>[a-z\d-]+)\.tistory\.com",
        r"(/m)?/(?P<post>\d+\b|entry/[^/?]+)",
        "https://{user}.tistory.com/{post}",
    ),
    LinkForm(Platform.BLOG, r"(www\.)?brunch\.co\.kr", r"/(?P<post>@@?[\w-]+/\d+)", "https://brunch.co.kr/{post}"),
    LinkForm(
        Platform.BLOG,
        r"((www|m)\.)?10000recipe\.com",
        r"/recipe/(view\.html\?(.*&)?seq=)?(?P<id>\d+)",
        "https://www.10000recipe.com/recipe/{id}",
    ),
]

# "영상 보세요 https://youtu.be/abc" and "youtu.be/abc". The lookbehind excludes e-mail addresses.
URL_PATTERN = re.compile(
    r"(?P<scheme>https?://)[^\s<>\"]+|(?<![a-z\d@./-])(?:[a-z\d-]+\.)+[a-z]{2,}(?:/[^\s<>\"]*)?", re.IGNORECASE
)
TRAILING_PUNCTUATION = ".,;:!?)]}'’”」』…"
TRACKING_PARAMETER_PATTERN = re.compile(r"utm_\w+|fbclid|gclid|igsh(id)?|mc_[ce]id|epik|ref|si")


def find_link(share_text: str) -> Link:
    """Return the first supported link in `share_text`, or raise the ApiError that says why there is none."""
    error = ApiError(ErrorCode.LINK_MISSING, "url contains no link.")
    for match in URL_PATTERN.finditer(normalize_characters(share_text)):
        scheme = (match["scheme"] or "").lower()
        link = parse_link("https://" + match[0][len(scheme) :].rstrip(TRAILING_PUNCTUATION))
        if link is not None and scheme != "http://":
            return link
        if link is not None:
            error = ApiError(ErrorCode.LINK_NOT_HTTPS, "url must use https.")
        elif error.code == ErrorCode.LINK_MISSING:
            error = ApiError(ErrorCode.SOURCE_UNSUPPORTED, "url is not a post of a supported source.")
    raise error


def parse_link(url: str) -> Link | None:
    """Return the canonical form of `url`, or None unless it is a post of a supported source."""
    try:
        parts = urlsplit(uri_to_iri(url))
    except ValueError:
        return None
    # Matching the whole network location also refuses credentials and other ports.
    host = parts.netloc.lower().removesuffix(":443")
    links = (form.build_link(host, f"{parts.path}?{parts.query}") for form in LINK_FORMS)
    link = next(filter(None, links), None) or parse_recipe_site_link(host, parts)
    return link if link is not None and is_valid_source_url(link.url) else None


def parse_recipe_site_link(host: str, parts: SplitResult) -> Link | None:
    # The package loads several hundred scraper modules, which most API processes never need.
    from recipe_scrapers import SCRAPERS

    query = urlencode([pair for pair in parse_qsl(parts.query) if not TRACKING_PARAMETER_PATTERN.fullmatch(pair[0])])
    if host.removeprefix("www.") not in SCRAPERS or not (parts.path.strip("/") or query):
        return None
    return Link(Platform.BLOG, SplitResult("https", host, parts.path, query, "").geturl())


def is_valid_source_url(url: str) -> bool:
    try:
        URLValidator()(url)
    except ValidationError:
        return False
    return len(url) <= MAX_URL_LENGTH and url.isprintable()
