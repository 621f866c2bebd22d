from pathlib import Path

from django.apps import apps

from sokuri.accounts.deletion import request_deletion
from sokuri.accounts.models import DeletionRequest, User
from sokuri.accounts.tasks import purge_deleted_users
from sokuri.diary.models import DiaryEntry
from tests.accounts.test_sign_in import request_code, verify_code
from tests.clients import create_client
from tests.media.images import create_media_file, make_undeletable
from tests.sync.requests import build_recipe_body, pull_changes


def find_models_that_mention(*values):
    """Return the label of each model, of any app, with a row that holds one of `values` in any column."""
    return {
        model._meta.label
        for model in apps.get_models(include_auto_created=True)
        if any(str(value) in str(row) for row in model._base_manager.values_list() for value in values)
    }


def delete_and_purge(client):
    assert client.post("/me/deletion").status_code == 202
    purge_deleted_users()


def test_fixture_covers_every_model_that_refers_to_a_user(active_user):
    related_models = {relation.related_model for relation in User._meta.related_objects}

    expected_labels = {model._meta.label for model in related_models if model.__module__.startswith("sokuri.")}

    assert expected_labels <= find_models_that_mention(active_user.id)


def test_purge_leaves_only_the_deletion_request(active_user, owner_client):
    delete_and_purge(owner_client)

    assert find_models_that_mention(active_user.id, active_user.email) == {"accounts.DeletionRequest"}
    assert DeletionRequest.objects.get().completed_at is not None


def test_purge_deletes_the_files(active_user, owner_client, settings):
    assert list(Path(settings.MEDIA_ROOT).rglob("*.jpg"))

    delete_and_purge(owner_client)

    assert list(Path(settings.MEDIA_ROOT).rglob("*.jpg")) == []


def test_purge_keeps_the_data_of_other_users(active_user, owner_client, other_user):
    delete_and_purge(owner_client)

    assert [entry.user for entry in DiaryEntry.objects.all()] == [other_user]


def test_request_signs_out_every_device(owner_client, user):
    second_device = create_client(user)

    owner_client.post("/me/deletion")

    assert [client.get("/me").json()["code"] for client in (owner_client, second_device)] == ["account_deleted"] * 2


def test_device_that_was_offline_cannot_restore_data(owner_client, user):
    offline_device = create_client(user)
    delete_and_purge(owner_client)

    response = offline_device.put("/sync/recipes", {"records": [build_recipe_body()], "deletions": []})

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_address_starts_an_empty_account_before_the_purge(active_user, owner_client, anonymous_client):
    owner_client.post("/me/deletion")

    session = verify_code(anonymous_client, request_code(anonymous_client, active_user.email), active_user.email).json()

    anonymous_client.credentials(HTTP_AUTHORIZATION=f"Bearer {session['token']}")
    assert pull_changes(anonymous_client, "recipes")["records"] == []


def test_failed_purge_does_not_block_the_other_users(user, other_user):
    make_undeletable(create_media_file(user))
    request_deletion(user)
    request_deletion(other_user)

    purge_deleted_users()

    assert list(User.objects.all()) == [user]
    assert DeletionRequest.objects.get(completed_at=None).user_id == user.id


def test_session_that_starts_after_the_request_is_refused(user):
    request_deletion(user)

    assert create_client(user).get("/me").json()["code"] == "account_deleted"
