import unicodedata
from typing import Any

from rest_framework import serializers

# The Hangul fillers and the Braille blank are letters and symbols to Unicode, but draw nothing.
BLANK_GLYPHS = "\u115f\u1160\u3164\uffa0\u2800"


class TextField(serializers.CharField):
    """User text, composed to NFC so that decomposed Hangul is stored, counted and searched like typed Hangul.

    Text without a visible character counts as blank.
    """

    def to_internal_value(self, data: Any) -> str:
        text = unicodedata.normalize("NFC", super().to_internal_value(data))
        if any(map(is_visible, text)):
            return text
        if not self.allow_blank:
            self.fail("blank")
        return ""


def is_visible(character: str) -> bool:
    return not (character.isspace() or character in BLANK_GLYPHS or unicodedata.category(character) == "Cf")


def validate_input(serializer_class: type[serializers.Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated `data`, or raise ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
