import unicodedata
from typing import Any

from rest_framework import serializers


class TextField(serializers.CharField):
    """User text, composed to NFC so that decomposed Hangul is stored, counted and searched like typed Hangul."""

    def to_internal_value(self, data: Any) -> str:
        return unicodedata.normalize("NFC", super().to_internal_value(data))


def validate_input(serializer_class: type[serializers.Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated `data`, or raise ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
