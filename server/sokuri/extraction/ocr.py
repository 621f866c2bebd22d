"""Corrections and warnings for ingredients that OCR read."""

import re
from dataclasses import replace

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.lexicon import correct_name, is_food
from sokuri.extraction.normalization import has_hangul
from sokuri.foods.units import Dimension, find_unit

# 11/2 is 1 1/2, or 1/2 after a speck.
IMPROPER_FRACTION = re.compile(r"\d\d ?/ ?\d")
# 2OOg, 1O0ml, l/2
LETTER_IN_NUMBER = re.compile(r"\d[Oo]|(?<![A-Za-z])[lI|] ?/ ?\d|(?<![A-Za-z])[lI]\d")
MAX_PIECE_COUNT = 12
MAX_MEASURE_COUNT = 20
MAX_GRAMS = 3000


def review_ingredients(ingredients: list[ExtractedIngredient]) -> list[ExtractedIngredient]:
    """Correct misread names, drop specks that were read as words, and flag doubtful quantities."""
    corrected = (replace(item, name=correct_name(item.name), needs_review=is_doubtful(item)) for item in ingredients)
    return [
        item
        for item in corrected
        if is_food(item.name) or (find_unit(item.unit) and len(item.name) > 1) or is_word(item)
    ]


def is_word(ingredient: ExtractedIngredient) -> bool:
    return ingredient.amount is not None and re.search(r"[가-힣]{2}|[A-Za-z]{4}", ingredient.name) is not None


def is_doubtful(ingredient: ExtractedIngredient) -> bool:
    text = ingredient.original_text
    if IMPROPER_FRACTION.search(text) or LETTER_IN_NUMBER.search(text):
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
