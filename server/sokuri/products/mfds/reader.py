"""Reads the MFDS processed-food file, as CSV or as an xlsx workbook."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path
from zipfile import BadZipFile

import openpyxl

from sokuri.foods.text import normalize_characters

CODE_COLUMN = "식품코드"
COLUMN_BY_FIELD = {
    "code": CODE_COLUMN,
    "name": "식품명",
    "category": "대표식품명",
    "nutrient_basis": "영양성분함량기준량",
    "weight": "식품중량",
    "manufacturer": "제조사명",
    "distributor": "유통업체명",
}
MISSING_VALUES = {"해당없음", "-"}
DELIMITERS = ",;\t|"

NumberedRow = tuple[int, Sequence[object]]


class MfdsFileError(Exception):
    """The file cannot be read as the MFDS processed-food table."""


@dataclass(frozen=True)
class MfdsRow:
    row_number: int
    code: str
    name: str
    category: str
    nutrient_basis: str
    weight: str
    manufacturer: str
    distributor: str


def read_mfds_rows(path: Path, encoding: str) -> Iterator[MfdsRow]:
    """Yield the rows below the header that are not blank, or raise MfdsFileError. `encoding` applies to CSV."""
    try:
        yield from parse_rows(read_workbook(path) if path.suffix.lower() == ".xlsx" else read_csv(path, encoding))
    except UnicodeError as error:
        raise MfdsFileError(f"{path} is not encoded in {encoding}; pass --encoding, such as utf-8.") from error
    except (OSError, LookupError, BadZipFile, csv.Error) as error:
        raise MfdsFileError(f"{path} cannot be read: {error}") from error


def read_workbook(path: Path) -> Iterator[NumberedRow]:
    with path.open("rb") as workbook_file:
        sheet = openpyxl.load_workbook(workbook_file, read_only=True, data_only=True).worksheets[0]
        yield from enumerate(sheet.iter_rows(values_only=True), start=1)


def read_csv(path: Path, encoding: str) -> Iterator[NumberedRow]:
    with path.open(encoding=encoding, newline="") as csv_file:
        # A spreadsheet saves CSV with its locale's delimiter, and may put a title above the header.
        header_line = next((line for line in csv_file if CODE_COLUMN in create_column_key(line)), "")
        csv_file.seek(0)
        delimiter = max(DELIMITERS, key=header_line.count)
        yield from enumerate(csv.reader(csv_file, delimiter=delimiter, skipinitialspace=True, strict=True), start=1)


def parse_rows(rows: Iterator[NumberedRow]) -> Iterator[MfdsRow]:
    index_by_field = read_header(rows)
    for row_number, cells in rows:
        values = {field: get_cell_text(cells, index) for field, index in index_by_field.items()}
        if any(values.values()):
            yield MfdsRow(row_number, **values)


def read_header(rows: Iterable[NumberedRow]) -> dict[str, int]:
    """Consume `rows` through the header, and return the column index of each field."""
    for row_number, cells in rows:
        columns = [create_column_key(str(cell)) for cell in cells]
        if CODE_COLUMN not in columns:
            continue
        if missing_columns := [column for column in COLUMN_BY_FIELD.values() if column not in columns]:
            raise MfdsFileError(f"The header in row {row_number} lacks the columns {', '.join(missing_columns)}.")
        return {field: columns.index(column) for field, column in COLUMN_BY_FIELD.items()}
    raise MfdsFileError(f"No row has the column {CODE_COLUMN}; check the file and --encoding.")


def create_column_key(text: str) -> str:
    return "".join(filter(str.isalnum, normalize_characters(text)))


def get_cell_text(cells: Sequence[object], index: int) -> str:
    if index >= len(cells) or cells[index] is None:
        return ""
    text = " ".join(normalize_characters(str(cells[index])).replace("\0", "").split())
    return "" if text in MISSING_VALUES else text
