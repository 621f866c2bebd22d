"""Reads the blocks whose field the source's markup identifies, which need no classification."""

from dataclasses import replace

from sokuri.extraction.document import RecipeField, TextBlock
from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.lines import parse_ingredient_line
from sokuri.extraction.layout.headings import get_group_name, is_field_heading
from sokuri.extraction.layout.markers import take_marker
from sokuri.extraction.layout.reflow import split_numbered_items
from sokuri.extraction.layout.steps import split_single_step
from sokuri.extraction.normalization import normalize_lines
from sokuri.extraction.readers import PartialRecipe, Reliability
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
    return [text for line in lines for item in split_numbered_items(line) if (text := take_marker(item).text)]


def read_ingredients(entries: list[str]) -> list[ExtractedIngredient]:
    ingredients = []
    group = ""
    for entry in entries:
        if is_field_heading(entry):
            group = get_group_name(entry)
            continue
        for ingredient in parse_ingredient_line(entry):
            group = get_group_name(ingredient.group) if ingredient.group else group
            ingredients.append(replace(ingredient, group=group))
    return ingredients
