"""Fits an extracted recipe to the limits of RecipeSerializer, so that the app can push it back unchanged."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import asdict, replace
from typing import Any

from rest_framework import serializers

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.recipe import ExtractedRecipe
from sokuri.foods.nutrition import estimate_servings
from sokuri.imports.models import ImportJob
from sokuri.recipes.models import (
    MAX_INGREDIENT_COUNT,
    MAX_SERVINGS,
    MAX_STEP_COUNT,
    MAX_STEP_LENGTH,
    MAX_TITLE_LENGTH,
    Recipe,
)
from sokuri.recipes.nutrition import update_nutrition
from sokuri.recipes.serializers import MAX_AMOUNT, IngredientSerializer

# PostgreSQL stores neither NUL nor a lone surrogate, and a JSON escape in a source can produce both.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")
MAX_LENGTH_BY_INGREDIENT_FIELD = {
    name: field.max_length
    for name, field in IngredientSerializer().fields.items()
    if isinstance(field, serializers.CharField) and field.max_length is not None
}


def build_recipe(job: ImportJob, extracted: ExtractedRecipe) -> Recipe:
    """Return an unsaved recipe with its nutrition."""
    ingredients = [fit_ingredient(ingredient) for ingredient in extracted.ingredients]
    steps = [fit_text(step, MAX_STEP_LENGTH) for step in extracted.steps]
    recipe = Recipe(
        user_id=job.user_id,
        title=fit_text(extracted.title, MAX_TITLE_LENGTH) or job.title,
        source_url=job.source_url,
        platform=job.platform,
        thumbnail_id=job.thumbnail_id,
        ingredients=[ingredient for ingredient in ingredients if ingredient["name"]][:MAX_INGREDIENT_COUNT],
        steps=[step for step in steps if step][:MAX_STEP_COUNT],
    )
    nutrition = update_nutrition(recipe)
    servings = extracted.servings or estimate_servings(nutrition)
    recipe.servings = min(servings, MAX_SERVINGS)
    recipe.is_servings_estimated = recipe.servings != extracted.servings
    return recipe


def flag_doubtful_amounts(extracted: ExtractedRecipe, doubtful_phrases: Sequence[str]) -> ExtractedRecipe:
    """Mark for review each amount that comes from a phrase whose number OCR was unsure of."""

    def is_doubtful(text: str) -> bool:
        return bool(text) and any(text in phrase or text.endswith(f" {phrase}") for phrase in doubtful_phrases)

    ingredients = [
        replace(ingredient, needs_review=True)
        if ingredient.amount is not None and is_doubtful(ingredient.original_text)
        else ingredient
        for ingredient in extracted.ingredients
    ]
    return replace(extracted, ingredients=ingredients)


def build_draft(recipe: Recipe) -> dict[str, Any] | None:
    if not (recipe.title or recipe.ingredients or recipe.steps):
        return None
    return {
        "title": recipe.title,
        "servings": recipe.servings,
        "ingredients": recipe.ingredients,
        "steps": recipe.steps,
    }


def fit_ingredient(ingredient: ExtractedIngredient) -> dict[str, Any]:
    values = asdict(ingredient)
    for name, max_length in MAX_LENGTH_BY_INGREDIENT_FIELD.items():
        values[name] = fit_text(values[name], max_length)
    if not all(0 <= amount <= MAX_AMOUNT for amount in (ingredient.amount or 0, ingredient.amount_max or 0)):
        values.update(amount=None, amount_max=None, needs_review=True)
    return values


def fit_text(text: str, max_length: int) -> str:
    return unicodedata.normalize("NFC", remove_unstorable_characters(text)).strip()[:max_length].strip()


def remove_unstorable_characters(text: str) -> str:
    return UNSTORABLE_CHARACTER_PATTERN.sub("", text)
