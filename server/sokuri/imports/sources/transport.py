"""The layer that touches the network. `settings.OUTBOUND_TRANSPORT` names the Transport that HttpClient uses."""

import socket
from abc import ABC, abstractmethod
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass, field
from email.message import Message
from http import HTTPStatus
from http.cookiejar import CookieJar
from typing import Any, cast
from urllib.parse import urljoin, urlsplit

from curl_cffi import CurlError, CurlOpt, Session
from curl_cffi.curl import CURL_WRITEFUNC_ERROR
from django.conf import settings

from sokuri.imports.errors import ImportFailedError
from sokuri.imports.models import ImportErrorCode

HTTPS_PORT = 443
REDIRECT_STATUSES = {301, 302, 303, 307, 308}


@dataclass(frozen=True)
class OutboundRequest:
    url: str
    method: str = "GET"
    headers: Mapping[str, str] = field(default_factory=dict)
    body: bytes | None = None
    cookie_jar: CookieJar | None = None
    # Present a browser's TLS fingerprint and headers, without which most platforms refuse a request.
    is_impersonated: bool = True
    # Of the decoded response body.
    max_bytes: int = 8_000_000
    # For the whole exchange, not for each read.
    timeout_seconds: float = 15


@dataclass(frozen=True)
class OutboundResponse:
    url: str
    status: int = HTTPStatus.OK
    # Names are in lower case.
    headers: Mapping[str, str] = field(default_factory=dict)
    body: bytes = b""

    @property
    def redirect_url(self) -> str | None:
        """None unless the response is a well-formed redirect."""
        if self.status in REDIRECT_STATUSES:
            with suppress(KeyError, ValueError):
                return urljoin(self.url, self.headers["location"])
        return None

    @property
    def text(self) -> str:
        message = Message()
        message["Content-Type"] = self.headers.get("content-type", "")
        return self.body.decode(message.get_content_charset() or "utf-8", errors="replace")


class Transport(ABC):
    """Sends the requests for the post at `source_url`. Each method raises ImportFailedError on failure."""

    def __init__(self, source_url: str) -> None:
        self.source_url = source_url

    @abstractmethod
    def resolve_host(self, host: str) -> str:
        """Return an IP address of `host`."""

    @abstractmethod
    def send(self, request: OutboundRequest, address: str) -> OutboundResponse:
        """Send `request` to `address`, without resolving its host again or following a redirect."""


class NetworkTransport(Transport):
    def resolve_host(self, host: str) -> str:
        try:
            return str(socket.getaddrinfo(host, HTTPS_PORT, type=socket.SOCK_STREAM)[0][4][0])
        except (OSError, UnicodeError) as error:
            raise ImportFailedError(ImportErrorCode.SOURCE_UNREACHABLE) from error

    def send(self, request: OutboundRequest, address: str) -> OutboundResponse:
        body = bytearray()

        def append_chunk(chunk: bytes) -> int:
            body.extend(chunk)
            return len(chunk) if len(body) <= request.max_bytes else CURL_WRITEFUNC_ERROR

        try:
            with open_session(request, address) as session:
                response = session.request(
                    cast(Any, request.method),
                    request.url,
                    headers=dict(request.headers),
                    data=request.body,
                    content_callback=append_chunk,
                )
        except CurlError as error:
            is_too_large = len(body) > request.max_bytes
            code = ImportErrorCode.SOURCE_TOO_LARGE if is_too_large else ImportErrorCode.SOURCE_UNREACHABLE
            raise ImportFailedError(code) from error
        headers = {name.lower(): value or "" for name, value in response.headers.items()}
        return OutboundResponse(request.url, response.status_code, headers, bytes(body))


def open_session(request: OutboundRequest, address: str) -> Session[Any]:
    parts = urlsplit(request.url)
    return Session(
        allow_redirects=False,
        cookies=request.cookie_jar,
        # Pinning the checked address prevents DNS rebinding. TLS still verifies the host name.
        curl_options={CurlOpt.RESOLVE: [f"{parts.hostname}:{parts.port or HTTPS_PORT}:{address}"]},
        impersonate="chrome" if request.is_impersonated else None,
        proxy=settings.OUTBOUND_PROXY_URL or None,
        timeout=request.timeout_seconds,
        trust_env=False,
    )
