"""Texts that have foods and cooking verbs but no recipe: reviews, hauls, meal logs and crafts."""

import re

from sokuri.extraction.ingredient import ExtractedIngredient, count_amounts, count_spoon_amounts
from sokuri.extraction.layout.headings import classify_heading
from sokuri.extraction.layout.line import LineKind
from sokuri.extraction.layout.reflow import reflow_lines
from sokuri.extraction.titles import find_title, is_dish_name
from sokuri.extraction.vocabulary import build_word_pattern


def compile_words(key: str) -> re.Pattern[str]:
    return re.compile(rf"(?<![A-Za-z]){build_word_pattern(key)}(?![A-Za-z])", re.IGNORECASE)


RECIPE_WORD = compile_words("lookalikes.recipes")
CRAFT_WORD = compile_words("lookalikes.crafts")
TOPIC_WORD = compile_words("lookalikes.topics")
REVIEW_WORD = compile_words("lookalikes.reviews")
# 아침: 사과 1개, Lunch - a wrap
MEAL_LABEL = re.compile(rf"\W*({build_word_pattern('lookalikes.meals')}) ?[:\])|-]", re.IGNORECASE)
# 12,000원, 32,000, $28
PRICE = re.compile(r"\d,\d00(?!\d| ?[A-Za-z])|\d ?[천만]? ?원|\$\d")
# 11:30 - 21:00
OPENING_HOURS = re.compile(r"\d\d:[03]0 ?[-~] ?\d\d:[03]0")
MAX_FIRST_LINE_LENGTH = 60
MIN_MEAL_COUNT = 2
MIN_REVIEW_SIGNAL_COUNT = 3
# With this many amounts, a text is a recipe even if it also mentions a restaurant.
MIN_AMOUNT_COUNT_IN_REVIEW = 6


def is_lookalike(source_title: str, texts: list[str], ingredients: list[ExtractedIngredient]) -> bool:
    """Return whether `texts`, in which a reader found `ingredients`, is about something other than cooking a dish."""
    headline = f"{source_title} {next(filter(None, texts), '')[:MAX_FIRST_LINE_LENGTH]}"
    # A craft has measures and a list of materials, like a recipe.
    if CRAFT_WORD.search(headline) and not is_dish_name(find_title(source_title, texts[:1])):
        return True
    if RECIPE_WORD.search(headline) or count_spoon_amounts(ingredients):
        return False
    is_review = has_review_signals(" ".join([source_title, *texts]))
    has_other_subject = (
        TOPIC_WORD.search(headline) is not None
        or is_meal_log(texts)
        or (is_review and count_amounts(ingredients) < MIN_AMOUNT_COUNT_IN_REVIEW)
    )
    return has_other_subject and not has_ingredient_heading(texts)


def has_review_signals(text: str) -> bool:
    word_count = len({word.lower() for word in REVIEW_WORD.findall(text)})
    return word_count + bool(PRICE.search(text)) + bool(OPENING_HOURS.search(text)) >= MIN_REVIEW_SIGNAL_COUNT


def is_meal_log(texts: list[str]) -> bool:
    return len({label[1].lower() for text in texts if (label := MEAL_LABEL.match(text))}) >= MIN_MEAL_COUNT


def has_ingredient_heading(texts: list[str]) -> bool:
    return any(classify_heading(text) is LineKind.INGREDIENT_HEADING for text in reflow_lines(texts))
