import { useEffect, useEffectEvent } from 'react';

import { useMainNavigation } from '../navigation/types';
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
    startImport
      .mutateAsync({
        ...toImportSource(text),
        onQueued: () => removeText(text),
      })
      .then(
        job => job && navigation.navigate('ImportProgress', { jobId: job.id }),
        error => showToast({ message: getErrorMessage(error) }),
      ),
  );
  useEffect(() => {
    if (nextText) {
      void importText(nextText);
    }
  }, [nextText]);
}
