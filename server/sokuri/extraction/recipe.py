"""The extractor's entry point: reads each origin, and merges the results."""

from dataclasses import dataclass

from sokuri.extraction.document import Origin, SourceDocument
from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.english_names import find_preparation
from sokuri.extraction.merging import merge_ingredients, select_steps
from sokuri.extraction.morphology import split_morphemes
from sokuri.extraction.normalization import normalize_lines
from sokuri.extraction.readers.fields import read_fields
from sokuri.extraction.readers.partial import PartialRecipe
from sokuri.extraction.readers.text import read_text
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
    source_title = " ".join(normalize_lines(document.title))[:MAX_SOURCE_TITLE_LENGTH]
    parts = read_parts(document, source_title)
    introduction = [line for part in parts for line in part.introduction]
    is_named_by_markup = bool(parts[0].ingredients and parts[0].steps)
    title = clean_title(source_title) if is_named_by_markup else find_title(source_title, introduction)
    return ExtractedRecipe(
        title=title,
        servings=next(filter(None, (part.servings for part in parts)), find_servings([source_title])),
        ingredients=merge_ingredients(parts),
        steps=select_steps(parts),
    )


def warm_up() -> None:
    """Load the language models, so that the first import of a worker is as fast as the others."""
    split_morphemes("양파를 썰어요")
    find_preparation("onion finely chopped")


def read_parts(document: SourceDocument, source_title: str) -> list[PartialRecipe]:
    """Return the marked-up fields, followed by the text of each origin."""
    parts = [read_fields([block for block in document.blocks if block.field])]
    for origin in Origin:
        if texts := [block.text for block in document.blocks if block.origin is origin and not block.field]:
            parts.append(read_text(origin, "\n\n".join(texts), source_title))
    return parts
