"""What one origin contributes to the recipe."""

from dataclasses import dataclass, field
from enum import IntEnum

from sokuri.extraction.ingredient import ExtractedIngredient, count_amounts
from sokuri.extraction.prose.remarks import COOKING_CONDITION

MAX_INTRODUCTION_LINE_COUNT = 40
MIN_MENTIONED_FOOD_COUNT = 3
MIN_MENTIONED_AMOUNT_COUNT = 2
MIN_UNMEASURED_STEP_COUNT = 2


class Reliability(IntEnum):
    TRANSCRIBED = 1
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
    # The foods named in sentences, which supply amounts that a list omits.
    mentions: list[ExtractedIngredient] = field(default_factory=list)


def describes_recipe(ingredients: list[ExtractedIngredient], steps: list[str]) -> bool:
    """Without a list, a few foods and one cooking verb also occur in a teaser or a diary."""
    is_measured = count_amounts(ingredients) >= MIN_MENTIONED_AMOUNT_COUNT
    is_detailed = len(steps) >= MIN_UNMEASURED_STEP_COUNT or len(COOKING_CONDITION.findall(" ".join(steps))) > 1
    if len(ingredients) < MIN_MENTIONED_FOOD_COUNT:
        return is_measured and is_detailed
    return is_measured or is_detailed
