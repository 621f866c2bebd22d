import pytest

from sokuri.media.models import MediaFile
from tests.diary.entries import build_entry, create_timestamp, pull_entry, push_entry
from tests.media.images import create_media_file

CHOSEN_AT = create_timestamp(0)
LATER = create_timestamp(5)


@pytest.fixture
def entry(owner_client):
    """An entry that was saved while its photo was still uploading."""
    entry = build_entry(photoKey=None, photoChangedAt=CHOSEN_AT)
    push_entry(owner_client, entry)
    return entry


@pytest.fixture
def photo_key(user):
    return create_media_file(user).key


def attach_photo(client, entry, photo_key, chosen_at=CHOSEN_AT):
    return client.put(f"/diary-entries/{entry['id']}/photo", {"photoKey": photo_key, "chosenAt": chosen_at})


def test_other_devices_pull_the_attached_photo(owner_client, entry, photo_key):
    cursor = owner_client.get("/sync/diary-entries").json()["cursor"]

    attach_photo(owner_client, entry, photo_key)

    [pulled] = owner_client.get("/sync/diary-entries", {"since": cursor}).json()["records"]
    assert pulled["photoKey"] == photo_key


def test_late_attachment_keeps_a_newer_edit(owner_client, entry, photo_key):
    push_entry(owner_client, {**entry, "note": "Less sugar", "updatedAt": LATER})

    attach_photo(owner_client, entry, photo_key)

    assert pull_entry(owner_client).items() >= {"note": "Less sugar", "photoKey": photo_key}.items()


@pytest.mark.parametrize("known_change_time", [CHOSEN_AT, None])
def test_edit_from_a_device_that_has_not_pulled_the_photo_keeps_it(owner_client, entry, photo_key, known_change_time):
    attach_photo(owner_client, entry, photo_key)

    push_entry(owner_client, {**entry, "note": "Less sugar", "photoChangedAt": known_change_time, "updatedAt": LATER})

    assert pull_entry(owner_client).items() >= {"note": "Less sugar", "photoKey": photo_key}.items()


def test_edit_that_names_a_replaced_and_deleted_photo_is_accepted(owner_client, user, entry, photo_key):
    new_key = create_media_file(user).key
    attach_photo(owner_client, entry, new_key, LATER)
    MediaFile.objects.filter(key=photo_key).delete()

    push_entry(owner_client, {**entry, "note": "Less sugar", "photoKey": photo_key, "updatedAt": LATER})

    assert pull_entry(owner_client).items() >= {"note": "Less sugar", "photoKey": new_key}.items()


def test_later_removal_detaches_the_photo(owner_client, entry, photo_key):
    attach_photo(owner_client, entry, photo_key)

    push_entry(owner_client, {**entry, "photoChangedAt": LATER, "updatedAt": LATER})

    assert pull_entry(owner_client)["photoKey"] is None


def test_late_attachment_does_not_undo_a_removal(owner_client, entry, photo_key):
    push_entry(owner_client, {**entry, "photoChangedAt": LATER, "updatedAt": LATER})

    response = attach_photo(owner_client, entry, photo_key)

    assert (response.status_code, pull_entry(owner_client)["photoKey"]) == (204, None)


def test_late_attachment_does_not_restore_a_deleted_entry(owner_client, entry, photo_key):
    owner_client.put("/sync/diary-entries", {"records": [], "deletions": [{"id": entry["id"], "deletedAt": LATER}]})

    assert attach_photo(owner_client, entry, photo_key).status_code == 404


def test_key_of_another_user_cannot_be_attached(owner_client, other_user, entry):
    assert attach_photo(owner_client, entry, create_media_file(other_user).key).status_code == 404


def test_other_user_cannot_attach_to_the_entry(other_client, other_user, entry):
    assert attach_photo(other_client, entry, create_media_file(other_user).key).status_code == 404


def test_anonymous_user_cannot_attach(anonymous_client, entry, photo_key):
    assert attach_photo(anonymous_client, entry, photo_key).status_code == 401


@pytest.mark.parametrize("chosen_at", ["yesterday", "0001-01-01T00:00:00+09:00", None])
def test_refuses_an_invalid_time(owner_client, entry, photo_key, chosen_at):
    assert attach_photo(owner_client, entry, photo_key, chosen_at).status_code == 400
