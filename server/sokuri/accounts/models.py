from datetime import time
from uuid import uuid4

from django.contrib.auth.models import AbstractBaseUser, BaseUserManager, PermissionsMixin
from django.db import models
from django.utils import timezone


class Retailer(models.TextChoices):
    COUPANG = "coupang"
    KURLY = "kurly"
    SSG = "ssg"
    LOTTE_MART = "lotteMart"
    HOMEPLUS = "homeplus"
    NAVER_SHOPPING = "naverShopping"


class User(AbstractBaseUser, PermissionsMixin):
    """A cook, or a staff member. Only staff have a password."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    # Null once deletion is requested, which releases the address, or after a social sign-in without a verified one.
    email = models.EmailField(unique=True, null=True)  # noqa: DJ001
    display_name = models.CharField(max_length=30)
    preferred_retailer = models.CharField(max_length=20, choices=Retailer, default=Retailer.COUPANG)
    notify_recs = models.BooleanField(default=False)
    notify_meals = models.BooleanField(default=True)
    breakfast_time = models.TimeField(default=time(8))
    lunch_time = models.TimeField(default=time(12))
    dinner_time = models.TimeField(default=time(18))
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    deletion_requested_at = models.DateTimeField(null=True)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"

    class Meta:
        # Every feed query excludes the few users who await their purge.
        indexes = [
            models.Index(
                fields=["id"], condition=models.Q(deletion_requested_at__isnull=False), name="user_deletion_requested"
            )
        ]


class DeviceSession(models.Model):
    """One signed-in device. Deleting the row revokes its tokens at once."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    renewed_at = models.DateTimeField(default=timezone.now)


class SignInCode(models.Model):
    """The one outstanding e-mail code of an address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    guess_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class SocialIdentity(models.Model):
    """An OpenID Connect subject that signs in as `user`."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="social_identities")
    issuer = models.CharField(max_length=255)
    subject = models.CharField(max_length=255)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["issuer", "subject"], name="one_user_per_subject")]


class FeedbackCategory(models.TextChoices):
    IMPORT = "import"
    BUG = "bug"
    IDEA = "idea"
    OTHER = "other"


class Feedback(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    category = models.CharField(max_length=10, choices=FeedbackCategory)
    text = models.CharField(max_length=2000)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "feedback"


class DeletionRequest(models.Model):
    """The record that an account was deleted. It outlives the user and holds only their random id."""

    user_id = models.UUIDField(primary_key=True)
    requested_at = models.DateTimeField(default=timezone.now)
    completed_at = models.DateTimeField(null=True)
