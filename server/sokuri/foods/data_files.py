"""Access to the CSV files in data/."""

import csv
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
LIST_SEPARATOR = "|"


def read_rows(file_name: str, directory: Path = DATA_DIRECTORY) -> list[dict[str, str]]:
    with (directory / file_name).open(encoding="utf-8", newline="") as data_file:
        return list(csv.DictReader(data_file))


def split_cell(cell: str) -> list[str]:
    return cell.split(LIST_SEPARATOR) if cell else []
