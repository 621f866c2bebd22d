from datetime import timedelta
from io import StringIO

import pytest
import time_machine
from django.core.management import CommandError, call_command
from django.utils import timezone
from pytest_django.asserts import assertContains, assertRedirects

from sokuri.accounts.models import DeletionRequest, Feedback
from tests.moderation.reports import add_reports

pytestmark = pytest.mark.django_db

EMAIL = "staff@example.com"
STAFF_REQUESTS = [
    ("get", "/staff/"),
    ("get", "/staff/moderation/case/"),
    ("get", "/staff/moderation/case/{case.id}/photo/"),
    ("post", "/staff/moderation/case/{case.id}/hide/"),
    ("post", "/staff/moderation/case/{case.id}/dismiss/"),
    ("get", "/staff/accounts/feedback/"),
    ("get", "/staff/accounts/deletionrequest/"),
    ("get", "/staff/admin/logentry/"),
]


def create_moderator(email=EMAIL):
    """Run the operator's command, and return the password that it prints."""
    output = StringIO()
    call_command("create_moderator", email, stdout=output)
    return output.getvalue().split()[-1]


def sign_in(client, password, email=EMAIL):
    return client.post("/staff/login/", {"username": email, "password": password, "next": "/staff/"}, follow=True)


def test_created_moderator_signs_in_to_the_queue(client):
    password = create_moderator("Staff@Example.com")

    assertRedirects(sign_in(client, password, email="STAFF@example.com"), "/staff/moderation/case/")


def test_invalid_address_creates_no_moderator():
    with pytest.raises(CommandError, match="not an e-mail address"):
        create_moderator("staff")


def test_revoked_moderator_loses_their_session(client):
    sign_in(client, create_moderator())

    call_command("revoke_moderator", EMAIL)

    assertRedirects(client.get("/staff/"), "/staff/login/?next=/staff/")


@time_machine.travel("2027-01-12", tick=False)
def test_sign_in_is_throttled_even_with_the_right_password(client):
    password = create_moderator()
    for _ in range(10):
        sign_in(client, "incorrect")

    assertContains(sign_in(client, password), "Too many attempts")


@time_machine.travel("2027-01-12", tick=False)
def test_sign_in_is_throttled_across_addresses(client):
    for index in range(30):
        sign_in(client, "incorrect", email=f"staff{index}@example.com")

    assertContains(sign_in(client, "incorrect"), "Too many attempts")


@pytest.mark.parametrize(("method", "path"), STAFF_REQUESTS)
def test_anonymous_user_and_cook_are_sent_to_sign_in(entry, anonymous_client, owner_client, method, path):
    path = path.format(case=add_reports(entry, 1))
    owner_client.force_login(entry.user)

    for client in [anonymous_client, owner_client]:
        assertRedirects(getattr(client, method)(path), f"/staff/login/?next={path}")


@pytest.mark.parametrize("path", ["diary/diaryentry/", "accounts/user/", "accounts/feedback/add/", "auth/group/"])
def test_no_page_browses_entries_or_users(staff_client, path):
    assert staff_client.get(f"/staff/{path}").status_code == 404


def test_feedback_is_listed_as_text(user, staff_client):
    Feedback.objects.create(user=user, category="idea", text="<b>Add timers</b>")

    assertContains(staff_client.get("/staff/accounts/feedback/"), "&lt;b&gt;Add timers&lt;/b&gt;")


@pytest.mark.parametrize(
    ("age_in_days", "is_completed", "expected_status"),
    [(1, False, "Pending"), (31, False, "Overdue"), (31, True, "Completed")],
)
def test_deletion_request_shows_its_status(user, staff_client, age_in_days, is_completed, expected_status):
    requested_at = timezone.now() - timedelta(days=age_in_days)
    DeletionRequest.objects.create(
        user_id=user.id, requested_at=requested_at, completed_at=requested_at if is_completed else None
    )

    assertContains(staff_client.get("/staff/accounts/deletionrequest/"), f">{expected_status}</span>")


def test_pages_stay_in_one_language(client):
    assertContains(client.get("/staff/login/", headers={"Accept-Language": "ko"}), "Password")
