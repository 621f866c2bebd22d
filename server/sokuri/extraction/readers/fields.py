"""Reads the blocks whose field the source's markup identifies, which need no classification."""

from dataclasses import replace

from sokuri.extraction.document import RecipeField, TextBlock
from sokuri.extraction.ingredient import ExtractedIngredient, count_amounts
from sokuri.extraction.ingredients.lines import parse_ingredient_line
from sokuri.extraction.layout.headings import get_group_name, is_field_heading
from sokuri.extraction.layout.markers import take_marker
from sokuri.extraction.layout.reflow import remove_amount_dashes, split_numbered_items
from sokuri.extraction.layout.steps import split_single_step
from sokuri.extraction.normalization import has_hangul, normalize_lines
from sokuri.extraction.readers.partial import PartialRecipe, Reliability
from sokuri.extraction.servings import parse_yield


def read_fields(blocks: list[TextBlock]) -> PartialRecipe:
    return PartialRecipe(
        Reliability.STRUCTURED,
        read_ingredients(get_entries(blocks, RecipeField.INGREDIENTS)),
        split_single_step(get_entries(blocks, RecipeField.STEPS)),
        parse_yield(get_entries(blocks, RecipeField.YIELD)),
    )


def get_entries(blocks: list[TextBlock], field: RecipeField) -> list[str]:
    lines = normalize_lines("\n".join(block.text for block in blocks if block.field is field))
    lines = remove_amount_dashes(lines)
    return [text for line in lines for item in split_numbered_items(line) if (text := take_marker(item).text)]


def read_ingredients(entries: list[str]) -> list[ExtractedIngredient]:
    parsed_entries = [parse_ingredient_line(entry) for entry in entries]
    ingredients = []
    group = ""
    for entry, parsed, following in zip(entries, parsed_entries, [*parsed_entries[1:], []], strict=False):
        if is_field_heading(entry) or is_title_of(entry, parsed, following):
            group = get_group_name(entry)
            continue
        for ingredient in parsed:
            group = get_group_name(ingredient.group) if ingredient.group else group
            ingredients.append(replace(ingredient, group=group))
    return ingredients


def is_title_of(entry: str, parsed: list[ExtractedIngredient], following: list[ExtractedIngredient]) -> bool:
    """A bare name above a line of several measured foods names their group."""
    is_bare_name = "," not in entry and not any(ingredient.has_quantity for ingredient in parsed)
    return is_bare_name and has_hangul(entry) and count_amounts(following) > 1
