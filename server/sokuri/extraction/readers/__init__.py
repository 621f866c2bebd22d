"""The text of one origin to a `PartialRecipe`."""
