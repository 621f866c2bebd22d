"""Alternatives that share their last words: chicken or vegetable stock."""

import re
from itertools import dropwhile

from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.vocabulary import get_table, get_words

# chicken, beef or vegetable stock. `last` can end with a note.
ALTERNATIVES = re.compile(
    r"(?P<first>[\w' -]+?)(?:, [\w-]+(?: [\w-]+)?){0,4}(?:,? or | and/or |(?<!\d)/)(?P<last>[^\W\d].*)", re.IGNORECASE
)
CATEGORY_BY_PRODUCT = get_table("names.products_english")


def complete_alternative(first: str, last: str) -> str:
    """Return `cherry tomatoes` for `cherry` and `grape tomatoes`, and "" if `first` is a whole name."""
    final_word, last_words = first.split()[-1], last.split()
    if len(last_words) < 2 or "of" in last_words or final_word.lower() in last.lower().split():
        return ""
    for start in range(1, len(last_words)):
        shared = " ".join(last_words[start:])
        if find_exact_food(f"{final_word} {shared}") or find_exact_food(f"{first} {shared}"):
            return f"{first} {shared}"
    if is_modifier(final_word):
        return " ".join([first, *dropwhile(is_modifier, last_words[1:-1]), last_words[-1]])
    return f"{first} {last_words[-1]}" if is_variety_of(first, last_words[-1].lower()) else ""


def is_modifier(word: str) -> bool:
    return word.lower() in get_words("names.modifiers_english")


def is_variety_of(name: str, noun: str) -> bool:
    """`Bosc` is a variety of `pears` and `lamb` of `stock`, but `water` is a variety of neither."""
    final_word = name.split()[-1].lower()
    if final_word in CATEGORY_BY_PRODUCT or final_word in get_words("names.homonyms_english"):
        return False
    if not is_food(name):
        return noun in get_words("names.varied_foods_english")
    food = find_exact_food(final_word)
    return food is not None and food.category == CATEGORY_BY_PRODUCT.get(noun)
