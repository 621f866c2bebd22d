import { useQueries } from '@tanstack/react-query';
import { useAtomValue, useStore } from 'jotai';
import { useCallback, useEffect } from 'react';

import { useDevice } from '../device/DeviceServices';
import { useUserScope, type SignOutReason } from '../session/contexts';
import { photoQueueAtom } from '../store/photoQueue';
import { useLaunchPhotoCleanup } from './useLocalPhotos';
import { useMediaCache } from './useMedia';
import { usePhotoQueueActions } from './usePhotoQueue';
import { useAttachmentOptions, useUploadOptions } from './usePhotoTransfer';
import { useEntityStore } from './useRecords';
import { useSignOutListener } from './useSessionLifecycle';

/** Sends the queued diary photos, and deletes the photo files that are no longer needed. */
export function usePhotoWork(): void {
  useQueueTransfers();
  useDeletedEntryCleanup();
  useLaunchPhotoCleanup('diary', useAtomValue(photoQueueAtom));
  useSignOutCleanup();
}

function useQueueTransfers(): void {
  const queue = useAtomValue(photoQueueAtom);
  const createUploadOptions = useUploadOptions();
  const createAttachmentOptions = useAttachmentOptions();
  const uploads = useQueries({ queries: queue.map(createUploadOptions) });
  useQueries({
    queries: queue.map((photo, index) =>
      createAttachmentOptions(photo, uploads[index]?.data),
    ),
  });
}

function useDeletedEntryCleanup(): void {
  const store = useStore();
  const entryStore = useEntityStore('diary-entries');
  const { discardPhoto } = usePhotoQueueActions();
  useEffect(() => {
    // An entry that was never seen is not deleted: after an expired session, it has yet to be pulled again.
    let previousEntries = entryStore.getRecords();
    return entryStore.subscribe(() => {
      store
        .get(photoQueueAtom)
        .filter(({ entryId }) => !entryStore.getRecord(entryId))
        .filter(({ entryId }) =>
          previousEntries.some(({ id }) => id === entryId),
        )
        .forEach(discardPhoto);
      previousEntries = entryStore.getRecords();
    });
  }, [discardPhoto, entryStore, store]);
}

function useSignOutCleanup(): void {
  const { photoFiles } = useDevice();
  const { userId } = useUserScope();
  const cache = useMediaCache();
  useSignOutListener(
    useCallback(
      async (reason: SignOutReason) => {
        await Promise.all([
          cache.close(),
          reason === 'requested' && photoFiles.deletePath(userId),
        ]);
      },
      [cache, photoFiles, userId],
    ),
  );
}
