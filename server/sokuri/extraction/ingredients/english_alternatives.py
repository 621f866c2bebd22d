"""Alternatives that share their last words: chicken or vegetable stock."""

import re
from itertools import dropwhile

from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.vocabulary import get_table, get_words
from sokuri.foods.matching import match_food
from sokuri.foods.table import Role

# chicken, beef or vegetable stock. `last` can end with a note.
ALTERNATIVES = re.compile(
    r"(?P<first>[\w' -]+?)(?:, [\w-]+(?: [\w-]+)?|/[\w-]+(?=/)){0,4}(?:,? or | and/or |(?<!\d)/)(?P<last>[^\W\d].*)",
    re.IGNORECASE,
)
SOURCE_CATEGORIES_BY_PRODUCT = get_table("names.products_english")
SOURCE_ROLES = (Role.INGREDIENT, Role.GARNISH)


def complete_alternative(first: str, last: str) -> str:
    """Return `cherry tomatoes` for `cherry` and `grape tomatoes`, and "" if `first` is a whole name."""
    final_word, last_words = first.split()[-1], last.split()
    if len(last_words) < 2 or "of" in last_words or is_repeated(final_word, last_words):
        return ""
    for start in range(1, len(last_words)):
        shared = " ".join(last_words[start:])
        if find_exact_food(f"{final_word} {shared}") or find_exact_food(f"{first} {shared}"):
            return f"{first} {shared}"
    if is_modifier(final_word):
        return " ".join([first, *dropwhile(is_modifier, last_words[1:-1]), last_words[-1]])
    return f"{first} {last_words[-1]}" if is_variety_of(first, last_words[-1].lower()) else ""


def is_repeated(word: str, last_words: list[str]) -> bool:
    """In `garlic or garlic powder` the first name is whole, but in `firm or extra firm tofu` it is not."""
    return word.lower() in map(str.lower, last_words) and not is_modifier(word)


def is_modifier(word: str) -> bool:
    """A compound is a modifier if its last part is one: semi-ripe."""
    return not get_words("names.modifiers_english").isdisjoint([word.lower(), word.lower().rpartition("-")[2]])


def is_unknown_or_same(name: str, full_name: str) -> bool:
    """Whether `name` is not a food, or is short for `full_name`: crimini and crimini mushrooms."""
    food = match_food(name)
    return food is match_food(full_name) if food else not is_food(name)


def is_variety_of(name: str, noun: str) -> bool:
    """`Bosc` is a variety of `pears` and `lamb` of `stock`, but `water` is a variety of neither."""
    final_word = name.split()[-1].lower()
    if final_word in SOURCE_CATEGORIES_BY_PRODUCT or final_word in get_words("names.homonyms_english"):
        return False
    if noun in get_words("names.varied_foods_english") and is_unknown_or_same(name, f"{name} {noun}"):
        return True
    # A source is singular: `oats or rice flour` does not mean oat flour.
    food = None if final_word.endswith("s") else match_food(final_word)
    categories = SOURCE_CATEGORIES_BY_PRODUCT.get(noun, [])
    return food is not None and food.role in SOURCE_ROLES and food.category in categories
