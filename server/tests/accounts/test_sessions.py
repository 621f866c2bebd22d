from datetime import timedelta

import time_machine
from django.contrib.sessions.models import Session
from django.utils import timezone

from sokuri.accounts.models import DeviceSession
from sokuri.accounts.tasks import delete_expired_credentials
from tests.clients import create_client


def travel_days(day_count):
    return time_machine.travel(timezone.now() + timedelta(days=day_count))


def test_unused_token_expires(owner_client):
    with travel_days(61):
        assert owner_client.get("/me").status_code == 401


def test_renewed_token_outlives_the_original(owner_client):
    with travel_days(50):
        token = owner_client.post("/auth/session").json()["token"]
    owner_client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    with travel_days(100):
        delete_expired_credentials()
        assert owner_client.get("/me").status_code == 200


def test_sign_out_revokes_the_token_at_once(owner_client):
    owner_client.delete("/auth/session")

    assert owner_client.get("/me").json()["code"] == "unauthenticated"


def test_sign_out_leaves_other_devices_signed_in(owner_client, user):
    second_device = create_client(user)

    owner_client.delete("/auth/session")

    assert second_device.get("/me").status_code == 200


def test_expired_sessions_are_deleted(owner_client):
    with travel_days(61):
        delete_expired_credentials()

    assert not DeviceSession.objects.exists()


def test_expired_staff_sessions_are_deleted(client, user):
    client.force_login(user)

    with travel_days(1):
        delete_expired_credentials()

    assert not Session.objects.exists()
