from datetime import datetime
from uuid import UUID

from sokuri.accounts.models import User
from sokuri.core.errors import ApiError, ErrorCode
from sokuri.diary.models import DiaryEntry
from sokuri.media.fields import validate_key_owner
from sokuri.sync.writes import write_records


def attach_photo(user: User, entry_id: UUID, *, photo_key: str, chosen_at: datetime) -> None:
    """Set only the photo of an entry, unless the user chose another or removed it after `chosen_at`."""
    with write_records(user.id) as writer:
        entry = DiaryEntry.objects.filter(user=user, id=entry_id).first()
        if entry is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"id={entry_id} does not exist.")
        validate_key_owner(photo_key, user, field_name="photo_key")
        if entry.photo_changed_at and entry.photo_changed_at > chosen_at:
            return
        entry.photo_id = photo_key
        entry.photo_changed_at = chosen_at
        writer.save(entry, update_fields=["photo", "photo_changed_at"])
