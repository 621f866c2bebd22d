import gzip
import json

import pytest
from django.db import transaction

from sokuri.sync import pull
from tests.factories import RecipeFactory
from tests.sync.requests import build_recipe_body, pull_changes, push_deletion, push_records


def test_pull_returns_only_changes_after_the_cursor(owner_client, user):
    RecipeFactory(user=user)
    cursor = pull_changes(owner_client, "recipes")["cursor"]

    # The cursor is not a clock: a change with an old timestamp is still new.
    push_records(owner_client, "recipes", build_recipe_body(title="older"))

    assert [record["title"] for record in pull_changes(owner_client, "recipes", cursor)["records"]] == ["older"]


def test_pages_hold_each_record_and_deletion_once(owner_client, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 2)
    recipes = [build_recipe_body() for _ in range(5)]
    push_records(owner_client, "recipes", *recipes)
    push_deletion(owner_client, "recipes", recipes[0]["id"], minute=1)

    pages = [pull_changes(owner_client, "recipes")]
    while pages[-1]["hasMore"]:
        pages.append(pull_changes(owner_client, "recipes", pages[-1]["cursor"]))

    pulled_ids = [change["id"] for page in pages for change in page["records"] + page["deletions"]]
    assert (len(pages), sorted(pulled_ids)) == (3, sorted(recipe["id"] for recipe in recipes))


@pytest.mark.parametrize("record_count", [1, 30])
def test_query_count_does_not_grow_with_the_page(owner_client, user, record_count, django_assert_num_queries):
    RecipeFactory.create_batch(record_count, user=user)

    with django_assert_num_queries(4):
        pull_changes(owner_client, "recipes")


def test_pull_without_changes_reads_only_the_session_and_the_revision(owner_client, user, django_assert_num_queries):
    RecipeFactory(user=user)
    cursor = pull_changes(owner_client, "recipes")["cursor"]

    with django_assert_num_queries(2):
        assert pull_changes(owner_client, "recipes", cursor)["cursor"] == cursor


@pytest.mark.parametrize("since", ["-1", "yesterday", "9" * 30])
def test_malformed_cursor_is_refused(owner_client, since):
    assert pull_changes(owner_client, "recipes", since)["code"] == "invalid_input"


def test_device_whose_cursor_is_ahead_of_a_restored_database_receives_later_changes(owner_client, user):
    RecipeFactory(user=user)
    with transaction.atomic():
        RecipeFactory.create_batch(3, user=user)
        cursor = pull_changes(owner_client, "recipes")["cursor"]
        transaction.set_rollback(True)

    RecipeFactory(user=user, title="after the restore")

    records = pull_changes(owner_client, "recipes", cursor)["records"]
    assert [record["title"] for record in records] == ["after the restore"]


def test_pull_is_compressed_for_a_client_that_accepts_gzip(owner_client, user):
    RecipeFactory(user=user)

    response = owner_client.get("/sync/recipes", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.content))["records"] == pull_changes(owner_client, "recipes")["records"]
