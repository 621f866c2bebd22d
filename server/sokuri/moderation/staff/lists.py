"""The read-only lists of the staff view."""

from datetime import timedelta
from typing import Any

from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import URLPattern, path
from django.utils import timezone
from django.utils.html import format_html

from sokuri.accounts.models import DeletionRequest, Feedback

DELETION_DEADLINE = timedelta(days=30)


def render_badge(label: str, *, tone: str) -> str:
    return format_html('<span class="badge badge-{}">{}</span>', tone, label)


class ListOnlyAdmin(admin.ModelAdmin):  # type: ignore[type-arg]
    """A list that every staff member can read, with no page to add, change or delete a row."""

    title: str
    description: str
    empty_message: str

    actions = None
    change_list_template = "staff/list.html"
    list_display_links = None
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER
    show_full_result_count = False
    sortable_by = ()

    @property
    def url_name(self) -> str:
        return f"{self.opts.app_label}_{self.opts.model_name}_changelist"

    def get_urls(self) -> list[URLPattern]:
        return [path("", self.admin_site.admin_view(self.changelist_view), name=self.url_name)]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        return super().changelist_view(request, {"title": self.title})

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.admin_site.has_permission(request)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False


class FeedbackAdmin(ListOnlyAdmin):
    title = "Feedback"
    description = "What cooks sent from their profile, newest first. Times are UTC."
    empty_message = "No feedback here yet."

    list_display = ["render_text", "render_category", "get_sender_name", "created_at"]
    list_filter = ["category"]
    ordering = ["-created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Feedback]:
        return super().get_queryset(request).filter(user__deletion_requested_at=None).select_related("user")

    @admin.display(description="Message")
    def render_text(self, feedback: Feedback) -> str:
        return format_html('<p class="user-text">{}</p>', feedback.text)

    @admin.display(description="Category")
    def render_category(self, feedback: Feedback) -> str:
        return render_badge(feedback.get_category_display(), tone="neutral")

    @admin.display(description="From")
    def get_sender_name(self, feedback: Feedback) -> str:
        return feedback.user.display_name


class DeletionRequestAdmin(ListOnlyAdmin):
    title = "Deletions"
    description = "Accounts are purged automatically. If a request stays pending, check the worker. Times are UTC."
    empty_message = "No one has asked to delete their data."

    list_display = ["user_id", "render_status", "requested_at", "completed_at"]
    ordering = ["-completed_at", "requested_at"]

    @admin.display(description="Status")
    def render_status(self, deletion_request: DeletionRequest) -> str:
        if deletion_request.completed_at:
            return render_badge("Completed", tone="success")
        if timezone.now() > deletion_request.requested_at + DELETION_DEADLINE:
            return render_badge("Overdue", tone="primary")
        return render_badge("Pending", tone="warning")


class ActionLogAdmin(ListOnlyAdmin):
    title = "Action log"
    description = "Every decision on a reported post, newest first. Times are UTC."
    empty_message = "No decisions yet."

    list_display = ["get_message", "get_subject", "get_moderator_email", "action_time"]
    list_select_related = ["user"]

    @admin.display(description="Action")
    def get_message(self, log_entry: LogEntry) -> str:
        return log_entry.get_change_message()

    @admin.display(description="Subject")
    def get_subject(self, log_entry: LogEntry) -> str:
        return log_entry.object_repr

    @admin.display(description="Moderator")
    def get_moderator_email(self, log_entry: LogEntry) -> str:
        return log_entry.user.email or "Deleted moderator"
