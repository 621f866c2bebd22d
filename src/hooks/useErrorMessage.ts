import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../services/errors';

/** Returns a function that describes a failed request in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error =>
      t(`errors.${getErrorCode(error)}`, {
        defaultValue: t('errors.server_error'),
      }),
    [t],
  );
}
