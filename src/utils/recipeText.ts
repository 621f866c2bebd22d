import type { TFunction } from 'i18next';

import type { Ingredient, Recipe } from '../services/types';
import { formatQuantity, scaleQuantity } from './quantities';

/** The recipe as plain text for a message or a note, with its amounts scaled to `servings`. */
export function formatRecipeText(
  recipe: Recipe,
  servings: number,
  t: TFunction,
): string {
  const ingredients = recipe.ingredients.map(ingredient =>
    scaleQuantity(ingredient, servings / recipe.servings),
  );
  const paragraphs = [
    [recipe.title],
    [
      t('cook.share.ingredients', {
        servings: t('recipes.servings', { count: servings }),
      }),
      ...formatIngredientLines(ingredients),
    ],
    [
      t('cook.share.steps'),
      ...recipe.steps.map((step, index) => `${index + 1}. ${step}`),
    ],
  ];
  if (recipe.sourceUrl) {
    paragraphs.push([t('cook.share.source', { url: recipe.sourceUrl })]);
  }
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}

function formatIngredientLines(ingredients: Ingredient[]): string[] {
  return ingredients.flatMap((ingredient, index) => {
    const { name, note, group } = ingredient;
    const line = ['-', name, formatQuantity(ingredient), note && `(${note})`]
      .filter(Boolean)
      .join(' ');
    const startsGroup = group !== (ingredients[index - 1]?.group ?? '');
    return startsGroup ? [group && `[${group}]`, line] : [line];
  });
}
