import type { TFunction } from 'i18next';
import { boolean, number, object, string, type InferType } from 'yup';

import { limits } from '../services/limits';
import { normalizeText } from './text';
import { createTextSchema } from './textSchema';

export type DiaryFormValues = InferType<ReturnType<typeof createDiarySchema>>;

export function createDiarySchema(t: TFunction) {
  const { dishName, note, rating } = limits.DiaryEntryRequest;
  return object({
    dishName: createTextSchema(t, dishName.maxLength)
      .trim()
      .test(
        'required',
        t('diary.form.dishNameRequired'),
        text => normalizeText(text) !== '',
      ),
    recipeId: string().nullable().defined(),
    cookedOn: string().required(),
    rating: number()
      .required()
      .min(rating.minimum, t('diary.form.ratingRequired')),
    note: createTextSchema(t, note.maxLength).trim(),
    isPublic: boolean().required(),
  });
}
