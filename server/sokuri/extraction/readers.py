"""Reads the text of one origin."""

from dataclasses import dataclass, field, replace
from enum import IntEnum

from sokuri.extraction.document import Origin, RecipeField, TextBlock
from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.lines import parse_ingredient_line
from sokuri.extraction.layout.classification import classify_lines, take_marker
from sokuri.extraction.layout.headings import BRACKETED, classify_heading, get_group_name
from sokuri.extraction.layout.ingredient_lists import FOOD_KINDS, find_ingredient_lists
from sokuri.extraction.layout.line import Line, LineKind
from sokuri.extraction.layout.paragraphs import split_paragraphs
from sokuri.extraction.layout.steps import find_steps
from sokuri.extraction.normalization import normalize_lines
from sokuri.extraction.ocr import review_ingredients
from sokuri.extraction.prose.instructions import is_review, split_sentences
from sokuri.extraction.prose.mentions import find_ingredients, merge_mentions
from sokuri.extraction.prose.speech import select_spoken_steps, split_spoken_sentences
from sokuri.extraction.servings import find_servings, parse_yield

# Several times the longest real post or transcript.
MAX_TEXT_LENGTH = 60_000
MAX_INTRODUCTION_LINE_COUNT = 30
MIN_MENTIONED_FOOD_COUNT = 3
MIN_UNMEASURED_STEP_COUNT = 2


class Reliability(IntEnum):
    SPOKEN = 1
    PROSE = 2
    LIST = 3
    STRUCTURED = 4


@dataclass(frozen=True)
class PartialRecipe:
    reliability: Reliability
    ingredients: list[ExtractedIngredient] = field(default_factory=list)
    steps: list[str] = field(default_factory=list)
    servings: int | None = None
    # The lines that can name the dish.
    introduction: list[str] = field(default_factory=list)
    # Every food named in a sentence, to supply amounts that a list omits.
    mentions: list[ExtractedIngredient] = field(default_factory=list)


def read_fields(blocks: list[TextBlock]) -> PartialRecipe:
    """Read the blocks whose field the source's markup identifies."""

    def get_lines(recipe_field: RecipeField) -> list[str]:
        text = "\n".join(block.text for block in blocks if block.field is recipe_field)
        return [line for line in normalize_lines(text[:MAX_TEXT_LENGTH]) if line]

    steps = [text for line in get_lines(RecipeField.STEPS) if (text := take_marker(line)[2])]
    ingredients = read_ingredient_field(get_lines(RecipeField.INGREDIENTS))
    return PartialRecipe(Reliability.STRUCTURED, ingredients, steps, parse_yield(get_lines(RecipeField.YIELD)))


def read_ingredient_field(lines: list[str]) -> list[ExtractedIngredient]:
    ingredients: list[ExtractedIngredient] = []
    group = ""
    for line in lines:
        text = take_marker(line)[2]
        kind = classify_heading(text) if not any(map(str.isdigit, text)) else None
        if kind is LineKind.INGREDIENT_HEADING or (kind and BRACKETED.fullmatch(text)):
            group = get_group_name(text)
            continue
        for ingredient in parse_ingredient_line(text):
            group = get_group_name(ingredient.group) if ingredient.group else group
            ingredients.append(replace(ingredient, group=group))
    return ingredients


def read_text(origin: Origin, text: str) -> PartialRecipe:
    texts = normalize_lines(text[: 3 * MAX_TEXT_LENGTH])
    texts = "\n".join(texts)[:MAX_TEXT_LENGTH].split("\n")
    if origin in (Origin.SUBTITLES, Origin.SPEECH):
        return read_speech(texts)
    if origin is Origin.ON_SCREEN_TEXT:
        recipe = read_on_screen_text(texts)
    else:
        recipe = read_written_text(texts)
    if origin in (Origin.ON_SCREEN_TEXT, Origin.PHOTO_TEXT):
        return replace(
            recipe, ingredients=review_ingredients(recipe.ingredients), mentions=review_ingredients(recipe.mentions)
        )
    return recipe


def read_written_text(texts: list[str]) -> PartialRecipe:
    lines = classify_lines(texts)
    ingredient_lists = find_ingredient_lists(lines)
    steps = find_steps(lines, ingredient_lists)
    servings = find_servings(get_servings_texts(lines))
    introduction = [text for text in texts if text][:MAX_INTRODUCTION_LINE_COUNT]
    mentions = find_ingredients(sentence for step in steps for sentence in split_sentences(step))
    listed = [ingredient for ingredient_list in ingredient_lists for ingredient in ingredient_list.ingredients]
    has_heading = any(ingredient_list.has_heading for ingredient_list in ingredient_lists)
    if (
        not has_heading
        and is_review(" ".join(texts))
        and count_amounts(listed or mentions) < 2 * MIN_MENTIONED_FOOD_COUNT
    ):
        return PartialRecipe(Reliability.PROSE, introduction=introduction)
    if listed and (has_heading or count_amounts(listed) >= count_amounts(mentions)):
        return PartialRecipe(Reliability.LIST, listed, steps, servings, introduction, mentions)
    sentences = (sentence for paragraph in split_paragraphs(lines) for sentence in split_sentences(paragraph))
    measured = [mention for mention in find_ingredients(sentences) if mention.amount is not None]
    unmeasured = [mention for mention in mentions if mention.amount is None]
    ingredients = merge_mentions([*measured, *unmeasured], keep_repeated_amounts=True)
    if not describes_recipe(ingredients, steps):
        ingredients = []
        steps = (
            steps if any(line.number or line.kind is LineKind.STEP_HEADING for line in lines) and len(steps) > 1 else []
        )
    return PartialRecipe(Reliability.PROSE, ingredients, steps, servings, introduction, mentions)


def get_servings_texts(lines: list[Line]) -> list[str]:
    """Headings and legends first. In `국수 2인분` the servings are an amount."""
    ordered = sorted(lines, key=lambda line: line.kind not in (LineKind.INGREDIENT_HEADING, LineKind.LEGEND))
    return [line.text for line in ordered if line.kind not in FOOD_KINDS]


def read_on_screen_text(texts: list[str]) -> PartialRecipe:
    """Captions appear one at a time, so foods and instructions alternate and repeat."""
    lines = classify_lines(list(dict.fromkeys(texts)))
    mentions = [
        ingredient
        for line in lines
        for ingredient in (line.ingredients if line.kind in FOOD_KINDS else find_ingredients([line.text]))
    ]
    ingredients = merge_mentions(mentions, keep_repeated_amounts=False)
    steps = select_spoken_steps([line.text for line in lines if line.kind is LineKind.PROSE])
    introduction = texts[:MAX_INTRODUCTION_LINE_COUNT]
    ingredients = ingredients if len(ingredients) > 1 else []
    return PartialRecipe(
        Reliability.SPOKEN, ingredients, steps, find_servings(get_servings_texts(lines)), introduction, mentions
    )


def read_speech(texts: list[str]) -> PartialRecipe:
    sentences = split_spoken_sentences(texts)
    mentions = find_ingredients(sentences)
    ingredients = merge_mentions(mentions, keep_repeated_amounts=False)
    steps = select_spoken_steps(sentences)
    introduction = sentences[:MAX_INTRODUCTION_LINE_COUNT]
    if not describes_recipe(ingredients, steps) or (is_review(" ".join(texts)) and not count_amounts(ingredients)):
        return PartialRecipe(Reliability.SPOKEN, introduction=introduction)
    return PartialRecipe(Reliability.SPOKEN, ingredients, steps, find_servings(sentences), introduction, mentions)


def describes_recipe(ingredients: list[ExtractedIngredient], steps: list[str]) -> bool:
    """Without a list, a few foods and one cooking verb also occur in a teaser or a diary."""
    is_measured = count_amounts(ingredients) >= 2
    return len(ingredients) >= MIN_MENTIONED_FOOD_COUNT and (is_measured or len(steps) >= MIN_UNMEASURED_STEP_COUNT)


def count_amounts(ingredients: list[ExtractedIngredient]) -> int:
    return sum(ingredient.amount is not None for ingredient in ingredients)
