from typing import Any

from django.core.management import BaseCommand

from dev.demo.seeding import seed_accounts


class Command(BaseCommand):
    help = "Create or replace the demo account, and the other cooks whose posts fill the feed."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Sign in as {seed_accounts()[0].email}")
