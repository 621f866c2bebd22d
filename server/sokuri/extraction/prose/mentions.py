"""Ingredients named inside sentences: 양배추(500g)는 썰고, add 2 tbsp of soy sauce."""

import re
from collections.abc import Iterable
from dataclasses import replace

from sokuri.extraction.ingredient import ExtractedIngredient, count_amounts
from sokuri.extraction.lexicon import find_exact_food, get_food_key
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.english_mentions import find_english_mentions
from sokuri.extraction.prose.instructions import NOISE, has_cooking_action
from sokuri.extraction.prose.korean_mentions import find_korean_mentions
from sokuri.extraction.quantities import standardize_numbers

# A sentence with this many amounts lists ingredients even without a verb.
MIN_LISTED_AMOUNT_COUNT = 2
# 설탕을 각각 2큰술
EACH = re.compile(r" 각각? ")


def find_ingredients(sentences: Iterable[str]) -> list[ExtractedIngredient]:
    """Return each mention that has an amount or is part of an instruction without advertising, in order."""
    ingredients = []
    for sentence in sentences:
        mentions = find_mentions(sentence)
        is_used = count_amounts(mentions) >= MIN_LISTED_AMOUNT_COUNT or (mentions and has_cooking_action(sentence))
        is_used = is_used and not NOISE.search(sentence)
        ingredients += [mention for mention in mentions if is_used or mention.amount is not None]
    return ingredients


def merge_mentions(
    mentions: Iterable[ExtractedIngredient], *, keep_repeated_amounts: bool
) -> list[ExtractedIngredient]:
    """Return one ingredient per food, with its first stated amount, or one per amount if `keep_repeated_amounts`."""
    ingredients: list[ExtractedIngredient] = []
    indexes: dict[str, int] = {}
    short_names: set[str] = set()
    for mention in mentions:
        if mention.amount is None and mention.name.lower() in short_names:
            continue
        short_names |= get_short_names(mention.name)
        index = indexes.setdefault(get_food_key(mention.name), len(ingredients))
        if index == len(ingredients):
            ingredients.append(mention)
        elif mention.amount is not None and ingredients[index].amount is None:
            ingredients[index] = replace(mention, name=max(mention.name, ingredients[index].name, key=len))
        elif mention.amount is not None and keep_repeated_amounts:
            ingredients.append(mention)
    return ingredients


def get_short_names(name: str) -> set[str]:
    """After `sesame oil` or `chicken breast`, a speaker says only `oil` or `chicken`."""
    words = name.lower().split()
    return {words[-1], *(word for word in words if (food := find_exact_food(word)) and food.category == "meat")}


def find_mentions(sentence: str) -> list[ExtractedIngredient]:
    find = find_korean_mentions if has_hangul(sentence) else find_english_mentions
    return share_quantities(list(find(standardize_numbers(sentence))), sentence)


def share_quantities(mentions: list[ExtractedIngredient], sentence: str) -> list[ExtractedIngredient]:
    """Give each food of 간장, 설탕을 각각 2큰술 the last one's quantity."""
    shared = list(mentions)
    source = None
    for index, mention in reversed(list(enumerate(mentions))):
        if mention.has_quantity:
            source = mention if EACH.search(mention.original_text) else None
        elif source and f"{mention.original_text} {mentions[index + 1].name}" in sentence.replace(",", ""):
            shared[index] = mention.with_quantity_of(source)
        else:
            source = None
    return shared
