"""Lost, repeated and late work."""

import os
import signal
import subprocess
import sys
from contextlib import contextmanager
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
import time_machine
from celery.app.task import Task
from celery.exceptions import SoftTimeLimitExceeded
from django.conf import settings
from django.db import connection
from django.utils import timezone
from kombu.exceptions import OperationalError

from sokuri.imports.attempts import Attempt
from sokuri.imports.errors import ImportFailedError, StaleAttemptError
from sokuri.imports.models import ImportErrorCode, ImportJob
from sokuri.imports.tasks import recover_imports, run_import
from sokuri.recipes.models import Recipe
from tests.clients import run_concurrently
from tests.imports.factories import ImportJobFactory
from tests.imports.posts import NAVER_PAGE_URL, NAVER_URL, RECIPE

# Runs one import, and kills its own process at the first request.
KILLED_WORKER_SCRIPT = """
import os, signal, sys, django
from django.conf import settings
settings.DATABASES["default"]["NAME"] = sys.argv[1]
django.setup()
from sokuri.imports.tasks import run_import
from tests.imports.transport import FixtureTransport
FixtureTransport.network.routes["https://"] = lambda request: os.kill(os.getpid(), signal.SIGKILL)
run_import(sys.argv[2], 1)
"""


@contextmanager
def advance_time(**duration):
    with time_machine.travel(timezone.now() + timedelta(**duration)):
        yield


def raise_error(error, *args, **kwargs):
    raise error


@pytest.mark.django_db(transaction=True)
def test_a_killed_workers_job_fails_at_its_deadline_and_offers_retry(owner_client, user):
    job = ImportJobFactory(user=user, platform="blog", source_url=NAVER_URL, deadline_at=timezone.now() + timedelta(1))
    worker = subprocess.run(
        [sys.executable, "-c", KILLED_WORKER_SCRIPT, connection.settings_dict["NAME"], str(job.id)],
        cwd=settings.BASE_DIR,
        env={**os.environ, "DJANGO_SETTINGS_MODULE": "tests.settings"},
    )
    assert (worker.returncode, ImportJob.objects.get().status) == (-signal.SIGKILL, "fetching")

    with time_machine.travel(job.deadline_at):
        [listed_job] = owner_client.get("/imports").json()["results"]

    assert (listed_job["status"], listed_job["error"], listed_job["canRetry"]) == ("failed", "timeout", True)


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(115, "fetching"), (120, "failed")])
def test_the_scheduler_fails_a_job_after_120_seconds(db, elapsed_seconds, expected_status):
    ImportJobFactory(status="fetching")

    with advance_time(seconds=elapsed_seconds):
        recover_imports()

    assert ImportJob.objects.get().status == expected_status


def test_a_retry_has_a_new_deadline(owner_client, user):
    job = ImportJobFactory(user=user, status="fetching")

    with advance_time(minutes=10):
        owner_client.post(f"/imports/{job.id}/retry")
        run_import(str(job.id), 2)

    assert ImportJob.objects.get().status == "done"


def test_a_job_created_while_the_broker_is_down_runs_later(import_source, monkeypatch):
    with monkeypatch.context() as outage:
        outage.setattr(Task, "apply_async", partial(raise_error, OperationalError()))
        assert import_source(text=RECIPE)["status"] == "queued"

    with advance_time(seconds=10):
        recover_imports()

    assert ImportJob.objects.get().status == "done"


def test_a_redelivered_task_saves_no_second_recipe(db):
    job = ImportJobFactory()

    run_import(str(job.id), 1)
    run_import(str(job.id), 1)

    assert Recipe.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_deliveries_save_one_recipe():
    job = ImportJobFactory()

    run_concurrently([partial(run_import, str(job.id), 1)] * 3)

    assert Recipe.objects.get() == ImportJob.objects.get().recipe


def test_a_task_of_an_earlier_attempt_does_nothing(db):
    job = ImportJobFactory(attempt_count=2)

    run_import(str(job.id), 1)

    assert ImportJob.objects.get().status == "queued"


@pytest.mark.parametrize("change", [{"attempt_count": 2}, {"status": "failed"}, {"deadline_at": timezone.now()}])
def test_a_stale_attempt_cannot_save_its_recipe(user, change):
    attempt = Attempt(ImportJobFactory(user=user, status="extracting"))
    ImportJob.objects.update(**change)

    with pytest.raises(StaleAttemptError):
        attempt.complete(Recipe(user=user, title="두부조림", servings=1))

    assert not Recipe.objects.exists()


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        (ImportFailedError(ImportErrorCode.SOURCE_UNREACHABLE), "source_unreachable"),
        (SoftTimeLimitExceeded(), "timeout"),
        (RuntimeError(), "internal_error"),
    ],
)
def test_an_error_fails_the_job_and_offers_retry(import_source, network, error, expected_code):
    network.routes[NAVER_PAGE_URL] = partial(raise_error, error)

    job = import_source(url=NAVER_URL)

    assert (job["status"], job["error"], job["canRetry"]) == ("failed", expected_code, True)


def test_a_task_for_a_deleted_job_does_nothing(db):
    run_import(str(uuid4()), 1)

    assert not Recipe.objects.exists()


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 1), (24, 0)])
def test_a_dismissed_job_is_deleted_once_it_no_longer_counts(db, elapsed_hours, expected_count):
    ImportJobFactory(failed=True, is_dismissed=True)

    with advance_time(hours=elapsed_hours):
        recover_imports()

    assert ImportJob.objects.count() == expected_count
