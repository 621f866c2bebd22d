"""Ingredient lines to `ExtractedIngredient`."""
