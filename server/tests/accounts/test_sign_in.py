import re
import socket
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
import time_machine
from aiosmtpd.controller import Controller
from django.core import mail
from django.utils import timezone

from sokuri.accounts.models import SignInCode, User
from tests.clients import JsonClient, run_concurrently

EMAIL = "haru@example.com"


def request_code(client, email=EMAIL, **headers):
    assert client.post("/auth/code", {"email": email}, headers=headers).status_code == 204
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def smtp_port(settings):
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        port = probe.getsockname()[1]
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", port
    return port


@pytest.fixture
def smtp_messages(smtp_port):
    messages = []

    class RecordingHandler:
        async def handle_DATA(self, server, session, envelope):  # noqa: N802
            messages.append(message_from_bytes(envelope.content, policy=policy.default))
            return "250 OK"

    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=smtp_port, ready_timeout=30)
    controller.start()
    yield messages
    controller.stop()


def test_code_sent_over_smtp_signs_in(anonymous_client, smtp_messages):
    anonymous_client.post("/auth/code", {"email": EMAIL})
    code = re.search(r"\d{6}", smtp_messages[0].get_content()).group()

    token = verify_code(anonymous_client, code).json()["token"]

    assert anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["email"] == EMAIL


def test_smtp_failure_is_reported(anonymous_client, smtp_port):
    response = anonymous_client.post("/auth/code", {"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_smtp_failure_keeps_the_previous_code(anonymous_client, request):
    code = request_code(anonymous_client)
    request.getfixturevalue("smtp_port")

    anonymous_client.post("/auth/code", {"email": EMAIL})

    assert verify_code(anonymous_client, code).status_code == 200


def test_mail_uses_the_language_of_the_request(anonymous_client):
    request_code(anonymous_client, **{"Accept-Language": "ko"})

    assert mail.outbox[0].subject.startswith("소쿠리 인증 코드")


def test_address_ignores_case_and_surrounding_spaces(anonymous_client, user):
    code = request_code(anonymous_client, f"  {user.email.upper()} ")

    assert verify_code(anonymous_client, code, user.email).json()["profile"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "typed_email",
    ["haru@example.com\u200b", "\u202aharu@example.com\u202c", "haru@ｅxample。com", "ｈａｒｕ＠example.com"],
    ids=["zero-width", "direction marks", "full-width domain", "full-width name"],
)
def test_address_ignores_width_and_invisible_characters(anonymous_client, typed_email):
    code = request_code(anonymous_client, typed_email)

    assert verify_code(anonymous_client, code, typed_email).json()["profile"]["email"] == EMAIL


def test_domain_that_mail_cannot_encode_is_refused(anonymous_client, smtp_messages):
    assert anonymous_client.post("/auth/code", {"email": "haru@exam\ufffdple.com"}).json()["code"] == "invalid_input"


def test_code_is_stored_hashed(anonymous_client):
    code = request_code(anonymous_client)

    assert code not in SignInCode.objects.get().code_hash


def test_code_is_single_use(anonymous_client):
    code = request_code(anonymous_client)
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(590, 200), (601, 400)])
def test_code_is_valid_for_ten_minutes(anonymous_client, elapsed_seconds, expected_status):
    code = request_code(anonymous_client)

    with time_machine.travel(timezone.now() + timedelta(seconds=elapsed_seconds)):
        assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_guesses(anonymous_client, wrong_guess_count, expected_status):
    code = request_code(anonymous_client)
    for _ in range(wrong_guess_count):
        verify_code(anonymous_client, get_wrong_code(code))

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_cannot_exceed_the_limit():
    wrong_code = get_wrong_code(request_code(JsonClient()))

    run_concurrently([lambda: verify_code(JsonClient(), wrong_code)] * 8)

    assert SignInCode.objects.get().guess_count == 5


def test_replies_do_not_reveal_whether_an_account_exists(anonymous_client, user):
    replies = [
        verify_code(anonymous_client, get_wrong_code(request_code(anonymous_client, email)), email).json()
        for email in (user.email, EMAIL)
    ]

    assert replies[0] == replies[1]


def test_codes_are_throttled_by_address(anonymous_client):
    statuses = [
        anonymous_client.post("/auth/code", {"email": EMAIL}, REMOTE_ADDR=f"192.0.2.{index}").status_code
        for index in range(6)
    ]

    assert statuses == [204] * 5 + [429]


def test_codes_are_throttled_by_client(anonymous_client):
    statuses = [
        anonymous_client.post("/auth/code", {"email": f"{index}@example.com"}).status_code for index in range(31)
    ]

    assert statuses == [204] * 30 + [429]


def test_default_display_name_does_not_expose_the_address(anonymous_client):
    verify_code(anonymous_client, request_code(anonymous_client))

    assert "haru" not in User.objects.get().display_name.lower()
