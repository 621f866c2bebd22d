"""Reads a video's speech and on-screen text."""

from sokuri.extraction.layout.classification import classify_lines
from sokuri.extraction.layout.line import FOOD_KINDS, LineKind
from sokuri.extraction.prose.mentions import find_ingredients, find_mentions, merge_mentions
from sokuri.extraction.prose.speech import select_spoken_steps, split_spoken_sentences
from sokuri.extraction.readers.partial import MAX_INTRODUCTION_LINE_COUNT, PartialRecipe, Reliability, describes_recipe
from sokuri.extraction.readers.written import find_written_servings
from sokuri.extraction.servings import find_servings


def read_speech(texts: list[str]) -> PartialRecipe:
    sentences = split_spoken_sentences(texts)
    mentions = find_ingredients(sentences)
    ingredients = merge_mentions(mentions, keep_repeated_amounts=False)
    steps = select_spoken_steps(sentences)
    introduction = sentences[:MAX_INTRODUCTION_LINE_COUNT]
    # In 소면 1인분을 삶아요, the servings are an amount.
    servings = find_servings(text for text in sentences if all(item.unit != "인분" for item in find_mentions(text)))
    # Too few foods for a recipe can still be the steps of another origin's list.
    ingredients = ingredients if describes_recipe(ingredients, steps) else []
    return PartialRecipe(Reliability.TRANSCRIBED, ingredients, steps, servings, introduction, mentions)


def read_on_screen_text(texts: list[str]) -> PartialRecipe:
    """Captions appear one at a time, so foods and instructions alternate and repeat."""
    lines = classify_lines(list(dict.fromkeys(texts)))
    mentions = [
        ingredient
        for line in lines
        for ingredient in (line.ingredients if line.kind in FOOD_KINDS else find_ingredients([line.text]))
    ]
    ingredients = merge_mentions(mentions, keep_repeated_amounts=False)
    return PartialRecipe(
        Reliability.TRANSCRIBED,
        ingredients if len(ingredients) > 1 else [],
        select_spoken_steps([line.text for line in lines if line.kind is LineKind.PROSE]),
        find_written_servings(lines),
        [line.text for line in lines if line.kind not in FOOD_KINDS][:MAX_INTRODUCTION_LINE_COUNT],
        mentions,
    )
