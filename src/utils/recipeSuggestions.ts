import type { DiaryEntry, FridgeItem, Recipe } from '../services/types';
import { countDaysBetween, type CalendarDate } from './dates';
import { createFridgeStock } from './fridgeStock';
import type { Lexicon } from './Lexicon';
import type { PlannedMeal } from './mealPlan';
import { sortByKey } from './sortByKey';

/** The minimum interval between two suggestions of one uncooked recipe. */
const UNCOOKED_INTERVAL_DAYS = 7;
const ROTATION_START_DATE = '1970-01-01';

export interface SuggestionSources {
  recipes: readonly Recipe[];
  plannedMeals: readonly PlannedMeal[];
  diaryEntries: readonly DiaryEntry[];
  fridgeItems: readonly FridgeItem[];
  lexicon: Lexicon;
}

export interface Suggestion {
  date: CalendarDate;
  recipe: Recipe;
  /** Undefined if the reason is that the recipe is uncooked. */
  expiringItem?: FridgeItem;
}

/**
 * Returns at most one suggestion for each of `dates`, and prefers food that is expiring on that date. Candidates rotate
 * by date, so that a date gets the same recipe whenever this runs.
 */
export function suggestRecipes(
  dates: readonly CalendarDate[],
  {
    recipes,
    plannedMeals,
    diaryEntries,
    fridgeItems,
    lexicon,
  }: SuggestionSources,
): Suggestion[] {
  const cookedIds = new Set(diaryEntries.map(({ recipeId }) => recipeId));
  const sortedRecipes = sortByKey(recipes, ({ id }) => id);

  return dates.flatMap((date): Suggestion[] => {
    const dayIndex = countDaysBetween(ROTATION_START_DATE, date);
    const plannedIds = new Set(
      plannedMeals
        .filter(planned => planned.date >= date)
        .map(({ recipe }) => recipe.id),
    );
    const candidates = sortedRecipes.filter(({ id }) => !plannedIds.has(id));

    const stock = createFridgeStock(fridgeItems, lexicon, date);
    const matches = stock.findRecipesUsing(candidates, stock.expiringItems);
    const match = matches[dayIndex % matches.length];
    if (match) {
      const expiringItem = stock
        .findItems(match.ingredients)
        .find(item => stock.expiringItems.includes(item));
      return [{ date, recipe: match, expiringItem }];
    }

    const uncooked = candidates.filter(({ id }) => !cookedIds.has(id));
    const recipe =
      uncooked[dayIndex % Math.max(uncooked.length, UNCOOKED_INTERVAL_DAYS)];
    return recipe ? [{ date, recipe }] : [];
  });
}
