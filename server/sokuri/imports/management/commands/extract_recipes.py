import json
import sys
from dataclasses import replace
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from sokuri.extraction.document import Origin, RecipeField, SourceDocument, TextBlock
from sokuri.extraction.pages import parse_page
from sokuri.extraction.recipe import ExtractedRecipe, extract_recipe
from sokuri.foods.nutrition import Portion, compute_nutrition

EMPTY_BLOCK_BY_KIND = {
    "caption": TextBlock(Origin.DESCRIPTION, ""),
    "transcript": TextBlock(Origin.SUBTITLES, ""),
    "blog_text": TextBlock(Origin.BODY, ""),
    "ingredient_list": TextBlock(Origin.STRUCTURED_DATA, "", RecipeField.INGREDIENTS),
}
HTML_KIND = "blog_html"
KINDS = [*EMPTY_BLOCK_BY_KIND, HTML_KIND]


class Command(BaseCommand):
    help = (
        'Reads JSON Lines of {"id", "kind", "title", "text"} from standard input and prints the recipe of each. '
        f"kind is one of {', '.join(KINDS)}."
    )
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        for line_number, line in enumerate(sys.stdin, start=1):
            if line.strip():
                record = parse_record(line, line_number)
                output = {"id": record.get("id"), **serialize_recipe(extract_recipe(create_document(record)))}
                self.stdout.write(json.dumps(output, ensure_ascii=False))


def parse_record(line: str, line_number: int) -> dict[str, Any]:
    try:
        record = json.loads(line.removeprefix("\ufeff"))
    except ValueError as error:
        raise CommandError(f"Line {line_number} is not JSON: {error}.") from error
    if not isinstance(record, dict) or record.get("kind") not in KINDS:
        raise CommandError(f"Line {line_number} must be an object whose kind is one of {', '.join(KINDS)}.")
    if not isinstance(record.get("text"), str) or not isinstance(record.get("title") or "", str):
        raise CommandError(f"Line {line_number}: text and title must be strings.")
    return record


def create_document(record: dict[str, Any]) -> SourceDocument:
    title = record.get("title") or ""
    if record["kind"] == HTML_KIND:
        document = parse_page(record["text"], url="")
        return replace(document, title=document.title or title)
    return SourceDocument(title, [replace(EMPTY_BLOCK_BY_KIND[record["kind"]], text=record["text"])])


def serialize_recipe(recipe: ExtractedRecipe) -> dict[str, Any]:
    portions = [
        Portion(item.name, item.amount, item.amount_max, item.unit, item.group, item.note, item.needs_review)
        for item in recipe.ingredients
    ]
    nutrition = compute_nutrition(portions, steps=recipe.steps)
    return {
        "title": recipe.title,
        "servings": recipe.servings,
        "kcalTotal": nutrition.kcal_total,
        "steps": recipe.steps,
        "ingredients": [
            {
                "name": portion.name,
                "amount": portion.amount,
                "amountMax": portion.amount_max,
                "unit": portion.unit,
                "foodId": portion_nutrition.food_id,
            }
            for portion, portion_nutrition in zip(portions, nutrition.portions, strict=True)
        ],
    }
