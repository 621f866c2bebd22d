from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from django.core.files.storage import FileSystemStorage
from django.db import transaction
from django.utils import timezone

from sokuri.accounts.models import User
from sokuri.core.errors import ApiError
from sokuri.media.images import store_image
from sokuri.media.models import MediaFile
from sokuri.media.tasks import UNUSED_MEDIA_RETENTION, delete_unused_media
from tests.factories import DiaryEntryFactory, RecipeFactory
from tests.media.images import create_media_file, encode_image, list_stored_files, make_undeletable, use_storage


class InterruptedStorage(FileSystemStorage):
    """Exits after the first file, as a process does when it is terminated."""

    def save(self, *args, **kwargs):
        super().save(*args, **kwargs)
        raise SystemExit


class PurgingStorage(FileSystemStorage):
    """Deletes every user just before it writes a file."""

    def save(self, *args, **kwargs):
        User.objects.all().delete()
        return super().save(*args, **kwargs)


def expire_retention():
    MediaFile.objects.update(created_at=timezone.now() - UNUSED_MEDIA_RETENTION - timedelta(minutes=1))


def count_rows_and_files():
    return MediaFile.objects.count(), len(list_stored_files())


def test_task_deletes_an_old_unused_image(user, file_store):
    create_media_file(user)
    expire_retention()

    delete_unused_media()

    assert count_rows_and_files() == (0, 0)


def test_task_keeps_a_recent_upload(user, file_store):
    create_media_file(user)

    delete_unused_media()

    assert count_rows_and_files() == (1, 2)


@pytest.mark.parametrize(("factory", "field_name"), [(DiaryEntryFactory, "photo"), (RecipeFactory, "thumbnail")])
def test_task_keeps_an_image_that_a_record_refers_to(user, file_store, factory, field_name):
    factory(user=user, **{field_name: create_media_file(user)})
    expire_retention()

    delete_unused_media()

    assert count_rows_and_files() == (1, 2)


def test_task_continues_after_a_file_that_cannot_be_deleted(user):
    undeletable_file = create_media_file(user)
    make_undeletable(undeletable_file)
    create_media_file(user)
    expire_retention()

    delete_unused_media()

    assert list(MediaFile.objects.all()) == [undeletable_file]


def test_task_deletes_the_files_of_an_interrupted_upload(user, settings):
    use_storage(settings, InterruptedStorage)
    with pytest.raises(SystemExit):
        create_media_file(user)
    expire_retention()

    delete_unused_media()

    assert count_rows_and_files() == (0, 0)


def test_upload_that_outlasts_the_purge_of_its_user_leaves_no_file(user, settings):
    use_storage(settings, PurgingStorage)

    with pytest.raises(ApiError):
        create_media_file(user)

    assert count_rows_and_files() == (0, 0)


def test_repeating_an_upload_renews_its_retention(user, file_store):
    upload_id = uuid4()
    store_image(user.id, BytesIO(encode_image()), upload_id=upload_id)
    expire_retention()

    store_image(user.id, BytesIO(encode_image()), upload_id=upload_id)
    delete_unused_media()

    assert count_rows_and_files() == (1, 2)


def test_deleting_a_user_deletes_only_their_files(user, other_user, file_store):
    DiaryEntryFactory(user=user, photo=create_media_file(user))
    create_media_file(other_user)

    user.delete()

    assert count_rows_and_files() == (1, 2)


@pytest.mark.parametrize("broken_file_store", ["disk"], indirect=True)
def test_row_is_kept_for_a_later_attempt_if_its_files_cannot_be_deleted(user, broken_file_store):
    media_file = MediaFile.objects.create(user=user)

    with pytest.raises(ApiError), transaction.atomic():
        media_file.delete()

    assert MediaFile.objects.count() == 1
