"""The one rule for which posts a user sees."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db.models import QuerySet

from sokuri.accounts.models import User
from sokuri.core.compiled_queries import Parameter
from sokuri.core.errors import ApiError, ErrorCode
from sokuri.feed.models import Block, Post
from sokuri.moderation.models import Report
from sokuri.sync.writes import RecordWriter, write_records


def select_deleted_users() -> QuerySet[User]:
    return User.objects.filter(deletion_requested_at__isnull=False)


def select_public_posts() -> QuerySet[Post]:
    return Post.objects.filter(is_listed=True).exclude(author__in=select_deleted_users())


def select_visible_posts(viewer: User | Parameter) -> QuerySet[Post]:
    """Return the public posts, without those that `viewer` reported or whose author `viewer` blocked."""
    return (
        select_public_posts()
        .exclude(author__in=Block.objects.filter(user=viewer).values("author"))
        .exclude(entry__in=Report.objects.filter(reporter=viewer).values("case__entry_id"))
    )


def get_post(posts: QuerySet[Post], entry_id: UUID) -> Post:
    """Return the post of `entry_id` with its entry. An entry outside `posts` is refused like an unknown one."""
    post = posts.select_related("entry").filter(entry=entry_id).first()
    if post is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"entry_id={entry_id} does not exist.")
    return post


@contextmanager
def lock_post(posts: QuerySet[Post], entry_id: UUID) -> Iterator[tuple[Post, RecordWriter]]:
    """Hold the author's revision lock, which excludes a concurrent edit, deletion, report or decision.

    Take no other user's revision lock inside it: two such transactions could deadlock.
    """
    with write_records(get_post(posts, entry_id).author_id) as writer:
        yield get_post(posts, entry_id), writer
