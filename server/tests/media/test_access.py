from uuid import uuid4

import pytest
from django.utils import timezone

from sokuri.diary.models import DiaryEntry
from sokuri.media.models import MediaFile
from tests.factories import DiaryEntryFactory, RecipeFactory
from tests.media.images import create_media_file

pytestmark = pytest.mark.usefixtures("file_store")


@pytest.fixture
def media_file(user, file_store):
    return create_media_file(user)


@pytest.fixture(params=["photo", "recipe thumbnail"])
def public_entry(request, user, media_file):
    if request.param == "photo":
        return DiaryEntryFactory(user=user, is_public=True, photo=media_file)
    return DiaryEntryFactory(user=user, is_public=True, recipe=RecipeFactory(user=user, thumbnail=media_file))


def get_status(client, key):
    return client.get(f"/media/{key}").status_code


def test_owner_reads_an_unattached_image(owner_client, media_file):
    response = owner_client.get(f"/media/{media_file.key}", headers={"Accept": "image/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_forbids_http_caching(owner_client, media_file):
    assert "no-store" in owner_client.get(f"/media/{media_file.key}")["Cache-Control"]


def test_private_image_is_refused_like_an_unknown_key(other_client, user, media_file):
    DiaryEntryFactory(user=user, photo=media_file)
    DiaryEntryFactory(user=user, is_public=True)

    response = other_client.get(f"/media/{media_file.key}")

    assert (response.status_code, response.json()) == (404, other_client.get(f"/media/{uuid4().hex}").json())


def test_other_user_reads_the_image_of_a_public_entry(other_client, media_file, public_entry):
    assert get_status(other_client, media_file.key) == 200


def test_anonymous_user_cannot_read_the_image_of_a_public_entry(anonymous_client, media_file, public_entry):
    assert get_status(anonymous_client, media_file.key) == 401


@pytest.mark.parametrize("change", [{"is_public": False}, {"hidden": True}, {"photo": None, "recipe": None}], ids=str)
def test_access_of_others_ends_when_the_entry_changes(owner_client, other_client, media_file, public_entry, change):
    DiaryEntry.objects.update(**change)

    assert (get_status(other_client, media_file.key), get_status(owner_client, media_file.key)) == (404, 200)


def test_access_ends_when_the_entry_is_deleted(other_client, media_file, public_entry):
    public_entry.delete()

    assert get_status(other_client, media_file.key) == 404


def test_access_ends_when_the_author_requests_deletion(other_client, user, media_file, public_entry):
    user.deletion_requested_at = timezone.now()
    user.save()

    assert get_status(other_client, media_file.key) == 404


def test_refuses_an_unknown_size(owner_client, media_file):
    assert owner_client.get(f"/media/{media_file.key}", {"size": "original"}).status_code == 400


def test_row_without_files_is_not_found(owner_client, user):
    assert get_status(owner_client, MediaFile.objects.create(user=user).key) == 404
