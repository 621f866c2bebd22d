"""The staff web view. It registers no model that holds private entries or users."""

from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.admin.models import LogEntry
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils import translation

from sokuri.accounts.models import DeletionRequest, Feedback
from sokuri.core.errors import ApiError
from sokuri.core.rate_limits import enforce_rate_limit
from sokuri.moderation.models import Case
from sokuri.moderation.staff.lists import ActionLogAdmin, DeletionRequestAdmin, FeedbackAdmin, ListOnlyAdmin
from sokuri.moderation.staff.queue import CaseAdmin

SIGN_IN_RATE_PER_ADDRESS = "10/15m"
SIGN_IN_RATE_PER_CLIENT = "30/15m"


class StaffSignInForm(AdminAuthenticationForm):
    def clean_username(self) -> str:
        return str(self.cleaned_data["username"]).lower()

    def clean(self) -> dict[str, Any]:
        assert self.request is not None
        email = self.cleaned_data.get("username", "")
        try:
            enforce_rate_limit(self.request, group="staff-sign-in-client", rate=SIGN_IN_RATE_PER_CLIENT)
            enforce_rate_limit(self.request, group="staff-sign-in-address", rate=SIGN_IN_RATE_PER_ADDRESS, key=email)
        except ApiError:
            raise ValidationError("Too many attempts. Try again in 15 minutes.") from None
        return super().clean()


class StaffSite(admin.AdminSite):
    site_header = site_title = "Sokuri Staff"
    site_url = None
    enable_nav_sidebar = False
    login_form = StaffSignInForm
    logout_template = "staff/logged_out.html"

    def each_context(self, request: HttpRequest) -> dict[str, Any]:
        # Our own labels are English, so Django's must not follow the browser's language.
        translation.activate("en")
        sections = [
            {"title": model_admin.title, "url": reverse(f"staff:{model_admin.url_name}")}
            for model_admin in self._registry.values()
            if isinstance(model_admin, ListOnlyAdmin)
        ]
        return {**super().each_context(request), "sections": sections}

    def index(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:  # type: ignore[override]
        return redirect("staff:moderation_case_changelist")


staff_site = StaffSite(name="staff")
staff_site.register(Case, CaseAdmin)
staff_site.register(Feedback, FeedbackAdmin)
staff_site.register(DeletionRequest, DeletionRequestAdmin)
staff_site.register(LogEntry, ActionLogAdmin)
