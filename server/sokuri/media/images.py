"""Stores, reads and deletes the files of a MediaFile."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from io import BytesIO
from typing import IO, Any
from uuid import UUID

from boto3.exceptions import Boto3Error
from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import IntegrityError, transaction
from django.utils import timezone
from PIL import Image

from sokuri.core.errors import ApiError, ErrorCode
from sokuri.media.models import ImageSize, MediaFile
from sokuri.media.processing import render_sizes

logger = logging.getLogger(__name__)


def store_image(user_id: UUID, file: IO[bytes], *, upload_id: UUID | None = None) -> MediaFile:
    """Store `file` in every size, or raise ApiError. A repeated `upload_id` returns its first row.

    Call it outside a transaction. The row must be committed before its files exist, since only a row leads
    `delete_unused_media` and the purge of a user to the files of an interrupted call.
    """
    previous_uploads = MediaFile.objects.filter(user_id=user_id, upload_id=upload_id)
    # Renewing created_at keeps delete_unused_media from removing the row before the device refers to it.
    if upload_id and previous_uploads.update(created_at=timezone.now()):
        return previous_uploads.get()
    jpeg_by_size = render_sizes(file)
    media_file = MediaFile.objects.create(user_id=user_id)
    try:
        write_image_files(media_file.key, jpeg_by_size)
        complete_upload(media_file, upload_id)
    except ApiError:
        discard_upload(media_file)
        raise
    except IntegrityError:
        # A concurrent request with the same upload_id completed first.
        discard_upload(media_file)
        return previous_uploads.get()
    return media_file


def write_image_files(key: str, jpeg_by_size: dict[ImageSize, bytes]) -> None:
    with translate_storage_errors():
        for size, jpeg in jpeg_by_size.items():
            default_storage.save(get_file_name(key, size), ContentFile(jpeg))


@transaction.atomic
def complete_upload(media_file: MediaFile, upload_id: UUID | None) -> None:
    """Set `upload_id` last, so that a repeated upload never returns a row without files."""
    if not MediaFile.objects.filter(key=media_file.key).update(upload_id=upload_id):
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "The user was purged during the upload.")


def discard_upload(media_file: MediaFile) -> None:
    """Delete the row and its files. If the file store fails, the row stays for `delete_unused_media`."""
    with suppress(ApiError), transaction.atomic():
        media_file.delete()


def find_image_file(key: str, size: str) -> bytes | None:
    """Return the JPEG of `key` in `size`, an ImageSize value, or None if it is missing. The caller checks access."""
    with translate_storage_errors():
        try:
            with default_storage.open(get_file_name(key, size)) as file:
                return bytes(file.read())
        except FileNotFoundError:
            return None


def read_image_file(key: str, size: str) -> bytes:
    """Like `find_image_file`, but raise ApiError if the file is missing."""
    jpeg = find_image_file(key, size)
    if jpeg is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The image file does not exist.")
    return jpeg


def open_image(key: str) -> Image.Image:
    """Return the upright RGB image of `key` in the display size."""
    return Image.open(BytesIO(read_image_file(key, ImageSize.DISPLAY)))


def delete_image_files(instance: MediaFile, **kwargs: Any) -> None:
    """Receives post_delete inside the deleting transaction, so a storage failure keeps the row for a later attempt."""
    with translate_storage_errors():
        for size in ImageSize:
            default_storage.delete(get_file_name(instance.key, size))


def get_file_name(key: str, size: str) -> str:
    return f"{key[:2]}/{key}-{size}.jpg"


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, Boto3Error, BotoCoreError, ClientError) as error:
        logger.error("The file store failed with %s", type(error).__name__)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The file store is unavailable.") from error
