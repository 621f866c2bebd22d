from uuid import UUID

from sokuri.accounts.models import User
from sokuri.core.errors import ApiError, ErrorCode
from sokuri.feed.models import Block, Post
from sokuri.feed.paging import FETCH_SIZE, PAGE_SIZE, Page, get_next_cursor


def block_author(user: User, author_id: UUID) -> None:
    """Block `author_id`. A user who has no post is refused like an unknown one, which keeps their name private."""
    if author_id == user.id:
        raise ApiError(ErrorCode.OWN_ENTRY, "author_id must differ from the signed-in user's id.")
    if not Post.objects.filter(author=author_id, author__deletion_requested_at=None).exists():
        raise ApiError(ErrorCode.NOT_FOUND, f"author_id={author_id} does not exist.")
    Block.objects.get_or_create(user=user, author_id=author_id)


def unblock_author(user: User, author_id: UUID) -> None:
    Block.objects.filter(user=user, author=author_id).delete()


def list_blocked_authors(user: User, *, cursor: int) -> Page[User]:
    """List the authors that `user` blocks, most recently blocked first."""
    blocks = list(
        Block.objects.filter(user=user, author__deletion_requested_at=None, id__lt=cursor)
        .select_related("author")
        .order_by("-id")[:FETCH_SIZE]
    )
    return Page([block.author for block in blocks[:PAGE_SIZE]], get_next_cursor([block.id for block in blocks]))
