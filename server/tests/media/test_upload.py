from uuid import uuid4

import pytest
from django.core.files.storage import FileSystemStorage
from PIL import ExifTags, Image

from sokuri.media import views
from sokuri.media.images import open_image
from sokuri.media.models import MediaFile
from sokuri.media.processing import MAX_BYTE_COUNT
from tests.clients import create_client, run_concurrently
from tests.media.images import download_image, encode_image, list_stored_files, upload_file, use_storage


class FillingDiskStorage(FileSystemStorage):
    """Has room for the display size only."""

    def save(self, name, content, max_length=None):
        if "thumbnail" in name:
            raise OSError("No space left on device")
        return super().save(name, content, max_length)


def encode_sideways_photo_with_gps():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (37.0, 33.0, 59.0)}
    return encode_image(Image.new("RGB", (60, 40)), exif=exif)


def assert_refused(response, expected_status, expected_code):
    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert not MediaFile.objects.exists()


@pytest.mark.usefixtures("file_store")
class TestOnEachFileStore:
    def test_stores_a_display_size_and_a_thumbnail(self, owner_client):
        key = upload_file(owner_client, encode_image(Image.new("RGB", (3200, 2400)))).json()["key"]

        assert download_image(owner_client, key, "display").size == (2048, 1536)
        assert download_image(owner_client, key, "thumbnail").size == (640, 480)

    def test_stores_a_sideways_photo_upright_without_gps(self, owner_client):
        key = upload_file(owner_client, encode_sideways_photo_with_gps()).json()["key"]

        image = download_image(owner_client, key)
        assert (image.size, dict(image.getexif())) == ((40, 60), {})

    def test_opens_a_sideways_photo_upright_for_ocr(self, owner_client):
        key = upload_file(owner_client, encode_sideways_photo_with_gps()).json()["key"]

        assert open_image(key).size == (40, 60)

    @pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
    def test_converts_each_format_to_jpeg_whatever_the_file_name(self, owner_client, image_format):
        key = upload_file(owner_client, encode_image(image_format=image_format), name="notes.txt").json()["key"]

        image = download_image(owner_client, key)
        assert (image.format, image.size) == ("JPEG", (60, 40))

    def test_gives_two_files_of_one_name_two_keys(self, owner_client):
        sizes = [(10, 10), (20, 20)]

        keys = [upload_file(owner_client, encode_image(Image.new("RGB", size))).json()["key"] for size in sizes]

        assert [download_image(owner_client, key).size for key in keys] == sizes

    def test_repeated_upload_returns_the_first_key(self, owner_client):
        upload_id = uuid4()

        keys = {upload_file(owner_client, encode_image(), uploadId=upload_id).json()["key"] for _ in range(2)}

        assert (len(keys), len(list_stored_files())) == (1, 2)

    @pytest.mark.django_db(transaction=True)
    def test_concurrent_repeats_store_one_image(self, user):
        upload_id = uuid4()
        clients = [create_client(user) for _ in range(3)]

        responses = run_concurrently(
            [lambda client=client: upload_file(client, encode_image(), uploadId=upload_id) for client in clients]
        )

        assert len({response.json()["key"] for response in responses}) == 1
        assert len(list_stored_files()) == 2

    @pytest.mark.parametrize(
        ("content", "expected_code"),
        [
            pytest.param(b'<svg xmlns="http://www.w3.org/2000/svg"/>', "image_unsupported", id="svg"),
            pytest.param(b"", "image_unsupported", id="empty"),
            pytest.param(encode_image(image_format="GIF"), "image_unsupported", id="gif"),
            pytest.param(encode_image(Image.effect_noise((200, 200), 50))[:5000], "image_corrupt", id="truncated"),
        ],
    )
    def test_refuses_a_file_that_is_no_usable_image(self, owner_client, content, expected_code):
        assert_refused(upload_file(owner_client, content, name="dish.png"), 400, expected_code)
        assert list_stored_files() == []


def test_upload_id_of_another_user_does_not_reveal_their_key(owner_client, other_client):
    upload_id = uuid4()

    responses = [upload_file(client, encode_image(), uploadId=upload_id) for client in (owner_client, other_client)]

    assert responses[0].json()["key"] != responses[1].json()["key"]


def test_accepts_a_50_megapixel_photo(owner_client):
    assert upload_file(owner_client, encode_image(Image.new("L", (8160, 6144)))).status_code == 201


@pytest.mark.parametrize("excess_byte_count", [1, 1_000_000])
def test_refuses_a_file_past_the_byte_limit(owner_client, excess_byte_count):
    content = encode_image().ljust(MAX_BYTE_COUNT + excess_byte_count, b"\0")

    assert_refused(upload_file(owner_client, content), 413, "image_too_large")


@pytest.mark.parametrize("side", [8400, 14_000])
def test_refuses_a_small_file_past_the_pixel_limit(owner_client, side):
    content = encode_image(Image.new("1", (side, side)), "PNG")

    assert_refused(upload_file(owner_client, content), 413, "image_too_large")


def test_limits_the_upload_rate_of_each_user(owner_client, other_client, monkeypatch):
    monkeypatch.setattr(views, "UPLOAD_RATE", "1/d")

    statuses = [
        upload_file(client, encode_image()).status_code for client in (owner_client, owner_client, other_client)
    ]

    assert statuses == [201, 429, 201]


def test_refuses_a_request_without_a_file(owner_client):
    assert_refused(owner_client.post("/media", {"file": "text"}, format="multipart"), 400, "invalid_input")


def test_refuses_an_anonymous_upload(anonymous_client):
    assert_refused(upload_file(anonymous_client, encode_image()), 401, "unauthenticated")


def test_reports_a_failing_file_store(owner_client, broken_file_store):
    response = upload_file(owner_client, encode_image())

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize("broken_file_store", ["disk"], indirect=True)
def test_upload_succeeds_when_it_is_repeated_after_a_failure(owner_client, broken_file_store, settings, tmp_path):
    upload_id = uuid4()
    upload_file(owner_client, encode_image(), uploadId=upload_id)
    settings.MEDIA_ROOT = str(tmp_path / "repaired")

    key = upload_file(owner_client, encode_image(), uploadId=upload_id).json()["key"]

    assert download_image(owner_client, key).size == (60, 40)


def test_failure_after_the_first_size_leaves_no_file(owner_client, settings):
    use_storage(settings, FillingDiskStorage)

    assert_refused(upload_file(owner_client, encode_image()), 503, "service_unavailable")
    assert list_stored_files() == []


@pytest.mark.parametrize("broken_file_store", ["disk"], indirect=True)
def test_download_reports_a_failing_file_store(owner_client, user, broken_file_store):
    assert owner_client.get(f"/media/{MediaFile.objects.create(user=user).key}").status_code == 503
