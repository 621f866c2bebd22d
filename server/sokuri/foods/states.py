"""The state that a portion's quantity describes, where it differs from the state of its food."""

import re

from sokuri.foods.portions import Portion
from sokuri.foods.table import Food, get_foods
from sokuri.foods.text import normalize_characters
from sokuri.foods.units import find_unit

# The food that `1 can tomatoes` or `옥수수 1캔` means.
CANNED_FOOD_IDS = {
    "chickpeas": "cooked_chickpeas",
    "corn": "canned_corn",
    "fresh_tuna": "canned_tuna",
    "kidney_beans": "canned_kidney_beans",
    "lentils": "cooked_lentils",
    "mackerel": "canned_mackerel",
    "peach": "canned_peaches",
    "pineapple": "canned_pineapple",
    "pumpkin": "canned_pumpkin",
    "salmon": "canned_salmon",
    "saury": "canned_saury",
    "tomato": "canned_tomatoes",
}

# The note of "400g tin chickpeas", but not "you can use fresh"
CANNED_NOTE = re.compile(
    r"(?:^|, )(?:[\d/.-]+ ?[a-z]{0,6}\.? )?(?:cans?|tins?|canned|tinned|캔|통조림)(?:$|,)", re.IGNORECASE
)
# "불린 당면", "soaked chickpeas"
SOAKED_NAME = re.compile(r"불린|soaked", re.IGNORECASE)
# The note of "당면(불린 것)". In "chickpeas, soaked overnight", the weight is the dry one.
SOAKED_NOTE = re.compile(r"불린 ?(?:것|거)")
# "삶은 보리", "cooked quinoa"; but not "uncooked rice"
BOILED_NAME = re.compile(r"삶은|익힌|찐|\b(?:cooked|boiled|steamed)\b", re.IGNORECASE)
BOILED_NOTE = re.compile(r"삶은 ?(?:것|거)")


def select_canned_food(portion: Portion, food: Food) -> Food:
    """Return the canned form of `food` if `portion` is canned and the table has one, otherwise `food`."""
    return get_foods()[CANNED_FOOD_IDS[food.id]] if food.id in CANNED_FOOD_IDS and is_canned(portion) else food


def is_canned(portion: Portion) -> bool:
    unit = find_unit(portion.unit)
    return (unit is not None and unit.id == "can") or bool(CANNED_NOTE.search(normalize_characters(portion.note)))


def is_soaked(portion: Portion) -> bool:
    name, note = normalize_characters(portion.name), normalize_characters(portion.note)
    return bool(SOAKED_NAME.search(name) or SOAKED_NOTE.match(note))


def is_boiled(portion: Portion) -> bool:
    name, note = normalize_characters(portion.name), normalize_characters(portion.note)
    return bool(BOILED_NAME.search(name) or BOILED_NOTE.match(note))
