"""Canned responses, keyed by URL prefix."""

import json
from collections.abc import Callable, Mapping
from dataclasses import replace
from http import HTTPStatus
from typing import Any

from sokuri.imports.sources.transport import OutboundRequest, OutboundResponse

Route = OutboundResponse | Callable[[OutboundRequest], OutboundResponse]
Routes = Mapping[str, Route]

# Passes the client's address check. Nothing connects to it.
PUBLIC_ADDRESS = "93.184.215.14"


def answer_request(routes: Routes, request: OutboundRequest) -> OutboundResponse:
    """Answer with the route of the longest matching prefix, or with 404."""
    prefixes = [prefix for prefix in routes if request.url.startswith(prefix)]
    if not prefixes:
        return OutboundResponse(request.url, HTTPStatus.NOT_FOUND)
    route = routes[max(prefixes, key=len)]
    return replace(route(request) if callable(route) else route, url=request.url)


def build_response(
    body: str | bytes = b"", *, content_type: str = "text/html; charset=utf-8", status: int = HTTPStatus.OK
) -> OutboundResponse:
    return OutboundResponse(
        "", status, {"content-type": content_type}, body.encode() if isinstance(body, str) else body
    )


def build_json_response(data: Any) -> OutboundResponse:
    return build_response(json.dumps(data), content_type="application/json")
