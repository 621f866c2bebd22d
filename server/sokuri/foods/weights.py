"""Converts a portion's amount and unit to grams."""

import re

from sokuri.foods.portions import Portion
from sokuri.foods.table import Food, Role
from sokuri.foods.text import normalize_characters
from sokuri.foods.units import Dimension, Unit, find_unit, get_units

# A spoon has the same weight for every food.
GRAMS_BY_SPOON = {"tbsp": 15.0, "tsp": 5.0}
PINCH_GRAMS = 0.5
BOWL_ML = 300.0
HANDFUL_ML = 100.0
MAX_BARE_AMOUNT_BY_UNIT = {"tbsp": 12, "piece": 40}

# The weight of 약간, 적당량 or a missing amount.
DEFAULT_GRAMS_BY_ROLE = {
    Role.GARNISH: 5.0,
    Role.SEASONING: 3.0,
    Role.SPICE: 0.5,
    Role.POWDER: 5.0,
    Role.OIL: 3.0,
    Role.LIQUID: 0.0,
    Role.INFUSION: 1.0,
}
SMALL_INGREDIENT_GRAMS = 15.0
SMALL_UNIT_IDS = frozenset({"a_little", "dash"})

# Units that authors use interchangeably, tried in order if the food has no weight for the written one.
SUBSTITUTE_UNIT_IDS = {
    "piece": ("whole", "head", "stalk", "block", "sheet", "can", "bag", "pack"),
    "whole": ("piece",),
    "head": ("piece", "can", "pack"),
    "stalk": ("piece",),
    "stick": ("piece",),
    "strip": ("piece",),
    "sheet": ("slice",),
    "slice": ("sheet",),
    "clove": ("slice",),
    "bag": ("pack", "bunch"),
    "pack": ("bag", "can", "bunch"),
    "can": ("pack",),
    "bunch": ("bag", "pack"),
}

# "300g", "약 1.2 kg", "1,200ml", "14-ounce", "10개입/350g"
STATED_QUANTITY = re.compile(
    r"(?<![\d.,])(?<!\d/)(?P<amount>\d{1,4}(?:,\d{3})?(?:\.\d{1,3})?)[ -]?"
    r"(?P<unit>kg|g|그램|grams?|ml|cc|l|oz|ounces?|lbs?|pounds?)(?![a-z])",
    re.IGNORECASE,
)
# "개당 150g", "150g짜리", "6 oz each"
PER_UNIT_MARKER = re.compile(r"[개장캔봉팩리]당|짜리|\beach\b|\bper\b", re.IGNORECASE)
# "다진 마늘", "간마늘", "생강즙"
MINCED_NAME = re.compile(r"다진|^간|즙|minced", re.IGNORECASE)


def compute_grams(portion: Portion, food: Food) -> float | None:
    """Return the weight that the author lists, or None if it cannot be determined."""
    amount = get_midpoint(portion)
    unit = find_unit(portion.unit) if portion.unit.strip() else infer_unit(portion, food)
    is_weighed = amount is not None and unit is not None and unit.dimension == Dimension.MASS
    if not is_weighed and (stated_grams := find_stated_grams(portion, food)) is not None:
        return stated_grams
    if unit and unit.id == "pinch":
        return (amount or 1) * PINCH_GRAMS
    if amount is None or (unit and unit.dimension == Dimension.VAGUE):
        return get_default_grams(food, unit)
    if unit is None:
        return None
    unit_grams = get_unit_grams(food, unit)
    return None if unit_grams is None else amount * unit_grams


def is_weight_stated(portion: Portion) -> bool:
    unit = find_unit(portion.unit)
    is_weighed = unit is not None and unit.dimension == Dimension.MASS
    return is_weighed or STATED_QUANTITY.search(normalize_characters(portion.note)) is not None


def is_counted(portion: Portion) -> bool:
    """Whether the grams come from the food's own piece weights, which describe it as it is sold."""
    unit = find_unit(portion.unit)
    return (unit is None or unit.dimension == Dimension.COUNT) and not is_weight_stated(portion)


def get_midpoint(portion: Portion) -> float | None:
    if portion.amount is None or portion.amount_max is None:
        return portion.amount
    return (portion.amount + portion.amount_max) / 2


def infer_unit(portion: Portion, food: Food) -> Unit:
    """Return the unit of a bare number: spoons for `간장 2` and `다진 마늘 1`, pieces for `양파 2`.

    A number too large for those is in grams, as in `설탕 80`.
    """
    is_minced = food.role == Role.GARNISH and MINCED_NAME.search(normalize_characters(portion.name))
    is_spooned = food.is_seasoning or food.role == Role.LIQUID or is_minced
    unit_id = "tbsp" if is_spooned else "piece"
    return get_units()[unit_id if (portion.amount or 0) <= MAX_BARE_AMOUNT_BY_UNIT[unit_id] else "g"]


def find_stated_grams(portion: Portion, food: Food) -> float | None:
    """Return the weight that the note states, as in `두부 1모(300g)`."""
    note = normalize_characters(portion.note)
    match = STATED_QUANTITY.search(note)
    unit = find_unit(match["unit"]) if match else None
    if match is None or unit is None:
        return None
    grams = float(match["amount"].replace(",", "")) * (get_unit_grams(food, unit) or 0)
    return grams * (get_midpoint(portion) or 1) if PER_UNIT_MARKER.search(note) else grams


def get_default_grams(food: Food, unit: Unit | None) -> float | None:
    """Return None for a main ingredient, whose weight cannot be assumed unless the author asks for a little."""
    if food.role == Role.INGREDIENT:
        return SMALL_INGREDIENT_GRAMS if unit and unit.id in SMALL_UNIT_IDS else None
    return DEFAULT_GRAMS_BY_ROLE[food.role]


def get_unit_grams(food: Food, unit: Unit) -> float | None:
    """Return the weight of one `unit` of `food`."""
    if unit.id in GRAMS_BY_SPOON:
        return GRAMS_BY_SPOON[unit.id]
    if unit.size is not None:
        return unit.size if unit.dimension == Dimension.MASS else unit.size * food.grams_per_ml
    for unit_id in (unit.id, *SUBSTITUTE_UNIT_IDS.get(unit.id, ())):
        if unit_id in food.grams_by_unit:
            return food.grams_by_unit[unit_id]
    milliliters = {"bowl": BOWL_ML, "handful": HANDFUL_ML}.get(unit.id)
    return None if milliliters is None else milliliters * food.grams_per_ml
