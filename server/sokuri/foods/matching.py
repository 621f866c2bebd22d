"""Resolves an ingredient's name to a food."""

from collections.abc import Mapping
from functools import cache

from sokuri.foods.modifiers import PREPARATION_WORDS
from sokuri.foods.table import Food, get_foods
from sokuri.foods.text import create_key


def match_food(name: str) -> Food | None:
    """Return the food that `name` refers to, or None if it is unknown."""
    index = get_alias_index()
    words = [word for word in map(create_key, name.split()) if word not in PREPARATION_WORDS]
    key = "".join(words)
    return index.get(create_key(name)) or index.get(key) or index.get(key.removesuffix("s"))


@cache
def get_alias_index() -> Mapping[str, Food]:
    return {create_key(alias): food for food in get_foods().values() for alias in food.aliases}
