import re

import pytest
import yaml
from django.conf import settings

PUBLIC_PATHS = {"/auth/code", "/auth/verify", "/auth/providers", "/auth/nonce", "/auth/social", "/health"}
SCHEMA_PATHS = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text("utf-8"))["paths"]


@pytest.mark.parametrize(
    ("method", "path"),
    [(method, path) for path, methods in SCHEMA_PATHS.items() if path not in PUBLIC_PATHS for method in methods],
)
def test_every_other_endpoint_refuses_an_anonymous_request(anonymous_client, method, path):
    url = re.sub(r"\{\w+\}", "7f3c2a10-5b1e-4c6d-9a8f-0e1d2c3b4a59", path.replace("{key}", "0" * 32))

    response = anonymous_client.generic(method.upper(), url)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_unknown_path_has_the_error_format(anonymous_client):
    assert anonymous_client.get("/unknown").json()["code"] == "not_found"


@pytest.mark.parametrize("body", [b"{", b"[]", b"\xff", b"[" * 100_000], ids=["truncated", "array", "binary", "nested"])
def test_malformed_json_has_the_error_format(owner_client, body):
    response = owner_client.put("/sync/recipes", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_input")


def test_oversized_body_is_refused(owner_client):
    response = owner_client.patch("/me", {"displayName": "a" * 3_000_000})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_error_that_quotes_a_lone_surrogate_has_the_error_format(owner_client):
    response = owner_client.patch("/me", rb'{"preferredRetailer": "\ud800"}', content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_input")
