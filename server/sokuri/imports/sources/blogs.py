import re

from sokuri.extraction.document import SourceDocument
from sokuri.extraction.pages import parse_page
from sokuri.imports.errors import ImportFailedError
from sokuri.imports.links import parse_link
from sokuri.imports.models import ImportErrorCode
from sokuri.imports.sources.client import HttpClient, check_status
from sokuri.imports.sources.transport import OutboundRequest

NAVER_POST_PATTERN = re.compile(r"https://blog\.naver\.com/(?P<user>[^/]+)/(?P<id>\d+)")
TISTORY_POST_PATTERN = re.compile(r"(?P<origin>https://[^/]+\.tistory\.com)(?P<path>/.+)")
SIGN_IN_URL_PATTERN = re.compile(r"log-?in|sign-?in|/auth\b", re.IGNORECASE)
# "비공개 글입니다", "서로이웃에게만 공개된 글", "보호되어 있는 글입니다"
PRIVATE_NOTICE_PATTERN = re.compile(r"비공개 ?(글|포스트|블로그)|이웃에게만? 공개|보호되어 있는 글")
REMOVED_NOTICE_PATTERN = re.compile(r"errorType=noPost")


def fetch_blog_post(url: str, client: HttpClient) -> SourceDocument:
    response = client.fetch(build_page_request(url), should_follow=lambda target: parse_link(target) is not None)
    if response.redirect_url is not None:
        is_sign_in = SIGN_IN_URL_PATTERN.search(response.redirect_url)
        raise ImportFailedError(ImportErrorCode.SOURCE_PRIVATE if is_sign_in else ImportErrorCode.SOURCE_REMOVED)
    html = check_status(response).text
    document = parse_page(html, url)
    if not document.blocks:
        raise ImportFailedError(classify_empty_page(html, url))
    return document


def build_page_request(url: str) -> OutboundRequest:
    """Naver's desktop page is only a frame, and Tistory's varies by skin, so both are read from the mobile page."""
    if match := NAVER_POST_PATTERN.fullmatch(url):
        page_url = f"https://m.blog.naver.com/PostView.naver?blogId={match['user']}&logNo={match['id']}"
        return OutboundRequest(page_url, headers={"Referer": "https://m.blog.naver.com/"})
    if match := TISTORY_POST_PATTERN.fullmatch(url):
        return OutboundRequest(f"{match['origin']}/m{match['path']}")
    return OutboundRequest(url)


def classify_empty_page(html: str, url: str) -> ImportErrorCode:
    if REMOVED_NOTICE_PATTERN.search(html):
        return ImportErrorCode.SOURCE_REMOVED
    if PRIVATE_NOTICE_PATTERN.search(html):
        return ImportErrorCode.SOURCE_PRIVATE
    # Other sites serve an empty page or a script challenge to clients that they distrust.
    return ImportErrorCode.SOURCE_REMOVED if NAVER_POST_PATTERN.fullmatch(url) else ImportErrorCode.SOURCE_BLOCKED
