"""The report queue. It shows an entry's content only while its author keeps it public."""

from collections import Counter
from collections.abc import Iterator
from typing import Any

from django.contrib import admin, messages
from django.db import transaction
from django.db.models import OuterRef, QuerySet, Subquery
from django.db.models.functions import JSONObject
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.template.loader import render_to_string
from django.urls import URLPattern, path
from django.views.decorators.http import require_POST

from sokuri.core.errors import ApiError
from sokuri.diary.models import DiaryEntry
from sokuri.media.images import read_image_file
from sokuri.media.models import ImageSize
from sokuri.moderation.cases import AUTO_HIDE_REPORT_COUNT, DECISIONS, Decision, apply_decision
from sokuri.moderation.models import PENDING_STATUSES, Case, CaseStatus, ReportStatus
from sokuri.moderation.staff.lists import ListOnlyAdmin, render_badge

TONE_BY_STATUS: dict[str, str] = {
    CaseStatus.OPEN: "warning",
    CaseStatus.AUTO_HIDDEN: "primary",
    CaseStatus.HIDDEN: "neutral",
    CaseStatus.DISMISSED: "success",
}


class StatusFilter(admin.SimpleListFilter):
    """Defaults to the cases that wait for a decision."""

    title = parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(status.value, status.label) for status in CaseStatus if status not in PENDING_STATUSES]

    def choices(self, changelist: Any) -> Iterator[Any]:
        default_choice, *other_choices = super().choices(changelist)
        return iter([{**default_choice, "display": "To review"}, *other_choices])

    def queryset(self, request: HttpRequest, queryset: QuerySet[Case]) -> QuerySet[Case]:
        statuses = [status for status in CaseStatus if status == self.value()]
        return queryset.filter(status__in=statuses or PENDING_STATUSES)


class CaseAdmin(ListOnlyAdmin):
    title = "Reports"
    description = f"A post with {AUTO_HIDE_REPORT_COUNT} open reports stays hidden until you decide. Oldest first."
    empty_message = "No reported posts here."

    list_display = ["render_post", "render_reasons", "render_status", "render_decisions"]
    list_filter = [StatusFilter]
    ordering = ["reported_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        """Annotate `content`, which is None if the entry is deleted or private."""
        entries = DiaryEntry.objects.filter(id=OuterRef("entry_id"), user=OuterRef("author"), is_public=True)
        content = JSONObject(dish_name="dish_name", note="note", photo_key="photo", recipe_title="recipe__title")
        return (
            Case.objects.filter(author__deletion_requested_at=None)
            .select_related("author")
            .prefetch_related("reports")
            .annotate(content=Subquery(entries.values(content=content)))
        )

    def get_urls(self) -> list[URLPattern]:
        require_staff = self.admin_site.admin_view
        decision_view = require_staff(require_POST(self.decide_case))
        return [
            *super().get_urls(),
            path("<int:case_id>/photo/", require_staff(self.serve_photo), name="case_photo"),
            *(
                path(f"<int:case_id>/{decision.name}/", decision_view, {"decision": decision}, f"case_{decision.name}")
                for decision in DECISIONS
            ),
        ]

    def serve_photo(self, request: HttpRequest, case_id: int) -> HttpResponse:
        content = get_object_or_404(self.get_queryset(request).values_list("content", flat=True), id=case_id)
        if content is None or content["photo_key"] is None:
            raise Http404
        try:
            return HttpResponse(read_image_file(content["photo_key"], ImageSize.DISPLAY), content_type="image/jpeg")
        except ApiError as error:
            return HttpResponse(status=error.status)

    @transaction.atomic
    def decide_case(self, request: HttpRequest, case_id: int, decision: Decision) -> HttpResponse:
        case = get_object_or_404(self.get_queryset(request), id=case_id)
        if apply_decision(case, decision):
            self.log_change(request, case, decision.log_message)
            self.message_user(request, decision.log_message, messages.SUCCESS)
        else:
            self.message_user(request, "This post was already decided, so nothing changed.", messages.WARNING)
        return redirect(f"staff:{self.url_name}")

    @admin.display(description="Post")
    def render_post(self, case: Case) -> str:
        return render_to_string("staff/post.html", {"case": case})

    @admin.display(description="Reasons")
    def render_reasons(self, case: Case) -> str:
        """List the reasons of the current reports, leaving out those that an earlier decision dismissed."""
        reason_counts = Counter(
            report.get_reason_display()
            for report in case.reports.all()
            if report.status != ReportStatus.DISMISSED or case.status == CaseStatus.DISMISSED
        )
        return render_to_string("staff/reasons.html", {"reason_counts": reason_counts.most_common()})

    @admin.display(description="Status")
    def render_status(self, case: Case) -> str:
        return render_badge(case.get_status_display(), tone=TONE_BY_STATUS[case.status])

    @admin.display(description="Decision")
    def render_decisions(self, case: Case) -> str:
        decisions = [decision for decision in DECISIONS if case.status in decision.source_statuses]
        return render_to_string("staff/decisions.html", {"case": case, "decisions": decisions})
