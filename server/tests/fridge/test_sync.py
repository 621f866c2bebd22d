from uuid import uuid4

import pytest

from tests.sync.requests import format_time, pull_changes, push_records


def build_item_body(**overrides):
    return {
        "id": str(uuid4()),
        "name": "양파",
        "category": "produce",
        "quantity": 1.5,
        "unit": "개",
        "expiresOn": "2027-03-01",
        "updatedAt": format_time(0),
        **overrides,
    }


@pytest.mark.parametrize("fields", [{"expiresOn": "2027-03-01"}, {"expiresOn": None}, {"quantity": 0}, {"unit": ""}])
def test_valid_value_is_pulled_unchanged(owner_client, fields):
    push_records(owner_client, "fridge-items", build_item_body(**fields))

    (item,) = pull_changes(owner_client, "fridge-items")["records"]

    assert item.items() >= fields.items()


@pytest.mark.parametrize(
    "fields",
    [
        {"quantity": -0.1},
        {"quantity": 100_001},
        {"quantity": "NaN"},
        {"name": " "},
        {"category": "frozen"},
        {"expiresOn": "2027-02-30"},
    ],
)
def test_invalid_value_is_rejected(owner_client, fields):
    body = build_item_body(**fields)

    result = push_records(owner_client, "fridge-items", body)

    assert [rejection["id"] for rejection in result["rejections"]] == [body["id"]]
    assert pull_changes(owner_client, "fridge-items")["records"] == []


def test_other_user_does_not_pull_the_item(owner_client, other_client):
    push_records(owner_client, "fridge-items", build_item_body())

    assert pull_changes(other_client, "fridge-items")["records"] == []


def test_anonymous_pull_is_refused(anonymous_client):
    assert anonymous_client.get("/sync/fridge-items").status_code == 401
