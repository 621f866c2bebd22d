import json
from io import BytesIO
from zipfile import ZipFile

from PIL import Image
from recipe_scrapers import scrape_html

from sokuri.media.models import MediaFile
from tests.clients import create_client
from tests.factories import RecipeFactory, UserFactory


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
