from io import BytesIO

from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from sokuri.media.images import store_image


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
