from django.db.models import Exists, Q

from sokuri.accounts.models import User
from sokuri.core.compiled_queries import CompiledQuery, Parameter
from sokuri.diary.models import DiaryEntry
from sokuri.media.models import MediaFile

VISIBLE_ENTRIES = DiaryEntry.objects.filter(is_public=True, hidden=False, user__deletion_requested_at=None)
READABLE_KEYS = CompiledQuery(
    MediaFile.objects.filter(
        Q(user=Parameter("user_id"))
        | Exists(VISIBLE_ENTRIES.filter(photo=Parameter("key")))
        | Exists(VISIBLE_ENTRIES.filter(recipe__thumbnail=Parameter("key"))),
        key=Parameter("key"),
    ).values("key")
)


def can_read_media(user: User, key: str) -> bool:
    """The owner may read `key`; others may only while a visible public entry uses it or its recipe."""
    return bool(READABLE_KEYS.fetch_column(user_id=user.id, key=key))
