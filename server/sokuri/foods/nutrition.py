"""Nutrition of a list of ingredients."""

from collections.abc import Sequence
from dataclasses import dataclass

from sokuri.foods.losses import WeighedPortion, compute_eaten_grams, detect_cooking_method
from sokuri.foods.matching import match_food
from sokuri.foods.portions import Portion
from sokuri.foods.states import select_canned_food
from sokuri.foods.table import Food
from sokuri.foods.weights import compute_grams

__all__ = ["Nutrition", "Portion", "PortionNutrition", "compute_nutrition", "estimate_servings"]

KCAL_PER_SERVING = 550
GRAMS_PER_SERVING = 450
MAX_ESTIMATED_SERVINGS = 12


@dataclass(frozen=True)
class PortionNutrition:
    """`grams` and `kcal` describe the part that is eaten, and are None if the portion is not counted."""

    food_id: str | None
    fdc_id: int | None
    grams: float | None
    kcal: float | None


@dataclass(frozen=True)
class Nutrition:
    portions: list[PortionNutrition]
    kcal_total: float
    protein_g: float
    fat_g: float
    carb_g: float
    is_complete: bool


def compute_nutrition(portions: Sequence[Portion], *, steps: Sequence[str] = ()) -> Nutrition:
    """Return the nutrition of each portion, in order, and the totals. A portion without a food is not counted."""
    foods = [match_portion(portion) for portion in portions]
    weights = compute_eaten_weights(portions, foods, steps)
    results = [create_portion_nutrition(food, grams) for food, grams in zip(foods, weights, strict=True)]
    counted = [(food.per_100_g, grams / 100) for food, grams in zip(foods, weights, strict=True) if food and grams]
    return Nutrition(
        portions=results,
        kcal_total=round(sum(result.kcal or 0 for result in results), 1),
        protein_g=round(sum(nutrients.protein_g * factor for nutrients, factor in counted), 1),
        fat_g=round(sum(nutrients.fat_g * factor for nutrients, factor in counted), 1),
        carb_g=round(sum(nutrients.carb_g * factor for nutrients, factor in counted), 1),
        is_complete=all(result.kcal is not None for result in results),
    )


def estimate_servings(nutrition: Nutrition) -> int:
    """Estimate the servings of a source that states none, from its energy or, for a light dish, its weight."""
    total_grams = sum(portion.grams or 0 for portion in nutrition.portions if portion.kcal)
    servings = max(nutrition.kcal_total / KCAL_PER_SERVING, total_grams / GRAMS_PER_SERVING)
    return min(max(round(servings), 1), MAX_ESTIMATED_SERVINGS)


def match_portion(portion: Portion) -> Food | None:
    """The note is the bracketed text of the ingredient line, so it can name a part: 닭고기 150g(가슴살)."""
    qualified_food = match_food(f"{portion.name}({portion.note})") if portion.note else None
    food = qualified_food or match_food(portion.name)
    return select_canned_food(portion, food) if food else None


def compute_eaten_weights(
    portions: Sequence[Portion], foods: Sequence[Food | None], steps: Sequence[str]
) -> list[float | None]:
    weighed_portions = [weigh_portion(portion, food) for portion, food in zip(portions, foods, strict=True)]
    method = detect_cooking_method([weighed for weighed in weighed_portions if weighed], steps)
    return [compute_eaten_grams(weighed, method) if weighed else None for weighed in weighed_portions]


def weigh_portion(portion: Portion, food: Food | None) -> WeighedPortion | None:
    if food is None or portion.needs_review:
        return None
    grams = compute_grams(portion, food)
    return None if grams is None else WeighedPortion(portion, food, grams)


def create_portion_nutrition(food: Food | None, grams: float | None) -> PortionNutrition:
    if food is None:
        return PortionNutrition(food_id=None, fdc_id=None, grams=None, kcal=None)
    kcal = None if grams is None else round(grams / 100 * food.per_100_g.kcal, 1)
    return PortionNutrition(food_id=food.id, fdc_id=food.fdc_id, grams=grams, kcal=kcal)
