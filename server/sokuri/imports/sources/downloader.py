"""Runs yt-dlp on HttpClient, which gives its requests our address checks, size limit and deadline."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from http import HTTPStatus
from io import BytesIO
from typing import Any, cast

from yt_dlp import YoutubeDL
from yt_dlp.networking import Request, Response
from yt_dlp.networking.exceptions import HTTPError, TransportError
from yt_dlp.networking.impersonate import ImpersonateRequestHandler, ImpersonateTarget
from yt_dlp.utils import YoutubeDLError

from sokuri.imports.errors import ImportFailedError
from sokuri.imports.models import ImportErrorCode
from sokuri.imports.sources.client import HttpClient
from sokuri.imports.sources.transport import OutboundRequest

# yt-dlp distinguishes failures only by message. The first match wins: a bot check also says "Sign in".
ERROR_CODE_BY_MESSAGE_PATTERN = {
    r"Requested format|No video formats": ImportErrorCode.NO_RECIPE,
    r"not a bot|try again later|captcha|exceeded the rate-limit|(IP|address) is (likely being )?blocked"
    r"|HTTP Error (403|429)|not made this video available in your country"
    r"|Unexpected response from webpage|Unable to (extract|solve)": ImportErrorCode.SOURCE_BLOCKED,
    r"Private video|video is private|who follow this account|do not have permission|members-only"
    r"|Sign in|Restricted Video|requiring login|Log in for access": ImportErrorCode.SOURCE_PRIVATE,
    r"unavailable|has been removed|no longer available|not available|empty media response"
    r"|HTTP Error (404|410)": ImportErrorCode.SOURCE_REMOVED,
}


class ClientRH(ImpersonateRequestHandler):
    """A yt-dlp request handler. yt-dlp requires the class name to end in RH."""

    _SUPPORTED_URL_SCHEMES = ("http", "https")
    _SUPPORTED_IMPERSONATE_TARGET_MAP = {ImpersonateTarget("chrome"): "chrome"}

    def __init__(self, downloader: "Downloader", **options: Any) -> None:
        super().__init__(**options)
        self.downloader = downloader

    def _check_extensions(self, extensions: dict[str, Any]) -> None:
        extensions.clear()

    def _send(self, request: Request) -> Response:
        outbound_request = OutboundRequest(
            request.url,
            method=request.method,
            headers=self._get_impersonate_headers(request),  # type: ignore[attr-defined]
            body=cast(bytes | None, request.data),
            cookie_jar=self.downloader.cookiejar,
            is_impersonated=request.extensions.get("impersonate") is not None,
        )
        try:
            result = self.downloader.client.fetch(outbound_request)
        except ImportFailedError as error:
            self.downloader.request_error_code = error.code
            raise TransportError(cause=error) from error
        response = Response(BytesIO(result.body), result.url, result.headers, result.status)
        if result.status >= HTTPStatus.BAD_REQUEST:
            if result.status in (HTTPStatus.FORBIDDEN, HTTPStatus.TOO_MANY_REQUESTS):
                self.downloader.request_error_code = ImportErrorCode.SOURCE_BLOCKED
            raise HTTPError(response)
        return response


class SilentLogger:
    """Discards yt-dlp's output, which names what users import."""

    def debug(self, message: str) -> None: ...

    warning = error = debug


class Downloader(YoutubeDL):
    def __init__(self, client: HttpClient, options: dict[str, Any]) -> None:
        self.client = client
        # Extractors often swallow a failed request and report only that data is missing.
        self.request_error_code = ImportErrorCode.SOURCE_UNREACHABLE
        defaults = {
            "cachedir": False,
            "extractor_retries": 0,
            "logger": SilentLogger(),
            "noplaylist": True,
            "proxy": "",
        }
        super().__init__(cast(Any, {**defaults, **options}), auto_init=False)

    def build_request_director(self, handlers: Any, preferences: Any = None) -> Any:
        return super().build_request_director(cast(Any, [partial(ClientRH, self)]))

    @contextmanager
    def translate_errors(self) -> Iterator[None]:
        try:
            yield
        except YoutubeDLError as error:
            raise ImportFailedError(classify_error(str(error)) or self.request_error_code) from error


def classify_error(message: str) -> ImportErrorCode | None:
    return next((code for pattern, code in ERROR_CODE_BY_MESSAGE_PATTERN.items() if re.search(pattern, message)), None)
