from dataclasses import asdict, fields

from sokuri.foods.nutrition import Nutrition, Portion, compute_nutrition
from sokuri.recipes.models import Recipe


def update_nutrition(recipe: Recipe) -> Nutrition:
    """Recompute the food matches and nutrition of `recipe` from its ingredients, without saving it."""
    portions = [
        Portion(**{field.name: ingredient[field.name] for field in fields(Portion)})
        for ingredient in recipe.ingredients
    ]
    nutrition = compute_nutrition(portions, steps=recipe.steps)
    recipe.ingredients = [
        {**ingredient, **asdict(portion)}
        for ingredient, portion in zip(recipe.ingredients, nutrition.portions, strict=True)
    ]
    recipe.kcal_total = nutrition.kcal_total
    recipe.protein_g = nutrition.protein_g
    recipe.fat_g = nutrition.fat_g
    recipe.carb_g = nutrition.carb_g
    recipe.nutrition_complete = nutrition.is_complete
    return nutrition
