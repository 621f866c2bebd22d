from io import BytesIO
from pathlib import Path

from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from sokuri.media.images import get_file_name, store_image
from sokuri.media.models import ImageSize


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (60, 40), "red")).save(output, image_format, **options)
    return output.getvalue()


def create_media_file(user):
    return store_image(user.id, BytesIO(encode_image()))


def upload_file(client, content, name="photo.jpg", **fields):
    return client.post("/media", {"file": SimpleUploadedFile(name, content), **fields}, format="multipart")


def download_image(client, key, size="display"):
    return Image.open(BytesIO(client.get(f"/media/{key}", {"size": size}).content))


def list_stored_files():
    try:
        directories, _ = default_storage.listdir("")
    except FileNotFoundError:
        return []
    return [name for directory in directories for name in default_storage.listdir(directory)[1]]


def make_undeletable(media_file):
    """Replace a file on disk with a directory that is not empty."""
    path = Path(default_storage.path(get_file_name(media_file.key, ImageSize.DISPLAY)))
    path.unlink()
    (path / "child").mkdir(parents=True)


def use_storage(settings, storage_class):
    backend = f"{storage_class.__module__}.{storage_class.__name__}"
    settings.STORAGES = {**settings.STORAGES, "default": {"BACKEND": backend}}
