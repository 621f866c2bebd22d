from uuid import UUID

from django.db import transaction
from django.utils import timezone

from sokuri.accounts.models import DeletionRequest, SignInCode, User
from sokuri.moderation.moderators import anonymize_action_log
from sokuri.sync.events import publish_change


@transaction.atomic
def request_deletion(user: User) -> None:
    """Sign out every device, release the e-mail address and withdraw the user's posts. `purge_user` does the rest."""
    deletion_request, _ = DeletionRequest.objects.get_or_create(user_id=user.id)
    SignInCode.objects.filter(email=user.email).delete()
    User.objects.filter(pk=user.pk).update(
        email=None, is_staff=False, deletion_requested_at=deletion_request.requested_at
    )
    user.device_sessions.all().delete()
    user.social_identities.all().delete()
    # Each connected device requests the profile, and is answered with `account_deleted`.
    publish_change(user.id, "profile")


@transaction.atomic
def purge_user(user_id: UUID) -> None:
    """Delete the user and, by cascade, all their rows and files."""
    anonymize_action_log(user_id)
    User.objects.filter(pk=user_id).delete()
    DeletionRequest.objects.filter(user_id=user_id).update(completed_at=timezone.now())
