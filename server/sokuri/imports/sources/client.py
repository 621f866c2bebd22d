"""The one outbound HTTP client. Pages, yt-dlp's requests, thumbnails and video files all pass its checks."""

import re
from collections.abc import Callable
from dataclasses import replace
from datetime import datetime
from http import HTTPStatus
from urllib.parse import urlsplit

from django.conf import settings
from django.utils import timezone
from django.utils.encoding import iri_to_uri
from django.utils.module_loading import import_string
from requests import RequestException
from requests_hardened.ip_filter import filter_host

from sokuri.imports.errors import ImportFailedError
from sokuri.imports.models import ImportErrorCode
from sokuri.imports.sources.transport import HTTPS_PORT, OutboundRequest, OutboundResponse, Transport

MAX_REDIRECT_COUNT = 5
# A domain name on the default port, without credentials: every URL parser finds the same host in such a URL.
FETCHABLE_URL_PATTERN = re.compile(
    r"https?://(?P<host>([a-z\d_-]+\.)+[a-z][a-z\d-]*)(:443)?(?P<target>[/?].*)?", re.ASCII | re.IGNORECASE
)
ERROR_CODE_BY_STATUS: dict[int, ImportErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ImportErrorCode.SOURCE_PRIVATE,
    HTTPStatus.PAYMENT_REQUIRED: ImportErrorCode.SOURCE_BLOCKED,
    HTTPStatus.FORBIDDEN: ImportErrorCode.SOURCE_BLOCKED,
    HTTPStatus.NOT_FOUND: ImportErrorCode.SOURCE_REMOVED,
    HTTPStatus.GONE: ImportErrorCode.SOURCE_REMOVED,
    HTTPStatus.TOO_MANY_REQUESTS: ImportErrorCode.SOURCE_BLOCKED,
    HTTPStatus.UNAVAILABLE_FOR_LEGAL_REASONS: ImportErrorCode.SOURCE_BLOCKED,
}


class HttpClient:
    """Sends the requests for one post: only over https, only to public addresses, and only until `deadline_at`."""

    def __init__(self, source_url: str, deadline_at: datetime) -> None:
        self.transport: Transport = import_string(settings.OUTBOUND_TRANSPORT)(source_url)
        self.deadline_at = deadline_at
        self.referer = f"https://{urlsplit(source_url).netloc}/"

    def fetch(
        self, request: OutboundRequest, *, should_follow: Callable[[str], bool] = lambda url: True
    ) -> OutboundResponse:
        """Return the final response of any status, or the first redirect that `should_follow` declines."""
        for _ in range(MAX_REDIRECT_COUNT + 1):
            response = self.send(request)
            if response.redirect_url is None or not should_follow(response.redirect_url):
                return response
            request = replace(request, url=response.redirect_url)
            if response.status not in (HTTPStatus.TEMPORARY_REDIRECT, HTTPStatus.PERMANENT_REDIRECT):
                request = replace(request, method="GET", body=None)
        raise ImportFailedError(ImportErrorCode.SOURCE_UNREACHABLE)

    def send(self, request: OutboundRequest) -> OutboundResponse:
        remaining_seconds = (self.deadline_at - timezone.now()).total_seconds()
        if remaining_seconds < 1:
            raise ImportFailedError(ImportErrorCode.TIMEOUT)
        match = FETCHABLE_URL_PATTERN.fullmatch(iri_to_uri(request.url))
        if match is None:
            raise ImportFailedError(ImportErrorCode.SOURCE_UNSUPPORTED)
        host = match["host"].lower()
        checked_request = replace(
            request,
            url=f"https://{host}{match['target'] or '/'}",
            timeout_seconds=min(request.timeout_seconds, remaining_seconds),
        )
        return self.transport.send(checked_request, self.resolve_public_address(host))

    def resolve_public_address(self, host: str) -> str:
        try:
            return str(filter_host(self.transport.resolve_host(host), HTTPS_PORT, allow_loopback=False))
        except RequestException as error:
            raise ImportFailedError(ImportErrorCode.SOURCE_UNREACHABLE) from error


def check_status(response: OutboundResponse) -> OutboundResponse:
    """Return `response` if it is successful, and otherwise raise the ImportFailedError for its status."""
    if not HTTPStatus.OK <= response.status < HTTPStatus.MULTIPLE_CHOICES:
        raise ImportFailedError(ERROR_CODE_BY_STATUS.get(response.status, ImportErrorCode.SOURCE_UNREACHABLE))
    return response
