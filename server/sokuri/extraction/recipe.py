"""The extractor's entry point."""

import re
from dataclasses import dataclass

from sokuri.extraction.document import SourceDocument
from sokuri.extraction.ingredient import ExtractedIngredient

# 간장 2큰술
INGREDIENT_LINE = re.compile(r"(\D{1,30}?) ?(\d{1,5}) ?(\S{0,5})")
# 1. 양파를 썬다
NUMBERED_STEP = re.compile(r"\d{1,2}[.)] ?(\D.*)")


@dataclass(frozen=True)
class ExtractedRecipe:
    title: str
    servings: int | None
    ingredients: list[ExtractedIngredient]
    steps: list[str]

    @property
    def is_complete(self) -> bool:
        return bool(self.ingredients and self.steps)


def extract_recipe(document: SourceDocument) -> ExtractedRecipe:
    lines = [line.strip() for block in document.blocks for line in block.text.splitlines()]
    ingredients = [
        ExtractedIngredient(name=match[1], amount=float(match[2]), unit=match[3], original_text=line)
        for line in lines
        if (match := INGREDIENT_LINE.fullmatch(line))
    ]
    steps = [match[1] for line in lines if (match := NUMBERED_STEP.fullmatch(line))]
    return ExtractedRecipe(document.title, None, ingredients, steps)


def warm_up() -> None:
    """Load the language models, so that the first import of a worker is as fast as the others."""
    from sokuri.extraction.morphology import get_analyzer

    get_analyzer().tokenize("양파를 썰어요")
