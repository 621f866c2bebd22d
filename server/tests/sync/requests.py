from datetime import UTC, datetime, timedelta
from uuid import uuid4

START_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def format_time(minute):
    """Return a past time that orders changes by `minute`."""
    return (START_TIME + timedelta(minutes=minute)).isoformat()


def build_recipe_body(*, minute=0, **overrides):
    return {
        "id": str(uuid4()),
        "title": "김치찌개",
        "servings": 2,
        "ingredients": [{"name": "돼지고기", "amount": 200, "unit": "g"}],
        "steps": ["볶아요."],
        "updatedAt": format_time(minute),
        **overrides,
    }


def push_records(client, entity, *records):
    response = client.put(f"/sync/{entity}", {"records": records, "deletions": []})
    assert response.status_code == 200, response.content
    return response.json()


def push_deletion(client, entity, record_id, *, minute):
    deletion = {"id": str(record_id), "deletedAt": format_time(minute)}
    return client.put(f"/sync/{entity}", {"records": [], "deletions": [deletion]}).json()


def pull_changes(client, entity, since="0"):
    return client.get(f"/sync/{entity}", {"since": since}).json()
