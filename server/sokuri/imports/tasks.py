from celery import shared_task

from sokuri.imports.attempts import fail_overdue_jobs
from sokuri.imports.models import ImportJob


def enqueue_job(job: ImportJob) -> None:
    recover_imports.delay()


@shared_task
def recover_imports() -> None:
    fail_overdue_jobs(ImportJob.objects.all())
