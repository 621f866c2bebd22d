import type { Recipe } from '../services/types';
import { getKcalPerServing } from './nutrition';
import { createTextMatcher } from './text';

/** Returns the recipes whose title or ingredients contain `query`, in their order but with title matches first. */
export function searchRecipes(
  recipes: readonly Recipe[],
  query: string,
): readonly Recipe[] {
  if (query.trim() === '') {
    return recipes;
  }
  const matchesQuery = createTextMatcher(query);
  const titleMatches = new Set(
    recipes.filter(({ title }) => matchesQuery(title)),
  );
  const ingredientMatches = recipes.filter(
    recipe =>
      !titleMatches.has(recipe) &&
      recipe.ingredients.some(({ name }) => matchesQuery(name)),
  );
  return [...titleMatches, ...ingredientMatches];
}

export const recipeSortKeys = {
  newest: (recipe: Recipe) => -Date.parse(recipe.createdAt),
  title: (recipe: Recipe) => recipe.title.toLowerCase(),
  // A recipe with unknown calories is not a light one.
  calories: (recipe: Recipe) => getKcalPerServing(recipe) || Infinity,
};
