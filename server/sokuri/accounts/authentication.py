from typing import Any, cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication

from sokuri.accounts.models import DeviceSession, User
from sokuri.accounts.sessions import find_session, is_user_deleted
from sokuri.core.errors import ApiError, ErrorCode


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts a bearer token while its DeviceSession exists, and sets `request.auth` to that session."""

    def authenticate(self, request: Request) -> Any:
        raw_token = self.get_raw_token(self.get_header(request) or b"")
        if raw_token is None:
            return None
        token = self.get_validated_token(raw_token)
        if session := find_session(token):
            return session.user, session
        if is_user_deleted(token):
            raise ApiError(ErrorCode.ACCOUNT_DELETED, "The user of the token was deleted.")
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The session was revoked.")


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "sokuri.accounts.authentication.SessionTokenAuthentication"


def get_user(request: Request) -> User:
    """Return the user of a request that passed IsAuthenticated."""
    return cast(User, request.user)


def get_session(request: Request) -> DeviceSession:
    return cast(DeviceSession, request.auth)
