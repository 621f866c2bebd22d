from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from sokuri.accounts.models import DeviceSession, SignInCode


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(renewed_at__lt=now - AccessToken.lifetime).delete()
