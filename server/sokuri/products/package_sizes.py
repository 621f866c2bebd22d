"""Package sizes as labels state them: 500g, 1.2 kg, 900mL, 10개."""

import re
from dataclasses import dataclass

from sokuri.foods.table import Food
from sokuri.foods.text import create_key

SIZE_PATTERN = re.compile(r"(?P<amount>(?:\d{1,3}(?:,\d{3}){1,2}|\d{1,9})(?:\.\d+)?)(?P<unit>[a-z가-힣]{1,2})")
METRIC_FACTOR = 1000
LARGE_UNIT_BY_BASE_UNIT = {"g": "kg", "ml": "L"}
BASE_UNIT_BY_LARGE_UNIT = {"kg": "g", "l": "ml"}
UNIT_ID_BY_COUNTER = {"개": "piece", "개입": "piece", "매": "sheet", "봉": "pack", "캔": "can", "인분": "serving"}


@dataclass(frozen=True)
class PackageSize:
    text: str
    # Milliliters count as grams.
    grams: float | None


UNKNOWN_SIZE = PackageSize("", None)


def parse_package_size(label: str, food: Food) -> PackageSize:
    """Return the size that `label` states, or UNKNOWN_SIZE. A count is weighed with the unit weights of `food`."""
    match = SIZE_PATTERN.fullmatch(create_key(label))
    if match is None:
        return UNKNOWN_SIZE
    amount, unit = float(match["amount"].replace(",", "")), match["unit"]
    if amount == 0:
        return UNKNOWN_SIZE
    if unit in LARGE_UNIT_BY_BASE_UNIT:
        return create_metric_size(amount, unit)
    if unit in BASE_UNIT_BY_LARGE_UNIT:
        return create_metric_size(amount * METRIC_FACTOR, BASE_UNIT_BY_LARGE_UNIT[unit])
    if unit in UNIT_ID_BY_COUNTER:
        unit_grams = food.grams_by_unit.get(UNIT_ID_BY_COUNTER[unit])
        return PackageSize(f"{amount:g}{unit}", amount * unit_grams if unit_grams else None)
    return UNKNOWN_SIZE


def create_metric_size(amount: float, base_unit: str) -> PackageSize:
    if amount < METRIC_FACTOR:
        return PackageSize(f"{amount:g} {base_unit}", amount)
    return PackageSize(f"{amount / METRIC_FACTOR:g} {LARGE_UNIT_BY_BASE_UNIT[base_unit]}", amount)
