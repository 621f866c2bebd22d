"""One spelling for the ways in which authors type an English quantity."""

import re

from rapidfuzz import process
from rapidfuzz.distance import OSA

from sokuri.extraction.quantities import LATIN_UNIT, NUMBER
from sokuri.extraction.vocabulary import build_word_pattern

CONTAINER = build_word_pattern("quantities.containers_english")
SPOON_SPELLINGS = ("teaspoon", "teaspoons", "tablespoon", "tablespoons")
# A word after a number that can be a mistyped spoon: 2 teapsoons
POSSIBLE_SPOON = re.compile(r"(?<=\d )t[a-z]{6,11}\b", re.IGNORECASE)

# Each pattern and its replacement, applied in order.
REPLACEMENTS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in [
        ("×", "x"),
        ("±", "~"),
        # Flour → 2 cups
        (r" ?(?:→|-{1,2}>|=>) ?", " - "),
        # cauliflower “rice”
        (r"[“\"]([a-z][a-z ]*)[”\"]", r"\1"),
        # 2 slice(s), 3 tbsp's
        (rf"(?<=[a-z])\(s\)|(?<=\d)( ?{LATIN_UNIT})'s\b", r"\1"),
        # 1/4th cup
        (r"(?<=\d/\d)(?:th|rd)s?\b", ""),
        # 8- ounce, 14 – oz
        (rf"(?<=\d) ?[-–] (?={LATIN_UNIT})", "-"),
        # 2 cupsflour, where the markup of a page was removed
        (r"(?<=\d )((?:cup(?!cake|ful)|(?:tea|table)spoon(?!ful))s?+)(?=[a-z]{3})", r"\1 "),
        # 250g | 2 cups flour
        (rf"^({NUMBER} ?{LATIN_UNIT}) ?\|", r"\1 /"),
        # 2-15 oz cans and 1 - 7 oz pkg are a count and a size, but 6-8 oz package is a range.
        (rf"^(1|[2-9](?=.{{1,16}} {CONTAINER}s\b)) ?- ?(?={NUMBER}[ -]?(?:oz|ounce|g|ml)\.? {CONTAINER})", r"\1 x "),
    ]
]


def standardize_spelling(text: str) -> str:
    for pattern, replacement in REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return POSSIBLE_SPOON.sub(correct_spoon, text)


def correct_spoon(match: re.Match[str]) -> str:
    nearest = process.extractOne(match[0].lower(), SPOON_SPELLINGS, scorer=OSA.distance, score_cutoff=1)
    return nearest[0] if nearest and match[0].lower() not in SPOON_SPELLINGS else match[0]
