import pytest
from pytest_django.asserts import assertContains, assertNotContains

from sokuri.accounts.deletion import purge_user, request_deletion
from tests.factories import RecipeFactory, UserFactory
from tests.feed.posts import get_dish_names, publish_entry, push_deletion, push_entry
from tests.media.images import create_media_file
from tests.moderation.reports import add_reports, is_hidden, send_report

QUEUE_PATH = "/staff/moderation/case/"


def decide_case(client, case, decision_name):
    return client.post(f"{QUEUE_PATH}{case.id}/{decision_name}/", follow=True)


def test_queue_shows_the_note_and_counted_reasons(entry, other_client, staff_client):
    add_reports(entry, 2)
    send_report(other_client, entry, reason="abuse")

    response = staff_client.get(QUEUE_PATH)

    assertContains(response, "reported note")
    assertContains(response, "Spam or advertising <small>× 2</small>")
    assertContains(response, "Abuse or hate <small>× 1</small>")


def test_queue_shows_the_title_of_the_linked_recipe(user, staff_client):
    add_reports(publish_entry(user=user, recipe=RecipeFactory(user=user, title="Buy followers")), 1)

    assertContains(staff_client.get(QUEUE_PATH), "Recipe: Buy followers")


def test_queue_escapes_the_text_of_users(staff_client):
    add_reports(publish_entry(dish_name="<b>dish</b>", note="<b>note</b>", user__display_name="<b>name</b>"), 1)

    assertNotContains(staff_client.get(QUEUE_PATH), "<b>")


def test_queue_omits_a_deleted_author(entry, staff_client):
    add_reports(entry, 1)

    request_deletion(entry.user)

    assertContains(staff_client.get(QUEUE_PATH), "No reported posts here.")


@pytest.mark.parametrize("case_count", [1, 5])
def test_query_count_is_independent_of_the_queue_length(staff_client, django_assert_num_queries, case_count):
    for _ in range(case_count):
        add_reports(publish_entry(), 1)

    with django_assert_num_queries(7):
        staff_client.get(QUEUE_PATH)


def test_hide_removes_the_post_from_the_feed(entry, other_client, staff_client):
    decide_case(staff_client, add_reports(entry, 1), "hide")

    assert get_dish_names(other_client) == []


def test_decided_case_moves_from_the_queue_to_its_filter(entry, staff_client):
    response = decide_case(staff_client, add_reports(entry, 1), "hide")

    assertNotContains(response, "reported note")
    assertContains(staff_client.get(QUEUE_PATH, {"status": "hidden"}), "reported note")


def test_dismiss_restores_an_automatically_hidden_post(entry, other_client, staff_client):
    decide_case(staff_client, add_reports(entry, 3), "dismiss")

    assert get_dish_names(other_client) == ["김치찌개"]


def test_dismiss_from_a_stale_page_does_not_undo_a_hide(entry, staff_client):
    case = add_reports(entry, 1)
    decide_case(staff_client, case, "hide")

    assertContains(decide_case(staff_client, case, "dismiss"), "already decided")
    assert is_hidden(entry)


def test_restore_undoes_a_hide(entry, staff_client):
    case = add_reports(entry, 1)
    decide_case(staff_client, case, "hide")

    decide_case(staff_client, case, "restore")

    assert not is_hidden(entry)


def test_hide_applies_to_a_deleted_entry_that_is_recreated(entry, owner_client, staff_client):
    case = add_reports(entry, 1)
    push_deletion(owner_client, entry)

    decide_case(staff_client, case, "hide")

    assert push_entry(owner_client, entry)["hidden"] is True


def test_decision_is_logged_with_its_moderator(entry, moderator, staff_client):
    decide_case(staff_client, add_reports(entry, 1), "hide")

    response = staff_client.get("/staff/admin/logentry/")

    assertContains(response, '<td class="field-get_message">Hid the post.</td>')
    assertContains(response, f'<td class="field-get_moderator_email">{moderator.email}</td>')


def test_logged_decision_outlasts_the_purge_of_its_moderator(entry, moderator, staff_client):
    decide_case(staff_client, add_reports(entry, 1), "hide")

    purge_user(moderator.id)

    staff_client.force_login(UserFactory(is_staff=True))
    assertContains(staff_client.get("/staff/admin/logentry/"), ">Deleted moderator</td>")


def test_get_request_decides_nothing(entry, staff_client):
    assert staff_client.get(f"{QUEUE_PATH}{add_reports(entry, 1).id}/hide/").status_code == 405


def test_photo_of_a_hidden_post_is_served(user, staff_client):
    case = add_reports(publish_entry(user=user, photo=create_media_file(user)), 3)

    assert staff_client.get(f"{QUEUE_PATH}{case.id}/photo/")["Content-Type"] == "image/jpeg"


def test_entry_made_private_shows_neither_text_nor_photo(user, owner_client, staff_client):
    entry = publish_entry(user=user, photo=create_media_file(user))
    case = add_reports(entry, 1)

    push_entry(owner_client, entry, is_public=False, note="private note")

    assertNotContains(staff_client.get(QUEUE_PATH), "private note")
    assert staff_client.get(f"{QUEUE_PATH}{case.id}/photo/").status_code == 404
