"""A recipe as schema.org JSON-LD, which other recipe apps import."""

from typing import Any

from sokuri.recipes.models import Recipe


def build_schema_org_recipe(recipe: Recipe, *, image_path: str | None) -> dict[str, Any]:
    document = {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": recipe.title,
        "image": image_path,
        "isBasedOn": recipe.source_url,
        "dateCreated": recipe.created_at.isoformat(),
        "recipeYield": str(recipe.servings),
        "recipeIngredient": [format_ingredient(ingredient) for ingredient in recipe.ingredients],
        "recipeInstructions": [{"@type": "HowToStep", "text": step} for step in recipe.steps],
        "nutrition": {
            "@type": "NutritionInformation",
            "calories": f"{recipe.kcal_total / recipe.servings:.0f} calories",
            "carbohydrateContent": f"{recipe.carb_g / recipe.servings:.1f} g",
            "proteinContent": f"{recipe.protein_g / recipe.servings:.1f} g",
            "fatContent": f"{recipe.fat_g / recipe.servings:.1f} g",
        },
    }
    return {name: value for name, value in document.items() if value is not None}


def format_ingredient(ingredient: dict[str, Any]) -> str:
    """For example "200 g pork" or "2-3 개 청양고추 (송송 썬 것)": the order that importers parse."""
    bounds = [f"{round(bound, 3):g}" for bound in (ingredient["amount"], ingredient["amount_max"]) if bound is not None]
    note = ingredient["note"] and f"({ingredient['note']})"
    return " ".join(filter(None, ["-".join(bounds), ingredient["unit"], ingredient["name"], note]))
