from typing import Any

from rest_framework import serializers

from sokuri.media.models import ImageSize


class MediaUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(allow_empty_file=True, help_text="A JPEG, PNG, WebP or HEIC image.")
    upload_id = serializers.UUIDField(default=None, help_text="Repeating an upload with this id returns the same key.")


class MediaFileSerializer(serializers.Serializer[Any]):
    key = serializers.CharField()


class MediaQuerySerializer(serializers.Serializer[Any]):
    size = serializers.ChoiceField(ImageSize.choices, default=ImageSize.DISPLAY)
