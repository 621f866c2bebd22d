from typing import Any

from rest_framework import serializers

from sokuri.core.errors import ApiError, ErrorCode
from sokuri.media.models import KEY_LENGTH, MediaFile


class OwnedMediaKeyField(serializers.CharField):
    """A media key of the context's "user". Another user's key is refused like an unknown one."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=KEY_LENGTH, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        key = super().run_validation(data)
        if key is not None and not MediaFile.objects.filter(key=key, user=self.context["user"]).exists():
            raise ApiError(ErrorCode.NOT_FOUND, f"{self.field_name} does not name a stored image.")
        return key
