from datetime import datetime, timedelta
from uuid import uuid4

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from sokuri.media.models import MediaFile
from sokuri.recipes.models import MAX_TITLE_LENGTH, MAX_URL_LENGTH, Platform, Recipe

ATTEMPT_TIMEOUT = timedelta(seconds=120)
MAX_ATTEMPT_COUNT = 3
# The period of the daily limit and of the duplicate rule.
USAGE_WINDOW = timedelta(hours=24)


class ImportStatus(models.TextChoices):
    QUEUED = "queued"
    FETCHING = "fetching"
    TRANSCRIBING = "transcribing"
    EXTRACTING = "extracting"
    DONE = "done"
    FAILED = "failed"


class ImportErrorCode(models.TextChoices):
    NO_RECIPE = "no_recipe"
    TIMEOUT = "timeout"
    SOURCE_PRIVATE = "source_private"
    SOURCE_REMOVED = "source_removed"
    SOURCE_BLOCKED = "source_blocked"
    SOURCE_UNREACHABLE = "source_unreachable"
    SOURCE_TOO_LARGE = "source_too_large"
    SOURCE_UNSUPPORTED = "source_unsupported"
    INTERNAL_ERROR = "internal_error"


RUNNING_STATUSES = [ImportStatus.QUEUED, ImportStatus.FETCHING, ImportStatus.TRANSCRIBING, ImportStatus.EXTRACTING]


def compute_deadline() -> datetime:
    return timezone.now() + ATTEMPT_TIMEOUT


class ImportJob(models.Model):
    """One import of a link, a photo or pasted text. `sokuri.imports.attempts` performs its state transitions."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    platform = models.CharField(max_length=20, choices=Platform)
    # The canonical URL of the post. For a short link it equals `short_url` until a worker has resolved that.
    source_url = models.URLField(max_length=MAX_URL_LENGTH, null=True)  # noqa: DJ001
    short_url = models.URLField(max_length=MAX_URL_LENGTH, default="")
    photo = models.ForeignKey(MediaFile, on_delete=models.SET_NULL, null=True, related_name="photo_import_jobs")
    text = models.TextField(default="")

    status = models.CharField(max_length=20, choices=ImportStatus, default=ImportStatus.QUEUED)
    error = models.CharField(max_length=20, choices=ImportErrorCode, null=True)  # noqa: DJ001
    attempt_count = models.PositiveSmallIntegerField(default=1)
    # The current attempt fails at this time, whether or not its worker is alive.
    deadline_at = models.DateTimeField(default=compute_deadline)

    title = models.CharField(max_length=MAX_TITLE_LENGTH, default="")
    thumbnail = models.ForeignKey(MediaFile, on_delete=models.SET_NULL, null=True, related_name="import_jobs")
    recipe = models.ForeignKey(Recipe, on_delete=models.SET_NULL, null=True, related_name="import_jobs")
    # What an unfinished or failed attempt has found, in the shape of ImportDraftSerializer.
    draft = models.JSONField(null=True)

    # A dismissed job leaves the list, and still counts toward the daily limit.
    is_dismissed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"], name="import_job_user"),
            models.Index(fields=["deadline_at"], condition=Q(status__in=RUNNING_STATUSES), name="import_job_running"),
            models.Index(fields=["created_at"], condition=Q(is_dismissed=True), name="import_job_dismissed"),
        ]

    @property
    def can_retry(self) -> bool:
        return self.status == ImportStatus.FAILED and self.attempt_count < MAX_ATTEMPT_COUNT
