from uuid import uuid4, uuid5

import pytest

from sokuri.media.models import MediaFile, generate_media_key
from sokuri.recipes.models import Recipe
from tests.factories import RecipeFactory
from tests.sync.requests import build_recipe_body, format_time, pull_changes, push_deletion, push_records

LATEST_MINUTE = 100_000_000


def summarize_result(result):
    return result["records"], result["deletions"], [rejection["code"] for rejection in result["rejections"]]


NOT_FOUND = ([], [], ["not_found"])


def test_pull_omits_records_of_other_users(other_client, user):
    RecipeFactory(user=user)

    assert pull_changes(other_client, "recipes")["records"] == []


def test_record_of_another_user_cannot_be_overwritten(other_client, user):
    recipe = RecipeFactory(user=user)

    result = push_records(
        other_client, "recipes", build_recipe_body(id=str(recipe.id), title="x", minute=LATEST_MINUTE)
    )

    assert (summarize_result(result), Recipe.objects.get().title) == (NOT_FOUND, recipe.title)


def test_deleting_a_record_of_another_user_is_refused_like_an_unknown_id(other_client, user):
    recipe = RecipeFactory(user=user)

    results = [
        push_deletion(other_client, "recipes", record_id, minute=LATEST_MINUTE) for record_id in (recipe.id, uuid4())
    ]

    assert [summarize_result(result) for result in results] == [NOT_FOUND] * 2
    assert Recipe.objects.exists()


@pytest.mark.parametrize("is_stored", [True, False])
def test_reference_to_a_recipe_of_another_user_is_refused_like_an_unknown_id(other_client, user, is_stored):
    recipe_id = RecipeFactory(user=user).id if is_stored else uuid4()
    entry = {
        "id": str(uuid4()),
        "recipeId": str(recipe_id),
        "dishName": "x",
        "rating": 3,
        "cookedOn": "2027-01-12",
        "updatedAt": format_time(0),
    }

    assert summarize_result(push_records(other_client, "diary-entries", entry)) == NOT_FOUND


@pytest.mark.parametrize("is_stored", [True, False])
def test_reference_to_a_photo_of_another_user_is_refused_like_an_unknown_key(other_client, user, is_stored):
    key = MediaFile.objects.create(user=user).key if is_stored else generate_media_key()

    assert summarize_result(push_records(other_client, "recipes", build_recipe_body(thumbnailKey=key))) == NOT_FOUND


def test_reply_does_not_reveal_whether_another_user_has_a_derived_id(owner_client, other_client, user):
    preference = {
        "id": str(uuid5(user.id, "tofu")),
        "ingredientKey": "tofu",
        "ingredientName": "두부",
        "brand": "풀무원",
        "updatedAt": format_time(0),
    }
    result_before = push_records(other_client, "brand-prefs", preference)

    assert push_records(owner_client, "brand-prefs", preference)["rejections"] == []
    assert push_records(other_client, "brand-prefs", preference) == result_before
