import json
import time
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

PROVIDER_KEY = rsa.generate_private_key(65537, 2048)
UNRELATED_KEY = rsa.generate_private_key(65537, 2048)


class ProviderHandler(BaseHTTPRequestHandler):
    """Serves one document that is both the discovery document and the key set."""

    def do_GET(self):
        key = {**jwt.algorithms.RSAAlgorithm.to_jwk(PROVIDER_KEY.public_key(), as_dict=True), "kid": "1"}
        self.send_response(200)
        self.end_headers()
        self.wfile.write(json.dumps({"jwks_uri": f"http://{self.headers['Host']}/keys", "keys": [key]}).encode())


@pytest.fixture(scope="module")
def issuer():
    with ThreadingHTTPServer(("127.0.0.1", 0), ProviderHandler) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.fixture
def sign_in(anonymous_client, issuer, settings):
    settings.OIDC_PROVIDERS = [
        {"id": "local", "name": "Local", "issuer": issuer, "client_id": "sokuri", "redirect_url": "app.sokuri:/oauth"}
    ]

    def post_id_token(key=PROVIDER_KEY, algorithm="RS256", **overrides):
        nonce = anonymous_client.post("/auth/nonce").json()["nonce"]
        now = int(time.time())
        claims = {"iss": issuer, "aud": "sokuri", "sub": "42", "iat": now, "exp": now + 60, "nonce": nonce, **overrides}
        id_token = jwt.encode(claims, key, algorithm, headers={"kid": "1"})
        return anonymous_client.post("/auth/social", {"providerId": "local", "idToken": id_token})

    return post_id_token


def test_no_provider_is_listed_by_default(anonymous_client):
    assert anonymous_client.get("/auth/providers").json() == []


def test_unconfigured_provider_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/social", {"providerId": "local", "idToken": "a.b.c"})

    assert response.json()["code"] == "social_sign_in_failed"


def test_subject_returns_to_the_same_account(sign_in):
    assert sign_in().json()["profile"]["id"] == sign_in().json()["profile"]["id"]


def test_verified_address_joins_its_account(sign_in, user):
    assert sign_in(email=user.email.upper(), email_verified=True).json()["profile"]["id"] == str(user.id)


@pytest.mark.parametrize("claims", [{}, {"email_verified": False}, {"email_verified": "false"}])
def test_unverified_address_gets_a_separate_account_without_it(sign_in, user, claims):
    profile = sign_in(email=user.email, **claims).json()["profile"]

    assert (profile["id"] == str(user.id), profile["email"]) == (False, None)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"key": UNRELATED_KEY}, id="signature"),
        pytest.param({"key": None, "algorithm": "none"}, id="unsigned"),
        pytest.param({"iss": "https://issuer.example"}, id="issuer"),
        pytest.param({"aud": "another-app"}, id="audience"),
        pytest.param({"exp": 1}, id="expiry"),
        pytest.param({"nonce": "not-issued"}, id="nonce"),
    ],
)
def test_invalid_token_is_refused(sign_in, overrides):
    assert sign_in(**overrides).json()["code"] == "social_sign_in_failed"


def test_nonce_is_single_use(sign_in, anonymous_client):
    nonce = anonymous_client.post("/auth/nonce").json()["nonce"]

    assert [sign_in(nonce=nonce).status_code for _ in range(2)] == [200, 400]
