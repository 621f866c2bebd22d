import type { Ingredient, Recipe } from '../services/types';

export type NutritionTotals = Pick<
  Recipe,
  'kcalTotal' | 'carbG' | 'proteinG' | 'fatG' | 'servings'
>;

export interface Macronutrient {
  name: 'carbohydrate' | 'protein' | 'fat';
  grams: number;
  /** Of the energy from all three, from 0 to 1. */
  energyShare: number;
}

export function getKcalPerServing({
  kcalTotal,
  servings,
}: Pick<Recipe, 'kcalTotal' | 'servings'>): number {
  return kcalTotal / servings;
}

/** Grams are for `servings` servings. */
export function getMacronutrients(
  recipe: NutritionTotals,
  servings: number,
): Macronutrient[] {
  const factor = servings / recipe.servings;
  const totalEnergy =
    4 * recipe.carbG + 4 * recipe.proteinG + 9 * recipe.fatG || 1;
  return [
    {
      name: 'carbohydrate',
      grams: recipe.carbG * factor,
      energyShare: (4 * recipe.carbG) / totalEnergy,
    },
    {
      name: 'protein',
      grams: recipe.proteinG * factor,
      energyShare: (4 * recipe.proteinG) / totalEnergy,
    },
    {
      name: 'fat',
      grams: recipe.fatG * factor,
      energyShare: (9 * recipe.fatG) / totalEnergy,
    },
  ];
}

export function getUncountedNames(
  ingredients: readonly Ingredient[],
): string[] {
  return [
    ...new Set(
      ingredients.filter(({ kcal }) => kcal === null).map(({ name }) => name),
    ),
  ];
}
