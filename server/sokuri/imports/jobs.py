"""What a user can do with import jobs."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from sokuri.accounts.models import User
from sokuri.core.errors import ApiError, ErrorCode
from sokuri.imports.attempts import fail_overdue_jobs
from sokuri.imports.links import find_link
from sokuri.imports.models import (
    MAX_ATTEMPT_COUNT,
    RUNNING_STATUSES,
    USAGE_WINDOW,
    ImportJob,
    ImportStatus,
    compute_deadline,
)
from sokuri.imports.tasks import enqueue_job
from sokuri.recipes.models import Platform, Recipe
from sokuri.sync.events import publish_change

DAILY_IMPORT_LIMIT = 30
PAGE_SIZE = 20
# The creation time and the id of a page's last job, which may be deleted before the next page is requested.
CURSOR_PATTERN = r"^[0-9]{1,16}_[0-9a-f]{32}$"
EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


@dataclass(frozen=True)
class ImportJobPage:
    results: list[ImportJob]
    next_cursor: str | None


def select_jobs(user: User) -> QuerySet[ImportJob]:
    """Return the user's jobs, after failing the overdue ones, so that the deadline holds without any worker."""
    jobs = ImportJob.objects.filter(user=user)
    fail_overdue_jobs(jobs)
    return jobs


def get_job(user: User, job_id: UUID) -> ImportJob:
    return get_object_or_404(select_jobs(user), id=job_id)


def list_jobs(user: User, *, cursor: str | None) -> ImportJobPage:
    """Return a page of jobs, newest first. `cursor` matches CURSOR_PATTERN."""
    jobs = select_jobs(user).filter(is_dismissed=False)
    if cursor is not None:
        microseconds, job_id = cursor.split("_")
        created_at = EPOCH + int(microseconds) * MICROSECOND
        jobs = jobs.filter(Q(created_at__lt=created_at) | Q(created_at=created_at, id__lt=job_id))
    results = list(jobs.defer("text").order_by("-created_at", "-id")[: PAGE_SIZE + 1])
    if len(results) <= PAGE_SIZE:
        return ImportJobPage(results, None)
    last_job = results[PAGE_SIZE - 1]
    return ImportJobPage(results[:PAGE_SIZE], f"{(last_job.created_at - EPOCH) // MICROSECOND}_{last_job.id.hex}")


def build_job(
    user: User,
    *,
    id: UUID,
    url: str | None = None,
    photo_key: str | None = None,
    text: str = "",
    failed_job_id: UUID | None = None,
) -> ImportJob:
    """Return an unsaved job for the one source that is given."""
    if url is not None:
        link = find_link(url)
        short_url = link.url if link.is_short else ""
        return ImportJob(id=id, user=user, platform=link.platform, source_url=link.url, short_url=short_url)
    if photo_key is not None:
        return ImportJob(id=id, user=user, platform=Platform.PHOTO, photo_id=photo_key, thumbnail_id=photo_key)
    job = ImportJob(id=id, user=user, platform=Platform.TEXT, text=text)
    if failed_job_id is not None:
        failed_job = get_job(user, failed_job_id)
        job.source_url, job.short_url = failed_job.source_url, failed_job.short_url
        job.title, job.thumbnail_id = failed_job.title, failed_job.thumbnail_id
    return job


@transaction.atomic
def submit_job(job: ImportJob) -> tuple[ImportJob, bool]:
    """Save and enqueue `job`, unless it is a replay or a duplicate. Return the job to show, and whether it is new."""
    # The lock serializes one user's submissions, so that concurrent ones cannot exceed the limit or both be new.
    User.objects.select_for_update(no_key=True).get(id=job.user_id)
    jobs = select_jobs(job.user)
    if replayed_job := jobs.filter(id=job.id).first():
        return replayed_job, False
    if ImportJob.objects.filter(id=job.id).exists():
        raise ApiError(ErrorCode.INVALID_INPUT, f"id={job.id} is not available.")

    recent_jobs = jobs.filter(created_at__gt=timezone.now() - USAGE_WINDOW)
    if duplicate := find_duplicate(job, recent_jobs):
        set_dismissed(duplicate, is_dismissed=False)
        return duplicate, False
    if recent_jobs.count() >= DAILY_IMPORT_LIMIT:
        raise ApiError(ErrorCode.IMPORT_LIMIT_REACHED, f"The limit is {DAILY_IMPORT_LIMIT} imports in 24 hours.")

    job.save(force_insert=True)
    start_attempt(job)
    return job, True


def find_duplicate(job: ImportJob, recent_jobs: QuerySet[ImportJob]) -> ImportJob | None:
    """Return a job for the same link that is running, or whose recipe still exists."""
    if job.platform in (Platform.PHOTO, Platform.TEXT):
        return None
    same_link_jobs = recent_jobs.filter(Q(source_url=job.source_url) | Q(short_url=job.source_url))
    return same_link_jobs.filter(Q(status__in=RUNNING_STATUSES) | Q(recipe__isnull=False)).order_by("created_at").last()


@transaction.atomic
def retry_job(user: User, job_id: UUID) -> ImportJob:
    job = get_object_or_404(select_jobs(user).select_for_update(), id=job_id)
    if not job.can_retry:
        detail = f"Only a failed job with fewer than {MAX_ATTEMPT_COUNT} attempts can be retried."
        raise ApiError(ErrorCode.RETRY_NOT_ALLOWED, detail)
    job.status = ImportStatus.QUEUED
    job.error = None
    job.attempt_count += 1
    job.deadline_at = compute_deadline()
    job.is_dismissed = False
    job.save()
    start_attempt(job)
    return job


def start_attempt(job: ImportJob) -> None:
    transaction.on_commit(lambda: enqueue_job(job))
    publish_change(job.user_id, "imports")


def set_dismissed(job: ImportJob, *, is_dismissed: bool) -> None:
    if ImportJob.objects.filter(id=job.id, is_dismissed=not is_dismissed).update(is_dismissed=is_dismissed):
        publish_change(job.user_id, "imports")


def announce_recipe_deletion(instance: Recipe, **kwargs: Any) -> None:
    """Receives pre_delete. The recipe's jobs lose their `recipe_id`, which the import list shows."""
    if instance.import_jobs.exists():
        publish_change(instance.user_id, "imports")
