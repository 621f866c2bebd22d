from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest
from django.utils import timezone

from sokuri.recipes.models import Recipe
from tests.clients import create_client, run_concurrently
from tests.factories import UserFactory
from tests.sync.requests import build_recipe_body, format_time, pull_changes, push_deletion, push_records


@pytest.mark.parametrize("minutes", [(1, 2), (2, 1)])
def test_newest_write_wins_in_either_arrival_order(owner_client, minutes):
    recipe_id = str(uuid4())
    for minute in minutes:
        result = push_records(
            owner_client, "recipes", build_recipe_body(id=recipe_id, title=f"v{minute}", minute=minute)
        )

    assert result["records"][0]["title"] == "v2"


def test_replayed_push_changes_nothing(owner_client):
    recipe = build_recipe_body()
    push_records(owner_client, "recipes", recipe)
    cursor = pull_changes(owner_client, "recipes")["cursor"]

    push_records(owner_client, "recipes", recipe)

    assert pull_changes(owner_client, "recipes", cursor)["records"] == []


def test_future_timestamp_is_clamped(owner_client):
    future_time = timezone.now() + timedelta(days=365)

    result = push_records(owner_client, "recipes", build_recipe_body(updatedAt=future_time.isoformat()))

    assert datetime.fromisoformat(result["records"][0]["updatedAt"]) <= timezone.now()


def test_invalid_record_does_not_block_its_batch(owner_client):
    invalid_recipe, valid_recipe = build_recipe_body(servings=21), build_recipe_body()

    result = push_records(owner_client, "recipes", invalid_recipe, valid_recipe)

    assert [record["id"] for record in result["records"]] == [valid_recipe["id"]]
    assert [(rejection["id"], rejection["code"]) for rejection in result["rejections"]] == [
        (invalid_recipe["id"], "invalid_input")
    ]


def test_batch_over_the_size_limit_is_refused(owner_client):
    body = {"records": [build_recipe_body() for _ in range(101)], "deletions": []}

    assert owner_client.put("/sync/recipes", body).status_code == 400


@pytest.mark.parametrize(("edit_minute", "expected_count"), [(1, 0), (3, 1)])
def test_only_a_newer_edit_restores_a_deleted_record(owner_client, edit_minute, expected_count):
    recipe = build_recipe_body()
    push_records(owner_client, "recipes", recipe)
    push_deletion(owner_client, "recipes", recipe["id"], minute=2)

    push_records(owner_client, "recipes", {**recipe, "updatedAt": format_time(edit_minute)})

    changes = pull_changes(owner_client, "recipes")
    assert (len(changes["records"]), len(changes["deletions"])) == (expected_count, 1 - expected_count)


def test_older_deletion_is_answered_with_the_newer_record(owner_client):
    recipe = build_recipe_body(minute=2)
    push_records(owner_client, "recipes", recipe)

    result = push_deletion(owner_client, "recipes", recipe["id"], minute=1)

    assert [record["id"] for record in result["records"]] == [recipe["id"]]


def test_creation_that_arrives_after_its_deletion_loses(owner_client):
    recipe = build_recipe_body(minute=1)
    push_deletion(owner_client, "recipes", recipe["id"], minute=2)

    push_records(owner_client, "recipes", recipe)

    assert not Recipe.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_keep_all_ingredients_of_the_newer_one():
    user, recipe_id = UserFactory(), str(uuid4())
    versions = [
        build_recipe_body(id=recipe_id, minute=minute, ingredients=[{"name": f"v{minute}"}] * 4) for minute in (1, 2)
    ]

    run_concurrently([partial(push_records, create_client(user), "recipes", version) for version in versions])

    assert [ingredient["name"] for ingredient in Recipe.objects.get().ingredients] == ["v2"] * 4
