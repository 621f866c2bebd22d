"""Staff accounts. A moderator is a user with `is_staff` and a password."""

from uuid import UUID

from django.contrib.admin.models import LogEntry

from sokuri.accounts.models import User

# A user with no address and no password, who owns the logged actions of every purged moderator.
DELETED_MODERATOR_ID = UUID(int=0)


def grant_staff_access(email: str, password: str) -> None:
    """Create the user of `email` if there is none. Setting the password ends their staff sessions."""
    user, _ = User.objects.get_or_create(email=email.lower(), defaults={"display_name": "Moderator"})
    user.is_staff = True
    user.set_password(password)
    user.save(update_fields=["is_staff", "password"])


def revoke_staff_access(email: str) -> bool:
    """Return whether `email` belonged to a moderator."""
    return User.objects.filter(email=email.lower(), is_staff=True).update(is_staff=False, password="") > 0


def anonymize_action_log(user_id: UUID) -> None:
    """Reassign the logged actions of `user_id`, which deleting the user would otherwise delete by cascade."""
    log_entries = LogEntry.objects.filter(user=user_id)
    if log_entries.exists():
        User.objects.get_or_create(id=DELETED_MODERATOR_ID, defaults={"display_name": "Deleted moderator"})
        log_entries.update(user=DELETED_MODERATOR_ID)
