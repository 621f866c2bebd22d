"""Bounds the CPU time and the storage that one account can use through pushes."""

from datetime import timedelta

from django.utils import timezone

from sokuri.core.errors import ApiError, ErrorCode
from sokuri.sync.models import RevisionCounter

WINDOW_DURATION = timedelta(hours=1)
MAX_CHANGES_PER_WINDOW = 5000


def enforce_push_limit(counter: RevisionCounter, change_count: int) -> None:
    """Count `change_count` changes on the locked `counter`, and refuse them all if they exceed the limit."""
    now = timezone.now()
    if counter.window_started_at is None or now >= counter.window_started_at + WINDOW_DURATION:
        counter.window_started_at = now
        counter.window_change_count = 0
    counter.window_change_count += change_count
    if counter.window_change_count > MAX_CHANGES_PER_WINDOW:
        raise ApiError(ErrorCode.RATE_LIMITED, f"The limit of {MAX_CHANGES_PER_WINDOW} changes an hour is exceeded.")
