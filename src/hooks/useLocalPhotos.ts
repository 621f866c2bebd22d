import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useDevice } from '../device/DeviceServices';
import type { LocalPhoto } from '../services/mediaService';
import { useUserScope } from '../session/contexts';
import { createRecordId } from '../sync/recordIds';

/** The feature that owns a photo, and deletes it when it is done with it. */
export type PhotoOwner = 'diary' | 'import';

function usePhotoDirectory(owner: PhotoOwner): string {
  return `${useUserScope().userId}/${owner}`;
}

/** The user's photos for `owner`, in the app's own directory. A requested sign-out deletes all of them. */
export function useLocalPhotos(owner: PhotoOwner) {
  const { photoFiles } = useDevice();
  const directory = usePhotoDirectory(owner);
  return useMemo(
    () => ({
      async storePhoto(temporaryUri: string): Promise<LocalPhoto> {
        const id = createRecordId();
        const path = `${directory}/${id}.jpg`;
        await photoFiles.moveFile(temporaryUri, path);
        return { id, path };
      },
      deletePhoto: (photo: LocalPhoto) => photoFiles.deletePath(photo.path),
    }),
    [directory, photoFiles],
  );
}

/** On mount, deletes the photos of `owner` other than `queuedPhotos`, such as that of a form that was never saved. */
export function useLaunchPhotoCleanup(
  owner: PhotoOwner,
  queuedPhotos: LocalPhoto[],
): void {
  const { photoFiles } = useDevice();
  const directory = usePhotoDirectory(owner);
  const deleteUnqueuedPhotos = useEffectEvent(async () => {
    for (const { path } of await photoFiles.listFiles(directory)) {
      if (!queuedPhotos.some(photo => photo.path === path)) {
        await photoFiles.deletePath(path);
      }
    }
  });
  useEffect(() => {
    // A failure leaves the files for the next launch.
    deleteUnqueuedPhotos().catch(() => undefined);
  }, []);
}

export function useLocalPhotoUri(photo: LocalPhoto | undefined) {
  const { photoFiles } = useDevice();
  return useQuery({
    queryKey: ['local-photo', photo?.path],
    queryFn: photo ? () => photoFiles.findUri(photo.path) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}
