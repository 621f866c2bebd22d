from functools import partial

import pytest

from sokuri.accounts.deletion import purge_user, request_deletion
from sokuri.moderation.cases import DISMISS, HIDE, apply_decision
from sokuri.moderation.models import Case, CaseStatus, Report
from tests.clients import create_client, run_concurrently
from tests.factories import UserFactory
from tests.feed.posts import get_dish_names, publish_entry, push_deletion, push_entry
from tests.moderation.reports import add_reports, is_hidden, send_report


def test_two_reports_leave_the_post_in_the_feed(entry, other_client):
    add_reports(entry, 2)

    assert get_dish_names(other_client) == ["김치찌개"]


def test_third_report_hides_the_post_and_queues_it(entry, other_client):
    case = add_reports(entry, 3)

    assert get_dish_names(other_client) == []
    assert case.status == CaseStatus.AUTO_HIDDEN


def test_hidden_flag_syncs_to_the_author(entry, owner_client):
    cursor = owner_client.get("/sync/diary-entries").json()["cursor"]

    add_reports(entry, 3)

    records = owner_client.get("/sync/diary-entries", {"since": cursor}).json()["records"]
    assert [record["hidden"] for record in records] == [True]


def test_repeated_reports_of_one_user_count_once(entry, other_client):
    assert [send_report(other_client, entry).status_code for _ in range(3)] == [204, 204, 204]
    assert Report.objects.count() == 1


def test_author_cannot_report_their_own_entry(entry, owner_client):
    assert send_report(owner_client, entry).json()["code"] == "own_entry"


def test_unknown_reason_is_refused(entry, other_client):
    assert send_report(other_client, entry, reason="boring").json()["code"] == "invalid_input"


def test_reports_are_rate_limited(entry, other_client, monkeypatch):
    monkeypatch.setattr("sokuri.moderation.views.REPORT_RATE", "1/d")
    send_report(other_client, entry)

    assert send_report(other_client, publish_entry()).json()["code"] == "rate_limited"


def test_author_cannot_unhide_by_editing(entry, owner_client, other_client):
    add_reports(entry, 3)

    push_entry(owner_client, entry, is_public=False, hidden=False)
    record = push_entry(owner_client, entry, is_public=True, hidden=False, note="edited")

    assert record["hidden"] is True
    assert get_dish_names(other_client) == []


def test_author_cannot_unhide_by_deleting_and_recreating(entry, owner_client, other_client):
    add_reports(entry, 3)

    push_deletion(owner_client, entry)
    record = push_entry(owner_client, entry)

    assert record["hidden"] is True
    assert get_dish_names(other_client) == []


def test_open_reports_outlast_deleting_and_recreating(entry, owner_client):
    add_reports(entry, 2)
    push_deletion(owner_client, entry)
    push_entry(owner_client, entry)

    add_reports(entry, 1)

    assert is_hidden(entry)


def test_decision_leaves_an_entry_of_another_user_with_the_same_id(entry, owner_client, other_client):
    case = add_reports(entry, 1)
    push_deletion(owner_client, entry)
    push_entry(other_client, entry)

    apply_decision(case, HIDE)

    assert not is_hidden(entry)


@pytest.mark.parametrize(("new_report_count", "expected_status"), [(2, CaseStatus.OPEN), (3, CaseStatus.AUTO_HIDDEN)])
def test_dismissed_reports_do_not_count_again(entry, new_report_count, expected_status):
    apply_decision(add_reports(entry, 3), DISMISS)

    assert add_reports(entry, new_report_count).status == expected_status


def test_report_of_a_user_who_requested_deletion_does_not_count(entry):
    request_deletion(add_reports(entry, 1).reports.get().reporter)

    assert add_reports(entry, 2).status == CaseStatus.OPEN


def test_further_report_keeps_the_queue_position(entry):
    expected_time = add_reports(entry, 1).reported_at

    assert add_reports(entry, 1).reported_at == expected_time


def test_reopened_case_joins_the_end_of_the_queue(entry):
    apply_decision(add_reports(entry, 1), DISMISS)
    other_case = add_reports(publish_entry(), 1)

    assert add_reports(entry, 1).reported_at > other_case.reported_at


def test_hidden_post_stays_queued_after_its_reporters_are_purged(entry):
    for report in add_reports(entry, 3).reports.all():
        purge_user(report.reporter_id)

    assert Case.objects.get().status == CaseStatus.AUTO_HIDDEN


@pytest.mark.django_db(transaction=True)
def test_three_concurrent_reports_hide_the_entry(entry):
    clients = [create_client(reporter) for reporter in UserFactory.create_batch(3)]

    responses = run_concurrently([partial(send_report, client, entry) for client in clients])

    assert [response.status_code for response in responses] == [204, 204, 204]
    assert is_hidden(entry)


@pytest.mark.django_db(transaction=True)
def test_concurrent_reports_of_one_user_count_once(entry, other_user):
    run_concurrently([partial(send_report, create_client(other_user), entry) for _ in range(4)])

    assert Report.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_edit_that_races_the_third_report_loses_neither_change(entry, owner_client, other_client):
    add_reports(entry, 2)

    run_concurrently([partial(send_report, other_client, entry), partial(push_entry, owner_client, entry, note="new")])

    assert is_hidden(entry)
    assert entry.note == "new"


@pytest.mark.django_db(transaction=True)
def test_authors_who_report_each_other_concurrently_do_not_deadlock(entry, owner_client, other_user, other_client):
    other_entry = publish_entry(user=other_user)

    responses = run_concurrently(
        [partial(send_report, other_client, entry), partial(send_report, owner_client, other_entry)]
    )

    assert [response.status_code for response in responses] == [204, 204]
