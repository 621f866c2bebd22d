import pytest
from django.core.management import call_command

from tests.feed.posts import get_dish_names, publish_entry
from tests.sync.requests import build_recipe_body, pull_changes, push_records

pytestmark = pytest.mark.django_db(transaction=True)


def reapply_migrations(app_label, *, after):
    call_command("migrate", app_label, after, verbosity=0)
    call_command("migrate", verbosity=0)


def test_sync_continues_from_a_cursor_that_predates_the_push_limit(owner_client):
    push_records(owner_client, "recipes", build_recipe_body(title="before"))
    cursor = pull_changes(owner_client, "recipes")["cursor"]

    reapply_migrations("sync", after="0001_initial")
    push_records(owner_client, "recipes", build_recipe_body(title="after"))

    assert [record["title"] for record in pull_changes(owner_client, "recipes", cursor)["records"]] == ["after"]


def test_search_finds_a_post_that_predates_the_segmented_index(owner_client):
    publish_entry(dish_name="김치찌개")

    reapply_migrations("feed", after="0001_initial")

    assert get_dish_names(owner_client, q="김치") == ["김치찌개"]
