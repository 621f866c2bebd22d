from typing import Any

from django.core.management import BaseCommand

from sokuri.moderation.moderators import grant_staff_access

EMAIL = "moderator@example.com"
PASSWORD = "sokuri-development"


class Command(BaseCommand):
    help = "Create the development moderator."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        grant_staff_access(EMAIL, PASSWORD)
        self.stdout.write(f"Staff view: /staff/ on the API's port, as {EMAIL} with the password {PASSWORD}")
