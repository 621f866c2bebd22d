"""Foods that a step measures but the ingredient list omits, which would be missing from the shopping list."""

import re

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.lexicon import create_name_key, find_exact_food, get_food_key
from sokuri.extraction.prose.instructions import is_instruction
from sokuri.extraction.prose.mentions import find_mentions, merge_mentions

# 없으면 설탕 1스푼, 한 톨도 남지 않게, add 1 tsp chili if you like
OPTION = re.compile(
    r"대신|대체|없으|없다|좋아하|취향|기호|원하|만약|또는|혹은|않|\b(?:if|or|optional|instead)\b", re.IGNORECASE
)
# Korean names of related foods share their ending: 액젓, 멸치액젓
SHARED_ENDING_LENGTH = 2


def find_unlisted_ingredients(listed: list[ExtractedIngredient], sentences: list[str]) -> list[ExtractedIngredient]:
    mentions = (
        mention
        for sentence in sentences
        if is_instruction(sentence) and not OPTION.search(sentence)
        for mention in find_mentions(sentence)
        if mention.amount is not None and mention.unit
    )
    unique = merge_mentions(mentions, keep_repeated_amounts=False)
    return [
        mention for mention in unique if is_bought(mention) and not any(is_related(mention, item) for item in listed)
    ]


def is_bought(mention: ExtractedIngredient) -> bool:
    """Steps also measure water and the results of earlier steps, and name a listed cut of meat by its animal."""
    food = find_exact_food(mention.name) or find_exact_food(mention.name.rpartition(" ")[2])
    return food is not None and food.is_purchasable and food.category != "meat"


def is_related(mention: ExtractedIngredient, listed: ExtractedIngredient) -> bool:
    if get_food_key(mention.name) == get_food_key(listed.name):
        return True
    shorter, longer = sorted(map(create_name_key, (mention.name, listed.name)), key=len)
    is_same_kind = not shorter.isascii() and shorter[-SHARED_ENDING_LENGTH:] == longer[-SHARED_ENDING_LENGTH:]
    return shorter in longer or is_same_kind
