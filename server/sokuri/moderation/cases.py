"""Reports and decisions. The author's revision lock, always taken first, serializes them with each other and sync."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.utils import timezone

from sokuri.accounts.models import User
from sokuri.core.compiled_queries import CompiledQuery, Parameter
from sokuri.core.errors import ApiError, ErrorCode
from sokuri.diary.models import DiaryEntry
from sokuri.feed.access import lock_post, select_public_posts
from sokuri.moderation.models import HIDDEN_STATUSES, PENDING_STATUSES, Case, CaseStatus, Report, ReportStatus
from sokuri.sync.writes import RecordWriter, write_records

AUTO_HIDE_REPORT_COUNT = 3

HIDING_CASE_IDS = CompiledQuery(
    Case.objects.filter(
        author=Parameter("author_id"), entry_id=Parameter("entry_id"), status__in=HIDDEN_STATUSES
    ).values("id")
)


@dataclass(frozen=True)
class Decision:
    name: str
    label: str
    log_message: str
    # The statuses in which a case accepts this decision.
    source_statuses: list[CaseStatus]
    case_status: CaseStatus
    report_status: ReportStatus


HIDE = Decision(
    name="hide",
    label="Hide post",
    log_message="Hid the post.",
    source_statuses=[*PENDING_STATUSES, CaseStatus.DISMISSED],
    case_status=CaseStatus.HIDDEN,
    report_status=ReportStatus.HIDDEN,
)
DISMISS = Decision(
    name="dismiss",
    label="Dismiss reports",
    log_message="Dismissed the reports.",
    source_statuses=PENDING_STATUSES,
    case_status=CaseStatus.DISMISSED,
    report_status=ReportStatus.DISMISSED,
)
RESTORE = Decision(
    name="restore",
    label="Restore post",
    log_message="Restored the post.",
    source_statuses=[CaseStatus.HIDDEN],
    case_status=CaseStatus.DISMISSED,
    report_status=ReportStatus.DISMISSED,
)
DECISIONS = [HIDE, DISMISS, RESTORE]


def report_entry(reporter: User, entry_id: UUID, *, reason: str) -> None:
    """Record one report, and hide the entry at AUTO_HIDE_REPORT_COUNT open ones. A repeated report changes nothing."""
    if Report.objects.filter(reporter=reporter, case__entry_id=entry_id).exists():
        return
    with lock_post(select_public_posts(), entry_id) as (post, writer):
        if post.author_id == reporter.id:
            raise ApiError(ErrorCode.OWN_ENTRY, f"entry_id={entry_id} belongs to the reporter.")
        case, _ = Case.objects.get_or_create(author_id=post.author_id, entry_id=entry_id)
        _, is_new_report = case.reports.get_or_create(reporter=reporter, defaults={"reason": reason})
        if not is_new_report:
            return
        if case.status == CaseStatus.DISMISSED:
            case.reported_at = timezone.now()
            case.save(update_fields=["reported_at"])
        # Deletion releases the address at once, so one person could otherwise report again from each new account.
        open_reports = case.reports.filter(status=ReportStatus.OPEN, reporter__deletion_requested_at=None)
        should_hide = open_reports.count() >= AUTO_HIDE_REPORT_COUNT
        set_case_status(case, CaseStatus.AUTO_HIDDEN if should_hide else CaseStatus.OPEN, writer)


def apply_decision(case: Case, decision: Decision) -> bool:
    """Apply `decision` and return True, or return False if the current status of `case` does not accept it."""
    with write_records(case.author_id) as writer:
        case.refresh_from_db(fields=["status"])
        if case.status not in decision.source_statuses:
            return False
        case.reports.exclude(status=ReportStatus.DISMISSED).update(status=decision.report_status)
        set_case_status(case, decision.case_status, writer)
        return True


def set_case_status(case: Case, status: CaseStatus, writer: RecordWriter) -> None:
    case.status = status
    case.save(update_fields=["status"])
    is_hidden = status in HIDDEN_STATUSES
    if entry := DiaryEntry.objects.filter(id=case.entry_id, user=case.author_id).exclude(hidden=is_hidden).first():
        entry.hidden = is_hidden
        writer.save(entry, update_fields=["hidden"])


def restore_hidden_flag(instance: DiaryEntry, **kwargs: Any) -> None:
    """Receives pre_save, so that a hidden entry that is deleted and recreated is still hidden."""
    if instance._state.adding and HIDING_CASE_IDS.fetch_column(author_id=instance.user_id, entry_id=instance.id):
        instance.hidden = True
