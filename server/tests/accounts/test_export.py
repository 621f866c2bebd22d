import json
from io import BytesIO
from zipfile import ZipFile

from PIL import Image
from recipe_scrapers import scrape_html

from sokuri.imports.models import ImportJob
from sokuri.media.models import MediaFile
from tests.clients import create_client
from tests.factories import RecipeFactory, UserFactory
from tests.media.images import create_media_file


def download_archive(client):
    return ZipFile(BytesIO(b"".join(client.get("/me/export").streaming_content)))


def count_records(archive):
    return {name: len(json.loads(archive.read(name))) for name in archive.namelist() if name.startswith("records/")}


def test_archive_holds_each_kind_of_record(active_user, owner_client):
    record_counts = count_records(download_archive(owner_client))

    assert (len(record_counts), set(record_counts.values())) == (12, {1})


def test_archive_holds_each_photo(active_user, owner_client):
    archive = download_archive(owner_client)

    formats = [
        Image.open(archive.open(f"photos/{media_file.key}.jpg")).format for media_file in MediaFile.objects.all()
    ]
    assert formats == ["JPEG", "JPEG"]


def test_archive_holds_nothing_of_another_user(active_user):
    archive = download_archive(create_client(UserFactory()))

    assert set(count_records(archive).values()) == {0}
    assert not [name for name in archive.namelist() if name.startswith(("photos/", "recipes/"))]


def test_recipe_is_readable_by_a_schema_org_importer(owner_client, user):
    recipe = RecipeFactory(user=user)
    json_ld = download_archive(owner_client).read(f"recipes/{recipe.id}.json").decode()

    scraper = scrape_html(
        f'<script type="application/ld+json">{json_ld}</script>', "https://example.com", supported_only=False
    )

    assert (scraper.title(), scraper.ingredients(), scraper.instructions_list()) == (
        "김치찌개",
        ["200 g 돼지고기", "1 개 양파"],
        recipe.steps,
    )


def test_missing_photo_file_leaves_the_other_photos(owner_client, user):
    MediaFile.objects.create(user=user)
    key = create_media_file(user).key

    names = download_archive(owner_client).namelist()

    assert [name for name in names if name.startswith("photos/")] == [f"photos/{key}.jpg"]


def test_import_names_its_photo(owner_client, user):
    job = ImportJob.objects.create(user=user, platform="photo", photo=create_media_file(user))

    [record] = json.loads(download_archive(owner_client).read("records/imports.json"))

    assert record["photoKey"] == job.photo_id


def test_client_that_accepts_only_zip_gets_the_archive(owner_client):
    assert owner_client.get("/me/export", headers={"Accept": "application/zip"}).status_code == 200
