"""Sign-in by e-mail code. No result depends on whether the address has an account."""

import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from sokuri.accounts.display_names import generate_display_name
from sokuri.accounts.models import SignInCode, User
from sokuri.core.errors import ApiError, ErrorCode

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_GUESS_COUNT = 5

MESSAGE_BY_LANGUAGE = {
    "ko": (
        "소쿠리 인증 코드 {code}",
        "소쿠리 앱에 아래 코드를 입력해 주세요.\n\n{code}\n\n"
        "{minutes}분 동안 쓸 수 있어요. 요청한 적이 없다면 이 메일은 무시해도 괜찮아요.\n",
    ),
    "en": (
        "Your Sokuri code is {code}",
        "Enter this code in the Sokuri app:\n\n{code}\n\n"
        "It works for {minutes} minutes. If you didn't ask for it, you can ignore this message.\n",
    ),
}


def send_sign_in_code(*, email: str, language: str) -> None:
    """Mail a new code. It replaces the previous code only after the mail server accepts the message."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    subject, body = (text.format(code=code, minutes=CODE_LIFETIME_MINUTES) for text in MESSAGE_BY_LANGUAGE[language])
    try:
        send_mail(subject, body, None, [email])
    except OSError as error:
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, f"SMTP delivery failed with {type(error).__name__}.") from None
    expires_at = timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    SignInCode.objects.update_or_create(
        email=email, defaults={"code_hash": hash_code(email, code), "guess_count": 0, "expires_at": expires_at}
    )


def redeem_sign_in_code(*, email: str, code: str, language: str) -> User:
    """Consume `code` and return the user of `email`, whom the first sign-in creates."""
    with transaction.atomic():
        stored_code = (
            SignInCode.objects.select_for_update()
            .filter(email=email, expires_at__gt=timezone.now(), guess_count__lt=MAX_GUESS_COUNT)
            .first()
        )
        if stored_code is None:
            raise ApiError(ErrorCode.CODE_EXPIRED, "The address has no valid code.")
        if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
            stored_code.delete()
            defaults = {"display_name": generate_display_name(language)}
            user, _ = User.objects.get_or_create(email=email, defaults=defaults)
            return user
        stored_code.guess_count += 1
        stored_code.save(update_fields=["guess_count"])
    # Raised outside the transaction, so that guess_count is committed.
    if stored_code.guess_count == MAX_GUESS_COUNT:
        raise ApiError(ErrorCode.CODE_EXPIRED, f"The limit of {MAX_GUESS_COUNT} guesses is reached.")
    raise ApiError(ErrorCode.CODE_INCORRECT, "The code does not match.")


def hash_code(email: str, code: str) -> str:
    return salted_hmac("sokuri.sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()
