from dataclasses import dataclass, replace
from typing import Self

from sokuri.foods.units import find_unit

SPOON_UNIT_IDS = ("tbsp", "tsp")


@dataclass(frozen=True)
class ExtractedIngredient:
    name: str
    amount: float | None = None
    amount_max: float | None = None
    # As written. A vague amount (약간, to taste) keeps its word here and has no `amount`.
    unit: str = ""
    group: str = ""
    note: str = ""
    original_text: str = ""
    # The quantity may be an OCR error.
    needs_review: bool = False

    @property
    def has_quantity(self) -> bool:
        return self.amount is not None or bool(self.unit)

    def with_quantity_of(self, other: "ExtractedIngredient") -> Self:
        return replace(
            self, amount=other.amount, amount_max=other.amount_max, unit=other.unit, needs_review=other.needs_review
        )


def count_amounts(ingredients: list[ExtractedIngredient]) -> int:
    return sum(ingredient.amount is not None for ingredient in ingredients)


def count_spoon_amounts(ingredients: list[ExtractedIngredient]) -> int:
    """Only a cook measures in spoons; menus and shopping lists have weights and pieces."""
    units = (find_unit(ingredient.unit) for ingredient in ingredients if ingredient.amount is not None)
    return sum(unit is not None and unit.id in SPOON_UNIT_IDS for unit in units)
