from typing import Any

from django.core.management import BaseCommand

from dev.samples.catalog import SAMPLES


class Command(BaseCommand):
    help = "Print the links that import without a network in development."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        label_width = max(len(sample.label) for sample in SAMPLES)
        self.stdout.write("Sample links to paste:")
        for sample in SAMPLES:
            self.stdout.write(f"  {sample.label:<{label_width}}  {sample.url}")
