"""State transitions of a running job."""

from django.db.models import QuerySet
from django.utils import timezone

from sokuri.imports.models import RUNNING_STATUSES, ImportErrorCode, ImportJob, ImportStatus
from sokuri.sync.events import publish_change


def fail_overdue_jobs(jobs: QuerySet[ImportJob]) -> None:
    overdue_jobs = jobs.filter(status__in=RUNNING_STATUSES, deadline_at__lte=timezone.now())
    for job_id, user_id in overdue_jobs.values_list("id", "user_id"):
        if overdue_jobs.filter(id=job_id).update(status=ImportStatus.FAILED, error=ImportErrorCode.TIMEOUT):
            publish_change(user_id, "imports")
