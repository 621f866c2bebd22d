"""Combines what each origin contributes: a description often has the list while only the speech has the steps."""

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.lexicon import get_food_key
from sokuri.extraction.prose.mentions import merge_mentions
from sokuri.extraction.readers.partial import PartialRecipe, Reliability


def merge_ingredients(parts: list[PartialRecipe]) -> list[ExtractedIngredient]:
    """Return the most reliable ingredients. A list is complete; foods found in sentences are combined."""
    best = max(parts, key=lambda part: (bool(part.ingredients), part.reliability, len(part.ingredients)))
    if best.reliability >= Reliability.LIST:
        return add_stated_amounts(best.ingredients, [mention for part in parts for mention in part.mentions])
    known_keys = {get_food_key(ingredient.name) for ingredient in best.ingredients}
    others = [ingredient for part in parts if part is not best for ingredient in part.ingredients]
    additions = [ingredient for ingredient in others if get_food_key(ingredient.name) not in known_keys]
    return add_stated_amounts(best.ingredients, others) + merge_mentions(additions, keep_repeated_amounts=False)


def add_stated_amounts(
    ingredients: list[ExtractedIngredient], mentions: list[ExtractedIngredient]
) -> list[ExtractedIngredient]:
    """Give an ingredient without a quantity the amount that `mentions` state, if they state exactly one."""
    measured_keys = {get_food_key(ingredient.name) for ingredient in ingredients if ingredient.amount is not None}
    stated: dict[str, dict[tuple[float, str], ExtractedIngredient]] = {}
    for mention in mentions:
        if mention.amount is not None and (key := get_food_key(mention.name)) not in measured_keys:
            stated.setdefault(key, {})[mention.amount, mention.unit] = mention
    completed = []
    for ingredient in ingredients:
        # `pop` counts the amount once if the food is listed twice.
        sources = [] if ingredient.has_quantity else list(stated.pop(get_food_key(ingredient.name), {}).values())
        completed.append(ingredient.with_quantity_of(sources[0]) if len(sources) == 1 else ingredient)
    return completed


def select_steps(parts: list[PartialRecipe]) -> list[str]:
    """Prefer written steps, unless there is only one, which is usually a remark, and speech has more.

    Without any ingredient, transcribed steps are more likely conversation or lyrics, and are dropped.
    """

    def rank_steps(part: PartialRecipe) -> tuple[bool, bool, int]:
        is_written = part.reliability > Reliability.TRANSCRIBED
        min_step_count = 1 if part.reliability is Reliability.STRUCTURED else 2
        return len(part.steps) >= min_step_count, is_written and bool(part.steps), len(part.steps)

    has_ingredients = any(part.ingredients for part in parts)
    candidates = (part for part in parts if has_ingredients or part.reliability > Reliability.TRANSCRIBED)
    return max(candidates, key=rank_steps).steps
