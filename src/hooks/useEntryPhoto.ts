import { useQueries } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import type { DiaryEntry } from '../services/types';
import { photoQueueAtom } from '../store/photoQueue';
import type { PhotoChange } from './useDiary';
import { usePhotoQueueActions, useQueuedPhoto } from './usePhotoQueue';
import { usePhotoSource } from './usePhotoSource';
import { useUploadOptions } from './usePhotoTransfer';

export type EntryPhoto = ReturnType<typeof useEntryPhoto>;

/** The photo of the entry form. A new photo starts uploading at once, and is discarded unless the entry is saved. */
export function useEntryPhoto(entry: DiaryEntry) {
  const store = useStore();
  const { discardPhoto } = usePhotoQueueActions();
  const createUploadOptions = useUploadOptions();
  const queuedPhoto = useQueuedPhoto(entry.id);
  const [change, setChange] = useState<PhotoChange>();
  const source = usePhotoSource('diary', setChange);

  const newPhotos = change ? [change] : [];
  useQueries({ queries: newPhotos.map(createUploadOptions) });
  useEffect(
    () => () => {
      const queue = store.get(photoQueueAtom);
      if (change && !queue.some(({ id }) => id === change.id)) {
        void discardPhoto(change);
      }
    },
    [change, discardPhoto, store],
  );

  const isChanged = change !== undefined;
  return {
    source,
    change,
    localPhoto: isChanged ? (change ?? undefined) : queuedPhoto,
    mediaKey: isChanged ? null : entry.photoKey,
    removePhoto: () =>
      setChange(entry.photoKey || queuedPhoto ? null : undefined),
    /** Restores the entry's photo if the upload was to replace it. */
    cancelUpload() {
      if (!isChanged && queuedPhoto) {
        void discardPhoto(queuedPhoto);
      }
      setChange(undefined);
    },
  };
}
