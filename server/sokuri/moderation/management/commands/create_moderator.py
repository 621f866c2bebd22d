from typing import Any

from django.core.exceptions import ValidationError
from django.core.management import BaseCommand, CommandError, CommandParser
from django.core.validators import validate_email
from django.utils.crypto import get_random_string

from sokuri.moderation.moderators import grant_staff_access

PASSWORD_LENGTH = 20


class Command(BaseCommand):
    help = "Give an e-mail address access to /staff/, or reset its password, and print the new password."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        try:
            validate_email(email)
        except ValidationError:
            raise CommandError(f"email={email!r} is not an e-mail address.") from None
        password = get_random_string(PASSWORD_LENGTH)
        grant_staff_access(email, password)
        self.stdout.write(f"{email} can sign in at /staff/ with the password {password}")
