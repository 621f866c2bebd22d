from urllib.parse import parse_qs, urljoin, urlsplit

from sokuri.imports.errors import ImportFailedError
from sokuri.imports.links import Link, parse_link
from sokuri.imports.models import ImportErrorCode
from sokuri.imports.sources.client import HttpClient, check_status
from sokuri.imports.sources.transport import OutboundRequest

# Pages that only forward to the URL in a query parameter.
TARGET_PARAMETER_BY_PAGE = {"link.naver.com/bridge": "url", "www.instagram.com/accounts/login/": "next"}


def resolve_short_link(url: str, client: HttpClient) -> Link:
    """Return the post that the short link `url` redirects to, without requesting that post."""
    response = client.fetch(OutboundRequest(url), should_follow=is_short_link)
    if response.redirect_url is None:
        check_status(response)
        raise ImportFailedError(ImportErrorCode.SOURCE_REMOVED)
    link = parse_link(unwrap_url(response.redirect_url))
    if link is None:
        # TikTok sends an expired short link to its home page.
        is_home_page = urlsplit(response.redirect_url).path in ("", "/")
        raise ImportFailedError(ImportErrorCode.SOURCE_REMOVED if is_home_page else ImportErrorCode.SOURCE_UNSUPPORTED)
    if link.is_short:
        raise ImportFailedError(ImportErrorCode.SOURCE_BLOCKED)
    return link


def is_short_link(url: str) -> bool:
    link = parse_link(url)
    return link is not None and link.is_short


def unwrap_url(url: str) -> str:
    parts = urlsplit(url)
    targets = parse_qs(parts.query).get(TARGET_PARAMETER_BY_PAGE.get(parts.netloc + parts.path, ""))
    return urljoin(url, targets[0]) if targets else url
