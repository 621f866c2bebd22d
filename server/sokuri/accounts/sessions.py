"""Bearer tokens, each bound to a DeviceSession row."""

from uuid import UUID

from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, Token

from sokuri.accounts.models import DeletionRequest, DeviceSession, User
from sokuri.core.compiled_queries import CompiledQuery, Parameter

SESSION_CLAIM = "sid"
USER_CLAIM = "sub"

# A sign-in that races a deletion request can create a session after the request has revoked the others.
SESSION_USER = CompiledQuery(User.objects.filter(device_sessions=Parameter("session_id"), deletion_requested_at=None))


def start_session(user: User) -> str:
    return issue_token(DeviceSession.objects.create(user=user))


def renew_session(session: DeviceSession) -> str:
    DeviceSession.objects.filter(pk=session.pk).update(renewed_at=timezone.now())
    return issue_token(session)


def issue_token(session: DeviceSession) -> str:
    token = AccessToken()
    token[SESSION_CLAIM] = str(session.id)
    token[USER_CLAIM] = str(session.user_id)
    return str(token)


def find_session(token: Token) -> DeviceSession | None:
    """Return the session of a verified `token`, or None if it was revoked. Only its `id` and `user` are loaded."""
    users = SESSION_USER.fetch_models(session_id=token.get(SESSION_CLAIM))
    return DeviceSession(id=UUID(token[SESSION_CLAIM]), user=users[0]) if users else None


def is_user_deleted(token: Token) -> bool:
    return DeletionRequest.objects.filter(user_id=token.get(USER_CLAIM)).exists()
