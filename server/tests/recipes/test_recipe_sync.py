import unicodedata

import pytest

from tests.factories import DiaryEntryFactory
from tests.sync.requests import build_recipe_body, format_time, pull_changes, push_deletion, push_records


def save_recipe(client, **overrides):
    return push_records(client, "recipes", build_recipe_body(**overrides))["records"][0]


def test_saving_recomputes_nutrition(owner_client):
    recipe = save_recipe(owner_client)
    recipe["ingredients"][0]["amount"] *= 2

    edited_recipe = push_records(owner_client, "recipes", {**recipe, "updatedAt": format_time(1)})["records"][0]

    assert edited_recipe["kcalTotal"] == pytest.approx(2 * recipe["kcalTotal"], abs=1)
    assert recipe["kcalTotal"] > 0


def test_nutrition_from_the_device_is_ignored(owner_client):
    recipe = save_recipe(owner_client, kcalTotal=9999, ingredients=[{"name": "zzqx", "kcal": 9999}])

    assert (recipe["kcalTotal"], recipe["ingredients"][0]["kcal"], recipe["nutritionComplete"]) == (0, None, False)


@pytest.mark.parametrize(
    "ingredient",
    [
        {"name": "식초", "amount": 0.25, "unit": "컵"},
        {"name": "limes", "amount": 4, "unit": ""},
        {"name": "후추", "amount": None, "unit": "약간"},
        {"name": "청양고추", "amount": 2, "amountMax": 3, "unit": "개"},
    ],
)
def test_ingredient_is_stored_as_written(owner_client, ingredient):
    assert save_recipe(owner_client, ingredients=[ingredient])["ingredients"][0].items() >= ingredient.items()


def test_decomposed_hangul_is_composed(owner_client):
    assert save_recipe(owner_client, title=unicodedata.normalize("NFD", "된장국"))["title"] == "된장국"


@pytest.mark.parametrize(
    "overrides",
    [
        {"servings": 0},
        {"title": "가" * 121},
        {"sourceUrl": "http://example.com/recipe"},
        {"steps": ["a\x00b"]},
        {"ingredients": [{"name": "소금", "amount": -1}]},
        {"ingredients": [{"name": "소금", "amount": "NaN"}]},
    ],
)
def test_invalid_recipe_is_rejected(owner_client, overrides):
    assert (
        push_records(owner_client, "recipes", build_recipe_body(**overrides))["rejections"][0]["code"]
        == "invalid_input"
    )


def test_deleting_a_recipe_detaches_its_diary_entries_on_every_device(owner_client, user):
    recipe = save_recipe(owner_client)
    DiaryEntryFactory(user=user, recipe_id=recipe["id"])
    cursor = pull_changes(owner_client, "diary-entries")["cursor"]

    push_deletion(owner_client, "recipes", recipe["id"], minute=1)

    assert [entry["recipeId"] for entry in pull_changes(owner_client, "diary-entries", cursor)["records"]] == [None]
