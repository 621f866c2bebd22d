"""The food table."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from sokuri.foods.data_files import read_rows, split_cell


class Role(StrEnum):
    """How a food is used, which decides what a missing amount or unit means."""

    INGREDIENT = "ingredient"
    # Counted in pieces, and often listed without an amount: 대파, 깻잎.
    GARNISH = "garnish"
    SEASONING = "seasoning"
    # A seasoning that is used by the pinch: 소금, 후추.
    SPICE = "spice"
    # Flour, starch and crumbs.
    POWDER = "powder"
    # Oil that food can be fried in.
    OIL = "oil"
    # Water and thin stock.
    LIQUID = "liquid"
    # Simmered for its flavor and then removed: 국물용 멸치, 월계수잎.
    INFUSION = "infusion"


MIN_DRY_FOOD_KCAL = 230
SPOON_MEASURED_ROLES = frozenset({Role.SEASONING, Role.SPICE, Role.POWDER, Role.OIL})


@dataclass(frozen=True)
class Nutrients:
    kcal: float
    protein_g: float
    fat_g: float
    carb_g: float


@dataclass(frozen=True)
class UnitWeight:
    unit_id: str
    grams: float


@dataclass(frozen=True)
class Food:
    id: str
    name_ko: str
    name_en: str
    # Every name of the food, in both languages.
    aliases: tuple[str, ...]
    # A FridgeCategory value.
    category: str
    illustration: str
    # The id of the unit in which people count their stock.
    default_unit: str
    grams_per_ml: float
    # The weight of one counted unit, by unit id.
    grams_by_unit: Mapping[str, float]
    # False for water and whatever else nobody buys.
    is_purchasable: bool
    role: Role
    # The share of the weight that is not bone or shell. `per_100_g` describes this part.
    edible_share: float
    per_100_g: Nutrients
    # The database that `per_100_g` comes from (usda, rda or mfds), and the key of the row in it.
    source: str
    source_id: str

    @property
    def fdc_id(self) -> int | None:
        return int(self.source_id) if self.source == "usda" else None

    @property
    def unit_weights(self) -> list[UnitWeight]:
        return [UnitWeight(unit_id, grams) for unit_id, grams in self.grams_by_unit.items()]

    @property
    def is_dry(self) -> bool:
        """Whether the food is sold dry, as spices, grains, beans, nuts and noodles are."""
        return self.role == Role.SPICE or (self.category == "other" and self.per_100_g.kcal >= MIN_DRY_FOOD_KCAL)

    @property
    def is_seasoning(self) -> bool:
        """Whether a number without a unit, as in `간장 2`, means spoons."""
        return self.role in SPOON_MEASURED_ROLES


@cache
def get_foods() -> Mapping[str, Food]:
    """Return every food by id, the most frequently used first."""
    return {row["id"]: parse_food(row) for row in read_rows("foods.csv")}


def parse_food(row: Mapping[str, str]) -> Food:
    unit_weights = (entry.split("=") for entry in split_cell(row["grams_by_unit"]))
    return Food(
        id=row["id"],
        name_ko=row["name_ko"],
        name_en=row["name_en"],
        aliases=(row["name_ko"], row["name_en"], *split_cell(row["aliases"])),
        category=row["category"],
        illustration=row["illustration"],
        default_unit=row["default_unit"],
        grams_per_ml=float(row["grams_per_ml"]),
        grams_by_unit={unit_id: float(grams) for unit_id, grams in unit_weights},
        is_purchasable=row["is_purchasable"] == "yes",
        role=Role(row["role"]),
        edible_share=float(row["edible_share"]),
        per_100_g=Nutrients(float(row["kcal"]), float(row["protein_g"]), float(row["fat_g"]), float(row["carb_g"])),
        source=row["source"],
        source_id=row["source_id"],
    )
