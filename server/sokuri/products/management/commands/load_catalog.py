from typing import Any

from django.core.management import BaseCommand

from sokuri.products.catalog import load_catalog


class Command(BaseCommand):
    help = "Load the curated product catalog. Products imported from the MFDS file are kept."
    requires_system_checks = []

    def handle(self, *args: Any, verbosity: int, **options: Any) -> None:
        product_count = load_catalog()
        if verbosity:
            self.stdout.write(f"Loaded {product_count} curated products.")
