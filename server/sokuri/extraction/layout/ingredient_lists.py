"""Reads runs of foods as lists with groups, and selects the recipe's."""

import re
from dataclasses import dataclass, replace

from sokuri.extraction.ingredient import ExtractedIngredient, count_amounts
from sokuri.extraction.layout.headings import GROUP_HEADING, get_group_name
from sokuri.extraction.layout.line import HEADING_KINDS, LIST_HEADING_KINDS, Line, LineKind
from sokuri.extraction.layout.runs import find_runs
from sokuri.extraction.lexicon import find_exact_food, get_food_key, is_food
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.titles import is_dish_name

MIN_HEADED_ENTRY_COUNT = 2
MIN_UNHEADED_FOOD_COUNT = 3
MIN_UNMEASURED_FOOD_COUNT = 6
MIN_KNOWN_FOOD_SHARE = 1 / 3
# A list with this much fewer amounts than another is a summary or an aside.
MIN_MAIN_LIST_SHARE = 1 / 4
# A later list with more of its foods in the main list repeats it.
MAX_REPEATED_SHARE = 1 / 2
MAX_ADJACENT_GAP = 1
# 양념(밥숟갈), 계량은 밥숟가락 기준
SPOON_DECLARATION = re.compile(r"숟가락|숟갈|수저|스푼|큰술")
MAX_SPOON_COUNT = 20
# (단위: g)
GRAM_DECLARATION = re.compile(r"단위 ?[:는]? ?(?:g|그램)(?![a-z])")


@dataclass(frozen=True)
class IngredientList:
    # The indexes of the list's lines, including its headings.
    indexes: range
    ingredients: list[ExtractedIngredient]
    has_heading: bool

    @property
    def amount_count(self) -> int:
        return count_amounts(self.ingredients)

    @property
    def food_keys(self) -> set[str]:
        return {get_food_key(ingredient.name) for ingredient in self.ingredients}


def find_ingredient_lists(lines: list[Line]) -> list[IngredientList]:
    """Return the recipe's list, and any later one that adds to it, such as a sauce after the first steps."""
    candidates = [candidate for indexes in find_runs(lines) if is_plausible(candidate := read_list(lines, indexes))]
    max_amount_count = max((candidate.amount_count for candidate in candidates), default=0)
    major = [candidate for candidate in candidates if candidate.amount_count >= MIN_MAIN_LIST_SHARE * max_amount_count]
    main = next((candidate for candidate in major if candidate.has_heading), major[0] if major else None)
    if main is None:
        return []
    selected = [main]
    listed_keys = main.food_keys
    for candidate in candidates:
        is_new = len(candidate.food_keys & listed_keys) <= MAX_REPEATED_SHARE * len(candidate.food_keys)
        if is_new and can_extend(main, candidate):
            selected.append(candidate)
            listed_keys |= candidate.food_keys
    return sorted(selected, key=lambda candidate: candidate.indexes.start)


def can_extend(main: IngredientList, candidate: IngredientList) -> bool:
    """Next to a list with a heading, another one needs a heading too. Without amounts it must be adjacent."""
    gap = max(main.indexes.start - candidate.indexes.stop, candidate.indexes.start - main.indexes.stop)
    return (candidate.has_heading or not main.has_heading) and (candidate.amount_count > 0 or gap <= MAX_ADJACENT_GAP)


def is_plausible(candidate: IngredientList) -> bool:
    foods = [ingredient for ingredient in candidate.ingredients if is_food(ingredient.name)]
    measured_count = count_amounts(foods)
    if len(foods) < MIN_KNOWN_FOOD_SHARE * len(candidate.ingredients):
        return False
    if candidate.has_heading:
        return len(candidate.ingredients) >= MIN_HEADED_ENTRY_COUNT or measured_count > 0
    if measured_count > 1:
        return len(foods) >= MIN_UNHEADED_FOOD_COUNT
    # Search keywords and the titles of other posts also end with a food, but are rarely only its name.
    exact_count = sum(find_exact_food(food.name) is not None for food in foods)
    return len(foods) >= MIN_UNMEASURED_FOOD_COUNT and 2 * exact_count >= len(candidate.ingredients)


def read_list(lines: list[Line], indexes: range) -> IngredientList:
    ingredients = []
    group = ""
    has_spoon_default = False
    for index in indexes:
        line = lines[index]
        if line.kind in (*HEADING_KINDS, LineKind.LEGEND) and SPOON_DECLARATION.search(line.text):
            has_spoon_default = True
        following = lines[index + 1] if index + 1 < len(lines) else line
        if line.kind in HEADING_KINDS or is_label(line, following, is_first=index == indexes.start):
            group = get_group_name(line.text)
            continue
        for ingredient in line.ingredients:
            group = get_group_name(ingredient.group) if ingredient.group else group
            ingredients.append(replace(apply_spoon_unit(ingredient) if has_spoon_default else ingredient, group=group))
    if any(GRAM_DECLARATION.search(line.text) for line in lines[max(indexes.start - 1, 0) : indexes.stop + 1]):
        ingredients = [replace(item, unit="g") if item.amount and not item.unit else item for item in ingredients]
    return IngredientList(indexes, remove_single_group(ingredients), starts_with_heading(lines, indexes))


def starts_with_heading(lines: list[Line], indexes: range) -> bool:
    """Return whether a heading precedes the first entry, on a line of its own or on the entry's."""
    for index in indexes:
        line = lines[index]
        if line.kind in LIST_HEADING_KINDS:
            return True
        if line.ingredients:
            return bool(line.ingredients[0].group)
    return False


def is_label(line: Line, following: Line, *, is_first: bool) -> bool:
    """Return whether a name without a quantity titles the lines after it: Chutney Mayo, *떡볶이."""
    if not line.ingredients or "," in line.text or any(item.has_quantity for item in line.ingredients):
        return False
    if line.marker and line.marker == following.marker:
        return False
    is_known = find_exact_food(line.text) is not None
    is_above_amount = following.kind is LineKind.MEASURED_FOOD and following.text[0].isdigit()
    if is_above_amount and line.text.istitle() and following.ingredients[0].name.islower() and not is_known:
        return " " in line.text
    if line.starts_paragraph and is_dish_name(line.text) and not is_known:
        return True
    if not following.ingredients or following is line:
        return False
    if bool(line.marker) != bool(following.marker) and (line.starts_paragraph or not is_known):
        return True
    is_paragraph_title = line.starts_paragraph and not following.starts_paragraph
    if not has_hangul(line.text):
        return is_paragraph_title and (line.text.istitle() or line.text.isupper() or is_first)
    is_group_name = line.kind is LineKind.PHRASE or GROUP_HEADING.search(line.text) is not None
    return is_paragraph_title and is_group_name


def apply_spoon_unit(ingredient: ExtractedIngredient) -> ExtractedIngredient:
    """Under a declared spoon, 간장 3 is three spoons, but 양파 1 is still one onion."""
    if ingredient.unit or ingredient.amount is None or ingredient.amount > MAX_SPOON_COUNT:
        return ingredient
    food = find_exact_food(ingredient.name)
    is_counted = food and food.grams_by_unit and food.category != "sauce" and not ingredient.name.startswith("다진")
    return ingredient if is_counted else replace(ingredient, unit="큰술")


def remove_single_group(ingredients: list[ExtractedIngredient]) -> list[ExtractedIngredient]:
    """A label on the whole list is its title, not a group."""
    if len({ingredient.group for ingredient in ingredients}) > 1:
        return ingredients
    return [replace(ingredient, group="") for ingredient in ingredients]
