"""Nutrition of a list of ingredients."""

from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class Portion:
    """An ingredient as its author wrote it."""

    name: str
    amount: float | None = None
    amount_max: float | None = None
    unit: str = ""
    group: str = ""
    note: str = ""
    # The quantity may be misread, so it is not counted until the user confirms it.
    needs_review: bool = False


@dataclass(frozen=True)
class PortionNutrition:
    """`grams` and `kcal` are None if the portion is not counted."""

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
    return Nutrition([PortionNutrition(None, None, None, None) for _ in portions], 0, 0, 0, 0, is_complete=False)
