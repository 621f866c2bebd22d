import type { TFunction } from 'i18next';
import { string } from 'yup';

import { formatInteger } from './quantities';
import { countCharacters } from './text';

/** Text of at most `max` characters, counted as the server counts them. */
export function createTextSchema(t: TFunction, max: number) {
  return (
    string()
      // The server refuses NUL, which pasted text can contain.
      .transform((text: string) => text.replaceAll('\0', ''))
      .defined()
      .test(
        'length',
        t('common.tooLong', { max: formatInteger(max) }),
        text => countCharacters(text) <= max,
      )
  );
}
