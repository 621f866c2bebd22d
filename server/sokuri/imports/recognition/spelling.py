"""Restores English words whose letters worn type or blur made alike: enien, mushreem, tegether."""

import re
from collections import Counter
from functools import cache

from spellchecker import SpellChecker

from sokuri.foods.table import get_foods
from sokuri.foods.units import get_units

# Ink fills the openings that distinguish these letters.
SHAPE_TABLE = str.maketrans("ecuzn", "ooosm")
# A rarer word is more likely to be a misreading than a word of the recipe.
COMMON_WORD_COUNT = 10_000


def correct_english_words(text: str) -> str:
    """Replace each unknown word with the likeliest known word that differs from it only in similar letters."""
    return re.sub(r"(?<![\w'’])[A-Za-z]{2,}(?![\w'’])", lambda match: correct_word(match[0]), text)


def correct_word(word: str) -> str:
    spelling = word.lower()
    candidates = get_words_by_shape().get(spelling.translate(SHAPE_TABLE))
    if not candidates or spelling in candidates:
        return word
    # A rare dictionary word such as "sear" gives way only to a food or unit.
    if spelling in get_frequency_by_word() and candidates[0] not in list_cooking_words():
        return word
    return candidates[0].capitalize() if word.istitle() else candidates[0]


@cache
def get_words_by_shape() -> dict[str, list[str]]:
    """Cooking words come first in each list, then other words by frequency."""
    common_words = [word for word, _ in get_frequency_by_word().most_common(COMMON_WORD_COUNT)]
    words_by_shape: dict[str, list[str]] = {}
    for word in dict.fromkeys([*list_cooking_words(), *common_words]):
        words_by_shape.setdefault(word.translate(SHAPE_TABLE), []).append(word)
    return words_by_shape


@cache
def get_frequency_by_word() -> Counter[str]:
    return Counter(SpellChecker().word_frequency.dictionary)


@cache
def list_cooking_words() -> list[str]:
    names = [
        *(alias for food in get_foods().values() for alias in food.aliases),
        *(spelling for unit in get_units().values() for spelling in unit.spellings),
    ]
    return re.findall(r"[a-z]{2,}", " ".join(names).lower())
