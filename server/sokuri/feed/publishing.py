"""Keeps each Post in step with its DiaryEntry."""

from typing import Any

from sokuri.diary.models import DiaryEntry
from sokuri.feed.models import Post
from sokuri.feed.search_text import compute_index_keys
from sokuri.foods.text import create_key


def build_post(entry: DiaryEntry) -> Post:
    """Return the unsaved Post of `entry`. An unlisted one has no searchable text."""
    is_listed = entry.is_public and not entry.hidden
    # A normalized query has no whitespace, so it cannot match across the line break.
    search_text = "\n".join(map(create_key, [entry.dish_name, entry.note])) if is_listed else ""
    return Post(
        entry=entry,
        author_id=entry.user_id,
        is_listed=is_listed,
        search_text=search_text,
        search_keys=compute_index_keys(search_text),
    )


def update_post(instance: DiaryEntry, created: bool, **kwargs: Any) -> None:
    """Receives post_save, under the author's revision lock."""
    post = build_post(instance)
    updated_count = 0
    if not created:
        updated_count = Post.objects.filter(entry=instance).update(
            is_listed=post.is_listed, search_text=post.search_text, search_keys=post.search_keys
        )
    if updated_count == 0 and post.is_listed:
        post.save()
