from pathlib import Path

from sokuri.extraction.document import Origin, RecipeField, SourceDocument, TextBlock
from sokuri.extraction.recipe import extract_recipe

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"


def read_sample(name):
    return (SAMPLE_DIRECTORY / f"{name}.txt").read_text("utf-8")


def extract_text(text, origin=Origin.DESCRIPTION, title=""):
    return extract_recipe(SourceDocument(title, [TextBlock(origin, text)]))


def parse_ingredients(text):
    block = TextBlock(Origin.STRUCTURED_DATA, text, RecipeField.INGREDIENTS)
    return extract_recipe(SourceDocument("", [block])).ingredients


def format_ingredients(ingredients):
    """Return "name amount unit" for each ingredient, joined by commas."""
    parts = ((item.name, "" if item.amount is None else f"{item.amount:g}", item.unit) for item in ingredients)
    return ", ".join(" ".join(filter(None, part)) for part in parts)
