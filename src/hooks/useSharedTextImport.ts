import { useEffect, useEffectEvent } from 'react';

import { useMainNavigation } from '../navigation/types';
import { getErrorCode } from '../services/errors';
import { useSharedText } from '../session/contexts';
import { toImportSource } from '../utils/sharedText';
import { useErrorMessage } from './useErrorMessage';
import { useStartImport } from './useImportQueue';
import { useToast } from './useToast';

/** Imports what the share sheet sent, and opens its progress. */
export function useSharedTextImport(): void {
  const navigation = useMainNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const startImport = useStartImport();
  const { nextText, removeText } = useSharedText();

  const importText = useEffectEvent((text: string) =>
    startImport.mutate(toImportSource(text), {
      onSuccess: job =>
        job && navigation.navigate('ImportProgress', { jobId: job.id }),
      onError: error => showToast({ message: getErrorMessage(error) }),
      onSettled(_job, error) {
        // A refused token signs out, and the text waits for the next sign-in.
        if (getErrorCode(error) !== 'unauthenticated') {
          void removeText(text);
        }
      },
    }),
  );
  useEffect(() => {
    if (nextText) {
      importText(nextText);
    }
  }, [nextText]);
}
