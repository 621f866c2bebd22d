from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from sokuri.accounts.models import User
from sokuri.feed.access import lock_post, select_deleted_users, select_visible_posts
from sokuri.feed.models import Like


@dataclass(frozen=True)
class LikeState:
    is_liked: bool
    like_count: int


def select_counted_likes() -> QuerySet[Like]:
    return Like.objects.exclude(user__in=select_deleted_users())


def select_visible_likes(viewer: User) -> QuerySet[Like]:
    return Like.objects.filter(user=viewer, post__in=select_visible_posts(viewer))


def set_like(viewer: User, entry_id: UUID, *, is_liked: bool) -> LikeState:
    """Like or unlike a visible post. Repeating a call changes nothing."""
    with lock_post(select_visible_posts(viewer), entry_id) as (post, _):
        if is_liked:
            Like.objects.get_or_create(user=viewer, post=post)
        else:
            Like.objects.filter(user=viewer, post=post).delete()
        return LikeState(is_liked, select_counted_likes().filter(post=post).count())
