"""Sign-in with an OpenID Connect ID token, from a provider in the OIDC_PROVIDERS setting."""

import secrets
from dataclasses import dataclass
from functools import cache as memoize
from typing import Any

import jwt
import requests
from django.conf import settings
from django.core.cache import cache
from django.db import transaction

from sokuri.accounts.display_names import generate_display_name
from sokuri.accounts.models import SocialIdentity, User
from sokuri.core.errors import ApiError, ErrorCode

NONCE_LIFETIME_SECONDS = 600
PROVIDER_TIMEOUT_SECONDS = 5
CLOCK_LEEWAY_SECONDS = 30


@dataclass(frozen=True)
class Provider:
    id: str
    name: str
    issuer: str
    client_id: str
    redirect_url: str


def get_providers() -> list[Provider]:
    return [Provider(**values) for values in settings.OIDC_PROVIDERS]


def issue_nonce() -> str:
    """Return a value that one ID token may carry, so that a captured token cannot be replayed."""
    nonce = secrets.token_urlsafe(24)
    cache.set(f"oidc-nonce:{nonce}", True, NONCE_LIFETIME_SECONDS)
    return nonce


def redeem_id_token(*, provider_id: str, id_token: str, language: str) -> User:
    """Return the user of the token's subject. A new subject joins an account only through a verified address."""
    claims = verify_id_token(provider_id, id_token)
    subject = {"issuer": claims["iss"], "subject": claims["sub"]}
    with transaction.atomic():
        if identity := SocialIdentity.objects.filter(**subject).first():
            return identity.user
        defaults = {"display_name": generate_display_name(language)}
        # Some providers send email_verified as a string.
        if claims.get("email") and claims.get("email_verified") in (True, "true"):
            user, _ = User.objects.get_or_create(email=claims["email"].lower(), defaults=defaults)
        else:
            user = User.objects.create(**defaults)
        return SocialIdentity.objects.get_or_create(**subject, defaults={"user": user})[0].user


def verify_id_token(provider_id: str, id_token: str) -> dict[str, Any]:
    provider = next((provider for provider in get_providers() if provider.id == provider_id), None)
    if provider is None:
        raise ApiError(ErrorCode.SOCIAL_SIGN_IN_FAILED, "provider_id is not configured.")
    try:
        claims = jwt.decode(
            id_token,
            get_key_client(provider.issuer).get_signing_key_from_jwt(id_token),
            algorithms=["RS256", "ES256"],
            audience=provider.client_id,
            issuer=provider.issuer,
            leeway=CLOCK_LEEWAY_SECONDS,
            options={"require": ["exp", "iat", "sub", "nonce"]},
        )
    except (requests.RequestException, jwt.PyJWKClientConnectionError):
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, f"The keys of issuer={provider.issuer} are unreachable."
        ) from None
    except jwt.PyJWTError as error:
        raise ApiError(ErrorCode.SOCIAL_SIGN_IN_FAILED, f"id_token is invalid: {type(error).__name__}.") from None
    if not cache.delete(f"oidc-nonce:{claims['nonce']}"):
        raise ApiError(ErrorCode.SOCIAL_SIGN_IN_FAILED, "The nonce of id_token is unknown, expired or used.")
    return claims


@memoize
def get_key_client(issuer: str) -> jwt.PyJWKClient:
    response = requests.get(f"{issuer.rstrip('/')}/.well-known/openid-configuration", timeout=PROVIDER_TIMEOUT_SECONDS)
    response.raise_for_status()
    return jwt.PyJWKClient(response.json()["jwks_uri"], timeout=PROVIDER_TIMEOUT_SECONDS)
