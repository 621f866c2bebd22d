"""Reads captions, comments, posts and photos, whose line breaks are layout."""

from dataclasses import replace
from itertools import takewhile

from sokuri.extraction.ingredient import ExtractedIngredient, count_amounts
from sokuri.extraction.layout.classification import classify_lines
from sokuri.extraction.layout.ingredient_lists import IngredientList, find_ingredient_lists
from sokuri.extraction.layout.line import FOOD_KINDS, HEADING_KINDS, NAME_KINDS, Line, LineKind
from sokuri.extraction.layout.numbered_steps import OPENING_LENGTH
from sokuri.extraction.layout.paragraphs import split_paragraphs
from sokuri.extraction.layout.recipes import find_first_recipe_end
from sokuri.extraction.layout.steps import find_steps
from sokuri.extraction.lexicon import get_food_key
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import ends_with_action
from sokuri.extraction.prose.mentions import find_ingredients, find_mentions, merge_mentions
from sokuri.extraction.prose.remarks import COOKING_CONDITION
from sokuri.extraction.prose.sentences import split_sentences
from sokuri.extraction.prose.unlisted import find_unlisted_ingredients
from sokuri.extraction.readers.partial import (
    MAX_INTRODUCTION_LINE_COUNT,
    MIN_MENTIONED_AMOUNT_COUNT,
    PartialRecipe,
    Reliability,
    describes_recipe,
)
from sokuri.extraction.servings import find_servings
from sokuri.extraction.titles import HASHTAG, is_dish_name


def read_written_text(texts: list[str]) -> PartialRecipe:
    lines = classify_lines(texts)
    ingredient_lists = find_ingredient_lists(lines)
    if (end := find_first_recipe_end(lines, ingredient_lists)) < len(lines):
        lines = lines[:end]
        ingredient_lists = find_ingredient_lists(lines)
    recipe = read_listed_recipe(lines, ingredient_lists)
    if not any(ingredient_list.has_heading for ingredient_list in ingredient_lists):
        recipe = select_unheaded_recipe(recipe, read_prose_recipe(lines))
    if recipe.reliability is Reliability.LIST:
        unlisted = find_unlisted_ingredients(recipe.ingredients, split_all(recipe.steps))
        recipe = replace(recipe, ingredients=recipe.ingredients + unlisted)
    # A Korean last step often names the dish: ...뿌리면 감자볶음 완성
    introduction = [*find_introduction(texts, lines, ingredient_lists), *filter(has_hangul, recipe.steps[-1:])]
    return replace(recipe, servings=find_written_servings(lines), introduction=introduction)


def find_introduction(texts: list[str], lines: list[Line], ingredient_lists: list[IngredientList]) -> list[str]:
    """Return the text above the list, the headings that name a dish, and the hashtags."""
    list_start = ingredient_lists[0].indexes.start if ingredient_lists else len(lines)
    opening = [text for text in texts if any(map(str.isalnum, text))][:list_start]
    listed = {ingredient.original_text for item in ingredient_lists for ingredient in item.ingredients}
    headings = [
        line.text
        for line in lines[list_start:]
        if line.kind is LineKind.STEP_HEADING
        or (line.kind in HEADING_KINDS and has_hangul(line.text))
        or (line.kind in NAME_KINDS and line.text not in listed and is_dish_name(line.text))
    ]
    parts = (opening, headings, HASHTAG.findall(" ".join(texts)))
    return [text for part in parts for text in part[:MAX_INTRODUCTION_LINE_COUNT]]


def read_listed_recipe(lines: list[Line], ingredient_lists: list[IngredientList]) -> PartialRecipe:
    ingredients = [ingredient for ingredient_list in ingredient_lists for ingredient in ingredient_list.ingredients]
    steps = find_steps(lines, ingredient_lists) if ingredients else []
    return PartialRecipe(Reliability.LIST, ingredients, steps, mentions=find_ingredients(split_all(steps)))


def read_prose_recipe(lines: list[Line]) -> PartialRecipe:
    """Read a text whose amounts are inside its sentences."""
    steps = find_steps(lines, [])
    has_marked_steps = len(steps) > 1 and any(line.number or line.kind is LineKind.STEP_HEADING for line in lines)
    sentences = split_all(steps)
    mentions = (
        [item for text in sentences for item in find_mentions(text)]
        if has_marked_steps
        else find_ingredients(sentences)
    )
    step_mentions = set(mentions)
    entries = find_opening_entries(lines, steps)
    entry_keys = {get_food_key(entry.name) for entry in entries}
    enumerated = [
        mention
        for mention in find_enumerations(lines)
        if mention not in step_mentions and get_food_key(mention.name) not in entry_keys
    ]
    mentions = [*entries, *enumerated, *mentions]
    ingredients = merge_mentions(mentions, keep_repeated_amounts=True)
    is_measured = count_amounts(ingredients) >= MIN_MENTIONED_AMOUNT_COUNT
    if describes_recipe(ingredients, [step for step in steps if is_measured or is_concrete_step(step)]):
        return PartialRecipe(Reliability.PROSE, ingredients, steps, mentions=mentions)
    return PartialRecipe(Reliability.PROSE, steps=steps if has_marked_steps else [], mentions=mentions)


def is_concrete_step(step: str) -> bool:
    """A Korean teaser or article also has cooking verbs, but rarely as the main verb of a sentence about a food."""
    is_specific = bool(find_mentions(step) or COOKING_CONDITION.search(step))
    return not has_hangul(step) or (is_specific and any(map(ends_with_action, split_sentences(step))))


def find_opening_entries(lines: list[Line], steps: list[str]) -> list[ExtractedIngredient]:
    """Return the entries above the first step, which are too few for a list: 1 lb noodles, boiled."""
    if not steps:
        return []
    opening = takewhile(lambda line: line.text not in steps[0] and steps[0][:OPENING_LENGTH] not in line.text, lines)
    return [item for line in opening if is_short_list(line) for item in line.ingredients]


def is_short_list(line: Line) -> bool:
    """A title can have one amount too (양배추 1통 소진), but rarely starts with it."""
    is_measured_pair = len(line.ingredients) == count_amounts(line.ingredients) == MIN_MENTIONED_AMOUNT_COUNT
    return line.kind is LineKind.MEASURED_FOOD and (line.text[0].isdigit() or is_measured_pair)


def find_enumerations(lines: list[Line]) -> list[ExtractedIngredient]:
    """Return the measured foods of sentences that have several, such as 감자 2개랑 양파 1개만 있으면 돼요."""
    sentences = split_all(split_paragraphs(lines))
    measured = ([item for item in find_mentions(sentence) if item.has_quantity] for sentence in sentences)
    return [
        mention
        for mentions in measured
        if count_amounts(mentions) >= MIN_MENTIONED_AMOUNT_COUNT
        for mention in mentions
    ]


def select_unheaded_recipe(listed: PartialRecipe, prose: PartialRecipe) -> PartialRecipe:
    """Lines of foods without a heading are either the whole list, or only the sauce of one step."""
    listed_keys = {get_food_key(ingredient.name) for ingredient in listed.ingredients}
    unlisted = [ingredient for ingredient in prose.ingredients if get_food_key(ingredient.name) not in listed_keys]
    is_larger = len(prose.ingredients) > len(listed.ingredients) and len(prose.steps) >= len(listed.steps)
    is_partial = is_larger and count_amounts(unlisted) >= max(MIN_MENTIONED_AMOUNT_COUNT, len(listed.ingredients) // 2)
    return prose if is_partial or not listed.ingredients else listed


def find_written_servings(lines: list[Line]) -> int | None:
    """Prefer headings and legends. In `국수 2인분` the servings are an amount."""
    ordered = sorted(lines, key=lambda line: line.kind not in (LineKind.INGREDIENT_HEADING, LineKind.LEGEND))
    return find_servings(line.text for line in ordered if line.kind not in FOOD_KINDS)


def split_all(paragraphs: list[str]) -> list[str]:
    return [sentence for paragraph in paragraphs for sentence in split_sentences(paragraph)]
