from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from sokuri.accounts.deletion import purge_user
from sokuri.accounts.models import DeletionRequest, DeviceSession, SignInCode


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(renewed_at__lt=now - AccessToken.lifetime).delete()


@shared_task
def purge_deleted_users() -> None:
    for user_id in DeletionRequest.objects.filter(completed_at=None).values_list("user_id", flat=True):
        purge_user(user_id)
