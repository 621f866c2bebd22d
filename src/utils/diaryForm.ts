import type { TFunction } from 'i18next';
import { boolean, number, object, string, type InferType } from 'yup';

import { limits } from '../services/limits';
import { formatInteger } from './quantities';
import { countCharacters, normalizeText } from './text';

export type DiaryFormValues = InferType<ReturnType<typeof createDiarySchema>>;

export function createDiarySchema(t: TFunction) {
  const { dishName, note, rating } = limits.DiaryEntryRequest;
  const createTextSchema = (maxLength: number) =>
    string()
      // The server refuses NUL, which pasted text can contain.
      .transform((text: string) => text.replaceAll('\0', '').trim())
      .defined()
      .test(
        'length',
        t('common.tooLong', { max: formatInteger(maxLength) }),
        text => countCharacters(text) <= maxLength,
      );
  return object({
    dishName: createTextSchema(dishName.maxLength).test(
      'required',
      t('diary.form.dishNameRequired'),
      text => normalizeText(text) !== '',
    ),
    recipeId: string().nullable().defined(),
    cookedOn: string().required(),
    rating: number()
      .required()
      .min(rating.minimum, t('diary.form.ratingRequired')),
    note: createTextSchema(note.maxLength),
    isPublic: boolean().required(),
  });
}
