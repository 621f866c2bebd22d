"""Finds the ingredient list among classified lines."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.layout.headings import GROUP_HEADING, get_group_name, is_plain_step_heading
from sokuri.extraction.layout.line import FOOD_KINDS, HEADING_KINDS, Line, LineKind
from sokuri.extraction.lexicon import find_exact_food, get_food_key, is_food
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import is_instruction
from sokuri.extraction.titles import is_dish_name

# Remarks and advertisements between two entries of one list
MAX_INTERRUPTION_LINE_COUNT = 3
MIN_UNHEADED_FOOD_COUNT = 3
# 양념(밥숟갈), 계량은 밥숟가락 기준
SPOON_DECLARATION = re.compile(r"숟가락|숟갈|수저|스푼|큰술")
MAX_SPOON_COUNT = 20


@dataclass(frozen=True)
class IngredientList:
    # The indexes of the list's lines, including its headings.
    indexes: range
    ingredients: list[ExtractedIngredient]
    has_heading: bool


def find_ingredient_lists(lines: list[Line]) -> list[IngredientList]:
    """Return the recipe's list, and any later one with a heading that adds to it (a sauce after the first steps)."""
    candidates = [candidate for indexes in find_runs(lines) if is_plausible(candidate := read_list(lines, indexes))]
    if not candidates:
        return []
    largest_size = max(len(candidate.ingredients) for candidate in candidates)
    headed = [item for item in candidates if item.has_heading and 4 * len(item.ingredients) >= largest_size]
    selected = [(headed or candidates)[0]]
    food_keys = get_food_keys(selected[0])
    for candidate in candidates:
        keys = get_food_keys(candidate)
        is_addition = 2 * len(keys & food_keys) <= len(keys) and (candidate.has_heading or not headed)
        if candidate.indexes.start > selected[0].indexes.start and is_addition:
            selected.append(candidate)
            food_keys |= keys
    return selected


def get_food_keys(ingredient_list: IngredientList) -> set[str]:
    return {get_food_key(ingredient.name) for ingredient in ingredient_list.ingredients}


def is_plausible(candidate: IngredientList) -> bool:
    foods = [ingredient for ingredient in candidate.ingredients if is_food(ingredient.name)]
    if 3 * len(foods) < len(candidate.ingredients):
        return False
    measured_count = sum(ingredient.amount is not None for ingredient in foods)
    if candidate.has_heading:
        return len(foods) >= 2 or measured_count >= 1
    return (len(foods) >= MIN_UNHEADED_FOOD_COUNT and measured_count >= 2) or len(foods) >= 2 * MIN_UNHEADED_FOOD_COUNT


def find_runs(lines: list[Line]) -> Iterator[range]:
    """Yield each range of lines from a list's heading to its last entry."""
    first: int | None = None
    last = 0
    for index, line in enumerate(lines):
        if first is not None and ends_run(lines, index, last):
            yield range(find_heading_index(lines, first), extend_over_phrases(lines, last) + 1)
            first = None
        if line.kind in FOOD_KINDS:
            first, last = index if first is None else first, index
    if first is not None:
        yield range(find_heading_index(lines, first), extend_over_phrases(lines, last) + 1)


def ends_run(lines: list[Line], index: int, last_entry_index: int) -> bool:
    line = lines[index]
    if line.kind is LineKind.PROSE:
        prose_count = sum(item.kind is LineKind.PROSE for item in lines[max(last_entry_index, index - 8) : index + 1])
        is_remark = line.marker in ("*", "※") or line.text.startswith("(")
        return (
            line.number is not None
            or prose_count >= MAX_INTERRUPTION_LINE_COUNT
            or (not is_remark and is_instruction(line.text))
        )
    if line.kind is LineKind.INGREDIENT_HEADING and not get_group_name(line.text):
        # Foods before the first heading are a title or an introduction.
        return all(item.kind is not LineKind.MEASURED_FOOD for item in lines[max(index - 4, 0) : index])
    is_numbered_title = (
        line.number is not None and line.kind not in FOOD_KINDS and lines[last_entry_index].number is None
    )
    is_step_heading = line.kind is LineKind.STEP_HEADING and is_plain_step_heading(line.text)
    is_distant = index - last_entry_index > 2 * MAX_INTERRUPTION_LINE_COUNT
    return (
        line.kind is LineKind.NOTE_HEADING
        or is_step_heading
        or is_distant
        or (is_numbered_title and not GROUP_HEADING.search(line.text))
    )


def find_heading_index(lines: list[Line], first_entry_index: int) -> int:
    start = first_entry_index
    for index in reversed(range(max(first_entry_index - 2 * MAX_INTERRUPTION_LINE_COUNT, 0), first_entry_index)):
        line = lines[index]
        if line.kind is LineKind.INGREDIENT_HEADING:
            return index
        if (
            line.kind in FOOD_KINDS
            or line.number is not None
            or (line.kind is LineKind.PROSE and is_instruction(line.text))
        ):
            break
        if line.kind in HEADING_KINDS and index == start - 1 and not is_plain_step_heading(line.text):
            start = index
    return start


def extend_over_phrases(lines: list[Line], index: int) -> int:
    """Include unknown foods that directly follow the last known one."""
    while index + 1 < len(lines) and (following := lines[index + 1]).kind is LineKind.PHRASE:
        if following.marker != lines[index].marker or (following.starts_paragraph and not following.marker):
            break
        index += 1
    return index


def read_list(lines: list[Line], indexes: range) -> IngredientList:
    ingredients: list[ExtractedIngredient] = []
    has_heading = lines[indexes.start].kind in (LineKind.INGREDIENT_HEADING, LineKind.GROUP_HEADING)
    group = ""
    has_spoon_default = False
    for index in indexes:
        line = lines[index]
        following = lines[index + 1] if index + 1 in indexes else None
        if line.kind in HEADING_KINDS or line.kind is LineKind.LEGEND:
            has_spoon_default = has_spoon_default or SPOON_DECLARATION.search(line.text) is not None
        if line.kind in HEADING_KINDS or is_group_label(line, following, is_first=not ingredients and not has_heading):
            group = get_group_name(line.text)
            continue
        for ingredient in line.ingredients:
            has_heading = has_heading or (bool(ingredient.group) and not ingredients)
            group = get_group_name(ingredient.group) if ingredient.group else group
            ingredients.append(replace(apply_spoon_unit(ingredient) if has_spoon_default else ingredient, group=group))
    return IngredientList(indexes, remove_single_group(ingredients), has_heading)


def is_group_label(line: Line, following: Line | None, *, is_first: bool) -> bool:
    """Return whether a name without a quantity titles the entries after it: Chutney Mayo, 간장 드레싱."""
    if line.kind not in (LineKind.FOOD, LineKind.PHRASE) or len(line.ingredients) > 1:
        return False
    if following is None or not following.ingredients:
        return False
    ingredient = line.ingredients[0]
    if ingredient.amount is not None or ingredient.unit or (line.marker and line.marker == following.marker):
        return False
    is_unknown = not find_exact_food(line.text)
    if is_unknown and (
        bool(line.marker) != bool(following.marker) or (is_dish_name(line.text) and line.starts_paragraph)
    ):
        return True
    if not line.marker and following.marker and not has_hangul(line.text):
        return True
    is_paragraph_title = line.starts_paragraph and not following.starts_paragraph
    if has_hangul(line.text):
        return (is_paragraph_title or is_first) and (
            line.kind is LineKind.PHRASE or bool(GROUP_HEADING.search(line.text))
        )
    return is_paragraph_title and (line.text.istitle() or line.text.isupper() or is_first)


def apply_spoon_unit(ingredient: ExtractedIngredient) -> ExtractedIngredient:
    food = find_exact_food(ingredient.name)
    is_counted = (
        food is not None
        and food.category != "sauce"
        and not ingredient.name.startswith("다진")
        and bool(food.grams_by_unit)
    )
    if ingredient.unit or ingredient.amount is None or ingredient.amount > MAX_SPOON_COUNT or is_counted:
        return ingredient
    return replace(ingredient, unit="큰술")


def remove_single_group(ingredients: list[ExtractedIngredient]) -> list[ExtractedIngredient]:
    """A label on the whole list is its title, not a group."""
    if len({ingredient.group for ingredient in ingredients}) > 1:
        return ingredients
    return [replace(ingredient, group="") for ingredient in ingredients]
