from typing import ClassVar
from uuid import uuid4

from django.conf import settings
from django.db import models
from django.utils import timezone


class SyncedModel(models.Model):
    """A record that devices hold offline. Write it only through `sokuri.sync.writes`, which assigns `revision`."""

    # The path segment in /sync/{entity}.
    entity: ClassVar[str]

    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    # The time of the user's latest edit, which decides conflicts. Server-side changes leave it unchanged.
    updated_at = models.DateTimeField(default=timezone.now)
    revision = models.BigIntegerField(default=0)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["user", "revision"], name="%(class)s_revision")]


class Tombstone(models.Model):
    """What remains of a deleted record, so that other devices delete it and older edits cannot restore it."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    entity = models.CharField(max_length=30)
    record_id = models.UUIDField()
    deleted_at = models.DateTimeField()
    revision = models.BigIntegerField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "entity", "record_id"], name="tombstone_record")]
        indexes = [models.Index(fields=["user", "entity", "revision"], name="tombstone_revision")]


class RevisionCounter(models.Model):
    """A user's latest revision. Its row lock serializes that user's writes, so revisions follow commit order."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True)
    revision = models.BigIntegerField(default=0)
    # The push limit's current window. It is kept here, under the lock, because sync works without Redis.
    window_started_at = models.DateTimeField(null=True)
    window_change_count = models.PositiveIntegerField(db_default=0)
