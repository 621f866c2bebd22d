import type { Recipe } from '../services/types';
import type { FridgeStock } from './fridgeStock';
import { getKcalPerServing } from './nutrition';
import { sortByKey } from './sortByKey';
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

const SORT_KEYS = {
  newest: recipe => -Date.parse(recipe.createdAt),
  atHand(recipe, stock) {
    const { atHandCount, totalCount } = stock.countAtHand(recipe);
    return -atHandCount / Math.max(totalCount, 1);
  },
  title: recipe => recipe.title.toLowerCase(),
  // A recipe with unknown calories is not a light one.
  calories: recipe => getKcalPerServing(recipe) || Infinity,
} satisfies Record<
  string,
  (recipe: Recipe, stock: FridgeStock) => number | string
>;

export type RecipeSortOrder = keyof typeof SORT_KEYS;

export const RECIPE_SORT_ORDERS = Object.keys(SORT_KEYS) as RecipeSortOrder[];

export function sortRecipes(
  recipes: readonly Recipe[],
  order: RecipeSortOrder,
  stock: FridgeStock,
): Recipe[] {
  return sortByKey(recipes, recipe => SORT_KEYS[order](recipe, stock));
}
