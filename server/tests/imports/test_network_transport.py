"""NetworkTransport against a server that the test starts on the loopback interface."""

import gzip
import time
from contextlib import suppress
from http.cookiejar import CookieJar
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest

from sokuri.imports.errors import ImportFailedError
from sokuri.imports.sources.transport import NetworkTransport, OutboundRequest


class SourceHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        match self.path:
            case "/redirect":
                self.send_reply(302, {"Location": "/page"})
            case "/compressed":
                self.send_reply(200, {"Content-Encoding": "gzip"}, gzip.compress(b"0" * 100_000))
            case "/slow":
                self.send_reply(200, {})
                with suppress(ConnectionError):
                    while self.wfile.write(b"0"):
                        time.sleep(0.05)
            case "/cookie":
                self.send_reply(200, {"Set-Cookie": "session=1"}, self.headers.get("Cookie", "").encode())
            case _:
                self.send_reply(200, {"Content-Type": "text/html; charset=euc-kr"}, "두부".encode("euc-kr"))

    def send_reply(self, status, headers, body=b""):
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)


@pytest.fixture(scope="module")
def send_request():
    """The host name is reserved and resolves nowhere, so a reply also shows that the given address is used."""
    with ThreadingHTTPServer(("127.0.0.1", 0), SourceHandler) as server:
        Thread(target=server.serve_forever).start()
        origin = f"http://source.invalid:{server.server_port}"
        yield lambda path, **options: NetworkTransport(origin).send(
            OutboundRequest(origin + path, **options), "127.0.0.1"
        )
        server.shutdown()


@pytest.mark.parametrize("is_impersonated", [True, False])
def test_text_is_decoded_with_the_declared_charset(send_request, is_impersonated):
    assert send_request("/page", is_impersonated=is_impersonated).text == "두부"


def test_a_redirect_is_returned_rather_than_followed(send_request):
    assert send_request("/redirect").redirect_url.endswith("/page")


def test_the_size_limit_applies_after_decompression(send_request):
    with pytest.raises(ImportFailedError, match="source_too_large"):
        send_request("/compressed", max_bytes=10_000)


def test_a_response_that_never_ends_times_out(send_request):
    with pytest.raises(ImportFailedError, match="source_unreachable"):
        send_request("/slow", timeout_seconds=0.3)


def test_cookies_carry_over_through_the_jar(send_request):
    cookie_jar = CookieJar()
    send_request("/cookie", cookie_jar=cookie_jar)

    assert send_request("/cookie", cookie_jar=cookie_jar).body == b"session=1"
