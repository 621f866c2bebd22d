from typing import Any

from rest_framework import serializers

from sokuri.media.models import ImageSize
from sokuri.media.processing import MAX_BYTE_COUNT, MAX_PIXEL_COUNT


class MediaUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(
        allow_empty_file=True,
        help_text=f"A JPEG, PNG, WebP or HEIC image of at most {MAX_BYTE_COUNT // 10**6} MB "
        f"and {MAX_PIXEL_COUNT // 10**6} megapixels.",
    )
    upload_id = serializers.UUIDField(default=None, help_text="Repeating an upload with this id returns the same key.")


class MediaFileSerializer(serializers.Serializer[Any]):
    key = serializers.CharField()


class MediaQuerySerializer(serializers.Serializer[Any]):
    size = serializers.ChoiceField(ImageSize.choices, default=ImageSize.DISPLAY)
