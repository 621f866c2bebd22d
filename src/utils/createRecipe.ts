import type { ImportJob, Recipe } from '../services/types';
import { createRecordId } from '../sync/recordIds';

const DEFAULT_SERVINGS = 2;

/** Returns an unsaved recipe: blank, or with all that `failedJob` found. */
export function createRecipe(failedJob?: ImportJob): Recipe {
  const draft = failedJob?.draft;
  const now = new Date().toISOString();
  return {
    id: createRecordId(),
    title: draft?.title || failedJob?.title || '',
    servings: draft?.servings ?? DEFAULT_SERVINGS,
    ingredients: draft?.ingredients ?? [],
    steps: draft?.steps ?? [],
    platform: failedJob?.platform ?? null,
    sourceUrl: failedJob?.sourceUrl || null,
    thumbnailKey: failedJob?.thumbnailKey ?? null,
    isServingsEstimated: false,
    kcalTotal: 0,
    proteinG: 0,
    fatG: 0,
    carbG: 0,
    nutritionComplete: false,
    savedFromRecipeId: null,
    createdAt: now,
    updatedAt: now,
  };
}
