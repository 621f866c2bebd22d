import type { TFunction } from 'i18next';
import { string } from 'yup';

import { countCharacters } from './text';

/** Text of at most `max` characters, counted as the server counts them. */
export function createTextSchema(t: TFunction, max: number) {
  return string()
    .defined()
    .test(
      'length',
      t('common.tooLong', { max }),
      text => countCharacters(text) <= max,
    );
}
