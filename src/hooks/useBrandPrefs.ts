import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrandPref } from '../services/types';
import { useUserScope } from '../session/contexts';
import { deriveRecordId } from '../sync/recordIds';
import type { BrandChoice } from '../utils/brandChoice';
import { useRecordActions, useRecords } from './useRecords';
import { useToast } from './useToast';

/** The brand preferences by ingredient key. */
export function useBrandPrefs(): ReadonlyMap<string, BrandPref> {
  const prefs = useRecords('brand-prefs');
  return useMemo(
    () => new Map(prefs.map(pref => [pref.ingredientKey, pref])),
    [prefs],
  );
}

export function useBrandPrefActions() {
  const { userId } = useUserScope();
  const { saveRecord, deleteRecord } = useRecordActions('brand-prefs');
  const showToast = useToast();
  const { t } = useTranslation();
  return {
    saveBrandPref: (
      { key, name }: { key: string; name: string },
      choice: BrandChoice,
    ) =>
      saveRecord({
        ...choice,
        id: deriveRecordId(userId, key),
        ingredientKey: key,
        ingredientName: name,
      }),
    /** Offers undo. */
    async clearBrandPref(pref: BrandPref): Promise<void> {
      if (await deleteRecord(pref.id)) {
        showToast({
          message: t('cart.brand.cleared', { name: pref.ingredientName }),
          action: { label: t('common.undo'), onPress: () => saveRecord(pref) },
        });
      }
    },
  };
}
