from collections import Counter
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from sokuri.products.mfds.importer import import_products
from sokuri.products.mfds.reader import MfdsFileError, read_mfds_rows


class Command(BaseCommand):
    help = "Extend the product catalog with the MFDS processed-food file, and report the rows that are skipped."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, help="the CSV file or the xlsx workbook")
        parser.add_argument("--encoding", default="cp949", help="the encoding of a CSV file (default: %(default)s)")
        parser.add_argument("--list-skipped", action="store_true", help="print each skipped row with its reason")

    def handle(self, *args: Any, path: Path, encoding: str, list_skipped: bool, **options: Any) -> None:
        try:
            result = import_products(read_mfds_rows(path, encoding))
        except MfdsFileError as error:
            raise CommandError(str(error)) from error
        if list_skipped:
            for skipped in result.skipped_rows:
                self.stdout.write(f"Row {skipped.row.row_number} ({skipped.row.name}): {skipped.reason}")
        self.stdout.write(f"Imported {len(result.products)} products; skipped {len(result.skipped_rows)} rows.")
        for reason, row_count in Counter(skipped.reason for skipped in result.skipped_rows).most_common():
            self.stdout.write(f"  {row_count}: {reason}")
