import type { DiaryEntry, Recipe } from '../services/types';
import type { CalendarDate } from './dates';
import { sortByKey } from './sortByKey';

export type EntryGroup = [DiaryEntry, ...DiaryEntry[]];

export interface CookbookItem {
  recipe: Recipe;
  /** Newest first. */
  entries: EntryGroup;
}

/** A private entry that is not rated yet, for the form to start from. */
export function createBlankEntry(
  id: string,
  cookedOn: CalendarDate,
  recipe: Recipe | undefined,
): DiaryEntry {
  const createdAt = new Date().toISOString();
  return {
    id,
    recipeId: recipe?.id ?? null,
    dishName: recipe?.title ?? '',
    photoKey: null,
    photoChangedAt: null,
    rating: 0,
    note: '',
    isPublic: false,
    hidden: false,
    cookedOn,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Newest first. */
export function sortByCookedDate(entries: readonly DiaryEntry[]): DiaryEntry[] {
  return sortByKey(
    entries,
    ({ cookedOn, createdAt }) => cookedOn + createdAt,
  ).reverse();
}

/** Keeps the order of `entries`, within the groups and among them. */
export function groupEntries<Key>(
  entries: readonly DiaryEntry[],
  getKey: (entry: DiaryEntry) => Key,
): Map<Key, EntryGroup> {
  const entriesByKey = new Map<Key, EntryGroup>();
  for (const entry of entries) {
    const group = entriesByKey.get(getKey(entry));
    if (group) {
      group.push(entry);
    } else {
      entriesByKey.set(getKey(entry), [entry]);
    }
  }
  return entriesByKey;
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return date.replace(/\d\d$/, '01');
}

/** The cooked recipes, most often cooked first and then most recently. `entries` must be newest first. */
export function createCookbook(
  entries: readonly DiaryEntry[],
  recipes: readonly Recipe[],
): CookbookItem[] {
  const recipeById = new Map(recipes.map(recipe => [recipe.id, recipe]));
  const groups = groupEntries(entries, ({ recipeId }) =>
    recipeById.get(recipeId ?? ''),
  );
  const items = [...groups].flatMap(([recipe, recipeEntries]) =>
    recipe ? [{ recipe, entries: recipeEntries }] : [],
  );
  return sortByKey(items, item => -item.entries.length);
}

export function getAverageRating(entries: readonly DiaryEntry[]): number {
  return entries.reduce((sum, { rating }) => sum + rating, 0) / entries.length;
}
