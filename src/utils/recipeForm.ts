import type { TFunction } from 'i18next';
import { array, boolean, mixed, number, object, string } from 'yup';

import { limits } from '../services/limits';
import type { Ingredient, Recipe } from '../services/types';
import { parseAmountRange, toAmountInput } from './quantities';
import { createTextSchema } from './textSchema';

interface IngredientValues {
  name: string;
  amount: string;
  unit: string;
  needsReview: boolean;
  /** The ingredient before the edit, which holds the fields that the form does not show. */
  original: Ingredient;
}

export interface RecipeValues {
  title: string;
  servings: number;
  ingredients: IngredientValues[];
  steps: { text: string }[];
}

export type RecipeContent = Pick<
  Recipe,
  'title' | 'servings' | 'ingredients' | 'steps'
>;

const UNMATCHED = { foodId: null, fdcId: null, grams: null, kcal: null };

export function createIngredientValues(group = ''): IngredientValues {
  return toIngredientValues({
    name: '',
    amount: null,
    amountMax: null,
    unit: '',
    group,
    note: '',
    originalText: '',
    needsReview: false,
    ...UNMATCHED,
  });
}

function toIngredientValues(ingredient: Ingredient): IngredientValues {
  const { name, unit, needsReview } = ingredient;
  return {
    name,
    unit,
    needsReview,
    amount: toAmountInput(ingredient),
    original: ingredient,
  };
}

/** An empty list gets one blank row to type into. */
export function toRecipeValues({
  title,
  servings,
  ingredients,
  steps,
}: RecipeContent): RecipeValues {
  return {
    title,
    servings,
    ingredients:
      ingredients.length > 0
        ? ingredients.map(toIngredientValues)
        : [createIngredientValues()],
    steps: (steps.length > 0 ? steps : ['']).map(text => ({ text })),
  };
}

/** Drops blank rows. `values` must have passed the schema. */
export function toRecipeContent({
  title,
  servings,
  ingredients,
  steps,
}: RecipeValues): RecipeContent {
  return {
    title: title.trim().replace(/\s+/g, ' '),
    servings,
    ingredients: ingredients
      .filter(({ name }) => name.trim())
      .map(toIngredient),
    steps: steps.map(({ text }) => text.trim()).filter(Boolean),
  };
}

function toIngredient({
  name,
  amount,
  unit,
  needsReview,
  original,
}: IngredientValues): Ingredient {
  const isQuantityChanged =
    amount !== toAmountInput(original) || unit !== original.unit;
  // A note such as "300g" restates the previous quantity, and would override the new one.
  const changedQuantity = {
    ...parseAmountRange(amount),
    unit: unit.trim(),
    note: /\d/.test(original.note) ? '' : original.note,
  };
  return {
    ...original,
    ...(isQuantityChanged && changedQuantity),
    ...(name !== original.name && UNMATCHED),
    name: name.trim(),
    needsReview: needsReview && !isQuantityChanged,
  };
}

export function createRecipeSchema(t: TFunction) {
  const ingredient = object({
    name: createTextSchema(t, limits.IngredientRequest.name.maxLength).test(
      'named',
      t('recipes.edit.nameRequired'),
      (name, { parent }) =>
        name.trim() !== '' || `${parent.amount}${parent.unit}`.trim() === '',
    ),
    amount: string()
      .defined()
      .test('amount', t('recipes.edit.amountInvalid'), text => {
        const range = parseAmountRange(text);
        return (
          range !== null &&
          (range.amountMax ?? range.amount ?? 0) <=
            limits.IngredientRequest.amount.maximum
        );
      }),
    unit: createTextSchema(t, limits.IngredientRequest.unit.maxLength),
    needsReview: boolean().defined(),
    original: mixed<Ingredient>().defined(),
  });

  return object({
    title: createTextSchema(t, limits.RecipeRequest.title.maxLength)
      .trim()
      .required(t('recipes.edit.titleRequired')),
    servings: number().defined(),
    ingredients: array(ingredient)
      .defined()
      .test('filled', t('recipes.edit.ingredientsRequired'), rows =>
        rows.some(({ name, amount }) => `${name}${amount}`.trim()),
      ),
    steps: array(
      object({
        text: createTextSchema(t, limits.RecipeRequest.steps.items.maxLength),
      }),
    )
      .defined()
      .test('filled', t('recipes.edit.stepsRequired'), rows =>
        rows.some(({ text }) => text.trim()),
      ),
  });
}
