"""The unit table."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from sokuri.foods.data_files import read_rows, split_cell
from sokuri.foods.text import create_key, normalize_characters


class Dimension(StrEnum):
    MASS = "mass"
    VOLUME = "volume"
    COUNT = "count"
    VAGUE = "vague"


@dataclass(frozen=True)
class Unit:
    id: str
    dimension: Dimension
    # Grams of a mass unit, milliliters of a volume unit, and otherwise None.
    size: float | None
    name_ko: str
    name_en: str
    # Every spelling in both languages, including `name_ko` and `name_en`.
    spellings: tuple[str, ...]


@cache
def get_units() -> Mapping[str, Unit]:
    """Return every unit by id."""
    return {row["id"]: parse_unit(row) for row in read_rows("units.csv")}


def find_unit(spelling: str) -> Unit | None:
    """Ignore spacing, a final period and case, except where case selects the unit: T is tbsp and t is tsp."""
    spelling = normalize_characters(spelling).strip().removesuffix(".")
    index = get_spelling_index()
    return index.get(spelling) or index.get(create_key(spelling))


@cache
def get_spelling_index() -> Mapping[str, Unit]:
    exact_index = {spelling: unit for unit in get_units().values() for spelling in (unit.id, *unit.spellings)}
    return {create_key(spelling): unit for spelling, unit in exact_index.items()} | exact_index


def parse_unit(row: Mapping[str, str]) -> Unit:
    return Unit(
        id=row["id"],
        dimension=Dimension(row["dimension"]),
        size=float(row["size"]) if row["size"] else None,
        name_ko=row["name_ko"],
        name_en=row["name_en"],
        spellings=tuple(dict.fromkeys([row["name_ko"], row["name_en"], *split_cell(row["spellings"])])),
    )
