import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue, useStore } from 'jotai';
import { useMemo } from 'react';

import type { LocalPhoto } from '../services/mediaService';
import { photoQueueAtom, type QueuedPhoto } from '../store/photoQueue';
import { useLocalPhotos } from './useLocalPhotos';

/** The number of diary photos that exist only on this device. */
export function useQueuedPhotoCount(): number {
  return useAtomValue(photoQueueAtom).length;
}

export function useQueuedPhoto(
  entryId: string | undefined,
): QueuedPhoto | undefined {
  return useAtomValue(photoQueueAtom).find(photo => photo.entryId === entryId);
}

/** The prefix of the keys of a photo's upload and attachment queries. */
export function createTransferQueryKey(photo: LocalPhoto) {
  return ['photo-transfer', photo.id];
}

export function usePhotoQueueActions() {
  const store = useStore();
  const queryClient = useQueryClient();
  const { deletePhoto } = useLocalPhotos('diary');
  return useMemo(() => {
    const dequeuePhoto = (photo: LocalPhoto) =>
      store.set(photoQueueAtom, queue =>
        queue.filter(({ id }) => id !== photo.id),
      );

    /** Cancels the upload and deletes the file, whether or not `photo` is queued. */
    async function discardPhoto(photo: LocalPhoto): Promise<void> {
      // A file that cannot be deleted now is deleted at the next launch.
      await Promise.allSettled([
        queryClient.cancelQueries({ queryKey: createTransferQueryKey(photo) }),
        dequeuePhoto(photo).then(() => deletePhoto(photo)),
      ]);
    }

    /** Makes `photo` the only queued photo of the entry, or leaves it none. */
    async function setEntryPhoto(
      entryId: string,
      photo: QueuedPhoto | null,
    ): Promise<void> {
      const queue = store.get(photoQueueAtom);
      const previous = queue.find(queued => queued.entryId === entryId);
      await store.set(photoQueueAtom, [
        ...queue.filter(queued => queued !== previous),
        ...(photo ? [photo] : []),
      ]);
      if (previous && previous.id !== photo?.id) {
        await discardPhoto(previous);
      }
    }

    return { dequeuePhoto, discardPhoto, setEntryPhoto };
  }, [deletePhoto, queryClient, store]);
}
