from datetime import UTC, datetime

import pytest

from sokuri.feed.paging import PAGE_SIZE
from tests.factories import DiaryEntryFactory, RecipeFactory
from tests.feed.posts import get_dish_names, get_posts, publish_entry, push_deletion, push_entry


def test_post_has_only_the_public_fields_of_its_entry_author_and_recipe(user, other_client):
    recipe = RecipeFactory(user=user)
    entry = publish_entry(user=user, recipe=recipe, note="맛있어요")

    [post] = get_posts(other_client)

    assert post == {
        "id": str(entry.id),
        "author": {"id": str(user.id), "displayName": user.display_name},
        "publishedAt": entry.post.published_at.isoformat().replace("+00:00", "Z"),
        "dishName": "김치찌개",
        "photoKey": None,
        "rating": 4,
        "note": "맛있어요",
        "isLiked": False,
        "likeCount": 0,
        "recipe": {
            "id": str(recipe.id),
            "title": "김치찌개",
            "servings": 2,
            "kcalTotal": recipe.kcal_total,
            "ingredientCount": 2,
        },
    }


def test_order_ignores_the_creation_time_that_a_device_claims(owner_client):
    publish_entry(dish_name="first", created_at=datetime(2999, 1, 1, tzinfo=UTC))
    publish_entry(dish_name="second")

    assert get_dish_names(owner_client) == ["second", "first"]


def test_private_entry_is_newest_when_it_is_first_published(user, owner_client):
    entry = DiaryEntryFactory(user=user, dish_name="drafted")
    publish_entry(dish_name="published")

    push_entry(owner_client, entry, is_public=True)

    assert get_dish_names(owner_client) == ["drafted", "published"]


def test_republishing_keeps_the_position(user, owner_client):
    entry = publish_entry(user=user, dish_name="first")
    publish_entry(dish_name="second")

    push_entry(owner_client, entry, is_public=False)
    push_entry(owner_client, entry, is_public=True)

    assert get_dish_names(owner_client) == ["second", "first"]


def test_deleting_the_recipe_keeps_the_post(user, owner_client):
    entry = publish_entry(user=user, recipe=RecipeFactory(user=user))

    push_deletion(owner_client, entry.recipe)

    assert [post["recipe"] for post in get_posts(owner_client)] == [None]


def test_paging_neither_skips_nor_repeats_while_posts_are_added_and_deleted(user, owner_client):
    entries = [publish_entry(user=user, dish_name=str(index)) for index in range(PAGE_SIZE + 2)]
    cursor = owner_client.get("/feed").json()["nextCursor"]

    publish_entry(dish_name="newer")
    push_deletion(owner_client, entries[2])
    push_deletion(owner_client, entries[3])

    assert get_dish_names(owner_client, cursor=cursor) == ["1", "0"]


def test_full_last_page_has_no_cursor(user, owner_client):
    DiaryEntryFactory.create_batch(PAGE_SIZE, user=user, is_public=True)

    page = owner_client.get("/feed").json()

    assert (len(page["results"]), page["nextCursor"]) == (PAGE_SIZE, None)


@pytest.mark.parametrize(
    "parameters", [{"cursor": "abc"}, {"cursor": "-1"}, {"cursor": "9" * 30}, {"q": "a\x00"}, {"q": "가" * 121}]
)
def test_invalid_parameters_are_refused(owner_client, parameters):
    assert owner_client.get("/feed", parameters).json()["code"] == "invalid_input"


@pytest.mark.parametrize("post_count", [1, PAGE_SIZE])
@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [("/feed", 3), ("/feed?q=김치", 3), ("/me/likes", 3), ("/recipes/{recipe_id}/reviews", 4)],
)
def test_query_count_is_independent_of_the_page_size(
    user, owner_client, django_assert_num_queries, post_count, path, expected_query_count
):
    recipe = RecipeFactory(user=user)
    for copy in RecipeFactory.create_batch(post_count, saved_from_recipe_id=recipe.id):
        owner_client.post(f"/entries/{publish_entry(user=copy.user, recipe=copy).id}/like")

    with django_assert_num_queries(expected_query_count):
        response = owner_client.get(path.format(recipe_id=recipe.id))

    assert len(response.json()["results"]) == post_count
