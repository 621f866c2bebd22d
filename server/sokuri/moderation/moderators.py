"""Staff accounts. A moderator is a user with `is_staff` and a password."""

from sokuri.accounts.models import User


def grant_staff_access(email: str, password: str) -> None:
    """Create the user of `email` if there is none. Setting the password ends their staff sessions."""
    user, _ = User.objects.get_or_create(email=email.lower(), defaults={"display_name": "Moderator"})
    user.is_staff = True
    user.set_password(password)
    user.save(update_fields=["is_staff", "password"])


def revoke_staff_access(email: str) -> bool:
    """Return whether `email` belonged to a moderator."""
    return User.objects.filter(email=email.lower(), is_staff=True).update(is_staff=False, password="") > 0
