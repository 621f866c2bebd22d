from pathlib import Path

from sokuri.foods.data_files import read_rows

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_product_data(file_name: str) -> list[dict[str, str]]:
    return read_rows(file_name, DATA_DIRECTORY)
