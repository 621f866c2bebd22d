from django.db.models import Exists, Q

from sokuri.accounts.models import User
from sokuri.diary.models import DiaryEntry
from sokuri.media.models import MediaFile


def can_read_media(user: User, key: str) -> bool:
    """The owner may read `key`; others may only while a visible public entry uses it or its recipe."""
    visible_entries = DiaryEntry.objects.filter(is_public=True, hidden=False, user__deletion_requested_at=None)
    return MediaFile.objects.filter(
        Q(user=user)
        | Exists(visible_entries.filter(photo=key))
        | Exists(visible_entries.filter(recipe__thumbnail=key)),
        key=key,
    ).exists()
