"""The ingredients that the catalog sells. They are finer than foods: 햄 and 김밥햄 share one food's nutrition."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from sokuri.foods.data_files import split_cell
from sokuri.foods.matching import match_food
from sokuri.foods.text import create_key
from sokuri.products.data_files import read_product_data


@dataclass(frozen=True)
class Ingredient:
    name: str
    food_id: str
    # The words that select this variety of the food. Empty for the ingredient that the food means in general.
    keywords: tuple[str, ...]
    # The words that name a different product with the same food, as 막장 does for 된장.
    excluded_keywords: tuple[str, ...]
    # The ingredients whose products also serve as this one, as 진간장 and 양조간장 serve as 간장.
    kinds: tuple[str, ...]


@cache
def get_ingredients() -> Mapping[str, Ingredient]:
    """Return every ingredient by name."""
    return {
        row["name"]: Ingredient(
            name=row["name"],
            food_id=row["food_id"],
            keywords=tuple(split_cell(row["keywords"])),
            excluded_keywords=tuple(split_cell(row["excluded_keywords"])),
            kinds=tuple(split_cell(row["kinds"])),
        )
        for row in read_product_data("ingredients.csv")
    }


def match_ingredient(name: str) -> Ingredient | None:
    """Return the variety of its food that `name` specifies, else the food's general ingredient, else None."""
    name_key = create_key(name)
    if name_key in get_ingredients():
        return get_ingredients()[name_key]
    food = match_food(name)
    if food is None:
        return None
    candidates = [
        ingredient
        for ingredient in get_ingredients().values()
        if ingredient.food_id == food.id and not contains_any(name_key, ingredient.excluded_keywords)
    ]
    varieties = [candidate for candidate in candidates if contains_any(name_key, candidate.keywords)]
    general_ingredients = [candidate for candidate in candidates if not candidate.keywords]
    return next(iter(varieties + general_ingredients), None)


def contains_any(text: str, keywords: tuple[str, ...]) -> bool:
    return any(keyword in text for keyword in keywords)
