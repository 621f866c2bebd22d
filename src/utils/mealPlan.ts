import type { Meal, PlanSlot, Recipe } from '../services/types';
import type { CalendarDate } from './dates';
import { getKcalPerServing } from './nutrition';
import { sortByKey } from './sortByKey';

export const MEALS: readonly Meal[] = ['breakfast', 'lunch', 'dinner'];

export type SlotPosition = Pick<PlanSlot, 'date' | 'meal'>;

export interface PlannedMeal extends SlotPosition {
  recipe: Recipe;
  remind: boolean;
}

/** Returns the filled slots in chronological order. A slot whose recipe is not in `recipes` counts as empty. */
export function joinPlannedMeals(
  slots: readonly PlanSlot[],
  recipes: readonly Recipe[],
): PlannedMeal[] {
  const recipeById = new Map(recipes.map(recipe => [recipe.id, recipe]));
  const plannedMeals = slots.flatMap(({ date, meal, recipeId, remind }) => {
    const recipe = recipeById.get(recipeId);
    return recipe ? [{ date, meal, recipe, remind }] : [];
  });
  return sortByKey(
    plannedMeals,
    ({ date, meal }) => `${date}/${MEALS.indexOf(meal)}`,
  );
}

export function isSamePosition(
  first: SlotPosition,
  second: SlotPosition,
): boolean {
  return first.date === second.date && first.meal === second.meal;
}

export function findPlannedMeal(
  plannedMeals: readonly PlannedMeal[],
  position: SlotPosition,
): PlannedMeal | undefined {
  return plannedMeals.find(planned => isSamePosition(planned, position));
}

export function filterByDates(
  plannedMeals: readonly PlannedMeal[],
  dates: readonly CalendarDate[],
): PlannedMeal[] {
  return plannedMeals.filter(({ date }) => dates.includes(date));
}

/** Counts one serving of each meal. */
export function sumKcal(plannedMeals: readonly PlannedMeal[]): number {
  return plannedMeals.reduce(
    (sum, { recipe }) => sum + getKcalPerServing(recipe),
    0,
  );
}
