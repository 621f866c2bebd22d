"""Lists of posts. Each selects one page of ids first, so that joins and counts run for that page only."""

from typing import Any
from uuid import UUID

from django.db.models import Exists, F, Func, IntegerField, OuterRef, Q, Subquery
from django.shortcuts import get_object_or_404

from sokuri.accounts.models import User
from sokuri.core.compiled_queries import CompiledQuery, IsAnyOf, Parameter
from sokuri.feed.access import select_visible_posts
from sokuri.feed.likes import select_counted_likes, select_visible_likes
from sokuri.feed.models import Like, Post
from sokuri.feed.paging import FETCH_SIZE, PAGE_SIZE, Page, get_next_cursor, scan_newest_ids, sort_newest_ids
from sokuri.feed.search import search_post_ids
from sokuri.foods.text import create_key
from sokuri.recipes.models import Recipe

# A row of POST_ROWS.
PostRow = dict[str, Any]

FEED_IDS = CompiledQuery(
    scan_newest_ids(select_visible_posts(Parameter("viewer_id")).filter(id__lt=Parameter("cursor")))
)
POST_ROWS = CompiledQuery(
    Post.objects.filter(IsAnyOf(F("id"), Parameter("post_ids")), is_listed=True).values(
        "id",
        "published_at",
        "author_id",
        "author__display_name",
        "entry_id",
        *(f"entry__{name}" for name in ["dish_name", "photo_id", "rating", "note", "recipe_id"]),
        *(f"entry__recipe__{name}" for name in ["title", "servings", "kcal_total"]),
        ingredient_count=Func("entry__recipe__ingredients", function="jsonb_array_length", output_field=IntegerField()),
        like_count=Subquery(
            select_counted_likes().filter(post=OuterRef("id")).values(count=Func("id", function="COUNT"))
        ),
        is_liked=Exists(Like.objects.filter(post=OuterRef("id"), user=Parameter("viewer_id"))),
    )
)


def list_feed(viewer: User, *, query: str, cursor: int) -> Page[PostRow]:
    if normalized_query := create_key(query):
        post_ids = search_post_ids(viewer, normalized_query, cursor)
    else:
        post_ids = FEED_IDS.fetch_column(viewer_id=viewer.id, cursor=cursor)
    return Page(load_posts(viewer, post_ids), get_next_cursor(post_ids))


def list_reviews(viewer: User, *, recipe_id: UUID, cursor: int) -> Page[PostRow]:
    """List the posts about a recipe of `viewer`, its original, the copies of either, and its source link."""
    recipe = get_object_or_404(Recipe, user=viewer, id=recipe_id)
    original_ids = {recipe.id, recipe.saved_from_recipe_id or recipe.id}
    is_related = Q(id__in=original_ids) | Q(saved_from_recipe_id__in=original_ids)
    if recipe.source_url:
        is_related |= Q(source_url=recipe.source_url)
    posts = select_visible_posts(viewer).filter(entry__recipe__in=Recipe.objects.filter(is_related), id__lt=cursor)
    post_ids = list(sort_newest_ids(posts))
    return Page(load_posts(viewer, post_ids), get_next_cursor(post_ids))


def list_liked_posts(viewer: User, *, cursor: int) -> Page[PostRow]:
    """List the posts that `viewer` likes, most recently liked first."""
    likes = list(select_visible_likes(viewer).filter(id__lt=cursor).order_by("-id")[:FETCH_SIZE])
    return Page(load_posts(viewer, [like.post_id for like in likes]), get_next_cursor([like.id for like in likes]))


def load_posts(viewer: User, fetched_ids: list[int]) -> list[PostRow]:
    """Load the first PAGE_SIZE of `fetched_ids`, without a post that became private since they were selected."""
    post_ids = fetched_ids[:PAGE_SIZE]
    if not post_ids:
        return []
    row_by_id = {row["id"]: row for row in POST_ROWS.fetch_rows(viewer_id=viewer.id, post_ids=post_ids)}
    return [row_by_id[post_id] for post_id in post_ids if post_id in row_by_id]
