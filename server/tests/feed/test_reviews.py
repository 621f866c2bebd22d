from uuid import uuid4

from sokuri.feed.paging import PAGE_SIZE
from tests.factories import RecipeFactory
from tests.feed.posts import collect_pages, get_dish_names, publish_entry


def publish_review(dish_name, recipe):
    publish_entry(user=recipe.user, recipe=recipe, dish_name=dish_name)


def get_review_names(client, recipe):
    return get_dish_names(client, f"/recipes/{recipe.id}/reviews")


def test_lists_the_posts_of_the_recipe_and_its_copies(user, owner_client):
    recipe = RecipeFactory(user=user)
    publish_review("own", recipe)
    publish_review("copy", RecipeFactory(saved_from_recipe_id=recipe.id))

    assert get_review_names(owner_client, recipe) == ["copy", "own"]


def test_copy_lists_the_posts_of_its_original_and_the_other_copies(user, owner_client):
    original = RecipeFactory()
    publish_review("original", original)
    publish_review("other copy", RecipeFactory(saved_from_recipe_id=original.id))

    copy = RecipeFactory(user=user, saved_from_recipe_id=original.id)

    assert get_review_names(owner_client, copy) == ["other copy", "original"]


def test_lists_the_posts_of_the_same_source_link(user, owner_client):
    publish_review("same", RecipeFactory(source_url="https://example.com/a"))
    publish_review("different", RecipeFactory(source_url="https://example.com/b"))

    assert get_review_names(owner_client, RecipeFactory(user=user, source_url="https://example.com/a")) == ["same"]


def test_recipes_without_a_source_or_original_are_unrelated(user, owner_client):
    publish_review("unrelated", RecipeFactory())

    assert get_review_names(owner_client, RecipeFactory(user=user)) == []


def test_reviews_are_paged(user, owner_client):
    recipe = RecipeFactory(user=user)
    entry_ids = [str(publish_entry(user=user, recipe=recipe).id) for _ in range(PAGE_SIZE + 1)]

    posts = collect_pages(owner_client, f"/recipes/{recipe.id}/reviews")

    assert [post["id"] for post in posts] == entry_ids[::-1]


def test_recipe_of_another_user_is_refused_like_an_unknown_one(user, other_client):
    response = other_client.get(f"/recipes/{RecipeFactory(user=user).id}/reviews")

    assert response.status_code == 404
    assert response.json() == other_client.get(f"/recipes/{uuid4()}/reviews").json()
