import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalPhoto } from '../services/mediaService';
import type { DiaryEntry } from '../services/types';
import { useUserScope } from '../session/contexts';
import {
  createCookbook,
  sortByCookedDate,
  type CookbookItem,
} from '../utils/diary';
import { usePhotoQueueActions } from './usePhotoQueue';
import { useEntityStore, useRecords } from './useRecords';
import { useToast } from './useToast';

/** A new photo, null to remove the entry's photo, or undefined to keep it. */
export type PhotoChange = LocalPhoto | null | undefined;

/** The user's entries, newest first. */
export function useDiaryEntries(): readonly DiaryEntry[] {
  const entries = useRecords('diary-entries');
  return useMemo(() => sortByCookedDate(entries), [entries]);
}

export function useCookbook(): CookbookItem[] {
  const entries = useDiaryEntries();
  const recipes = useRecords('recipes');
  return useMemo(() => createCookbook(entries, recipes), [entries, recipes]);
}

/** Returns a function that resolves to whether the entry reached the disk. It never waits for the upload. */
export function useSaveEntry() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { clock } = useUserScope().recordStore;
  const entryStore = useEntityStore('diary-entries');
  const { setEntryPhoto } = usePhotoQueueActions();

  function saveWithPhoto(entry: DiaryEntry, photo: LocalPhoto | null) {
    const chosenAt = clock.createTimestamp(entry.photoChangedAt);
    // A replaced photo is detached at once, so that an entry made public in the same edit never shows it.
    return Promise.all([
      setEntryPhoto(
        entry.id,
        photo && { ...photo, entryId: entry.id, chosenAt },
      ),
      entryStore.saveRecord({
        ...entry,
        photoKey: null,
        photoChangedAt: chosenAt,
      }),
    ]);
  }

  return async (entry: DiaryEntry, photoChange: PhotoChange) => {
    try {
      await (photoChange === undefined
        ? entryStore.saveRecord(entry)
        : saveWithPhoto(entry, photoChange));
      return true;
    } catch {
      showToast({ message: t('errors.storage') });
      return false;
    }
  };
}
