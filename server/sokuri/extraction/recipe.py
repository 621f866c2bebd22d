"""The extractor's entry point: reads each origin, and merges the results."""

from dataclasses import dataclass, replace

from sokuri.extraction.document import Origin, SourceDocument
from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.english_names import find_preparation
from sokuri.extraction.lexicon import get_food_key
from sokuri.extraction.morphology import split_morphemes
from sokuri.extraction.normalization import normalize_lines
from sokuri.extraction.prose.mentions import merge_mentions
from sokuri.extraction.readers import PartialRecipe, Reliability, read_fields, read_text
from sokuri.extraction.servings import find_servings
from sokuri.extraction.titles import clean_title, find_title

MAX_SOURCE_TITLE_LENGTH = 300


@dataclass(frozen=True)
class ExtractedRecipe:
    # Empty if the source has no title and its text names no dish.
    title: str
    servings: int | None
    ingredients: list[ExtractedIngredient]
    steps: list[str]

    @property
    def is_complete(self) -> bool:
        return bool(self.ingredients and self.steps)


def extract_recipe(document: SourceDocument) -> ExtractedRecipe:
    parts = read_parts(document)
    source_title = " ".join(normalize_lines(document.title))[:MAX_SOURCE_TITLE_LENGTH]
    introduction = [line for part in parts for line in part.introduction]
    is_named_by_markup = bool(parts[0].ingredients and parts[0].steps)
    return ExtractedRecipe(
        title=clean_title(source_title) if is_named_by_markup else find_title(source_title, introduction),
        servings=next(filter(None, (part.servings for part in parts)), find_servings([source_title])),
        ingredients=merge_ingredients(parts),
        steps=select_steps(parts),
    )


def warm_up() -> None:
    """Load the language models, so that the first import of a worker is as fast as the others."""
    split_morphemes("양파를 썰어요")
    find_preparation("onion finely chopped")


def read_parts(document: SourceDocument) -> list[PartialRecipe]:
    """Return the marked-up fields, followed by the text of each origin."""
    parts = [read_fields([block for block in document.blocks if block.field])]
    for origin in Origin:
        if texts := [block.text for block in document.blocks if block.origin is origin and not block.field]:
            parts.append(read_text(origin, "\n\n".join(texts)))
    return parts


def merge_ingredients(parts: list[PartialRecipe]) -> list[ExtractedIngredient]:
    best = max(parts, key=lambda part: (bool(part.ingredients), part.reliability, len(part.ingredients)))
    if best.reliability >= Reliability.LIST:
        return add_stated_amounts(best.ingredients, [mention for part in parts for mention in part.mentions])
    listed_keys = {get_food_key(ingredient.name) for ingredient in best.ingredients}
    others = [ingredient for part in parts if part is not best for ingredient in part.ingredients]
    additions = merge_mentions(
        (item for item in others if get_food_key(item.name) not in listed_keys), keep_repeated_amounts=False
    )
    return add_stated_amounts(best.ingredients, others) + additions


def add_stated_amounts(
    ingredients: list[ExtractedIngredient], mentions: list[ExtractedIngredient]
) -> list[ExtractedIngredient]:
    """Give an ingredient without a quantity the amount that `mentions` state, if they state exactly one."""
    stated: dict[str, dict[tuple[float, str], ExtractedIngredient]] = {}
    for mention in mentions:
        if mention.amount is not None:
            stated.setdefault(get_food_key(mention.name), {})[mention.amount, mention.unit] = mention
    measured_keys = {get_food_key(ingredient.name) for ingredient in ingredients if ingredient.amount is not None}
    completed = []
    for ingredient in ingredients:
        key = get_food_key(ingredient.name)
        if not ingredient.unit and key not in measured_keys and len(stated.get(key, ())) == 1:
            [source] = stated[key].values()
            ingredient = replace(
                ingredient,
                amount=source.amount,
                amount_max=source.amount_max,
                unit=source.unit,
                needs_review=source.needs_review,
            )
            measured_keys.add(key)
        completed.append(ingredient)
    return completed


def select_steps(parts: list[PartialRecipe]) -> list[str]:
    """Prefer written steps, unless there is only one, which is usually a remark, and speech has more."""

    def rank(part: PartialRecipe) -> tuple[bool, bool, int]:
        return (
            len(part.steps) > 1 or (bool(part.steps) and part.reliability is Reliability.STRUCTURED),
            part.reliability > Reliability.SPOKEN and bool(part.steps),
            len(part.steps),
        )

    return max(parts, key=rank).steps
