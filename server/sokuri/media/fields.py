from typing import Any

from rest_framework import serializers

from sokuri.accounts.models import User
from sokuri.core.errors import ApiError, ErrorCode
from sokuri.media.models import KEY_LENGTH, MediaFile


class OwnedMediaKeyField(serializers.CharField):
    """A media key of the context's "user"."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=KEY_LENGTH, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        key = super().run_validation(data)
        if key is not None:
            validate_key_owner(key, self.context["user"], field_name=str(self.field_name))
        return key


def validate_key_owner(key: str, user: User, *, field_name: str) -> None:
    """Refuse another user's key like an unknown one."""
    if not MediaFile.objects.filter(key=key, user=user).exists():
        raise ApiError(ErrorCode.NOT_FOUND, f"{field_name} does not name a stored image.")
