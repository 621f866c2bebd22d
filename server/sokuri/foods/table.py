"""The food table."""

from collections.abc import Mapping
from dataclasses import dataclass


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


def get_foods() -> Mapping[str, Food]:
    """Return every food by id."""
    return {}
