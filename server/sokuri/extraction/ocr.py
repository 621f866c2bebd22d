"""Corrections and warnings for ingredients that OCR read."""

import re
from dataclasses import replace

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.lines import parse_ingredient_line
from sokuri.extraction.lexicon import correct_name, is_food
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.quantities import UNIT
from sokuri.foods.units import Dimension, find_unit

# 11/2 is 1 1/2, or 1/2 after a speck.
IMPROPER_FRACTION = re.compile(r"\d\d ?/ ?\d")
# 2OOg, 1O0ml, l/2
LETTER_IN_NUMBER = re.compile(r"\d[Oo](?!z)|(?<![A-Za-z])[lI|] ?/ ?\d|(?<![A-Za-z])[lI]\d")
# OCR reads ½ as % and 1/4 as 1/h: 1% cups, % onion. 2% milk is a percentage.
UNREADABLE_FRACTION = re.compile(rf"(?<!\d)(?:(\d) ?(?=% ?{UNIT}))?%|^\d/[a-z](?= )")
MAX_PIECE_COUNT = 12
MAX_MEASURE_COUNT = 20
MAX_GRAMS = 3000


def review_ingredients(ingredients: list[ExtractedIngredient]) -> list[ExtractedIngredient]:
    """Correct misread names, drop specks that were read as words, and flag doubtful quantities."""
    reread = (reread_fraction(ingredient) for ingredient in ingredients)
    corrected = (replace(item, name=correct_name(item.name), needs_review=is_doubtful(item)) for item in reread)
    return [
        item
        for item in corrected
        if is_food(item.name) or (find_unit(item.unit) and len(item.name) > 1) or is_word(item)
    ]


def reread_fraction(ingredient: ExtractedIngredient) -> ExtractedIngredient:
    """Return the name, the unit and the whole part of an entry with an unreadable fraction."""
    match = UNREADABLE_FRACTION.search(ingredient.original_text)
    if not match:
        return ingredient
    # The parser finds a unit only after a number.
    parsed = parse_ingredient_line(UNREADABLE_FRACTION.sub(match[1] or "1", ingredient.original_text), ingredient.group)
    amount = int(match[1]) if match[1] else None
    return replace(parsed[0], amount=amount, original_text=ingredient.original_text) if parsed else ingredient


def is_word(ingredient: ExtractedIngredient) -> bool:
    return ingredient.amount is not None and re.search(r"[가-힣]{2}|[A-Za-z]{4}", ingredient.name) is not None


def is_doubtful(ingredient: ExtractedIngredient) -> bool:
    text = ingredient.original_text
    if IMPROPER_FRACTION.search(text) or LETTER_IN_NUMBER.search(text) or UNREADABLE_FRACTION.search(text):
        return True
    if ingredient.amount is None:
        return any(map(str.isdigit, ingredient.name))
    unit = find_unit(ingredient.unit)
    if unit is None:
        # OCR turns a Latin unit into a digit (200g into 2009). Only English counts pieces without a unit: 2 eggs.
        return has_hangul(text) or bool(ingredient.unit) or ingredient.amount > MAX_PIECE_COUNT
    is_metric = unit.id in ("g", "ml")
    max_amount = MAX_GRAMS if is_metric else MAX_MEASURE_COUNT * (3 if unit.dimension is Dimension.COUNT else 1)
    return not 0 < ingredient.amount <= max_amount
