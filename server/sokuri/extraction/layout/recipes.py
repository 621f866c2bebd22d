"""A post with several recipes, of which only the first is read."""

from sokuri.extraction.layout.headings import get_heading_text
from sokuri.extraction.layout.ingredient_lists import IngredientList
from sokuri.extraction.layout.line import Line, LineKind
from sokuri.extraction.lexicon import create_name_key
from sokuri.extraction.prose.instructions import has_cooking_action
from sokuri.extraction.titles import is_component, is_dish_name

# A dish's name is at most this many lines above its list.
MAX_TITLE_DISTANCE = 2


def find_first_recipe_end(lines: list[Line], ingredient_lists: list[IngredientList]) -> int:
    """Return the index of the title of the second recipe, or the number of lines.

    A list starts another recipe if steps precede it, and it and the first list are titled with different dishes.
    """
    first_index = find_title_index(lines, ingredient_lists[0]) if ingredient_lists else None
    if first_index is None:
        return len(lines)
    first_dish = create_name_key(get_dish(lines[first_index]))
    for ingredient_list in ingredient_lists[1:]:
        index = find_title_index(lines, ingredient_list)
        if index is None or create_name_key(get_dish(lines[index])) in first_dish:
            continue
        between = lines[ingredient_lists[0].indexes.stop : index]
        if any(line.kind is LineKind.PROSE and has_cooking_action(line.text) for line in between):
            return index
    return len(lines)


def find_title_index(lines: list[Line], ingredient_list: IngredientList) -> int | None:
    start = ingredient_list.indexes.start
    indexes = reversed(range(max(start - MAX_TITLE_DISTANCE, 0), start + 1))
    return next((index for index in indexes if get_dish(lines[index])), None)


def get_dish(line: Line) -> str:
    """Return the dish that is all of `line`, or "". A sauce or a dough is part of a recipe, not another one."""
    if line.kind in (LineKind.MEASURED_FOOD, LineKind.PROSE, LineKind.NOISE):
        return ""
    text = get_heading_text(line.text)
    return text if is_dish_name(text) and not is_component(text) else ""
