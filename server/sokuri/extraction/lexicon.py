"""Lookups in the food table."""

import unicodedata
from collections.abc import Mapping
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from sokuri.foods.matching import match_food
from sokuri.foods.table import Food, get_foods

MAX_NAME_LENGTH = 60
# In letters or jamo. A shorter name is within one edit of too many other words.
MIN_CORRECTED_LENGTH = 6


def create_name_key(name: str) -> str:
    return "".join(name.casefold().replace("-", " ").split())


@cache
def get_foods_by_alias() -> Mapping[str, Food]:
    return {create_name_key(alias): food for food in get_foods().values() for alias in food.aliases}


def find_exact_food(name: str) -> Food | None:
    """Return the food whose alias is `name` or its English singular, with no other word."""
    foods, key = get_foods_by_alias(), create_name_key(name)
    singulars = (key, key.removesuffix("s"), key.removesuffix("es"), f"{key[:-3]}y" if key.endswith("ies") else key)
    return next((foods[singular] for singular in singulars if singular in foods), None)


@lru_cache(maxsize=4096)
def is_food(name: str) -> bool:
    """Return whether `name`, or the noun phrase at its end, is in the food table."""
    if not name or len(name) > MAX_NAME_LENGTH:
        return False
    words = name.split()
    return any(find_exact_food(" ".join(words[index:])) for index in range(len(words))) or bool(match_food(name))


@lru_cache(maxsize=4096)
def get_food_key(name: str) -> str:
    """Return a value that is equal for two names of the same food."""
    food = find_exact_food(name) or match_food(name)
    return food.id if food else create_name_key(name)


@cache
def get_aliases_by_jamo() -> Mapping[str, str]:
    aliases = (alias for food in get_foods().values() for alias in food.aliases)
    return {unicodedata.normalize("NFD", create_name_key(alias)): alias for alias in aliases}


def correct_name(name: str) -> str:
    """Return the alias that differs from an unknown `name` by one letter or jamo (고촛가루), otherwise `name`."""
    jamo = unicodedata.normalize("NFD", create_name_key(name))
    if len(jamo) < MIN_CORRECTED_LENGTH or find_exact_food(name) or match_food(name):
        return name
    aliases = get_aliases_by_jamo()
    max_distance = 2 if len(jamo) >= MIN_CORRECTED_LENGTH * 3 // 2 else 1
    match = process.extractOne(jamo, aliases.keys(), scorer=Levenshtein.distance, score_cutoff=max_distance)
    return aliases[match[0]] if match else name
