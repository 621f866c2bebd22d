"""Lists of posts. Each selects one page of ids first, so that joins and counts run for that page only."""

from uuid import UUID

from django.db.models import Exists, F, Func, Max, OuterRef, Q, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from sokuri.accounts.models import User
from sokuri.feed.access import select_visible_posts
from sokuri.feed.likes import select_counted_likes, select_visible_likes
from sokuri.feed.models import Like, Post
from sokuri.feed.paging import FETCH_SIZE, PAGE_SIZE, Page, get_next_cursor
from sokuri.feed.search_text import compute_query_keys
from sokuri.foods.text import create_key
from sokuri.recipes.models import Recipe

SEARCH_SCAN_SIZE = 10_000


def list_feed(viewer: User, *, query: str, cursor: int) -> Page[Post]:
    posts = select_visible_posts(viewer)
    if normalized_query := create_key(query):
        post_ids = search_post_ids(posts, normalized_query, cursor)
    else:
        post_ids = scan_newest_ids(posts.filter(id__lt=cursor))
    return Page(load_posts(viewer, post_ids), get_next_cursor(post_ids))


def list_reviews(viewer: User, *, recipe_id: UUID, cursor: int) -> Page[Post]:
    """List the posts about a recipe of `viewer`, its original, the copies of either, and its source link."""
    recipe = get_object_or_404(Recipe, user=viewer, id=recipe_id)
    original_ids = {recipe.id, recipe.saved_from_recipe_id or recipe.id}
    is_related = Q(id__in=original_ids) | Q(saved_from_recipe_id__in=original_ids)
    if recipe.source_url:
        is_related |= Q(source_url=recipe.source_url)
    posts = select_visible_posts(viewer).filter(entry__recipe__in=Recipe.objects.filter(is_related), id__lt=cursor)
    post_ids = sort_newest_ids(posts)
    return Page(load_posts(viewer, post_ids), get_next_cursor(post_ids))


def list_liked_posts(viewer: User, *, cursor: int) -> Page[Post]:
    """List the posts that `viewer` likes, most recently liked first."""
    likes = list(select_visible_likes(viewer).filter(id__lt=cursor).order_by("-id")[:FETCH_SIZE])
    return Page(load_posts(viewer, [like.post_id for like in likes]), get_next_cursor([like.id for like in likes]))


def search_post_ids(posts: QuerySet[Post], query: str, cursor: int) -> list[int]:
    """Scan the next SEARCH_SCAN_SIZE posts, and use the GIN index only if they do not fill the page.

    A frequent word is fastest in a scan and a rare one in the index. The planner's estimates cannot tell them apart.
    """
    older_posts = Post.objects.filter(id__lt=cursor)
    boundary_id = older_posts.aggregate(newest_id=Max("id", default=0))["newest_id"] - SEARCH_SCAN_SIZE
    matches = posts.filter(search_text__contains=query)
    post_ids = scan_newest_ids(matches.filter(id__lt=cursor, id__gt=boundary_id))
    if len(post_ids) < FETCH_SIZE and boundary_id > 0:
        post_ids += sort_newest_ids(
            matches.filter(id__lte=boundary_id, search_keys__contains=compute_query_keys(query))
        )
    return post_ids


def scan_newest_ids(posts: QuerySet[Post]) -> list[int]:
    return list(posts.order_by("-id").values_list("id", flat=True)[:FETCH_SIZE])


def sort_newest_ids(posts: QuerySet[Post]) -> list[int]:
    """Like `scan_newest_ids`, for a selective filter: ordering by an expression rules out a scan of the primary key."""
    return list(posts.order_by(-F("id")).values_list("id", flat=True)[:FETCH_SIZE])


def load_posts(viewer: User, fetched_ids: list[int]) -> list[Post]:
    """Load the first PAGE_SIZE of `fetched_ids`, without a post that became private since they were selected."""
    post_ids = fetched_ids[:PAGE_SIZE]
    likes = select_counted_likes().filter(post=OuterRef("id"))
    post_by_id = (
        Post.objects.filter(is_listed=True)
        .select_related("author", "entry__recipe")
        .only(
            "published_at",
            "author__display_name",
            *(f"entry__{name}" for name in ["dish_name", "photo", "rating", "note"]),
            *(f"entry__recipe__{name}" for name in ["title", "servings", "kcal_total", "ingredients"]),
        )
        .annotate(
            like_count=Subquery(likes.values(count=Func("id", function="COUNT"))),
            is_liked=Exists(Like.objects.filter(post=OuterRef("id"), user=viewer)),
        )
        .in_bulk(post_ids)
    )
    return [post_by_id[post_id] for post_id in post_ids if post_id in post_by_id]
