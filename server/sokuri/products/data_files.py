import csv
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_product_data(file_name: str) -> list[dict[str, str]]:
    return list(csv.DictReader((DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()))
