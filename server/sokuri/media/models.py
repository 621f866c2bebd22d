import secrets

from django.conf import settings
from django.db import models
from django.utils import timezone

KEY_LENGTH = 32


class ImageSize(models.TextChoices):
    DISPLAY = "display"
    THUMBNAIL = "thumbnail"


def generate_media_key() -> str:
    return secrets.token_hex(KEY_LENGTH // 2)


class MediaFile(models.Model):
    """A stored image. Other models refer to it with a foreign key, which keeps its files from being collected."""

    key = models.CharField(primary_key=True, max_length=KEY_LENGTH, default=generate_media_key)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    created_at = models.DateTimeField(default=timezone.now)
    # Chosen by the uploading device, so that a repeated upload returns this row instead of storing a duplicate.
    upload_id = models.UUIDField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "upload_id"], name="media_file_upload")]
