import logging

from celery import shared_task
from django.contrib.sessions.models import Session
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from sokuri.accounts.deletion import purge_user
from sokuri.accounts.models import DeletionRequest, DeviceSession, SignInCode

logger = logging.getLogger(__name__)


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(renewed_at__lt=now - AccessToken.lifetime).delete()
    Session.objects.filter(expire_date__lt=now).delete()


@shared_task
def purge_deleted_users() -> None:
    for user_id in DeletionRequest.objects.filter(completed_at=None).values_list("user_id", flat=True):
        try:
            purge_user(user_id)
        except Exception:
            logger.exception("The purge of user_id=%s failed; the next run retries it", user_id)
