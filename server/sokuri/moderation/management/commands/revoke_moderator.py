from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from sokuri.moderation.moderators import revoke_staff_access


class Command(BaseCommand):
    help = "End a moderator's access to /staff/. Their account and logged actions remain."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        if not revoke_staff_access(email):
            raise CommandError(f"email={email!r} does not belong to a moderator.")
