"""The API process imports this module to enqueue, so the pipeline and its large libraries load only in a worker."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict
from datetime import timedelta
from importlib import import_module
from typing import Any

from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded
from celery.signals import worker_init
from django.conf import settings
from django.utils import timezone
from kombu.exceptions import OperationalError

from sokuri.extraction.document import Origin, SourceDocument, TextBlock
from sokuri.imports.attempts import Attempt, fail_overdue_jobs
from sokuri.imports.errors import ImportFailedError, StaleAttemptError
from sokuri.imports.models import ATTEMPT_TIMEOUT, USAGE_WINDOW, ImportErrorCode, ImportJob, ImportStatus
from sokuri.recipes.models import Platform

logger = logging.getLogger(__name__)

# Speech and OCR have their own queue, so that they never delay a text import.
MEDIA_QUEUE = "media"
REDELIVERY_DELAY = timedelta(seconds=10)
# These free the worker process. The job itself fails by its deadline in the database.
SOFT_TIME_LIMIT_SECONDS = int(ATTEMPT_TIMEOUT.total_seconds())
TIME_LIMIT_SECONDS = SOFT_TIME_LIMIT_SECONDS + 10


@worker_init.connect
def warm_up_worker(**kwargs: Any) -> None:
    """Runs before the pool forks, so that its processes share the loaded models."""
    from sokuri.extraction.recipe import warm_up

    import_module("sokuri.imports.pipeline")
    warm_up()


def enqueue_job(job: ImportJob) -> None:
    queue = MEDIA_QUEUE if job.platform == Platform.PHOTO else settings.CELERY_TASK_DEFAULT_QUEUE
    try:
        run_import.apply_async((str(job.id), job.attempt_count), queue=queue)
    except OperationalError:
        logger.warning("The broker is unavailable; recover_imports will enqueue job_id=%s", job.id)


@shared_task(soft_time_limit=SOFT_TIME_LIMIT_SECONDS, time_limit=TIME_LIMIT_SECONDS)
def run_import(job_id: str, attempt_count: int) -> None:
    from sokuri.imports.pipeline import import_source

    if attempt := Attempt.find(job_id, attempt_count, ImportStatus.QUEUED):
        with record_failure(attempt):
            attempt.update(status=ImportStatus.FETCHING)
            if incomplete_document := import_source(attempt):
                analyze_video.apply_async((job_id, attempt_count, asdict(incomplete_document)), queue=MEDIA_QUEUE)


@shared_task(soft_time_limit=SOFT_TIME_LIMIT_SECONDS, time_limit=TIME_LIMIT_SECONDS)
def analyze_video(job_id: str, attempt_count: int, document: dict[str, Any]) -> None:
    """Continue an attempt with speech and on-screen text. `document` is the SourceDocument of the cheaper origins."""
    from sokuri.imports.pipeline import import_video_file

    blocks = [TextBlock(Origin(block["origin"]), block["text"]) for block in document["blocks"]]
    if attempt := Attempt.find(job_id, attempt_count, ImportStatus.TRANSCRIBING):
        with record_failure(attempt):
            import_video_file(attempt, SourceDocument(document["title"], blocks))


@contextmanager
def record_failure(attempt: Attempt) -> Iterator[None]:
    try:
        yield
    except StaleAttemptError:
        logger.info("Discarded a stale attempt of job_id=%s", attempt.job.id)
    except ImportFailedError as error:
        attempt.fail(error.code)
    except SoftTimeLimitExceeded:
        attempt.fail(ImportErrorCode.TIMEOUT)
    except Exception:
        logger.exception("An attempt of job_id=%s raised", attempt.job.id)
        attempt.fail(ImportErrorCode.INTERNAL_ERROR)


@shared_task
def recover_imports() -> None:
    """Fail overdue jobs, enqueue jobs whose message may be lost, and delete dismissed jobs that no longer count."""
    now = timezone.now()
    fail_overdue_jobs(ImportJob.objects.all())
    waiting_jobs = ImportJob.objects.filter(
        status=ImportStatus.QUEUED, deadline_at__lte=now + ATTEMPT_TIMEOUT - REDELIVERY_DELAY
    )
    for job in waiting_jobs.only("platform", "attempt_count"):
        enqueue_job(job)
    ImportJob.objects.filter(is_dismissed=True, created_at__lt=now - USAGE_WINDOW).delete()
