from django.conf import settings
from django.db import models
from django.utils import timezone


class CaseStatus(models.TextChoices):
    OPEN = "open", "Open"
    AUTO_HIDDEN = "autoHidden", "Hidden automatically"
    HIDDEN = "hidden", "Hidden"
    DISMISSED = "dismissed", "Dismissed"


PENDING_STATUSES = [CaseStatus.OPEN, CaseStatus.AUTO_HIDDEN]
HIDDEN_STATUSES = [CaseStatus.AUTO_HIDDEN, CaseStatus.HIDDEN]


class Case(models.Model):
    """The moderation state of one reported entry. Change it only under the author's revision lock."""

    author = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False, related_name="cases")
    # Not a foreign key: a device can delete an entry and recreate it under the same id, and the case must outlast that.
    entry_id = models.UUIDField()
    status = models.CharField(max_length=20, choices=CaseStatus, default=CaseStatus.OPEN, db_index=True)
    # When the case was opened or reopened, which orders the queue.
    reported_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name = "reported post"
        constraints = [models.UniqueConstraint(fields=["author", "entry_id"], name="case_author_entry")]

    def __str__(self) -> str:
        return f"Reported post {self.pk}"


class ReportReason(models.TextChoices):
    SPAM = "spam", "Spam or advertising"
    ABUSE = "abuse", "Abuse or hate"
    INAPPROPRIATE = "inappropriate", "Sexual or violent content"
    RIGHTS = "rights", "Privacy or copyright"
    OTHER = "other", "Something else"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"


class Report(models.Model):
    case = models.ForeignKey(Case, on_delete=models.CASCADE, db_index=False, related_name="reports")
    reporter = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="reports")
    reason = models.CharField(max_length=20, choices=ReportReason)
    status = models.CharField(max_length=20, choices=ReportStatus, default=ReportStatus.OPEN)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["case", "reporter"], name="report_case_reporter")]
