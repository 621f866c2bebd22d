from functools import partial
from uuid import uuid4

import pytest

from sokuri.accounts.deletion import purge_user
from sokuri.media.models import MediaFile
from sokuri.recipes.models import Recipe
from tests.clients import create_client, run_concurrently
from tests.factories import RecipeFactory
from tests.feed.posts import publish_entry, push_deletion
from tests.media.images import create_media_file


@pytest.fixture
def entry(user):
    recipe = RecipeFactory(user=user, thumbnail=create_media_file(user), saved_from_recipe_id=uuid4())
    return publish_entry(user=user, recipe=recipe)


def save_recipe(client, entry):
    return client.post(f"/entries/{entry.id}/recipe/copy").json()


def pull_recipes(client):
    return client.get("/sync/recipes").json()["records"]


def omit_keys(record, *keys):
    return {key: value for key, value in record.items() if key not in keys}


def test_preview_is_the_recipe_without_its_history(entry, owner_client, other_client):
    [recipe] = pull_recipes(owner_client)

    preview = other_client.get(f"/entries/{entry.id}/recipe").json()

    assert preview == omit_keys(recipe, "savedFromRecipeId", "createdAt", "updatedAt")


def test_post_without_a_recipe_has_no_preview(other_client):
    assert other_client.get(f"/entries/{publish_entry().id}/recipe").status_code == 404


def test_copy_has_the_content_of_the_preview_and_names_its_original(entry, other_client):
    preview = other_client.get(f"/entries/{entry.id}/recipe").json()

    copy = save_recipe(other_client, entry)

    assert omit_keys(preview, "id", "thumbnailKey").items() <= copy.items()
    assert copy["savedFromRecipeId"] == preview["id"]


def test_copy_syncs_to_the_devices_of_the_reader(entry, other_client):
    copy = save_recipe(other_client, entry)

    assert pull_recipes(other_client) == [copy]


def test_saving_from_two_posts_of_one_recipe_makes_one_copy(user, entry, other_client):
    second_entry = publish_entry(user=user, recipe=entry.recipe)

    assert save_recipe(other_client, entry) == save_recipe(other_client, second_entry)


def test_author_gets_their_own_recipe_instead_of_a_copy(entry, owner_client):
    assert save_recipe(owner_client, entry)["id"] == str(entry.recipe_id)


def test_recipe_can_be_saved_again_after_its_copy_is_deleted(entry, other_client):
    push_deletion(other_client, Recipe.objects.get(id=save_recipe(other_client, entry)["id"]))

    copy = save_recipe(other_client, entry)

    assert pull_recipes(other_client) == [copy]


def test_copy_and_its_thumbnail_outlast_the_author(user, entry, other_client):
    copy = save_recipe(other_client, entry)

    purge_user(user.id)

    assert pull_recipes(other_client) == [copy]
    assert other_client.get(f"/media/{copy['thumbnailKey']}").status_code == 200


def test_recipe_whose_thumbnail_file_is_missing_is_saved_without_it(user, other_client):
    recipe = RecipeFactory(user=user, thumbnail=MediaFile.objects.create(user=user))

    assert save_recipe(other_client, publish_entry(user=user, recipe=recipe))["thumbnailKey"] is None


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_make_one_copy_and_one_thumbnail(entry, other_user):
    copies = run_concurrently([partial(save_recipe, create_client(other_user), entry) for _ in range(5)])

    assert len({copy["id"] for copy in copies}) == 1
    assert MediaFile.objects.filter(user=other_user).count() == 1
