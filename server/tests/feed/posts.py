from django.utils import timezone

from sokuri.diary.sync import DiaryEntrySerializer
from tests.factories import DiaryEntryFactory


def publish_entry(**values):
    return DiaryEntryFactory(is_public=True, **values)


def push_entry(client, entry, **changes):
    """Sync `entry` with `changes` as a device does, and return the stored record."""
    record = {**DiaryEntrySerializer(entry).data, **changes, "updated_at": timezone.now()}
    return client.put("/sync/diary-entries", {"records": [record], "deletions": []}).json()["records"][0]


def push_deletion(client, record):
    deletion = {"id": record.id, "deletedAt": timezone.now()}
    response = client.put(f"/sync/{record.entity}", {"records": [], "deletions": [deletion]})
    assert len(response.json()["deletions"]) == 1


def get_posts(client, path="/feed", **parameters):
    return client.get(path, parameters).json()["results"]


def get_dish_names(client, path="/feed", **parameters):
    return [post["dishName"] for post in get_posts(client, path, **parameters)]


def collect_pages(client, path="/feed", **parameters):
    """Follow every cursor, and return the results of all pages."""
    results = []
    cursor = ""
    while cursor is not None:
        page = client.get(path, {**parameters, "cursor": cursor}).json()
        results += page["results"]
        cursor = page["nextCursor"]
    return results
