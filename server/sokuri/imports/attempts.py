"""State transitions of a running job.

Each one is a conditional UPDATE, so a redelivered task or a worker that outlived its deadline changes nothing.
"""

from contextlib import suppress
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from sokuri.imports.errors import StaleAttemptError
from sokuri.imports.models import RUNNING_STATUSES, USAGE_WINDOW, ImportErrorCode, ImportJob, ImportStatus
from sokuri.recipes.models import Platform, Recipe
from sokuri.sync.events import publish_change
from sokuri.sync.writes import write_records


class Attempt:
    """A worker's handle on attempt number `job.attempt_count` of `job`."""

    def __init__(self, job: ImportJob) -> None:
        self.job = job

    @classmethod
    def find(cls, job_id: str, attempt_count: int, status: ImportStatus) -> "Attempt | None":
        job = ImportJob.objects.filter(id=job_id, attempt_count=attempt_count, status=status).first()
        return None if job is None else cls(job)

    def update(self, **values: Any) -> None:
        """Write `values` to the job, or raise StaleAttemptError if its state has changed since the last write."""
        row_count = ImportJob.objects.filter(
            id=self.job.id, attempt_count=self.job.attempt_count, status=self.job.status, deadline_at__gt=timezone.now()
        ).update(**values)
        if row_count == 0:
            raise StaleAttemptError
        for field_name, value in values.items():
            setattr(self.job, field_name, value)
        publish_change(self.job.user_id, "imports")

    def fail(self, code: ImportErrorCode) -> None:
        with suppress(StaleAttemptError):
            self.update(status=ImportStatus.FAILED, error=code)

    def complete(self, recipe: Recipe) -> None:
        """Save `recipe` and finish the job in one transaction."""
        with write_records(self.job.user_id) as writer:
            recipe_id = self.find_duplicate_recipe_id()
            if recipe_id is None:
                writer.save(recipe)
            self.update(
                status=ImportStatus.DONE, recipe_id=recipe_id or recipe.id, title=recipe.title, draft=None, text=""
            )

    def find_duplicate_recipe_id(self) -> UUID | None:
        """Submission cannot detect a duplicate behind a short link, or one that was imported before a retry."""
        if self.job.platform in (Platform.PHOTO, Platform.TEXT):
            return None
        duplicates = ImportJob.objects.filter(
            user_id=self.job.user_id,
            source_url=self.job.source_url,
            recipe__isnull=False,
            created_at__gt=timezone.now() - USAGE_WINDOW,
        )
        return duplicates.values_list("recipe_id", flat=True).first()


def fail_overdue_jobs(jobs: QuerySet[ImportJob]) -> None:
    overdue_jobs = jobs.filter(status__in=RUNNING_STATUSES, deadline_at__lte=timezone.now())
    for job_id, user_id in overdue_jobs.values_list("id", "user_id"):
        if overdue_jobs.filter(id=job_id).update(status=ImportStatus.FAILED, error=ImportErrorCode.TIMEOUT):
            publish_change(user_id, "imports")
